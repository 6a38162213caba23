import { consumeErrorLogs } from "../helpers/errorLogs";
import { advanceTime } from "../helpers/time";
import { createFrames, createToy, startWithToys } from "./helpers";

/** Starts an engine, then sends it a system event whose reduction has `effect`. */
async function handleEventWithEffect(effect, preparePhone?) {
  const reduceEvent = (state, event) => ({
    state,
    effects: event.type === "timeChanged" ? [effect] : [],
  });
  const device = await startWithToys([createToy("clock", 1, { reduceEvent })], { preparePhone });
  device.phone.scheduler.shiftClock(0);
  return device;
}

describe.each([
  ["a one-shot", { type: "playOneShot", kind: "call", frames: createFrames(1), durationMs: 2000 }],
  ["a delayed query", { type: "readCallLog", sinceMs: 0, delayMs: 2000 }],
])("an event that causes %s of 2 s", (_description, effect) => {
  it("holds the wake lock until it ends", async () => {
    const device = await handleEventWithEffect(effect);

    await advanceTime(1999);

    expect(device.phone.eventQueue.hasWakeLock).toBe(true);
  });

  it("leaves nothing running afterwards", async () => {
    const device = await handleEventWithEffect(effect);

    await advanceTime(2000);

    expect(device.getActiveResources()).toEqual([]);
  });
});

it("releases the wake lock when a query fails", async () => {
  const device = await handleEventWithEffect({ type: "readPowerStatus" }, ({ power }) => {
    power.getPowerStatus = () => Promise.reject(new Error("Injected power error"));
  });

  await advanceTime();
  consumeErrorLogs();

  expect(device.phone.eventQueue.hasWakeLock).toBe(false);
});

it("holds the wake lock while a write is pending", async () => {
  const device = await startWithToys([createToy("clock", 1)]);
  device.phone.storage.setMany = () => new Promise((resolve) => setTimeout(resolve, 500));

  await device.bindToy("clock");

  expect(device.phone.eventQueue.hasWakeLock).toBe(true);
});

it("holds the wake lock of an event that waits for a storage retry", async () => {
  const query = { type: "readCallLog", sinceMs: 0, delayMs: 100 };
  const { phone } = await handleEventWithEffect(query, ({ storage }) => {
    storage.shouldFailRead = (key) => key === "appSettings";
  });
  await advanceTime();
  consumeErrorLogs();
  phone.storage.getMany = () => new Promise((resolve) => setTimeout(resolve, 500, {}));

  phone.toyHost.bindToy("clock");
  await advanceTime(100);

  expect(phone.eventQueue.hasWakeLock).toBe(true);
});
