import { screen } from "@testing-library/react-native";

import { version } from "../../../../package.json";
import { renderSettingsRow } from "../../../helpers/settings";

it("states that the app works offline and collects nothing", async () => {
  await renderSettingsRow("About and privacy");

  expect(screen.getByText("Works offline")).toBeOnTheScreen();
  expect(screen.getByText("Collects nothing")).toBeOnTheScreen();
});

it("shows the app's version", async () => {
  await renderSettingsRow("About and privacy");

  expect(screen.getByText(`Dotling ${version}`)).toBeOnTheScreen();
});
