import { inspect } from "node:util";

import { contactAlertsAtom } from "../../../../src/atoms/collectionAtoms";
import {
  EARBUDS_ALERT,
  HOME_ALERT,
  listPlayedAnimations,
  missCall,
  ringPhone,
  SCHOOL_NUMBER,
  startAlertDevice,
} from "../../../helpers/alerts";
import { consumeErrorLogs } from "../../../helpers/errorLogs";
import type { TestDevice } from "../../../helpers/TestDevice";
import { advanceTime, HOUR_MS, MINUTE_MS } from "../../../helpers/time";

/** Returns what plays in a span that holds exactly one 5-minute reminder. */
async function recordReminders(device: TestDevice) {
  device.outputs.length = 0;
  await advanceTime(7 * MINUTE_MS);
  return listPlayedAnimations(device);
}

async function answerCall(device: TestDevice) {
  await ringPhone(device);
  device.phone.calls.connectCall();
  await advanceTime(MINUTE_MS);
  device.phone.calls.endCall();
}

it("leaves no reminder for an answered call", async () => {
  const device = await startAlertDevice();

  await answerCall(device);

  expect(await recordReminders(device)).toEqual([]);
});

it("leaves no reminder for a declined call", async () => {
  const device = await startAlertDevice();

  await ringPhone(device);
  device.phone.calls.endCall();

  expect(await recordReminders(device)).toEqual([]);
});

it("leaves no reminder for an outgoing call", async () => {
  const device = await startAlertDevice();

  device.phone.calls.connectCall();
  device.phone.calls.endCall();

  expect(await recordReminders(device)).toEqual([]);
});

it("ends the reminder when the contact calls straight back and is answered", async () => {
  const device = await startAlertDevice();
  await missCall(device);

  await answerCall(device);

  expect(await recordReminders(device)).toEqual([]);
});

it("reminds of a waiting call that was missed during another call", async () => {
  const device = await startAlertDevice();
  await ringPhone(device);
  device.phone.calls.connectCall();

  await missCall(device, SCHOOL_NUMBER);
  await advanceTime(HOUR_MS);
  device.phone.calls.endCall();

  expect(await recordReminders(device)).toEqual(["rocket"]);
});

it("ignores a call that was missed before the alert was created", async () => {
  const device = await startAlertDevice({ contactAlerts: [] });
  await missCall(device);
  await advanceTime(MINUTE_MS);
  await device.engine.store.set(contactAlertsAtom, () => [HOME_ALERT]);

  await answerCall(device);

  expect(await recordReminders(device)).toEqual([]);
});

it("ignores an old log row that lies in the future after the clock is set back", async () => {
  const device = await startAlertDevice();
  await missCall(device);
  device.phone.scheduler.shiftClock(-HOUR_MS);

  await answerCall(device);

  expect(await recordReminders(device)).toEqual([]);
});

it("reminds of a new call after the clock is set back", async () => {
  const device = await startAlertDevice();
  await answerCall(device);
  device.phone.scheduler.shiftClock(-HOUR_MS);

  await missCall(device);

  expect(await recordReminders(device)).toEqual(["bell"]);
});

it("reminds when the process dies while the phone rings", async () => {
  const device = await startAlertDevice();
  await ringPhone(device);

  await device.killProcess();
  device.phone.calls.missCall();

  expect(await recordReminders(device)).toEqual(["bell"]);
});

it("reminds when the process dies before it reads the log", async () => {
  const device = await startAlertDevice();
  await missCall(device);

  await device.killProcess();

  expect(await recordReminders(device)).toEqual(["bell"]);
});

it("reminds when the first read of the log fails", async () => {
  const device = await startAlertDevice();
  jest.spyOn(device.phone.calls, "getMissedCalls").mockRejectedValueOnce(new Error("Injected"));

  await missCall(device);

  expect(await recordReminders(device)).toEqual(["bell"]);
  expect(consumeErrorLogs()).toEqual(['Effect "readCallLog" failed']);
});

it("reminds when the log row is written after the first read", async () => {
  const device = await startAlertDevice();
  jest.spyOn(device.phone.calls, "getMissedCalls").mockResolvedValueOnce([]);
  await missCall(device);

  await advanceTime(5 * MINUTE_MS + 1000);

  expect(listPlayedAnimations(device)).toEqual(["bell"]);
});

it("sets no further alarm for a call that has no log row at its first reminder", async () => {
  const device = await startAlertDevice();
  await answerCall(device);

  await advanceTime(6 * MINUTE_MS);

  expect(device.phone.scheduler.alarmTimeMs).toBeNull();
});

it("waits for a call's log row when another reminder reads the log first", async () => {
  const device = await startAlertDevice();
  await missCall(device);
  await advanceTime(5 * MINUTE_MS - 11_000);
  await missCall(device, SCHOOL_NUMBER);

  jest.spyOn(device.phone.calls, "getMissedCalls").mockResolvedValueOnce([]);

  expect(await recordReminders(device)).toEqual(["rocket"]);
});

it("logs no number, name or address when storage fails during alerts", async () => {
  const device = await startAlertDevice();
  device.phone.storage.shouldFailWrite = () => true;

  await missCall(device, SCHOOL_NUMBER);
  device.phone.bluetooth.connectDevice(EARBUDS_ALERT.bluetoothAddress);
  await advanceTime(6 * MINUTE_MS);

  expect(inspect(jest.mocked(console.error).mock.calls)).not.toMatch(/7946|School|Earbuds|02:00:/);
  expect(consumeErrorLogs()).toContain('Synchronizing storage key "state/calls" failed');
});
