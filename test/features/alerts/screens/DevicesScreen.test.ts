import { screen } from "@testing-library/react-native";

import { deviceAlertsAtom } from "../../../../src/atoms/collectionAtoms";
import { EARBUDS_ALERT, listPlayedAnimations } from "../../../helpers/alerts";
import { createDrawing } from "../../../helpers/drawings";
import { performAction, pressButton, pressByRole } from "../../../helpers/renderApp";
import { pressTab } from "../../../helpers/tabs";
import type { TestDeviceOptions } from "../../../helpers/TestDevice";
import { openAlerts } from "./openAlerts";

const BLUETOOTH_DISABLED: TestDeviceOptions = {
  preparePhone: (phone) => (phone.bluetooth.isEnabled = false),
};

async function openDevices(options?: Parameters<typeof openAlerts>[0]) {
  const device = await openAlerts({ contactAlerts: [], ...options });
  await pressTab("Devices");
  return device;
}

it("lists the paired devices once the permission is granted", async () => {
  await openDevices({ permissions: [] });

  await pressButton("Allow");

  expect(screen.getByRole("button", { name: "Earbuds, Headphones" })).toBeOnTheScreen();
});

it("plays the animation chosen for a device when it connects", async () => {
  const device = await openDevices();
  await pressButton("Family car, No animation");
  await pressByRole("radio", "Car");

  await performAction(() => device.phone.bluetooth.connectDevice("02:00:00:00:00:02"));

  expect(listPlayedAnimations(device)).toEqual(["car"]);
});

it("removes the alert of a device that is no longer paired", async () => {
  const device = await openDevices({
    preparePhone: (phone) => (phone.bluetooth.pairedDevices = []),
  });

  await pressButton("Earbuds, No longer paired");
  await pressByRole("radio", "None");

  expect(device.engine.store.get(deviceAlertsAtom)).toEqual([]);
});

it("names the default animation when the drawing cannot be read", async () => {
  await openDevices({ deviceAlerts: [{ ...EARBUDS_ALERT, animationId: createDrawing().id }] });

  expect(screen.getByRole("button", { name: "Earbuds, Ripple" })).toBeOnTheScreen();
});

it("tests a device's animation", async () => {
  const device = await openDevices();

  await pressButton("Test Earbuds");

  expect(listPlayedAnimations(device)).toEqual(["headphones"]);
});

it("plays a connect on screen in preview mode", async () => {
  const { phone } = await openDevices({ model: "other" });

  await performAction(() => phone.bluetooth.connectDevice(EARBUDS_ALERT.bluetoothAddress));

  expect(screen.getByText("Earbuds connected")).toBeOnTheScreen();
});

it("detects on return to the app that Bluetooth is disabled", async () => {
  const { phone } = await openDevices();
  phone.bluetooth.isEnabled = false;

  await performAction(() => phone.appVisibility.reopenApp());

  expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen();
});

it("lists the devices when Bluetooth is enabled while the app stays visible", async () => {
  const device = await openDevices(BLUETOOTH_DISABLED);
  device.phone.bluetooth.isEnabled = true;

  await performAction(() => device.phone.scheduler.skipTime(1000));

  expect(screen.getByRole("button", { name: "Earbuds, Headphones" })).toBeOnTheScreen();
});

it("stops polling Bluetooth when the app is in the background", async () => {
  const { phone } = await openDevices(BLUETOOTH_DISABLED);
  await performAction(() => phone.appVisibility.setVisible(false));
  const isBluetoothEnabled = jest.spyOn(phone.bluetooth, "isBluetoothEnabled");

  await performAction(() => phone.scheduler.skipTime(1000));

  expect(isBluetoothEnabled).not.toHaveBeenCalled();
});

it("shows the empty state when no device is paired", async () => {
  await openDevices({
    deviceAlerts: [],
    preparePhone: (phone) => (phone.bluetooth.pairedDevices = []),
  });

  expect(screen.getByText("Nothing paired yet")).toBeOnTheScreen();
});

it("opens the Bluetooth settings when Bluetooth is disabled", async () => {
  const device = await openDevices(BLUETOOTH_DISABLED);

  await pressButton("Open Bluetooth settings");

  expect(device.screens.openedSettings).toEqual(["bluetooth"]);
});

it("shows the loading state while it retries a failed read", async () => {
  const device = await openDevices({
    preparePhone: (phone) => (phone.bluetooth.responseMode = "failing"),
  });
  device.phone.bluetooth.responseMode = "slow";

  await pressButton("Try again");

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});
