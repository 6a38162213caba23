import { LIVE_FRAME_DURATION_MS, renderFrames, renderStillClip } from "../../../core/matrix/clip";
import type { Clip, MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { drawBars } from "./barArt";
import { type Bar, type BarKeyframe, CAPTURE_INTERVAL_MS, sampleBar } from "./barMotion";

const INTERVAL_TIMING = {
  frameCount: CAPTURE_INTERVAL_MS / LIVE_FRAME_DURATION_MS,
  durationMs: LIVE_FRAME_DURATION_MS,
};

/**
 * Renders one capture interval at 40 fps, from `elapsedMs` after the keyframes. Each frame shows the
 * end of its period, so that the first one already responds to the capture.
 */
export function renderIntervalFrames(
  size: MatrixSize,
  keyframes: readonly BarKeyframe[],
  elapsedMs = 0,
): MatrixFrame[] {
  return renderFrames(size, INTERVAL_TIMING, (raster, frameIndex) => {
    const frameEndMs = elapsedMs + (frameIndex + 1) * LIVE_FRAME_DURATION_MS;
    drawBars(
      raster,
      keyframes.map((keyframe) => sampleBar(keyframe, frameEndMs)),
    );
  });
}

export function renderRestingClip(size: MatrixSize, barCount: number): Clip {
  const bars = new Array<Bar>(barCount).fill({ height: 0, peakHeight: 0 });
  return renderStillClip(size, (raster) => drawBars(raster, bars));
}
