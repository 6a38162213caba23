import { createLoopClip, createStillClip, repeatFrames } from "../../../core/matrix/clip";
import { renderDrawingFrames, renderPosterFrame } from "../../../core/matrix/drawingFrames";
import type { ModuleContext } from "../../../engine/types";
import type { Clip } from "../../../models/Matrix";
import { renderDefaultAnimation, renderDefaultStill } from "./defaultAnimation";
import { type CanvasState, getCurrentSlide, getPlaylist, getSlideDurationMs } from "./slideshow";

/** Shorter slides share a clip, so that JavaScript runs at most 12 times a minute. */
const MIN_CLIP_DURATION_MS = 5000;

export function renderCanvasClip(state: CanvasState, context: ModuleContext): Clip {
  const size = context.matrixSize;
  const isLive = context.displayMode === "live";
  const playlist = getPlaylist(context);
  if (playlist.length === 0) {
    return isLive ? createLoopClip(renderDefaultAnimation(size)) : renderDefaultStill(size);
  }

  const { drawingIndex, startsAtMs } = getCurrentSlide(state, context);
  if (!isLive) return createStillClip(renderPosterFrame(playlist[drawingIndex], size).levels);
  if (playlist.length === 1) {
    return createLoopClip(renderDrawingFrames(playlist[0], size), state.startedAtMs);
  }

  const durationMs = getSlideDurationMs(context);
  const slides = Array.from({ length: Math.ceil(MIN_CLIP_DURATION_MS / durationMs) }, (_, offset) =>
    renderDrawingFrames(playlist[(drawingIndex + offset) % playlist.length], size),
  );
  const expiresAtMs = startsAtMs + slides.length * durationMs;
  if (slides.length === 1) return { ...createLoopClip(slides[0], startsAtMs), expiresAtMs };

  // Looping would flash the first slide again whenever the next clip is late.
  const frames = slides.flatMap((slide) => repeatFrames(slide, durationMs));
  return { frames, shouldLoop: false, startsAtMs, expiresAtMs };
}
