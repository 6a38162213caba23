import { screen } from "@testing-library/react-native";

import { formatRows } from "../helpers/frames";
import {
  performAction,
  pressButton,
  pressByRole,
  pressRow,
  renderApp,
  typeText,
} from "../helpers/renderApp";

async function denyLastKnownLocation() {
  const device = await renderApp();
  device.screens.permissionAnswers.location = "denied";
  await pressRow("Clock");
  await pressByRole("radio", "Day ring");
  await pressByRole("radio", "Last known");
  return device;
}

it('shows "Permission needed" when the last known location is denied', async () => {
  await denyLastKnownLocation();

  expect(screen.getByText("Permission needed")).toBeOnTheScreen();
});

it("draws the ring from a manual latitude and longitude after the denial", async () => {
  const { phone } = await denyLastKnownLocation();
  await performAction(() => phone.toyHost.bindToy("clock"));

  await pressByRole("radio", "Manual");
  await typeText("Latitude", "48,85");
  await typeText("Longitude", "+2.35");
  await pressButton("Save");

  const rows = formatRows(phone.matrix.getCurrentFrame());
  expect({ noon: rows[0], midnight: rows[24] }).toEqual({
    noon: ".........7777777.........",
    midnight: ".........2222222.........",
  });
});
