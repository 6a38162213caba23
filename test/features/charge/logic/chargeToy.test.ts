import { toyConfigsAtom } from "../../../../src/atoms/collectionAtoms";
import { setToyEnabled } from "../../../../src/models/ToyConfig";
import { createDrawing, storeDrawings } from "../../../helpers/drawings";
import { formatRows, listLitPixels } from "../../../helpers/frames";
import { startDevice } from "../../../helpers/TestDevice";
import { advanceTime, HOUR_MS, MINUTE_MS, START_TIME_MS } from "../../../helpers/time";

const NAMES_BY_FRAME_COUNT = { 60: "plugIn", 80: "done" };
const PLUG_IN = { isPlugged: true };
const UNPLUG = { isPlugged: false };

function listPlayedAnimations(device) {
  return device.overlays.map(({ clip }) => NAMES_BY_FRAME_COUNT[clip.frames.length]);
}

/** Starts on battery at `level`, with a toy other than Charge on the matrix. */
async function startWithOtherToy(level, options = {}) {
  const device = await startDevice(options);
  device.phone.power.updateStatus({ level });
  await device.bindToy("canvas");
  return device;
}

/** Applies each step, a status patch or a battery level, and lets any animation finish. */
async function applyPowerSteps(device, steps) {
  for (const step of steps) {
    device.phone.power.updateStatus(typeof step === "number" ? { level: step } : step);
    await advanceTime(10_000);
  }
}

it.each([
  ["79 to 80", 79, [PLUG_IN, 80], ["plugIn", "done"]],
  ["79 to 81", 79, [PLUG_IN, 81], ["plugIn", "done"]],
  ["duplicate events", 79, [PLUG_IN, PLUG_IN, 80, 80], ["plugIn", "done"]],
  ["80, 79, 80", 79, [PLUG_IN, 80, 79, 80], ["plugIn", "done"]],
  [
    "unplug and replug",
    79,
    [PLUG_IN, 80, UNPLUG, 79, PLUG_IN, 80],
    ["plugIn", "done", "plugIn", "done"],
  ],
  ["a plug-in above doneLevel", 85, [PLUG_IN, 86], ["plugIn"]],
  ["a rise on battery", 79, [80], []],
])(
  "plays the expected animations over another toy for %s",
  async (_description, level, steps, expectedNames) => {
    const device = await startWithOtherToy(level);

    await applyPowerSteps(device, steps);

    expect(listPlayedAnimations(device)).toEqual(expectedNames);
  },
);

it("replays nothing after a process restart while charging", async () => {
  const device = await startWithOtherToy(79);
  await applyPowerSteps(device, [PLUG_IN, 80]);

  await device.restartProcess();
  await device.bindToy("charge");
  await applyPowerSteps(device, [79, 80]);

  expect(listPlayedAnimations(device)).toEqual(["plugIn", "done"]);
});

it("plays done again for a doneLevel that was raised during the charge", async () => {
  const device = await startWithOtherToy(79);
  await applyPowerSteps(device, [PLUG_IN, 80]);

  await device.updateSettings("charge", { doneLevel: 90 });
  await applyPowerSteps(device, [90]);

  expect(listPlayedAnimations(device)).toEqual(["plugIn", "done", "done"]);
});

it("plays nothing while Charge is disabled", async () => {
  const device = await startWithOtherToy(79);
  await device.engine.store.set(toyConfigsAtom, (configs) =>
    setToyEnabled(configs, "charge", false),
  );

  await applyPowerSteps(device, [PLUG_IN, 80]);

  expect(listPlayedAnimations(device)).toEqual([]);
});

it("starts plug-in after the system's 3 s animation", async () => {
  const device = await startWithOtherToy(50);

  await applyPowerSteps(device, [PLUG_IN]);

  expect(device.overlays[0].clip.startsAtMs).toBe(START_TIME_MS + 3000);
});

