import {
  createLoopClip,
  LIVE_FRAME_DURATION_MS,
  renderFrames,
  renderStillClip,
} from "../../../core/matrix/clip";
import type { ModuleContext } from "../../../engine/types";
import type { Clip, MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { getFlipPromptFrames } from "./art/flipPrompt";
import { GRAIN_COUNTS } from "./art/grains";
import { STREAM_FRAME_COUNT } from "./art/stream";
import { countRemainingGrains, drawSand, ROTATION_DURATION_MS } from "./drawSand";
import type { SandState } from "./sandState";
import { getEndTimeMs, isPaused } from "./sandTimer";
import { getFlowDirection, TILT_DURATION_MS } from "./tilt";

/** A live movement is rendered in short clips, since each motion event discards the current one. */
const MOVEMENT_CLIP_DURATION_MS = 3 * LIVE_FRAME_DURATION_MS;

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
  if (isMeasured) return context.displayMode === "live" ? state : { ...state, tilt: null };

  const status = isPaused(state.timer) ? "paused" : state.timer.status;
  return { ...state, timer: { ...state.timer, status }, orientation: "up", tilt: null };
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
