import type { StoredFrame } from "../../../../models/Drawing";
import {
  canAddFrame,
  createBlankFrame,
  createDocument,
  getSelectedFrame,
  hasMultipleFrames,
} from "./editorState";
import { commitDocument, commitFrame, setDocument } from "./history";
import type { EditorState } from "./types";

export function selectFrame(state: EditorState, frameId: number): EditorState {
  const { frames } = state.document;
  const frameIndex = frames.findIndex(({ id }) => id === frameId);
  return frameIndex < 0 ? state : setDocument(state, { frames, frameIndex, layer: null });
}

/** Inserts a frame after the selected one, with the same duration, and selects it. */
function insertFrame(state: EditorState, pixels: string): EditorState {
  if (!canAddFrame(state)) return state;

  const frames = [...state.document.frames];
  const frameIndex = state.document.frameIndex + 1;
  const id = Math.max(...frames.map((frame) => frame.id)) + 1;
  frames.splice(frameIndex, 0, { ...getSelectedFrame(state), id, pixels });
  return commitDocument(state, { frames, frameIndex, layer: null });
}

export function addFrame(state: EditorState): EditorState {
  return insertFrame(state, createBlankFrame(state.size).pixels);
}

export function duplicateFrame(state: EditorState): EditorState {
  return insertFrame(state, getSelectedFrame(state).pixels);
}

export function clearFrame(state: EditorState): EditorState {
  return commitFrame(state, { pixels: createBlankFrame(state.size).pixels });
}

export function deleteFrame(state: EditorState): EditorState {
  if (!hasMultipleFrames(state)) return state;

  const { document } = state;
  const frames = document.frames.filter((_, index) => index !== document.frameIndex);
  const frameIndex = Math.min(document.frameIndex, frames.length - 1);
  return commitDocument(state, { frames, frameIndex, layer: null });
}

/** Moves the frame at `fromIndex` to `toIndex`, and selects it. */
export function moveFrame(state: EditorState, fromIndex: number, toIndex: number): EditorState {
  const frames = [...state.document.frames];
  if (!frames[fromIndex] || !frames[toIndex]) return state;

  const [frame] = frames.splice(fromIndex, 1);
  frames.splice(toIndex, 0, frame);
  return commitDocument(state, { frames, frameIndex: toIndex, layer: null });
}

export function replaceFrames(state: EditorState, frames: StoredFrame[]): EditorState {
  return commitDocument(state, createDocument(frames));
}
