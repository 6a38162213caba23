import { createRaster, type Raster } from "../../../../core/matrix/raster";
import { drawCenteredSprite } from "../../../../core/matrix/sprite";
import type { MatrixSize } from "../../../../models/Matrix";
import { drawHeap, GRAIN_COUNTS } from "./grains";
import { HOURGLASS_SPRITES } from "./hourglassSprites";

export interface Hourglass {
  /** The grains that have not passed the neck. All others are in the opposite bulb. */
  remainingGrainCount: number;
  /** 1 when the sand drains towards higher rows, else -1. */
  flowDirection: number;
  /** In radians: 0 is towards higher rows and π/2 is towards higher columns. */
  gravityAngle: number;
}

function renderGlass(size: MatrixSize): Uint8Array {
  const raster = createRaster(size);
  drawCenteredSprite(raster, HOURGLASS_SPRITES[size].glass, 0.8);
  return raster.levels;
}

const glassLevelsCache: Partial<Record<MatrixSize, Uint8Array>> = {};

/** Replaces the contents of `raster` with the glass and both heaps. */
export function drawHourglass(raster: Raster, hourglass: Hourglass): void {
  const { remainingGrainCount, flowDirection, gravityAngle } = hourglass;
  const { size, levels } = raster;
  levels.set((glassLevelsCache[size] ??= renderGlass(size)));
  drawHeap(raster, -flowDirection, remainingGrainCount, gravityAngle);
  drawHeap(raster, flowDirection, GRAIN_COUNTS[size] - remainingGrainCount, gravityAngle);
}

/** Returns the angle, 0 to π, of a half rotation that eases in and out as `progress` goes 0 to 1. */
export function getHalfRotationAngle(progress: number): number {
  return (Math.PI * (1 - Math.cos(Math.PI * progress))) / 2;
}
