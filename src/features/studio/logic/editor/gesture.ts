import { isShallowEqual } from "../../../../core/isShallowEqual";
import type { Point } from "../../../../core/matrix/raster";
import { commitFrame } from "./history";
import { beginStroke, extendStroke } from "./stroke";
import type { EditorState, Extent } from "./types";
import { FIT_VIEWPORT, getCell, getVisibleCells, pinchViewport } from "./viewport";

/** Discards the stroke in progress, as when the system's back gesture takes over the pointer. */
export function cancelGesture(state: EditorState): EditorState {
  return { ...state, gesture: { kind: "idle" } };
}

function finishGesture(state: EditorState): EditorState {
  const { gesture } = state;
  const idleState = cancelGesture(state);
  if (gesture.kind !== "stroke") return idleState;
  if (state.tool === "text" && !gesture.layer) return { ...idleState, isEnteringText: true };
  return commitFrame(idleState, { pixels: gesture.pixels }, gesture.layer);
}

function reduceSinglePointer(state: EditorState, pointer: Point, canvas: Extent): EditorState {
  const { size, viewport, gesture } = state;
  const cell = getCell(size, viewport, pointer);
  switch (gesture.kind) {
    case "idle":
      return state.isPlaying
        ? { ...state, isPlaying: false, gesture: { kind: "suppressed" } }
        : { ...state, gesture: beginStroke(state, cell, getVisibleCells(size, viewport, canvas)) };
    case "stroke":
      return isShallowEqual(cell, gesture.lastCell)
        ? state
        : { ...state, gesture: extendStroke(state, gesture, cell) };
    case "pinch":
      return { ...state, gesture: { kind: "suppressed" } };
    case "suppressed":
      return state;
  }
}

/** Replacing the gesture discards the stroke that the first pointer began. */
function reducePinch(state: EditorState, pointers: Point[]): EditorState {
  const { size, gesture } = state;
  const viewport =
    gesture.kind === "pinch" && gesture.pointers.length === pointers.length
      ? pinchViewport(size, state.viewport, gesture.pointers, pointers)
      : state.viewport;
  return { ...state, viewport, gesture: { kind: "pinch", pointers } };
}

/** `pointers` holds every pointer that is down. It and `canvas` use the units of `viewport.ts`. */
export function reducePointers(state: EditorState, pointers: Point[], canvas: Extent): EditorState {
  if (pointers.length === 0) return finishGesture(state);
  if (pointers.length === 1) return reduceSinglePointer(state, pointers[0], canvas);
  return reducePinch(state, pointers);
}

export function resetZoom(state: EditorState): EditorState {
  return { ...state, viewport: FIT_VIEWPORT };
}
