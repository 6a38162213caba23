import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "../helpers/renderApp";

beforeEach(async () => {
  const device = await renderApp();
  device.phone.toyHost.hasToyPicker = false;
  await pressButton("Open toy picker");
});

it("is hidden from TalkBack while a dialog is open", () => {
  expect(screen.queryByRole("button", { name: "Settings" })).toBeNull();
});

it("is reachable again once the dialog has closed", async () => {
  await pressButton("Cancel");

  expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
});
