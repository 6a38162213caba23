import { screen } from "@testing-library/react-native";

import { HOME_NUMBER, startAlertDevice } from "../../../helpers/alerts";
import { advanceAppTime, openApp, performAction, pressButton } from "../../../helpers/renderApp";
import type { TestDevice } from "../../../helpers/TestDevice";
import { HOUR_MS } from "../../../helpers/time";
import { openAlerts } from "./openAlerts";

async function missCallWithAppOpen({ phone }: TestDevice) {
  await performAction(() => {
    phone.calls.startIncomingCall(HOME_NUMBER);
    phone.calls.missCall();
    phone.scheduler.skipTime(2000);
  });
}

it("requests the three permissions together", async () => {
  const device = await openAlerts({ permissions: [], contactAlerts: [] });

  await pressButton("Allow");

  expect(device.screens.requestedPermissions).toEqual(["contacts", "phoneState", "callLog"]);
});

it("shows the empty state once the permissions are granted", async () => {
  await openAlerts({ permissions: [], contactAlerts: [] });

  await pressButton("Allow");

  expect(screen.getByText("See who's calling")).toBeOnTheScreen();
});

it("offers the system settings after a denial", async () => {
  const device = await openAlerts({ permissions: [], contactAlerts: [] });
  device.screens.permissionAnswers.callLog = "denied";
  await pressButton("Allow");

  await pressButton("Open settings");

  expect(device.screens.openedSettings).toEqual(["app"]);
});

it("keeps existing alerts listed while a permission is missing", async () => {
  await openAlerts({ permissions: [] });

  expect(screen.getByText("Permission needed")).toBeOnTheScreen();
  expect(screen.getByText("Bell · reminds every 5 min")).toBeOnTheScreen();
});

it("explains preview mode before it requests a permission", async () => {
  await openAlerts({ model: "other", permissions: [], contactAlerts: [] });

  expect(screen.getByText(/alerts play on the screen while Dotling is open/)).toBeOnTheScreen();
});

it("shows the loading state while it reads the contacts", async () => {
  await openAlerts({
    contactAlerts: [],
    preparePhone: (phone) => (phone.contacts.responseMode = "slow"),
  });

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("shows the no-contacts state when the address book is empty", async () => {
  await openAlerts({ contactAlerts: [], preparePhone: (phone) => (phone.contacts.contacts = []) });

  expect(screen.getByText("No contacts on this phone")).toBeOnTheScreen();
});

it("flags a contact whose number was deleted while the app was in the background", async () => {
  const { phone } = await openAlerts();
  phone.contacts.contacts = [{ contactKey: "home", displayLabel: "Home", phoneNumbers: [] }];

  await performAction(() => phone.appVisibility.reopenApp());

  expect(screen.getByRole("button", { name: "Home, No phone number" })).toBeOnTheScreen();
});

it("shows a card for a call that is missed while the app is open", async () => {
  await missCallWithAppOpen(await openAlerts());

  expect(screen.getByText("Missed call from Home")).toBeOnTheScreen();
  expect(screen.getByText("Today at 10:09")).toBeOnTheScreen();
});

it("dates the card of a call from an earlier day", async () => {
  const device = await openAlerts();
  await missCallWithAppOpen(device);

  await performAction(() => device.phone.scheduler.skipTime(24 * HOUR_MS));
  await advanceAppTime(10);

  expect(screen.getByText("21 Jun at 10:09")).toBeOnTheScreen();
});

it("ends the reminder when the card is dismissed on Home", async () => {
  const device = await startAlertDevice();
  await openApp(device);
  await missCallWithAppOpen(device);

  await pressButton("Dismiss missed call from Home");

  expect(screen.queryByText("Missed call from Home")).toBeNull();
  expect(device.phone.scheduler.alarmTimeMs).toBeNull();
});
