import { requestPermissionAtom } from "../../../../src/atoms/permissionAtoms";
import { i18n } from "../../../../src/core/i18n";
import { encodeClip } from "../../../../src/core/matrix/encodeClip";
import { renderAnalogStill } from "../../../../src/features/clock/logic/analogFace";
import { clockToy } from "../../../../src/features/clock/logic/clockToy";
import { renderDayRing } from "../../../../src/features/clock/logic/dayRing";
import type { MatrixSize } from "../../../../src/models/Matrix";
import type { ClockSettings } from "../../../../src/models/toys/ClockSettings";
import { startDevice, type TestDevice, type TestDeviceOptions } from "../../../helpers/TestDevice";
import { advanceTime, HOUR_MS, MINUTE_MS, START_TIME_MS } from "../../../helpers/time";
import { setTimeZone } from "../../../helpers/timeZone";

const KYIV = { lat: 50.45, lon: 30.52 };
const DAY_RING = { style: "dayRing", manualLocation: KYIV } as const;
const LAST_KNOWN_RING = {
  style: "dayRing",
  locationSource: "lastKnown",
  lastKnownLocation: KYIV,
} as const;
const MODELS = [
  ["phone3", 25],
  ["phone4aPro", 13],
] as const;

async function startClock(settings: Partial<ClockSettings> = {}, options: TestDeviceOptions = {}) {
  const device = await startDevice({ modules: { toys: [clockToy], alerts: [] }, ...options });
  await device.updateSettings("clock", settings);
  return device;
}

function encodeDayRing(size: MatrixSize, timeMs: number) {
  return encodeClip(renderDayRing({ size, timeMs, location: KYIV, uses24HourClock: true }));
}

function getSummary({ engine }: TestDevice) {
  return clockToy.getSummary({}, engine.getContext("clock"), i18n.t);
}

describe("live", () => {
  it.each(["analog", "dayRing"] as const)(
    "plays the analog face at 40 fps for style %s without a location",
    async (style) => {
      const device = await startClock({ style });

      await device.bindToy("clock");

      expect(device.phone.matrix.output.clip.durationsMs).toEqual(new Array(84).fill(25));
    },
  );

  it("sends an analog clip every 2 seconds", async () => {
    const device = await startClock();
    await device.bindToy("clock");

    await advanceTime(5000);

    expect(device.outputs.map(({ clip }) => clip.startsAtMs - START_TIME_MS)).toEqual([
      0, 2000, 4000,
    ]);
  });

  it("sends the day ring again on the minute", async () => {
    const device = await startClock(DAY_RING);
    await advanceTime(45_000);
    await device.bindToy("clock");

    await advanceTime(15_000);

    expect(device.outputs.map(({ clip }) => clip)).toEqual([
      encodeDayRing(25, START_TIME_MS),
      encodeDayRing(25, START_TIME_MS + MINUTE_MS),
    ]);
  });

  it("follows the wall clock when it is set back", async () => {
    const device = await startClock(DAY_RING);
    await device.bindToy("clock");

    device.phone.scheduler.shiftClock(-HOUR_MS);
    await advanceTime();

    expect(device.phone.matrix.output.clip).toEqual(encodeDayRing(25, START_TIME_MS - HOUR_MS));
  });

  it.each([
    ["analog", "dayRing"],
    ["dayRing", "analog"],
  ] as const)("switches from %s to %s on a long press", async (style, expectedStyle) => {
    const device = await startClock({ style });
    await device.bindToy("clock");

    device.phone.toyHost.sendEvent("longPress");
    await advanceTime();

    expect(device.getSettings("clock").style).toBe(expectedStyle);
  });

  it("holds no resource after the unbind", async () => {
    const device = await startClock();
    await device.bindToy("clock");

    device.phone.toyHost.unbindToy();
    await advanceTime();

    expect(device.getActiveResources()).toEqual([]);
  });
});

describe("always-on", () => {
  it.each(MODELS)("shows the analog still of each tick on %s", async (model, size) => {
    const device = await startClock({}, { model });
    await device.bindToy("clock", { isAlwaysOn: true });

    await advanceTime(90_000);

    expect(device.phone.matrix.output.clip).toEqual(
      encodeClip(renderAnalogStill(size, START_TIME_MS + MINUTE_MS)),
    );
  });

  it.each(MODELS)("shows the day ring in a new process on %s", async (model, size) => {
    const device = await startClock(DAY_RING, { model });
    await device.killProcess();

    await device.bindToy("clock", { isAlwaysOn: true });

    expect(device.phone.matrix.output.clip).toEqual(encodeDayRing(size, START_TIME_MS));
  });

  it("moves the hands when the time zone changes", async () => {
    const expectedClip = encodeClip(renderAnalogStill(25, START_TIME_MS + 9 * HOUR_MS));
    const device = await startClock();
    await device.bindToy("clock", { isAlwaysOn: true });

    setTimeZone("Asia/Tokyo");
    device.phone.scheduler.shiftClock(0);
    await advanceTime();

    expect(device.phone.matrix.output.clip).toEqual(expectedClip);
  });
});

describe("summary", () => {
  it.each<[string, Partial<ClockSettings>]>([
    ["Analog", {}],
    ["Day ring · sunset 18:13", DAY_RING],
    ["Day ring · sunrise 11:27", { ...DAY_RING, manualLocation: { lat: -12.04, lon: -77.03 } }],
    ["Day ring · midnight sun", { ...DAY_RING, manualLocation: { lat: 80, lon: 0 } }],
    ["Day ring · polar night", { ...DAY_RING, manualLocation: { lat: -80, lon: 0 } }],
  ])("reads %j", async (text, settings) => {
    expect(getSummary(await startClock(settings))).toEqual({ text });
  });

  it("asks for a location when the day ring has none", async () => {
    const device = await startClock({ style: "dayRing" });

    expect(getSummary(device)).toEqual({ text: "Set location", needsAttention: true });
  });

  it("uses the stored location after a one-time grant has expired", async () => {
    expect(getSummary(await startClock(LAST_KNOWN_RING)).text).toBe("Day ring · sunset 18:13");
  });

  it.each(["denied", "blocked"] as const)(
    "ignores the stored location once the permission is %s",
    async (answer) => {
      const device = await startClock(LAST_KNOWN_RING);
      device.screens.permissionAnswers.location = answer;

      await device.engine.store.set(requestPermissionAtom, "location");

      expect(getSummary(device)).toEqual({ text: "Permission needed", needsAttention: true });
    },
  );
});
