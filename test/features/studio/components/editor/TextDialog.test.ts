import { fireEvent, screen } from "@testing-library/react-native";

import {
  drawStroke,
  openNewDrawing,
  pressControl,
  readCanvasCells,
} from "../../../../helpers/editorScreen";
import { typeText } from "../../../../helpers/renderApp";

beforeEach(async () => {
  await openNewDrawing();
  await pressControl("Text");
});

it("adds lower-case text that can then be dragged", async () => {
  await typeText("Your text", "l");
  await pressControl("Add");

  await drawStroke("6,6 4,5");

  expect(readCanvasCells()).toBe("3,3 3,4 3,5 3,6 3,7 4,7 5,7");
});

it.each([
  ["a@", /^“@” isn't in the dot font/],
  ["moon", /^That's wider than the grid/],
])("refuses %p with its cause", async (text, message) => {
  await typeText("Your text", text);

  fireEvent(screen.getByLabelText("Your text"), "submitEditing");

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it("returns to the previous tool when it is cancelled", async () => {
  await pressControl("Cancel");

  expect(screen.getByRole("radio", { name: "Pen" })).toBeChecked();
});
