import { ATTITUDES } from "../../../../dev/fakes/FakeSensors";
import { customBadgesAtom } from "../../../../src/atoms/collectionAtoms";
import { encodeLevels } from "../../../../src/core/matrix/encodeClip";
import { renderTurnOverHint } from "../../../../src/features/badge/logic/art/turnOverHint";
import { badgeToy } from "../../../../src/features/badge/logic/badgeToy";
import { renderIconStill } from "../../../../src/features/badge/logic/iconFrames";
import { formatRows, listLitPixels } from "../../../helpers/frames";
import { startDevice, type TestDevice } from "../../../helpers/TestDevice";
import { advanceTime, HOUR_MS, MINUTE_MS } from "../../../helpers/time";

/** The top row of "IN", with which the default message starts. */
const MESSAGE_ROW_PATTERN = /^\.{1,2}fff\.f\.\.\.f\./;

type AttitudeName = keyof typeof ATTITUDES;

async function bindBadge(attitudeName: AttitudeName, { isAlwaysOn = false } = {}) {
  const device = await startDevice({ model: isAlwaysOn ? "phone4aPro" : "phone3" });
  device.phone.sensors.rotatePhone(ATTITUDES[attitudeName], 0);
  await device.bindToy("badge");
  await advanceTime(2000);
  return device;
}

function hasMessage({ phone }: TestDevice) {
  const rows = phone.matrix.output.clip.frames.flatMap((frame) => formatRows(frame));
  return rows.some((row) => MESSAGE_ROW_PATTERN.test(row));
}

async function countScrolls(device: TestDevice, durationMs: number) {
  const firstIndex = device.outputs.length;
  await advanceTime(durationMs);
  return device.outputs.slice(firstIndex).filter(({ clip }) => clip.frames.length > 1).length;
}

describe("live", () => {
  it.each([
    ["faceDown", true],
    ["faceUp", false],
    ["up", false],
  ] as const)("while %s, shows the message: %s", async (attitudeName, isExpected) => {
    expect(hasMessage(await bindBadge(attitudeName))).toBe(isExpected);
  });

  it("shows the turn-over hint when the phone is lifted", async () => {
    const { phone } = await bindBadge("faceDown");

    phone.sensors.rotatePhone(ATTITUDES.up);
    await advanceTime(1000);

    expect(phone.matrix.output.clip.frames).toEqual(
      renderTurnOverHint(25).map(({ levels }) => encodeLevels(levels)),
    );
  });

  it("does not reuse the pose of an earlier binding", async () => {
    const device = await bindBadge("faceDown");
    device.phone.toyHost.unbindToy();

    await device.bindToy("badge");

    expect(hasMessage(device)).toBe(false);
  });

  it("keeps the message through overlapping bindings", async () => {
    const device = await bindBadge("faceDown");

    device.phone.toyHost.sendEvent("toyBound");
    device.phone.toyHost.sendEvent("toyUnbound");
    await advanceTime(1000);

    expect(hasMessage(device)).toBe(true);
  });

  it("shows the default badge for an unknown selectedBadgeId", async () => {
    const device = await bindBadge("faceDown");

    await device.updateSettings("badge", { selectedBadgeId: "unknown" });

    expect(hasMessage(device)).toBe(true);
  });

  it.each([
    ["meeting", "backSoon"],
    ["doNotDisturb", "custom"],
    ["custom", "meeting"],
  ])("on a long press goes from %s to %s", async (selectedBadgeId, expectedId) => {
    const device = await bindBadge("faceDown");
    await device.engine.store.set(customBadgesAtom, () => [
      { id: "custom", text: "HI", iconId: "chat" },
    ]);
    await device.updateSettings("badge", { selectedBadgeId });

    device.phone.toyHost.sendEvent("longPress");
    await advanceTime();

    expect(device.getSettings("badge").selectedBadgeId).toBe(expectedId);
  });

  it("releases the sensor on unbind", async () => {
    const device = await bindBadge("faceDown");

    device.phone.toyHost.unbindToy();
    await advanceTime();

    expect(device.getActiveResources()).toEqual([]);
  });
});

describe("always-on", () => {
  it("holds the icon frame after the scroll", async () => {
    const { phone } = await bindBadge("faceDown", { isAlwaysOn: true });

    await advanceTime(30_000);

    const icon = renderIconStill("people", { matrixSize: 13, drawings: new Map() });
    expect(phone.matrix.getCurrentFrame()).toBe(encodeLevels(icon.levels));
  });

  it("scrolls once on each tick", async () => {
    const device = await bindBadge("faceDown", { isAlwaysOn: true });

    expect(await countScrolls(device, 59 * MINUTE_MS)).toBe(59);
  });

  it("renders one clip per tick", async () => {
    await bindBadge("faceDown", { isAlwaysOn: true });
    const renderClip = jest.spyOn(badgeToy, "renderClip");

    await advanceTime(3 * MINUTE_MS);

    expect(renderClip).toHaveBeenCalledTimes(3);
    renderClip.mockRestore();
  });

  it("scrolls on every fifth tick after an hour face-down", async () => {
    const device = await bindBadge("faceDown", { isAlwaysOn: true });
    await advanceTime(HOUR_MS);

    expect(await countScrolls(device, 20 * MINUTE_MS)).toBe(4);
  });

  it("scrolls on each tick again after the phone was lifted", async () => {
    const device = await bindBadge("faceDown", { isAlwaysOn: true });
    await advanceTime(HOUR_MS);
    device.phone.sensors.rotatePhone(ATTITUDES.up);
    await advanceTime(MINUTE_MS);

    device.phone.sensors.rotatePhone(ATTITUDES.faceDown);

    expect(await countScrolls(device, 5 * MINUTE_MS)).toBe(5);
  });

  it("clears the matrix on the first tick that is not face-down", async () => {
    const { phone } = await bindBadge("faceDown", { isAlwaysOn: true });

    phone.sensors.rotatePhone(ATTITUDES.up);
    await advanceTime(MINUTE_MS);

    expect(listLitPixels(phone.matrix.getCurrentFrame())).toEqual([]);
  });

  it("restarts the scroll after the wall clock is set back", async () => {
    const { phone } = await bindBadge("faceDown", { isAlwaysOn: true });

    phone.scheduler.shiftClock(-HOUR_MS);
    await advanceTime();

    expect(phone.matrix.output.clip.startsAtMs).toBe(Date.parse("2026-06-21T09:09:02Z"));
  });
});

it.each(["phone3", "phone4aPro"] as const)(
  'shows the message for "Send to back" on an upright %s',
  async (model) => {
    const device = await startDevice({ model });

    device.engine.startTestPlayback({ toyId: "badge" });

    expect(hasMessage(device)).toBe(true);
  },
);
