import { drawText, measureText } from "../../../src/core/matrix/font";
import { FONT_3X5 } from "../../../src/core/matrix/font3x5";
import { createRaster } from "../../../src/core/matrix/raster";
import { formatRows } from "../../helpers/frames";

it.each([
  ["", 0],
  ["A", 3],
  ["10:09", 17],
])('measures "%s" as %i pixels', (text, expectedWidth) => {
  expect(measureText(FONT_3X5, text)).toBe(expectedWidth);
});

it("draws glyphs one pixel apart", () => {
  const raster = createRaster(13);

  drawText(raster, FONT_3X5, "HI", 3, 4);

  expect(formatRows(raster.levels).slice(4, 9)).toEqual([
    "...f.f.fff...",
    "...f.f..f....",
    "...fff..f....",
    "...f.f..f....",
    "...f.f.fff...",
  ]);
});

it("has a distinct glyph for each character", () => {
  const glyphs = [...FONT_3X5.values()].map((glyph) => glyph.rows.join());

  expect(new Set(glyphs).size).toBe(52);
});