it("cancels plug-in on an unplug during the system's animation", async () => {
  const device = await startWithOtherToy(50);
  device.phone.power.updateStatus(PLUG_IN);
  await advanceTime(1000);

  await applyPowerSteps(device, [UNPLUG]);

  expect(listPlayedAnimations(device)).toEqual([]);
});

it("plays the selected drawing on plug-in", async () => {
  const drawing = createDrawing();
  const device = await startWithOtherToy(50, {
    preparePhone: (phone) => storeDrawings(phone, [drawing]),
  });
  await device.updateSettings("charge", { plugInAnimationId: drawing.id });

  await applyPowerSteps(device, [PLUG_IN]);

  expect(listLitPixels(device.overlays[0].clip.frames[0])).toHaveLength(489);
});

describe("after a plug-in that nothing observed", () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
    await applyPowerSteps(device, [PLUG_IN]);
    await device.bindToy("canvas");
  });

  it("plays nothing over another toy", () => {
    expect(listPlayedAnimations(device)).toEqual([]);
  });

  it("plays plug-in once when Charge is bound", async () => {
    await device.bindToy("charge");
    await advanceTime(10_000);
    await device.bindToy("charge");

    expect(listPlayedAnimations(device)).toEqual(["plugIn"]);
  });
});

describe("while charging with the process dead", () => {
  let device;

  beforeEach(async () => {
    device = await startWithOtherToy(70);
    await applyPowerSteps(device, [PLUG_IN]);
    await device.killProcess();
  });

  it("plays done at the first 5-minute check after doneLevel", async () => {
    await advanceTime(7 * MINUTE_MS);
    await applyPowerSteps(device, [81]);

    await advanceTime(5 * MINUTE_MS);

    expect(device.overlays[1].clip.startsAtMs).toBe(START_TIME_MS + 10 * MINUTE_MS);
  });

  it.each([
    ["done", 80],
    ["an unplug", UNPLUG],
  ])("stops checking after %s", async (_description, step) => {
    await applyPowerSteps(device, [step]);

    await advanceTime(5 * MINUTE_MS);

    expect(device.phone.scheduler.alarmTimeMs).toBeNull();
  });

  it("keeps the 5-minute interval when the clock is set back", async () => {
    const { scheduler } = device.phone;

    scheduler.shiftClock(-HOUR_MS);
    await advanceTime();

    expect(scheduler.alarmTimeMs - scheduler.getTimeMs()).toBe(300_000);
  });

  it("treats a much lower level as a new connection", async () => {
    await applyPowerSteps(device, [UNPLUG, 30, PLUG_IN]);

    await device.bindToy("charge");

    expect(listPlayedAnimations(device)).toEqual(["plugIn", "plugIn"]);
  });
});

it("selects the next style on a long press", async () => {
  const device = await startDevice();
  await device.bindToy("charge");

  device.phone.toyHost.sendEvent("longPress");

  expect(device.getSettings("charge").style).toBe("buddy");
});

it("sends the battery percentage to the 13x13 matrix", async () => {
  const device = await startDevice({ model: "phone4aPro" });
  await device.updateSettings("charge", { style: "number" });

  await device.bindToy("charge");

  expect(formatRows(device.phone.matrix.getCurrentFrame()).slice(3, 10)).toEqual([
    "..ffff.fffa..",
    ".....f....f..",
    ".....f....f..",
    "....f..affa..",
    "....f..f.....",
    "...f...f.....",
    "...f...ffff..",
  ]);
});

it.each([
  [false, 50],
  [true, 1],
])("sends, while charging with isAlwaysOn %s, %i frames", async (isAlwaysOn, expectedCount) => {
  const device = await startDevice();
  await device.bindToy("charge", { isAlwaysOn });

  await applyPowerSteps(device, [PLUG_IN]);

  expect(device.phone.matrix.output.clip.frames).toHaveLength(expectedCount);
});
