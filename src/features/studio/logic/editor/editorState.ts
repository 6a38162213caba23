import { MAX_FRAME_COUNT, type StoredFrame } from "../../../../models/Drawing";
import type { MatrixSize } from "../../../../models/Matrix";
import type { EditorDocument, EditorFrame, EditorState } from "./types";
import { FIT_VIEWPORT } from "./viewport";

const DEFAULT_FRAME_DURATION_MS = 100;

export function createBlankFrame(size: MatrixSize): StoredFrame {
  return { pixels: "0".repeat(size * size), durationMs: DEFAULT_FRAME_DURATION_MS };
}

export function createDocument(frames: StoredFrame[]): EditorDocument {
  return { frames: frames.map((frame, id) => ({ ...frame, id })), frameIndex: 0, layer: null };
}

export function createEditorState(size: MatrixSize, frames: StoredFrame[]): EditorState {
  return {
    size,
    document: createDocument(frames),
    undoSteps: [],
    redoSteps: [],
    isLastStepOpen: false,
    tool: "pen",
    brush: { shade: 3, mirrorMode: "off" },
    gesture: { kind: "idle" },
    viewport: FIT_VIEWPORT,
    isOnionSkinEnabled: true,
    isPlaying: false,
    isEnteringText: false,
  };
}

export function getSelectedFrame({ document }: EditorState): EditorFrame {
  return document.frames[document.frameIndex];
}

/** Returns the selected frame's pixels, including the stroke in progress. */
export function getVisiblePixels(state: EditorState): string {
  return state.gesture.kind === "stroke" ? state.gesture.pixels : getSelectedFrame(state).pixels;
}

export function getOnionSkinPixels({ document, isOnionSkinEnabled }: EditorState): string | null {
  const { frames, frameIndex } = document;
  return isOnionSkinEnabled && frameIndex > 0 ? frames[frameIndex - 1].pixels : null;
}

export function canAddFrame({ document }: EditorState): boolean {
  return document.frames.length < MAX_FRAME_COUNT;
}

export function hasMultipleFrames({ document }: EditorState): boolean {
  return document.frames.length > 1;
}

export function stripFrameIds(frames: EditorFrame[]): StoredFrame[] {
  return frames.map(({ pixels, durationMs }) => ({ pixels, durationMs }));
}

export function areFramesEqual(first: StoredFrame[], second: StoredFrame[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ pixels, durationMs }, index) =>
        pixels === second[index].pixels && durationMs === second[index].durationMs,
    )
  );
}
