import { LIVE_FRAME_DURATION_MS } from "../../../core/matrix/clip";
import type { ModuleContext } from "../../../engine/types";
import type { Clip, MatrixSize } from "../../../models/Matrix";
import { renderIntervalFrames, renderRestingClip } from "./barFrames";
import { CAPTURE_INTERVAL_MS, CAPTURE_TIMEOUT_MS } from "./barMotion";
import { getDemoLoop, renderDemoStill } from "./demoFrames";
import {
  areBarsMoving,
  type Capture,
  getBarCount,
  getMusicAvailability,
  isDemoPreview,
  type MusicState,
} from "./musicState";
import { renderPermissionHint } from "./permissionHint";

// The engine asks separately for the matrix and for the open screen, which show the same bars.
let lastRender: { size: MatrixSize; capture: Capture; clip: Clip } | null = null;

function renderLiveClip(size: MatrixSize, capture: Capture, timeMs: number): Clip {
  if (
    lastRender?.size === size &&
    lastRender.capture === capture &&
    lastRender.clip.startsAtMs === timeMs
  ) {
    return lastRender.clip;
  }

  const elapsedMs = Math.max(timeMs - capture.capturedAtMs, 0);
  // Expiring one frame after the next capture is due avoids a render just before that capture.
  const graceMs = elapsedMs < CAPTURE_INTERVAL_MS ? LIVE_FRAME_DURATION_MS : 0;
  const clip = {
    frames: renderIntervalFrames(size, capture.keyframes, elapsedMs),
    shouldLoop: false,
    startsAtMs: timeMs,
    expiresAtMs: timeMs + CAPTURE_INTERVAL_MS + graceMs,
  };
  lastRender = { size, capture, clip };
  return clip;
}

/** An always-on clip cannot expire, so it ends at rest in case no further capture replaces it. */
function renderAlwaysOnClip(size: MatrixSize, { keyframes, capturedAtMs }: Capture): Clip {
  const [firstFrame, secondFrame] = renderIntervalFrames(size, keyframes);
  const [restingFrame] = renderRestingClip(size, keyframes.length).frames;
  return {
    frames: [firstFrame, { ...secondFrame, durationMs: CAPTURE_TIMEOUT_MS }, restingFrame],
    shouldLoop: false,
    startsAtMs: capturedAtMs,
  };
}

export function renderAudioClip({ capture }: MusicState, context: ModuleContext): Clip {
  const { matrixSize: size, timeMs } = context;
  if (context.permissions.microphone !== "granted") return renderPermissionHint(size);

  const barCount = getBarCount(context);
  if (!areBarsMoving(capture, timeMs) || capture.keyframes.length !== barCount) {
    return renderRestingClip(size, barCount);
  }
  return context.displayMode === "live"
    ? renderLiveClip(size, capture, timeMs)
    : renderAlwaysOnClip(size, capture);
}

export function renderMusicPreview(state: MusicState, context: ModuleContext): Clip {
  const { matrixSize: size, timeMs } = context;
  const barCount = getBarCount(context);
  if (getMusicAvailability(context) !== "available") return renderDemoStill(size, barCount);
  if (!isDemoPreview(state, context)) return renderAudioClip(state, context);

  const clip = getDemoLoop(size, barCount);
  return timeMs < state.demoEndsAtMs ? { ...clip, expiresAtMs: state.demoEndsAtMs } : clip;
}
