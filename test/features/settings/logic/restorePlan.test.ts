import { planRestore } from "../../../../src/features/settings/logic/restorePlan";
import type { UserData } from "../../../../src/models/Backup";
import {
  BADGE,
  CONTACT_ALERT,
  DEVICE_ALERT,
  DRAWING,
  EMPTY_USER_DATA,
  FILLED_USER_DATA,
} from "../../../helpers/backups";

function planChanges(current: Partial<UserData>, backup: Partial<UserData> = {}) {
  return planRestore({ ...EMPTY_USER_DATA, ...current }, { ...FILLED_USER_DATA, ...backup }, "")
    .changes;
}

it("adds every record to an empty phone", () => {
  expect(planChanges({})).toEqual(FILLED_USER_DATA);
});

it("changes only the toy configs of a phone that has every record", () => {
  expect(planChanges(FILLED_USER_DATA)).toEqual({
    ...EMPTY_USER_DATA,
    toyConfigs: FILLED_USER_DATA.toyConfigs,
  });
});

describe("drawing references", () => {
  it("resets those whose drawing is neither in the backup nor on the phone", () => {
    expect(planChanges({}, { drawings: [] })).toMatchObject({
      toyConfigs: {
        canvas: { settings: { drawingIds: [] } },
        charge: { settings: { plugInAnimationId: null } },
      },
      customBadges: [{ iconId: "chat" }],
      contactAlerts: [{ animationId: "heart" }],
      deviceAlerts: [{ animationId: "ripple" }],
    });
  });

  it("retains one whose drawing is only on the phone", () => {
    expect(planChanges({ drawings: [DRAWING] }, { drawings: [] }).customBadges).toEqual([BADGE]);
  });

  it("retains the id of a built-in animation", () => {
    const changes = planChanges({}, { deviceAlerts: [{ ...DEVICE_ALERT, animationId: "heart" }] });

    expect(changes.deviceAlerts[0].animationId).toBe("heart");
  });
});

describe("badges", () => {
  it("skips one whose text and icon exist under another id", () => {
    expect(planChanges({ customBadges: [{ ...BADGE, id: "other" }] }).customBadges).toEqual([]);
  });

  it("adds one under a new id when the phone's version was edited", () => {
    const [badge] = planChanges({ customBadges: [{ ...BADGE, text: "AT DINNER" }] }).customBadges;

    expect(badge).toEqual({ ...BADGE, id: expect.not.stringMatching(BADGE.id) });
  });
});

describe("contact alerts", () => {
  const backupAlert = { ...CONTACT_ALERT, phoneNumbers: ["+44 7700 900101", "020 7946 0103"] };

  function planContactAlerts(currentFields: object) {
    const unrelatedAlert = {
      ...CONTACT_ALERT,
      id: "other",
      contactKey: "other",
      displayLabel: "Kenji",
      phoneNumbers: ["07700 900104"],
    };
    const current = { contactAlerts: [{ ...unrelatedAlert, ...currentFields }] };
    return planChanges(current, { contactAlerts: [backupAlert] }).contactAlerts;
  }

  it.each([
    ["its id", { id: "contact-alert-1" }],
    ["all of its numbers", { phoneNumbers: ["07700 900101", "+44 (20) 7946-0103,12"] }],
    ["its name and one number", { displayLabel: "Amara Okafor", phoneNumbers: ["07700900101"] }],
  ])("skips one when an alert on the phone has %s", (_description, currentFields) => {
    expect(planContactAlerts(currentFields)).toEqual([]);
  });

  it.each([
    ["contact key", { contactKey: "amara" }],
    ["name", { displayLabel: "Amara Okafor" }],
    ["landline", { phoneNumbers: ["020 7946 0103"] }],
  ])("adds one when an alert on the phone shares only its %s", (_description, currentFields) => {
    expect(planContactAlerts(currentFields)).toEqual([backupAlert]);
  });

  it("adds one whose contact has no number", () => {
    const contactAlerts = [{ ...CONTACT_ALERT, phoneNumbers: [] }];

    expect(planChanges({}, { contactAlerts }).contactAlerts).toEqual(contactAlerts);
  });
});

it("skips a device alert whose address already has one", () => {
  const deviceAlerts = [{ ...DEVICE_ALERT, id: "other", animationId: "heart" }];

  expect(planChanges({ deviceAlerts }).deviceAlerts).toEqual([]);
});
