import { resetSand } from "../../../../src/features/sand/logic/sandActions";
import { sandToy } from "../../../../src/features/sand/logic/sandToy";
import { startDevice } from "../../../helpers/TestDevice";
import { advanceTime, HOUR_MS, MINUTE_MS } from "../../../helpers/time";
import { bindSand, readTimer, startRunningTimer } from "../sandDevice";

describe("at zero", () => {
  it("plays the flip prompt once over another toy", async () => {
    const device = await startRunningTimer(4);
    await device.bindToy("charge");

    await advanceTime(10 * MINUTE_MS);

    expect(device.overlays).toHaveLength(1);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("with shouldVibrate %s, vibrates %d times", async (shouldVibrate, expectedCount) => {
    const device = await startRunningTimer(4);
    await device.updateSettings("sand", { shouldVibrate });

    await advanceTime(MINUTE_MS);

    expect(device.phone.vibrator.vibrationCount).toBe(expectedCount);
  });

  it.each(["killProcess", "rebootPhone"] as const)("vibrates after %s", async (methodName) => {
    const device = await startRunningTimer(1);
    await device[methodName]();

    await advanceTime(4 * MINUTE_MS);

    expect(device.phone.vibrator.vibrationCount).toBe(1);
  });

  it("vibrates when Android delays the alarm by 55 minutes", async () => {
    const device = await startRunningTimer(0);

    device.phone.scheduler.skipTime(HOUR_MS);
    await advanceTime();

    expect(device.phone.vibrator.vibrationCount).toBe(1);
  });

  it("ends silently when the timer expired hours before the phone started", async () => {
    const device = await startRunningTimer(1);
    await device.killProcess();

    device.phone.scheduler.skipTime(8 * HOUR_MS);
    await advanceTime();

    expect(readTimer(device).status).toBe("done");
    expect(device.phone.vibrator.vibrationCount).toBe(0);
    expect(device.overlays).toEqual([]);
  });

  it("does not repeat the alarm after a process restart", async () => {
    const device = await startRunningTimer(6);

    await device.restartProcess();

    expect(device.phone.vibrator.vibrationCount).toBe(1);
  });

  it("stops the flip prompt on a reset", async () => {
    const device = await startRunningTimer(5);

    device.engine.applyReducer(sandToy, resetSand);

    expect(device.phone.matrix.output).toBeNull();
  });
});

it("keeps the remaining time across a process restart", async () => {
  const device = await startRunningTimer(1);
  await device.killProcess();
  await advanceTime(2 * MINUTE_MS);

  await device.restartProcess();

  expect(readTimer(device)).toEqual({ status: "running", remainingMin: 2 });
});

it("ends within its duration after the wall clock is set back", async () => {
  const device = await startRunningTimer(1);

  device.phone.scheduler.shiftClock(-HOUR_MS);
  await advanceTime(5 * MINUTE_MS);

  expect(readTimer(device).status).toBe("done");
});

it("does not write to storage while the sand runs", async () => {
  const device = await bindSand(await startRunningTimer(1));
  const writeValues = jest.spyOn(device.phone.storage, "setMany");

  device.phone.sensors.rotatePhone({ roll: 30 });
  await advanceTime(20_000);

  expect(writeValues).not.toHaveBeenCalled();
});

it("releases the sensor and the timer on unbind", async () => {
  const device = await bindSand(await startRunningTimer(1));

  device.phone.toyHost.unbindToy();
  await advanceTime();

  expect(device.getActiveResources()).toEqual([]);
});

it("does not subscribe to a missing accelerometer", async () => {
  const device = await startDevice({ preparePhone: ({ sensors }) => (sensors.isPresent = false) });

  await bindSand(device);

  expect(device.phone.sensors.listenerCount).toBe(0);
});
