import {
  createLoopClip,
  LIVE_FRAME_DURATION_MS,
  renderFrames,
  renderStillClip,
} from "../../../core/matrix/clip";
import type { Raster } from "../../../core/matrix/raster";
import { drawCenteredSprite } from "../../../core/matrix/sprite";
import type { ModuleContext } from "../../../engine/types";
import type { Clip, MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { getFlipPromptFrames } from "./art/flipPrompt";
import { GRAIN_COUNTS } from "./art/grains";
import { drawHourglass, getHalfRotationAngle, type Hourglass } from "./art/hourglass";
import { HOURGLASS_SPRITES } from "./art/hourglassSprites";
import { rotateRaster } from "./art/rotateRaster";
import { drawStream, STREAM_FRAME_COUNT } from "./art/stream";
import type { SandState } from "./sandState";
import { getEndTimeMs, getRemainingMs, isPaused, type SandTimer } from "./sandTimer";
import { getFlowDirection, getGravityAngle, TILT_DURATION_MS } from "./tilt";

const ROTATION_DURATION_MS = 500;

/** A live movement is rendered in short clips, since each motion event discards the current one. */
const MOVEMENT_CLIP_DURATION_MS = 3 * LIVE_FRAME_DURATION_MS;

function countRemainingGrains(timer: SandTimer, size: MatrixSize, timeMs: number): number {
  return Math.ceil((GRAIN_COUNTS[size] * getRemainingMs(timer, timeMs)) / timer.totalMs);
}

/** Returns an angle that goes from -π to 0 after a chip has flipped the timer. */
function getRotationAngle({ rotatedAtMs }: SandState, timeMs: number): number {
  const progress = rotatedAtMs === null ? 1 : (timeMs - rotatedAtMs) / ROTATION_DURATION_MS;
  return progress < 1 ? getHalfRotationAngle(progress) - Math.PI : 0;
}

function drawSand(
  raster: Raster,
  state: SandState,
  timeMs: number,
  streamFrameIndex: number,
): void {
  const { timer, tilt, orientation } = state;
  const rotationAngle = getRotationAngle(state, timeMs);
  const hourglass: Hourglass = {
    remainingGrainCount: countRemainingGrains(timer, raster.size, timeMs),
    flowDirection: getFlowDirection(orientation),
    gravityAngle: getGravityAngle(tilt, orientation, timeMs) + rotationAngle,
  };
  drawHourglass(raster, hourglass);
  if (rotationAngle !== 0) rotateRaster(raster, rotationAngle);
  else if (timer.status === "running") drawStream(raster, hourglass, streamFrameIndex);
  else if (isPaused(timer)) drawCenteredSprite(raster, HOURGLASS_SPRITES[raster.size].pauseSymbol);
}

function getMovementEndTimeMs({ tilt, rotatedAtMs }: SandState): number {
  return Math.max(
    (tilt?.startedAtMs ?? -Infinity) + TILT_DURATION_MS,
    (rotatedAtMs ?? -Infinity) + ROTATION_DURATION_MS,
  );
}

/** Renders a tilt or a rotation. Each frame shows its end time, so the last one is at rest. */
function renderMovementClip(
  state: SandState,
  size: MatrixSize,
  startsAtMs: number,
  endsAtMs: number,
): Clip {
  const durationMs = LIVE_FRAME_DURATION_MS;
  const frameCount = Math.ceil((endsAtMs - startsAtMs) / durationMs);
  const firstStreamIndex = Math.floor(startsAtMs / durationMs);
  const frames = renderFrames(size, { frameCount, durationMs }, (raster, index) =>
    drawSand(raster, state, startsAtMs + (index + 1) * durationMs, firstStreamIndex + index),
  );
  return { frames, shouldLoop: false, startsAtMs };
}

/** Loops the stream until the next grain has passed the neck. */
function renderStreamClip(state: SandState, size: MatrixSize, timeMs: number): Clip {
  const { timer } = state;
  const timing = { frameCount: STREAM_FRAME_COUNT, durationMs: LIVE_FRAME_DURATION_MS };
  const frames = renderFrames(size, timing, (raster, index) =>
    drawSand(raster, state, timeMs, index),
  );
  const nextGrainCount = countRemainingGrains(timer, size, timeMs) - 1;
  const nextRemainingMs = Math.floor((timer.totalMs * nextGrainCount) / GRAIN_COUNTS[size]);
  return { ...createLoopClip(frames), expiresAtMs: getEndTimeMs(timer) - nextRemainingMs };
}

/** Omits sensor readings that are stale, as on Home, or that the always-on form does not show. */
function getDisplayedState(state: SandState, context: ModuleContext): SandState {
  const isMeasured = context.hasAccelerometer && (context.isBound || context.isScreenOpen);
  if (!isMeasured) return { ...state, orientation: "up", tilt: null };
  return context.displayMode === "live" ? state : { ...state, tilt: null };
}

export function getPromptFrames(
  { orientation }: SandState,
  size: MatrixSize,
): readonly MatrixFrame[] {
  return getFlipPromptFrames(size, getFlowDirection(orientation));
}

export function renderSandClip(currentState: SandState, context: ModuleContext): Clip {
  const { matrixSize: size, timeMs } = context;
  const isLive = context.displayMode === "live";
  const state = getDisplayedState(currentState, context);
  if (state.timer.status === "done") {
    const frames = getPromptFrames(state, size);
    return isLive ? createLoopClip(frames) : { frames, shouldLoop: false, startsAtMs: timeMs };
  }

  const movementEndsAtMs = getMovementEndTimeMs(state);
  if (timeMs < movementEndsAtMs) {
    const maxDurationMs = isLive ? MOVEMENT_CLIP_DURATION_MS : ROTATION_DURATION_MS;
    const clipEndsAtMs = Math.min(movementEndsAtMs, timeMs + maxDurationMs);
    const clip = renderMovementClip(state, size, timeMs, clipEndsAtMs);
    return isLive ? { ...clip, expiresAtMs: clipEndsAtMs } : clip;
  }

  return isLive && state.timer.status === "running"
    ? renderStreamClip(state, size, timeMs)
    : renderStillClip(size, (raster) => drawSand(raster, state, timeMs, 0));
}
