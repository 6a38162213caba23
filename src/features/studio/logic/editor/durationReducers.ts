import { MAX_FRAME_DURATION_MS, MIN_FRAME_DURATION_MS } from "../../../../models/Drawing";
import { getSelectedFrame } from "./editorState";
import { commitDocument, commitFrame, undoStep } from "./history";
import type { EditorState } from "./types";

function getIncrementMs(durationMs: number): number {
  if (durationMs < 200) return 10;
  return durationMs < 500 ? 50 : 100;
}

function listDurationOptions(): number[] {
  const optionsMs: number[] = [];
  let durationMs = MIN_FRAME_DURATION_MS;
  while (durationMs <= MAX_FRAME_DURATION_MS) {
    optionsMs.push(durationMs);
    durationMs += getIncrementMs(durationMs);
  }
  return optionsMs;
}

/** Ascending, and densest at short durations. An imported frame can lie between two options. */
export const DURATION_OPTIONS_MS = listDurationOptions();

export function increaseDuration(state: EditorState): EditorState {
  const { durationMs } = getSelectedFrame(state);
  const nextDurationMs = DURATION_OPTIONS_MS.find((optionMs) => optionMs > durationMs);
  return commitFrame(state, { durationMs: nextDurationMs ?? durationMs });
}

export function decreaseDuration(state: EditorState): EditorState {
  const { durationMs } = getSelectedFrame(state);
  const nextDurationMs = DURATION_OPTIONS_MS.filter((optionMs) => optionMs < durationMs).at(-1);
  return commitFrame(state, { durationMs: nextDurationMs ?? durationMs });
}

/** Sets the selected frame's duration. The calls up to `endDurationDrag` share one undo step. */
export function dragDuration(state: EditorState, durationMs: number): EditorState {
  const startState = state.isLastStepOpen ? { ...undoStep(state), redoSteps: [] } : state;
  const nextState = commitFrame(startState, { durationMs });
  return { ...nextState, isLastStepOpen: nextState !== startState };
}

export function endDurationDrag(state: EditorState): EditorState {
  return { ...state, isLastStepOpen: false };
}

export function hasUniformDuration({ document: { frames } }: EditorState): boolean {
  return frames.every((frame) => frame.durationMs === frames[0].durationMs);
}

export function applyDurationToAllFrames(state: EditorState): EditorState {
  const { durationMs } = getSelectedFrame(state);
  const frames = state.document.frames.map((frame) => ({ ...frame, durationMs }));
  return commitDocument(state, { ...state.document, frames, layer: null });
}
