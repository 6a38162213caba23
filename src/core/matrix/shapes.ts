import { clamp } from "../math";
import { lightenPixel, type Point, type Raster } from "./raster";

/** Draws an anti-aliased disc. `center` and `radius` may be fractional. */
export function drawDisc(raster: Raster, center: Point, radius: number, level: number): void {
  for (let y = Math.floor(center.y - radius); y <= Math.ceil(center.y + radius); y++) {
    for (let x = Math.floor(center.x - radius); x <= Math.ceil(center.x + radius); x++) {
      const coverage = radius + 0.5 - Math.hypot(x - center.x, y - center.y);
      if (coverage > 0) lightenPixel(raster, x, y, level * Math.min(coverage, 1));
    }
  }
}

/** Draws an anti-aliased circle outline, one pixel wide. */
export function drawRing(raster: Raster, center: Point, radius: number, level: number): void {
  const lastIndex = raster.size - 1;
  const top = clamp(Math.floor(center.y - radius), 0, lastIndex);
  const bottom = clamp(Math.ceil(center.y + radius), 0, lastIndex);
  const left = clamp(Math.floor(center.x - radius), 0, lastIndex);
  const right = clamp(Math.ceil(center.x + radius), 0, lastIndex);
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const coverage = 1 - Math.abs(Math.hypot(x - center.x, y - center.y) - radius);
      if (coverage > 0) lightenPixel(raster, x, y, level * coverage);
    }
  }
}
