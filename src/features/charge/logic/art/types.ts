import type { Raster } from "../../../../core/matrix/raster";

/** `level` is the battery percentage. `progress` runs from 0 towards 1 over the animation. */
type DrawAnimation = (raster: Raster, level: number, progress: number) => void;

export interface ChargeArt {
  drawGauge: (raster: Raster, level: number) => void;
  /** Loops, so `progress` 1 must look like 0. */
  drawCharging: DrawAnimation;
  drawPlugIn: DrawAnimation;
  drawDone: DrawAnimation;
}
