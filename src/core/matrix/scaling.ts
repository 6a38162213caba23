import type { MatrixSize } from "../../models/Matrix";
import { hasLed, LED_INDICES } from "./mask";

function findNearestLedIndex(size: MatrixSize, x: number, y: number): number {
  if (hasLed(size, Math.round(x), Math.round(y))) return Math.round(y) * size + Math.round(x);

  const getDistance = (index: number) =>
    Math.hypot((index % size) - x, Math.floor(index / size) - y);
  return LED_INDICES[size].reduce((nearest, index) =>
    getDistance(index) < getDistance(nearest) ? index : nearest,
  );
}

function computeSourceIndices(sourceSize: MatrixSize, targetSize: MatrixSize): number[] {
  const scaleCoordinate = (value: number) => ((value + 0.5) * sourceSize) / targetSize - 0.5;
  return LED_INDICES[targetSize].map((index) =>
    findNearestLedIndex(
      sourceSize,
      scaleCoordinate(index % targetSize),
      scaleCoordinate(Math.floor(index / targetSize)),
    ),
  );
}

const sourceIndicesCache: Record<string, readonly number[] | undefined> = {};

/**
 * Nearest-neighbour scaling: for each entry of `LED_INDICES[targetSize]`, the pixel index to sample
 * in a frame of `sourceSize`. A sample outside the round mask uses the nearest LED instead.
 */
export function getSourceIndices(
  sourceSize: MatrixSize,
  targetSize: MatrixSize,
): readonly number[] {
  const key = `${sourceSize}-${targetSize}`;
  sourceIndicesCache[key] ??= computeSourceIndices(sourceSize, targetSize);
  return sourceIndicesCache[key];
}
