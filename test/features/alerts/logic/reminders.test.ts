import { contactAlertsAtom } from "../../../../src/atoms/collectionAtoms";
import {
  HOME_ALERT,
  identifyAnimation,
  listPlayedAnimations,
  missCall,
  SCHOOL_NUMBER,
  startAlertDevice,
} from "../../../helpers/alerts";
import { advanceTime, HOUR_MS, MINUTE_MS } from "../../../helpers/time";

it.each([
  [0, 0],
  [5, 12],
  [15, 4],
  [30, 2],
] as const)("with reminderMin %i reminds %i times an hour", async (reminderMin, expectedCount) => {
  const device = await startAlertDevice({ contactAlerts: [{ ...HOME_ALERT, reminderMin }] });
  await missCall(device);

  await advanceTime(HOUR_MS + MINUTE_MS);

  expect(device.overlays).toHaveLength(expectedCount);
});

it("holds no resource between reminders", async () => {
  const device = await startAlertDevice();
  await missCall(device);

  await advanceTime(6 * MINUTE_MS);

  expect(device.getActiveResources()).toEqual([]);
});

it.each([
  ["process death", "killProcess"],
  ["a start in the background", "restartProcess"],
  ["a reboot", "rebootPhone"],
])("reminds after %s", async (_case, methodName) => {
  const device = await startAlertDevice();
  await missCall(device);
  await advanceTime(MINUTE_MS);

  await device[methodName]();
  await advanceTime(5 * MINUTE_MS);

  expect(listPlayedAnimations(device)).toEqual(["bell"]);
});

it("plays one reminder after a long sleep", async () => {
  const device = await startAlertDevice();
  await missCall(device);
  await advanceTime(MINUTE_MS);

  device.phone.scheduler.skipTime(8 * HOUR_MS);
  await advanceTime(4 * MINUTE_MS);

  expect(listPlayedAnimations(device)).toEqual(["bell"]);
});

it("reminds within one interval after the clock is set back", async () => {
  const device = await startAlertDevice();
  await missCall(device);
  await advanceTime(MINUTE_MS);

  device.phone.scheduler.shiftClock(-8 * HOUR_MS);
  await advanceTime(6 * MINUTE_MS);

  expect(listPlayedAnimations(device)).toEqual(["bell"]);
});

it("reminds once for several missed calls from one contact", async () => {
  const device = await startAlertDevice();
  await missCall(device);
  await advanceTime(MINUTE_MS);
  await missCall(device);

  await advanceTime(6 * MINUTE_MS);

  expect(listPlayedAnimations(device)).toEqual(["bell"]);
});

it("cancels the alarm when the alert is removed", async () => {
  const device = await startAlertDevice();
  await missCall(device);
  await advanceTime(MINUTE_MS);

  await device.engine.store.set(contactAlertsAtom, () => []);

  expect(device.phone.scheduler.alarmTimeMs).toBeNull();
});

it("sets no alarm while the app is closed on a phone without a matrix", async () => {
  const device = await startAlertDevice({ model: "other" });

  await missCall(device);
  await advanceTime(3000);

  expect(device.phone.scheduler.alarmTimeMs).toBeNull();
});

it.each([
  [2400, "bell"],
  [2600, "rocket"],
])("%i ms into two reminders that are due together, shows %s", async (elapsedMs, expectedId) => {
  const device = await startAlertDevice();
  await missCall(device);
  await missCall(device, SCHOOL_NUMBER, 3000);

  await advanceTime(5 * MINUTE_MS - 3000 + elapsedMs);

  expect(identifyAnimation(device.phone.matrix.getCurrentFrame())).toBe(expectedId);
});

it("plays reminders that are a minute apart separately", async () => {
  const device = await startAlertDevice();
  await missCall(device);
  await advanceTime(MINUTE_MS);
  await missCall(device, SCHOOL_NUMBER);

  await advanceTime(6 * MINUTE_MS);

  expect(listPlayedAnimations(device)).toEqual(["bell", "rocket"]);
});
