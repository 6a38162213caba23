import { screen } from "@testing-library/react-native";

import { createDrawing } from "../helpers/drawings";
import { importFile, listCardNames, openGallery } from "../helpers/gallery";
import { pressButton } from "../helpers/renderApp";

it("shows an error and leaves the gallery unchanged for a text file with invalid content", async () => {
  const device = await openGallery([createDrawing({ name: "Sun" })]);

  await importFile(device, "notes.txt", "Buy milk");

  expect(screen.getByText("This file could not be read")).toBeOnTheScreen();
  await pressButton("Close");
  expect(listCardNames()).toEqual(["Sun"]);
});
