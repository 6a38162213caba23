import { createRaster } from "../../../../src/core/matrix/raster";
import {
  drawBars,
  limitBarCount,
  listBarCounts,
} from "../../../../src/features/music/logic/barArt";
import type { Bar } from "../../../../src/features/music/logic/barMotion";
import type { MatrixSize } from "../../../../src/models/Matrix";
import { countPixelsOutsideMask, formatRows } from "../../../helpers/frames";

function renderLevels(size: MatrixSize, barCount: number, bar: Bar) {
  const raster = createRaster(size);
  drawBars(raster, new Array(barCount).fill(bar));
  return raster.levels;
}

describe.each([
  [25, 4, ".66666.66666.66666.66666."],
  [25, 6, ".666.666.666.666.666.666."],
  [25, 8, ".66.66.66.66.66.66.66.66."],
  [25, 12, ".6.6.6.6.6.6.6.6.6.6.6.6."],
  [13, 4, ".66.66.66.66."],
  [13, 6, ".6.6.6.6.6.6."],
] as const)("at size %d, %d bars", (size, barCount, expectedRow) => {
  it("rest as one even, centred line", () => {
    const rows = formatRows(renderLevels(size, barCount, { height: 0, peakHeight: 0 }));

    expect(rows.filter((row) => /[^.]/.test(row))).toEqual([expectedRow]);
  });

  it("stay inside the mask at full height", () => {
    expect(countPixelsOutsideMask(renderLevels(size, barCount, { height: 1, peakHeight: 1 }))).toBe(
      0,
    );
  });
});

it("mirrors a bar, its anti-aliased tip and its peak dot about the centre row", () => {
  const rows = formatRows(renderLevels(25, 8, { height: 0.5, peakHeight: 0.8 }));

  expect(rows.map((row) => row[11]).join("")).toBe("..7...8fffffffffff8...7..");
});

it("offers 4 and 6 bars at size 13", () => {
  expect(listBarCounts(13)).toEqual([4, 6]);
});

it("limits a setting of 8 bars to 6 at size 13", () => {
  expect(limitBarCount(8, 13)).toBe(6);
});
