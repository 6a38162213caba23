import { screen } from "@testing-library/react-native";

import { customBadgesAtom } from "../../src/atoms/collectionAtoms";
import { pressButton, pressRow, renderApp, typeText } from "../helpers/renderApp";

it('refuses to save "BACK @ 5", with a message that names the invalid character', async () => {
  const device = await renderApp();
  await pressRow("Badge");
  await pressRow("New badge");

  await typeText("Message", "BACK @ 5");
  await pressButton("Save");

  expect(screen.getByText("“@” isn't allowed. Use A–Z, 0–9 and spaces.")).toBeOnTheScreen();
  expect(device.engine.store.get(customBadgesAtom)).toEqual([]);
});
