import { bluetoothModule } from "../../../../src/features/alerts/logic/bluetoothModule";
import { EARBUDS_ALERT, listPlayedAnimations, startAlertDevice } from "../../../helpers/alerts";
import { createDrawing } from "../../../helpers/drawings";
import { advanceTime, HOUR_MS } from "../../../helpers/time";

const EARBUDS_ADDRESS = EARBUDS_ALERT.bluetoothAddress;
const CAR_ADDRESS = "02:00:00:00:00:02";
const CAR_ALERT = {
  id: "car-alert",
  bluetoothAddress: CAR_ADDRESS,
  label: "Car",
  animationId: "car",
};

it("plays the device's animation from a cold start", async () => {
  const device = await startAlertDevice();
  await device.killProcess();

  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);
  await advanceTime();

  expect(listPlayedAnimations(device)).toEqual(["headphones"]);
});

it("releases the matrix and the wake lock after 5 s", async () => {
  const device = await startAlertDevice();

  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);
  await advanceTime(5000);

  expect(device.getActiveResources()).toEqual([]);
});

it("ignores an unlisted device", async () => {
  const device = await startAlertDevice();

  device.phone.bluetooth.connectDevice(CAR_ADDRESS);

  expect(device.overlays).toEqual([]);
});

it.each([
  [29_999, 1],
  [30_000, 2],
])(
  "for connects %i ms apart in separate processes, plays %i times",
  async (gapMs, expectedCount) => {
    const device = await startAlertDevice();
    device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);
    await advanceTime(gapMs);
    await device.killProcess();

    device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);
    await advanceTime();

    expect(device.overlays).toHaveLength(expectedCount);
  },
);

it.each([
  [4999, 0],
  [5000, 1],
])("for a connect %i ms after the disconnect, plays %i times", async (gapMs, expectedCount) => {
  const device = await startAlertDevice();
  device.phone.bluetooth.disconnectDevice(EARBUDS_ADDRESS);
  await advanceTime(gapMs);

  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);

  expect(device.overlays).toHaveLength(expectedCount);
});

it("does not shorten the 30 s cooldown at a disconnect", async () => {
  const device = await startAlertDevice();
  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);
  device.phone.bluetooth.disconnectDevice(EARBUDS_ADDRESS);
  await advanceTime(10_000);

  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);

  expect(listPlayedAnimations(device)).toEqual(["headphones"]);
});

it("keeps a separate cooldown for each device", async () => {
  const device = await startAlertDevice({ deviceAlerts: [EARBUDS_ALERT, CAR_ALERT] });

  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);
  device.phone.bluetooth.connectDevice(CAR_ADDRESS);
  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);

  expect(listPlayedAnimations(device)).toEqual(["headphones", "car"]);
});

it("stores only the cooldowns that are running", async () => {
  const device = await startAlertDevice({ deviceAlerts: [EARBUDS_ALERT, CAR_ALERT] });
  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);
  await advanceTime(HOUR_MS);

  device.phone.bluetooth.connectDevice(CAR_ADDRESS);

  expect(device.engine.getState(bluetoothModule).cooldowns).toMatchObject([
    { deviceAlertId: "car-alert" },
  ]);
});

it("does not extend the cooldown when the clock is set back", async () => {
  const device = await startAlertDevice();
  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);
  await advanceTime(30_000);
  device.phone.scheduler.shiftClock(-HOUR_MS);

  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);

  expect(listPlayedAnimations(device)).toEqual(["headphones", "headphones"]);
});

it("plays the default animation when the drawing cannot be read", async () => {
  const device = await startAlertDevice({
    deviceAlerts: [{ ...EARBUDS_ALERT, animationId: createDrawing().id }],
  });

  device.phone.bluetooth.connectDevice(EARBUDS_ADDRESS);

  expect(listPlayedAnimations(device)).toEqual(["ripple"]);
});
