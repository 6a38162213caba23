import {
  findExistingAlert,
  refreshContactAlerts,
} from "../../../../src/features/alerts/logic/contactAlerts";
import { HOME_ALERT } from "../../../helpers/alerts";

const HOME = { contactKey: "home", displayLabel: "Home", phoneNumbers: ["020 7946 0103"] };
const STRANGER = { contactKey: "other", displayLabel: "Sam", phoneNumbers: ["07700 900999"] };

describe("refreshContactAlerts", () => {
  it.each([{ displayLabel: "Parents" }, { phoneNumbers: ["07700 900555"] }, { contactKey: "new" }])(
    "copies the change %j into the alert",
    (change) => {
      expect(refreshContactAlerts([HOME_ALERT], [{ ...HOME, ...change }])).toEqual([
        { ...HOME_ALERT, ...change },
      ]);
    },
  );

  it.each([
    ["the contact is unchanged", [HOME]],
    ["the contact is deleted", []],
    ["someone else has the contact's key", [{ ...STRANGER, contactKey: "home" }]],
    ["the contact has a duplicate", [{ ...HOME, contactKey: "copy" }, HOME]],
  ])("returns the same list when %s", (_case, contacts) => {
    const alerts = [HOME_ALERT];

    expect(refreshContactAlerts(alerts, contacts)).toBe(alerts);
  });
});

describe("findExistingAlert", () => {
  it.each([
    ["its own contact", HOME],
    ["another contact with only the same number", { ...STRANGER, phoneNumbers: ["+442079460103"] }],
  ])("finds the alert for %s", (_case, contact) => {
    expect(findExistingAlert([HOME_ALERT], contact)).toBe(HOME_ALERT);
  });

  it.each([
    ["only the same key", { ...STRANGER, contactKey: "home" }],
    ["a number of its own", { ...STRANGER, phoneNumbers: ["020 7946 0103", "07700 900999"] }],
    ["no number", { ...STRANGER, phoneNumbers: [] }],
  ])("finds none for a contact with %s", (_case, contact) => {
    expect(findExistingAlert([HOME_ALERT], contact)).toBeUndefined();
  });
});
