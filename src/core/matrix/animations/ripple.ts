import { type MatrixFrame, type MatrixSize, MAX_LEVEL } from "../../../models/Matrix";
import { renderFrames } from "../clip";
import { getCenter } from "../raster";
import { drawRing } from "../shapes";

const TIMING = { frameCount: 12, durationMs: 60 };
/** At phase 0 the innermost ring is a single pixel, which makes a poor still. */
const START_PHASE = 0.25;
const RING_COUNTS: Record<MatrixSize, number> = { 25: 3, 13: 2 };

export function renderRipple(size: MatrixSize): MatrixFrame[] {
  return renderFrames(size, TIMING, (raster, frameIndex) => {
    const phase = (START_PHASE + frameIndex / TIMING.frameCount) % 1;
    for (let ringIndex = 0; ringIndex < RING_COUNTS[size]; ringIndex++) {
      const progress = (ringIndex + phase) / RING_COUNTS[size];
      drawRing(raster, getCenter(size), (progress * size) / 2, MAX_LEVEL * (1 - progress ** 2));
    }
  });
}
