import { ATTITUDES } from "../../../../dev/fakes/FakeSensors";
import { listPlayedAnimations, missCall, startAlertDevice } from "../../../helpers/alerts";
import type { TestDeviceOptions } from "../../../helpers/TestDevice";
import { advanceTime, MINUTE_MS } from "../../../helpers/time";

async function startWithMissedCall(options?: TestDeviceOptions) {
  const device = await startAlertDevice(options);
  device.phone.sensors.rotatePhone(ATTITUDES.faceDown);
  await missCall(device);
  await advanceTime(3000);
  return device;
}

it("ends the reminder when the app is opened", async () => {
  const device = await startWithMissedCall();

  device.phone.appVisibility.setVisible(true);

  expect(device.phone.scheduler.alarmTimeMs).toBeNull();
});

it("leaves no reminder when the app is opened before the log is read", async () => {
  const device = await startAlertDevice();
  await missCall(device);

  device.phone.appVisibility.setVisible(true);
  device.phone.appVisibility.setVisible(false);
  await advanceTime(6 * MINUTE_MS);

  expect(device.overlays).toEqual([]);
});

it("ends the reminder when a cold start finds the phone unlocked", async () => {
  const device = await startWithMissedCall();
  await device.killProcess();

  device.phone.lockScreen.setLocked(false);
  await advanceTime(6 * MINUTE_MS);
  device.phone.lockScreen.setLocked(true);
  await advanceTime(6 * MINUTE_MS);

  expect(device.overlays).toEqual([]);
});

it("ends the reminder when a cold start finds the log row no longer new", async () => {
  const device = await startWithMissedCall();
  await device.killProcess();

  device.phone.calls.markMissedCallsSeen();
  await advanceTime(6 * MINUTE_MS);

  expect(device.overlays).toEqual([]);
  expect(device.phone.scheduler.alarmTimeMs).toBeNull();
});

it("ends the reminder at an unlock while a toy is bound", async () => {
  const device = await startWithMissedCall();
  await device.bindToy("canvas");

  device.phone.lockScreen.setLocked(false);

  expect(device.phone.scheduler.alarmTimeMs).toBeNull();
});

it.each(["phone3", "phone4aPro"] as const)(
  "ends the reminder at a pick-up while a toy is bound on %s",
  async (model) => {
    const device = await startWithMissedCall({ model });
    await device.bindToy("canvas");
    await advanceTime(5000);

    device.phone.sensors.rotatePhone(ATTITUDES.up);
    await advanceTime(MINUTE_MS);

    expect(device.phone.scheduler.alarmTimeMs).toBeNull();
  },
);

it("keeps reminding while an always-on phone lies still", async () => {
  const device = await startWithMissedCall({ model: "phone4aPro" });
  await device.bindToy("canvas");

  await advanceTime(6 * MINUTE_MS);

  expect(listPlayedAnimations(device)).toEqual(["bell"]);
});

it("keeps reminding of a call that was missed with the app open", async () => {
  const device = await startAlertDevice();
  device.phone.lockScreen.setLocked(false);
  device.phone.appVisibility.setVisible(true);

  await missCall(device);
  await advanceTime(6 * MINUTE_MS);

  expect(listPlayedAnimations(device)).toEqual(["bell"]);
});

it.each(["sensors", "unlock"])("does not use %s without a pending reminder", async (resource) => {
  const device = await startAlertDevice();

  await device.bindToy("canvas");

  expect(device.getActiveResources()).not.toContain(resource);
});

it("releases its feeds when the toy is unbound", async () => {
  const device = await startWithMissedCall();
  await device.bindToy("canvas");

  device.phone.toyHost.unbindToy();
  await advanceTime();

  expect(device.getActiveResources()).toEqual([]);
});
