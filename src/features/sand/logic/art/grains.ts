import { getCenter, type Point, type Raster } from "../../../../core/matrix/raster";
import { type MatrixSize, MAX_LEVEL } from "../../../../models/Matrix";
import { HOURGLASS_SPRITES } from "./hourglassSprites";

export const GRAIN_COUNTS: Record<MatrixSize, number> = { 25: 47, 13: 15 };

/** The slope of the heap below the neck, in rows per column. */
const CONE_SLOPE = 0.55;
/** The slope above the neck. At size 13 a crater would split the last grains, so it is convex. */
const CRATER_SLOPES: Record<MatrixSize, number> = { 25: 0.19, 13: -0.1 };

/** Exceeds the cell count of a bulb, so that a sort key can hold a cell index as its remainder. */
const SORT_KEY_BASE = 128;

/** Lists the cells of the bulb in the higher rows, relative to the neck. */
function listBulbCells(size: MatrixSize): Point[] {
  const { rows, width, height } = HOURGLASS_SPRITES[size].glass;
  return rows
    .slice((height + 1) / 2)
    .flatMap((row, rowIndex) =>
      row
        .split("")
        .flatMap((cell, column) =>
          cell === "0" ? { x: column - (width - 1) / 2, y: rowIndex + 1 } : [],
        ),
    );
}

const BULB_CELLS = { 25: listBulbCells(25), 13: listBulbCells(13) };

/** Fills the lowest `grainCount` cells of one bulb. `bulbSign` is 1 for higher rows, else -1. */
export function drawHeap(
  { size, levels }: Raster,
  bulbSign: number,
  grainCount: number,
  gravityAngle: number,
): void {
  const cells = BULB_CELLS[size];
  const gravityX = bulbSign * Math.sin(gravityAngle);
  const gravityY = bulbSign * Math.cos(gravityAngle);
  // `slope` goes to 0 as gravity becomes perpendicular to the axis of the hourglass.
  const slope = gravityY * (gravityY > 0 ? CONE_SLOPE * gravityY ** 3 : CRATER_SLOPES[size]);

  // A typed array sorts natively, without a comparator call per pair.
  const sortKeys = new Uint32Array(cells.length);
  for (let index = 0; index < cells.length; index++) {
    const { x, y } = cells[index];
    const depth = x * gravityX + y * gravityY;
    const height = size - depth + slope * Math.abs(x * gravityY - y * gravityX);
    sortKeys[index] = Math.round(height * 100) * SORT_KEY_BASE + index;
  }
  sortKeys.sort();

  const center = getCenter(size);
  for (let rank = 0; rank < grainCount; rank++) {
    const { x, y } = cells[sortKeys[rank] % SORT_KEY_BASE];
    levels[(center.y + bulbSign * y) * size + center.x + bulbSign * x] = MAX_LEVEL;
  }
}
