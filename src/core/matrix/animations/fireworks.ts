import { type MatrixFrame, type MatrixSize, MAX_LEVEL } from "../../../models/Matrix";
import { interpolateLinear } from "../../math";
import { renderFrames } from "../clip";
import { getCenter, getPolarPoint, lightenPixel, type Raster } from "../raster";
import { drawDisc } from "../shapes";

const TIMING = { frameCount: 20, durationMs: 70 };
const LAUNCH_FRAME_COUNT = 6;
/** The loop starts on the open burst, so that its first frame works as a still. */
const START_STEP_INDEX = 13;
const RAY_COUNT = 8;
const TRAIL_LENGTHS: Record<MatrixSize, number> = { 25: 6, 13: 3 };

/** Draws a spark at `radius` with a trail that fades over `length` pixels; negative is outwards. */
function drawRay(
  raster: Raster,
  turnFraction: number,
  { radius, length, level }: { radius: number; length: number; level: number },
): void {
  for (let offset = 0; offset < Math.abs(length); offset++) {
    const pixelRadius = Math.max(radius - offset * Math.sign(length), 0);
    const { x, y } = getPolarPoint(raster.size, turnFraction, pixelRadius);
    lightenPixel(raster, Math.round(x), Math.round(y), level * (1 - (offset / length) ** 2));
  }
}

function drawLaunch(raster: Raster, progress: number): void {
  const radius = interpolateLinear(getCenter(raster.size).y, 0, progress);
  drawRay(raster, 0.5, { radius, length: -TRAIL_LENGTHS[raster.size], level: MAX_LEVEL });
}

function drawBurst(raster: Raster, progress: number): void {
  const center = getCenter(raster.size);
  const radius = center.x * (1 - (1 - progress) ** 2.5);
  const level = MAX_LEVEL * Math.min(2.5 * (1 - progress), 1);
  const length = TRAIL_LENGTHS[raster.size];
  drawDisc(raster, center, (length / 3) * (1 - progress), level);
  for (let rayIndex = 0; rayIndex < RAY_COUNT; rayIndex++) {
    drawRay(raster, rayIndex / RAY_COUNT, { radius, length, level });
    drawRay(raster, (rayIndex + 0.5) / RAY_COUNT, {
      radius: 0.85 * radius,
      length: length / 3,
      level: 0.7 * level,
    });
  }
}

export function renderFireworks(size: MatrixSize): MatrixFrame[] {
  const burstFrameCount = TIMING.frameCount - LAUNCH_FRAME_COUNT;
  return renderFrames(size, TIMING, (raster, frameIndex) => {
    const stepIndex = (START_STEP_INDEX + frameIndex) % TIMING.frameCount;
    if (stepIndex < LAUNCH_FRAME_COUNT) drawLaunch(raster, stepIndex / LAUNCH_FRAME_COUNT);
    else drawBurst(raster, (stepIndex - LAUNCH_FRAME_COUNT + 1) / (burstFrameCount + 1));
  });
}
