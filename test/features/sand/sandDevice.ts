import { ATTITUDES } from "../../../dev/fakes/FakeSensors";
import { startSand } from "../../../src/features/sand/logic/sandActions";
import { getRemainingMs } from "../../../src/features/sand/logic/sandTimer";
import { sandToy } from "../../../src/features/sand/logic/sandToy";
import { startDevice, type TestDevice, type TestDeviceOptions } from "../../helpers/TestDevice";
import { advanceTime, MINUTE_MS } from "../../helpers/time";

/** Long enough for the motion detector to settle on any pose. */
const SETTLE_DURATION_MS = 2000;

export async function bindSand(device: TestDevice) {
  await device.bindToy("sand");
  await advanceTime(SETTLE_DURATION_MS);
  return device;
}

/** Starts the default timer of 5 minutes, with no toy bound. */
export async function startRunningTimer(elapsedMin: number, options?: TestDeviceOptions) {
  const device = await startDevice(options);
  device.engine.applyReducer(sandToy, startSand);
  await advanceTime(elapsedMin * MINUTE_MS);
  return device;
}

export async function rotatePhone(device: TestDevice, attitudeName: keyof typeof ATTITUDES) {
  device.phone.sensors.rotatePhone(ATTITUDES[attitudeName]);
  await advanceTime(SETTLE_DURATION_MS);
}

/** `remainingMin` is rounded, since each gesture takes a few seconds. */
export function readTimer({ engine, phone }: TestDevice) {
  const { timer } = engine.getState(sandToy);
  const remainingMin = Math.round(getRemainingMs(timer, phone.scheduler.getTimeMs()) / MINUTE_MS);
  return { status: timer.status, remainingMin };
}
