import { appSettingsAtom } from "../../src/atoms/collectionAtoms";
import { advanceTime, MINUTE_MS } from "../helpers/time";
import { createFrames, createToy, startWithToys } from "./helpers";

const watchClock = (device) =>
  device.engine.watchToy({ toyId: "clock", isToyScreen: false, onClip: () => undefined });

it("renders a loop once", async () => {
  const toy = createToy("clock", 1);
  const device = await startWithToys([toy]);
  await device.bindToy("clock");

  await advanceTime(MINUTE_MS);

  expect(toy.renderClip).toHaveBeenCalledTimes(1);
});

it("renders again at expiresAtMs", async () => {
  const renderClip = jest.fn((_state, { timeMs }) => ({
    frames: createFrames(1),
    shouldLoop: false,
    startsAtMs: timeMs,
    expiresAtMs: timeMs + 1000,
  }));
  const device = await startWithToys([createToy("clock", 1, { renderClip })]);
  await device.bindToy("clock");

  await advanceTime(3000);

  expect(renderClip).toHaveBeenCalledTimes(4);
});

it("does not resend a loop that a state change leaves unchanged", async () => {
  const device = await startWithToys([createToy("clock", 1)]);
  await device.bindToy("clock");

  device.phone.toyHost.sendEvent("touchDown");

  expect(device.outputs).toHaveLength(1);
});

it("shares one render between the matrix and a preview", async () => {
  const toy = createToy("clock", 1);
  const device = await startWithToys([toy]);
  await device.bindToy("clock");
  watchClock(device);
  toy.renderClip.mockClear();

  device.phone.toyHost.sendEvent("touchDown");

  expect(toy.renderClip).toHaveBeenCalledTimes(1);
});

it("renders the always-on preview of an unbound toy once a minute", async () => {
  const toy = createToy("clock", 1);
  const device = await startWithToys([toy], { model: "phone4aPro" });
  watchClock(device);

  await advanceTime(2 * MINUTE_MS);

  expect(toy.renderClip).toHaveBeenCalledTimes(3);
});

it("applies a brightness change to the showing toy", async () => {
  const device = await startWithToys([createToy("clock", 1)]);
  await device.bindToy("clock");

  await device.engine.store.set(appSettingsAtom, (settings) => ({
    ...settings,
    brightnessPercent: 40,
  }));

  expect(device.phone.matrix.brightnessPercent).toBe(40);
});

it("sends nothing on a phone that has no matrix", async () => {
  const device = await startWithToys([createToy("clock", 1)], { model: "other" });

  device.engine.startTestPlayback({ toyId: "clock" });

  expect(device.outputs).toEqual([]);
});
