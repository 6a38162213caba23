import { screen } from "@testing-library/react-native";

import { pressButton, pressRow } from "../../../helpers/renderApp";
import { renderSettingsRow } from "../../../helpers/settings";

beforeEach(async () => {
  await renderSettingsRow("About and privacy");
  await pressRow("Licences");
  await pressRow("Geist font");
});

it("shows the licence text of the pressed entry", () => {
  expect(screen.getByText(/The Geist Project Authors.*SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

it("closes the licence text", async () => {
  await pressButton("Close");

  expect(screen.queryByText(/SIL OPEN FONT LICENSE/)).toBeNull();
});
