import { fireEvent, screen } from "@testing-library/react-native";

import { CONTACT_ALERT_PERMISSIONS } from "../../../../src/models/Permission";
import { listPlayedAnimations } from "../../../helpers/alerts";
import { performAction, pressButton, pressByRole, pressRow } from "../../../helpers/renderApp";
import type { TestDeviceOptions } from "../../../helpers/TestDevice";
import { openAlerts } from "./openAlerts";

async function openSchoolAlert(options?: TestDeviceOptions) {
  const device = await openAlerts(options);
  await pressRow("School");
  return device;
}

it("shows an edit in the list", async () => {
  await openSchoolAlert();

  await pressByRole("radio", "Off");
  await pressButton("Back");

  expect(screen.getByRole("button", { name: "School, Rocket · no reminder" })).toBeOnTheScreen();
});

it("tests the animation on the matrix", async () => {
  const device = await openSchoolAlert();

  await pressButton("Test on the back");

  expect(listPlayedAnimations(device)).toEqual(["rocket"]);
});

it("tests the animation on screen in preview mode", async () => {
  await openSchoolAlert({ model: "other" });

  await pressButton("Test on screen");

  expect(screen.getByText("School is calling")).toBeOnTheScreen();
});

it("warns that the ringtone lights can cover the animation", async () => {
  await openSchoolAlert();

  expect(screen.getByText(/ringtone lights can cover this animation/)).toBeOnTheScreen();
});

it("offers exact alarms where a reminder is set", async () => {
  const device = await openSchoolAlert({ permissions: CONTACT_ALERT_PERMISSIONS });

  await pressButton("Allow");

  expect(device.screens.requestedPermissions).toEqual(["exactAlarm"]);
});

it("omits exact alarms on a phone that reminds only while the app is open", async () => {
  await openSchoolAlert({ model: "other", permissions: CONTACT_ALERT_PERMISSIONS });

  expect(screen.queryByText(/^Allow alarms/)).toBeNull();
});

it("returns to the list when the removal is confirmed twice before the next render", async () => {
  await openSchoolAlert();
  await pressButton("Remove alert");
  const button = screen.getByRole("button", { name: "Remove" });

  await performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(screen.getByText("Plays when they call")).toBeOnTheScreen();
});

it("removes the alert after a confirmation", async () => {
  await openSchoolAlert();

  await pressButton("Remove alert");
  await pressButton("Remove");

  expect(screen.getByText("Alert removed")).toBeOnTheScreen();
  expect(screen.queryByText("School")).toBeNull();
});

it("keeps the alert when the removal is cancelled", async () => {
  await openSchoolAlert();

  await pressButton("Remove alert");
  await pressButton("Cancel");

  expect(screen.getByRole("heading", { name: "School" })).toBeOnTheScreen();
});
