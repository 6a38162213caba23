import type { Raster } from "../../../../core/matrix/raster";

/** `percent` is the battery charge, 0-100. `progress` runs from 0 towards 1 over the animation. */
type DrawAnimation = (raster: Raster, percent: number, progress: number) => void;

export interface ChargeArt {
  drawGauge: (raster: Raster, percent: number) => void;
  /** Loops, so `progress` 1 must look like 0. */
  drawCharging: DrawAnimation;
  drawPlugIn: DrawAnimation;
  drawDone: DrawAnimation;
}
