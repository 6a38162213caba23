import { MAX_LEVEL } from "../../models/Matrix";
import { getPolarPoint, lightenPixel, type Raster } from "./raster";

/** Irregular positions, as fractions of a turn, so that the sparkles do not read as a dial. */
const POSITIONS = [0.13, 0.69, 0.3, 0.88, 0.42, 0.78, 0.22, 0.59];

/** Draws sparkles that twinkle in turn near the rim. The pattern repeats when `phase` grows by 1. */
export function drawSparkles(raster: Raster, phase: number): void {
  const isLarge = raster.size === 25;
  POSITIONS.forEach((turnFraction, index) => {
    const intensity = Math.sin(2 * Math.PI * (phase + index / POSITIONS.length));
    if (intensity <= 0) return;

    const point = getPolarPoint(raster.size, turnFraction, isLarge ? 10.8 : 5.9);
    const x = Math.round(point.x);
    const y = Math.round(point.y);
    lightenPixel(raster, x, y, MAX_LEVEL * intensity);
    if (!isLarge) return;

    const rayLevel = MAX_LEVEL * (intensity - 0.6);
    lightenPixel(raster, x - 1, y, rayLevel);
    lightenPixel(raster, x + 1, y, rayLevel);
    lightenPixel(raster, x, y - 1, rayLevel);
    lightenPixel(raster, x, y + 1, rayLevel);
  });
}
