import { screen } from "@testing-library/react-native";

import { openNewDrawing } from "../helpers/editorScreen";
import { pressButton } from "../helpers/renderApp";

it("disables adding a frame to a drawing that has 24, and shows no 25th", async () => {
  await openNewDrawing();
  for (let count = 1; count < 24; count++) await pressButton("Add frame");

  await pressButton("Add frame");

  expect(screen.getByRole("button", { name: "Add frame" })).toBeDisabled();
  expect(screen.getAllByLabelText(/^Frame \d+$/)).toHaveLength(24);
});
