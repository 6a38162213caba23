import { expect } from "@playwright/test";

import { SAMPLE_DRAWINGS } from "../../dev/sampleData/drawings";
import { renderPosterFrame } from "../../src/core/matrix/drawingFrames";
import { encodeLevels } from "../../src/core/matrix/encodeClip";
import { openDrawingPicker, uncheckAllDrawings } from "./helpers/canvas";
import { test } from "./helpers/preview";

test("shows a drawing chosen for Canvas on the back", async ({ preview }) => {
  const stillDrawing = SAMPLE_DRAWINGS.find((drawing) => drawing.frames.length === 1);
  await preview.openApp({ hasSampleData: true });
  await openDrawingPicker(preview);
  await uncheckAllDrawings(preview);
  await preview.app.getByRole("checkbox", { name: stillDrawing.name }).click();
  await preview.pressButton("Done");
  await preview.pressButton("Back");

  await preview.pressButton("Open toy picker");
  await preview.pressSystemButton("Canvas");

  await expect
    .poll(() => preview.readMatrixFrame())
    .toBe(encodeLevels(renderPosterFrame(stillDrawing, 25).levels));
});
