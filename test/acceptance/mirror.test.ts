import { SHADE_COLORS } from "../../src/features/studio/components/editor/canvasStyle";
import { drawStroke, openNewDrawing, readCanvasCells } from "../helpers/editorScreen";
import { pressButton, pressByRole } from "../helpers/renderApp";

it("paints row 2, column 11 in the shade of row 2, column 1 with the horizontal mirror", async () => {
  await openNewDrawing();
  await pressButton("Mirror: off");
  await pressByRole("radio", "Mid");

  await drawStroke("1,2");

  expect(readCanvasCells(SHADE_COLORS[2])).toBe("1,2 11,2");
});
