import { isShallowEqual } from "../../../../core/isShallowEqual";
import type { StoredFrame } from "../../../../models/Drawing";
import type { EditorDocument, EditorFrame, EditorState, Layer } from "./types";

const MAX_UNDO_STEP_COUNT = 50;

/** Replaces the document without an undo step. Ends playback, and discards a stroke in progress. */
export function setDocument(state: EditorState, document: EditorDocument): EditorState {
  return {
    ...state,
    document,
    gesture: state.gesture.kind === "stroke" ? { kind: "suppressed" } : state.gesture,
    isLastStepOpen: false,
    isPlaying: false,
  };
}

function hasChanged(before: EditorFrame[], after: EditorFrame[]): boolean {
  return (
    before.length !== after.length ||
    before.some((frame, index) => !isShallowEqual(frame, after[index]))
  );
}

/** Replaces the document as one undo step. Returns `state` when no frame differs. */
export function commitDocument(state: EditorState, document: EditorDocument): EditorState {
  if (!hasChanged(state.document.frames, document.frames)) return state;

  const step = { before: state.document, after: document };
  return {
    ...setDocument(state, document),
    undoSteps: [...state.undoSteps, step].slice(-MAX_UNDO_STEP_COUNT),
    redoSteps: [],
  };
}

/** Patches the selected frame as one undo step. */
export function commitFrame(
  state: EditorState,
  patch: Partial<StoredFrame>,
  layer: Layer | null = null,
): EditorState {
  const { frameIndex } = state.document;
  const frames = state.document.frames.map((frame, index) =>
    index === frameIndex ? { ...frame, ...patch } : frame,
  );
  const nextState = commitDocument(state, { frames, frameIndex, layer });
  // Text in the shade of its background changes no pixel, but must remain draggable.
  return nextState === state && layer
    ? setDocument(state, { ...state.document, layer })
    : nextState;
}

export function undoStep(state: EditorState): EditorState {
  const step = state.undoSteps.at(-1);
  if (!step) return state;
  return {
    ...setDocument(state, step.before),
    undoSteps: state.undoSteps.slice(0, -1),
    redoSteps: [...state.redoSteps, step],
  };
}

export function redoStep(state: EditorState): EditorState {
  const step = state.redoSteps.at(-1);
  if (!step) return state;
  return {
    ...setDocument(state, step.after),
    undoSteps: [...state.undoSteps, step],
    redoSteps: state.redoSteps.slice(0, -1),
  };
}
