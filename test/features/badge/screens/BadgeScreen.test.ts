import { screen } from "@testing-library/react-native";

import { customBadgesAtom } from "../../../../src/atoms/collectionAtoms";
import {
  performAction,
  pressButton,
  pressByRole,
  pressRow,
  renderApp,
} from "../../../helpers/renderApp";

it("shows the selected preset on Home", async () => {
  await renderApp();
  await pressRow("Badge");

  await pressByRole("radio", "Do not disturb");
  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Badge, Do not disturb" })).toBeOnTheScreen();
});

it("selects the next badge with its chip", async () => {
  await renderApp({ model: "phone4aPro" });
  await pressRow("Badge");

  await pressButton("Next badge");

  expect(screen.getByRole("radio", { name: "Back in 5 min" })).toBeChecked();
});

it("selects a custom badge", async () => {
  const { engine } = await renderApp();
  await performAction(() =>
    engine.store.set(customBadgesAtom, () => [{ id: "air", text: "ON AIR", iconId: "chat" }]),
  );
  await pressRow("Badge");

  await pressButton("ON AIR");

  expect(screen.getByRole("button", { name: "ON AIR, Selected" })).toBeOnTheScreen();
});

it("opens the always-on toy picker", async () => {
  const { phone } = await renderApp();
  const openToyPicker = jest.spyOn(phone.toyHost, "openToyPicker");
  await pressRow("Badge");

  await pressButton("Choose always-on toy");

  expect(openToyPicker).toHaveBeenCalledWith("alwaysOn");
});

it("hides the toy picker in preview mode", async () => {
  await renderApp({ model: "other" });

  await pressRow("Badge");

  expect(screen.queryByRole("button", { name: "Choose always-on toy" })).toBeNull();
});
