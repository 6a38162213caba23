import { z } from "zod";

import type { ModuleContext, SharedContext, Transition } from "../../../engine/types";
import type { StoredDrawing } from "../../../models/Drawing";

/** A tick this soon after a bind only marks the binding as always-on. */
const INITIAL_TICK_WINDOW_MS = 1000;

export const storedCanvasStateSchema = z.object({
  /** Where the next binding continues: one binding is shorter than most slideshows. */
  resumePosition: z.object({ drawingIndex: z.int().min(0), elapsedMs: z.number().min(0) }),
});

export interface CanvasState extends z.infer<typeof storedCanvasStateSchema> {
  /** The playlist index at `startedAtMs`. The live form advances it by the elapsed time. */
  drawingIndex: number;
  startedAtMs: number;
  /** True from the first always-on tick of a binding until its end. */
  hasTicked: boolean;
}

export const INITIAL_CANVAS_STATE: CanvasState = {
  resumePosition: { drawingIndex: 0, elapsedMs: 0 },
  drawingIndex: 0,
  startedAtMs: 0,
  hasTicked: false,
};

/** The chosen drawings in order, without those that could not be read. */
export function getPlaylist({ toyConfigs, drawings }: SharedContext): StoredDrawing[] {
  return toyConfigs.canvas.settings.drawingIds
    .map((drawingId) => drawings.get(drawingId))
    .filter((drawing) => drawing !== undefined);
}

export function getSlideDurationMs({ toyConfigs }: SharedContext): number {
  return toyConfigs.canvas.settings.secondsPerDrawing * 1000;
}

/** Returns the playlist index and the start time of the slide at `context.timeMs`. */
export function getCurrentSlide(
  state: CanvasState,
  context: ModuleContext,
): { drawingIndex: number; startsAtMs: number } {
  const durationMs = getSlideDurationMs(context);
  const elapsedMs = Math.max(context.timeMs - state.startedAtMs, 0);
  const stepCount = context.displayMode === "live" ? Math.floor(elapsedMs / durationMs) : 0;
  return {
    drawingIndex: (state.drawingIndex + stepCount) % Math.max(getPlaylist(context).length, 1),
    startsAtMs: state.startedAtMs + stepCount * durationMs,
  };
}

/** The screen follows its preview, which is live on Phone (3) even during an always-on binding. */
export function getPreviewContext(context: ModuleContext): ModuleContext {
  return { ...context, displayMode: context.profile.mode === "alwaysOn" ? "alwaysOn" : "live" };
}

export function resumeSlideshow({ resumePosition }: CanvasState, timeMs: number): CanvasState {
  const { drawingIndex, elapsedMs } = resumePosition;
  return { resumePosition, drawingIndex, startedAtMs: timeMs - elapsedMs, hasTicked: false };
}

export function saveResumePosition(state: CanvasState, context: ModuleContext): CanvasState {
  // After an unbind, `context.displayMode` no longer describes the binding.
  const displayMode = state.hasTicked ? "alwaysOn" : context.displayMode;
  const { drawingIndex, startsAtMs } = getCurrentSlide(state, { ...context, displayMode });
  const elapsedMs = displayMode === "live" ? Math.max(context.timeMs - startsAtMs, 0) : 0;
  return resumeSlideshow({ ...state, resumePosition: { drawingIndex, elapsedMs } }, context.timeMs);
}

export function applyTick(state: CanvasState, context: ModuleContext): CanvasState {
  const boundAtMs = state.startedAtMs + state.resumePosition.elapsedMs;
  const isInitialTick = !state.hasTicked && context.timeMs - boundAtMs < INITIAL_TICK_WINDOW_MS;
  const drawingIndex = state.drawingIndex + (isInitialTick ? 0 : 1);
  return { ...state, drawingIndex, startedAtMs: context.timeMs, hasTicked: true };
}

/** Starts the drawing at `drawingIndex` now, for its full duration. */
export function showDrawing(
  state: CanvasState,
  drawingIndex: number,
  timeMs: number,
): Transition<CanvasState> {
  const resumePosition = { drawingIndex, elapsedMs: 0 };
  return { state: { ...state, resumePosition, drawingIndex, startedAtMs: timeMs } };
}

/** Advances by `stepCount` drawings, which may be negative. */
export function skipDrawings(
  state: CanvasState,
  stepCount: number,
  context: ModuleContext,
): Transition<CanvasState> {
  const drawingCount = getPlaylist(context).length;
  if (drawingCount === 0) return { state };

  const { drawingIndex } = getCurrentSlide(state, context);
  return showDrawing(
    state,
    (drawingIndex + stepCount + drawingCount) % drawingCount,
    context.timeMs,
  );
}

export function restartSlide(state: CanvasState, context: ModuleContext): Transition<CanvasState> {
  return skipDrawings(state, 0, context);
}
