import type { Raster } from "../../../core/matrix/raster";
import { drawCenteredSprite } from "../../../core/matrix/sprite";
import type { MatrixSize } from "../../../models/Matrix";
import { GRAIN_COUNTS } from "./art/grains";
import { drawHourglass, getHalfRotationAngle, type Hourglass } from "./art/hourglass";
import { HOURGLASS_SPRITES } from "./art/hourglassSprites";
import { rotateRaster } from "./art/rotateRaster";
import { drawStream } from "./art/stream";
import type { SandState } from "./sandState";
import { getRemainingMs, type SandTimer } from "./sandTimer";
import { getFlowDirection, getGravityAngle } from "./tilt";

export const ROTATION_DURATION_MS = 500;

export function countRemainingGrains(timer: SandTimer, size: MatrixSize, timeMs: number): number {
  return Math.ceil((GRAIN_COUNTS[size] * getRemainingMs(timer, timeMs)) / timer.totalMs);
}

/** Returns an angle that goes from -π to 0 after a chip has flipped the timer. */
function getRotationAngle({ rotatedAtMs }: SandState, timeMs: number): number {
  const progress = rotatedAtMs === null ? 1 : (timeMs - rotatedAtMs) / ROTATION_DURATION_MS;
  return progress < 1 ? getHalfRotationAngle(progress) - Math.PI : 0;
}

/** Draws the hourglass as it is at `timeMs`. */
export function drawSand(
  raster: Raster,
  state: SandState,
  timeMs: number,
  streamFrameIndex: number,
): void {
  const { timer, tilt, orientation } = state;
  const { pauseSymbol, sidePauseSymbol } = HOURGLASS_SPRITES[raster.size];
  const rotationAngle = getRotationAngle(state, timeMs);
  const hourglass: Hourglass = {
    remainingGrainCount: countRemainingGrains(timer, raster.size, timeMs),
    flowDirection: getFlowDirection(orientation),
    gravityAngle: getGravityAngle(tilt, orientation, timeMs) + rotationAngle,
  };
  drawHourglass(raster, hourglass);
  if (rotationAngle !== 0) rotateRaster(raster, rotationAngle);
  else if (timer.status === "running") drawStream(raster, hourglass, streamFrameIndex);
  else if (timer.status === "paused") drawCenteredSprite(raster, pauseSymbol);
  else if (timer.status === "pausedOnSide") drawCenteredSprite(raster, sidePauseSymbol);
}
