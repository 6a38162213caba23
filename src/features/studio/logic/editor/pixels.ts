// `pixels` is a frame in its stored form: one shade digit per cell, row by row.
import { getMatrixSize, hasLed, LED_INDICES } from "../../../../core/matrix/mask";
import type { Point } from "../../../../core/matrix/raster";
import type { MatrixSize } from "../../../../models/Matrix";
import type { Brush, MirrorMode } from "./types";

function addReflections(size: MatrixSize, cells: Point[], mirrorMode: MirrorMode): Point[] {
  if (mirrorMode === "off") return cells;
  return cells.concat(
    cells.map(({ x, y }) =>
      mirrorMode === "horizontal" ? { x: size - 1 - x, y } : { x, y: size - 1 - y },
    ),
  );
}

/** Paints `cells` and their reflections. Cells without an LED are skipped. */
export function paintCells(pixels: string, cells: Point[], { shade, mirrorMode }: Brush): string {
  const size = getMatrixSize(pixels.length);
  const digits = pixels.split("");
  const digit = String(shade);
  for (const { x, y } of addReflections(size, cells, mirrorMode)) {
    if (hasLed(size, x, y)) digits[y * size + x] = digit;
  }
  return digits.join("");
}

function fillRegion(digits: string[], size: MatrixSize, seed: Point, digit: string): void {
  const regionDigit = digits[seed.y * size + seed.x];
  if (regionDigit === digit) return;

  const queue: Point[] = [];
  const visitCell = (x: number, y: number) => {
    if (digits[y * size + x] !== regionDigit || !hasLed(size, x, y)) return;
    digits[y * size + x] = digit;
    queue.push({ x, y });
  };

  visitCell(seed.x, seed.y);
  for (let index = 0; index < queue.length; index++) {
    const { x, y } = queue[index];
    visitCell(x - 1, y);
    visitCell(x + 1, y);
    visitCell(x, y - 1);
    visitCell(x, y + 1);
  }
}

/**
 * A 4-neighbour flood fill. The mirror reflects `seed` instead of the region, because a reflected
 * region would overwrite whatever is not symmetric.
 */
export function floodFill(pixels: string, seed: Point, { shade, mirrorMode }: Brush): string {
  const size = getMatrixSize(pixels.length);
  const digits = pixels.split("");
  for (const cell of addReflections(size, [seed], mirrorMode)) {
    fillRegion(digits, size, cell, String(shade));
  }
  return digits.join("");
}

/** Pixels that leave the mask are dropped. */
export function translatePixels(pixels: string, offset: Point): string {
  const size = getMatrixSize(pixels.length);
  const ledIndices = LED_INDICES[size];
  const indexOffset = offset.y * size + offset.x;
  const digits = "0".repeat(pixels.length).split("");
  for (let ledIndex = 0; ledIndex < ledIndices.length; ledIndex++) {
    const index = ledIndices[ledIndex];
    const sourceX = (index % size) - offset.x;
    if (sourceX >= 0 && sourceX < size) digits[index] = pixels[index - indexOffset] ?? "0";
  }
  return digits.join("");
}
