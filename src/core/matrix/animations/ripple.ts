import { type MatrixFrame, type MatrixSize, MAX_LEVEL } from "../../../models/Matrix";
import { renderFrames } from "../clip";
import { getCenter } from "../raster";
import { drawRing } from "../shapes";

const TIMING = { frameCount: 12, durationMs: 60 };
const RING_COUNTS: Record<MatrixSize, number> = { 25: 3, 13: 2 };

export function renderRipple(size: MatrixSize): MatrixFrame[] {
  return renderFrames(size, TIMING, (raster, frameIndex) => {
    for (let ringIndex = 0; ringIndex < RING_COUNTS[size]; ringIndex++) {
      const progress = (ringIndex + frameIndex / TIMING.frameCount) / RING_COUNTS[size];
      drawRing(raster, getCenter(size), (progress * size) / 2, MAX_LEVEL * (1 - progress ** 2));
    }
  });
}
