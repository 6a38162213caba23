import { createLoopClip } from "../../src/core/matrix/clip";
import { advanceTime, HOUR_MS } from "../helpers/time";
import {
  createFrames,
  createToy,
  getMatrixLevel,
  performEffect,
  playOneShot,
  startWithToys,
} from "./helpers";

const LEVELS = { toy: 1, testPlayback: 2, bluetooth: 3, call: 4 };

let device;

function startTestPlayback() {
  device.engine.startTestPlayback({ clip: createLoopClip(createFrames(LEVELS.testPlayback)) });
}

beforeEach(async () => {
  device = await startWithToys([createToy("clock", LEVELS.toy)]);
  await device.bindToy("clock");
});

it("shows a test playback over the bound toy", () => {
  startTestPlayback();

  expect(getMatrixLevel(device)).toBe(LEVELS.testPlayback);
});

it("shows a one-shot over a later test playback", () => {
  playOneShot(device, "bluetooth", LEVELS.bluetooth);
  startTestPlayback();

  expect(getMatrixLevel(device)).toBe(LEVELS.bluetooth);
});

it("shows a call alert over a later one-shot", () => {
  playOneShot(device, "call", LEVELS.call);
  playOneShot(device, "bluetooth", LEVELS.bluetooth);

  expect(getMatrixLevel(device)).toBe(LEVELS.call);
});

it.each([
  [9999, LEVELS.testPlayback],
  [10_000, LEVELS.toy],
])("shows, %i ms into a test playback, level %i", async (elapsedMs, expectedLevel) => {
  startTestPlayback();

  await advanceTime(elapsedMs);

  expect(getMatrixLevel(device)).toBe(expectedLevel);
});

it("resumes the toy after 5 s of a longer one-shot", async () => {
  playOneShot(device, "call", LEVELS.call, { durationMs: 60_000 });

  await advanceTime(5000);

  expect(getMatrixLevel(device)).toBe(LEVELS.toy);
});

it("resumes the toy when a one-shot is stopped", () => {
  playOneShot(device, "call", LEVELS.call);

  performEffect(device, { type: "stopOneShot", kind: "call" });

  expect(getMatrixLevel(device)).toBe(LEVELS.toy);
});

it("ends a one-shot when the wall clock is set back", () => {
  playOneShot(device, "call", LEVELS.call);

  device.phone.scheduler.shiftClock(-HOUR_MS);

  expect(getMatrixLevel(device)).toBe(LEVELS.toy);
});

it("continues a one-shot when the toy unbinds", () => {
  playOneShot(device, "call", LEVELS.call);

  device.phone.toyHost.unbindToy();

  expect(getMatrixLevel(device)).toBe(LEVELS.call);
});
