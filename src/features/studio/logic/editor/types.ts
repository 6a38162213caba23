import type { Point } from "../../../../core/matrix/raster";
import type { StoredFrame } from "../../../../models/Drawing";
import type { MatrixSize } from "../../../../models/Matrix";

export const TOOLS = ["pen", "eraser", "line", "circle", "fill", "text", "move"] as const;
export type Tool = (typeof TOOLS)[number];

export const SHADES = [0, 1, 2, 3] as const;
export type Shade = (typeof SHADES)[number];

/** "horizontal" reflects the column, across a vertical axis; "vertical" reflects the row. */
export const MIRROR_MODES = ["off", "horizontal", "vertical"] as const;
export type MirrorMode = (typeof MIRROR_MODES)[number];

export interface Brush {
  shade: Shade;
  mirrorMode: MirrorMode;
}

export interface Extent {
  width: number;
  height: number;
}

export type Rectangle = Point & Extent;

export interface EditorFrame extends StoredFrame {
  /** Identifies the frame across reordering. It is not stored. */
  id: number;
}

/**
 * What the text or move tool drags. Each drag renders it again from `basePixels`, so pixels that
 * an earlier drag covered or pushed off the grid are restored.
 */
export type Layer = { basePixels: string; offset: Point } & (
  { tool: "move" } | { tool: "text"; text: string }
);

/** The part of the state that undo restores. */
export interface EditorDocument {
  frames: EditorFrame[];
  frameIndex: number;
  /** Already rendered into the selected frame. Any other edit resets it to null. */
  layer: Layer | null;
}

interface HistoryStep {
  before: EditorDocument;
  after: EditorDocument;
}

export interface Viewport {
  scale: number;
  /** From the centre of the grid to the centre of the canvas, in cells. */
  offset: Point;
}

/** A one-pointer gesture. Its `pixels` reach the document only when the pointer is released. */
export interface Stroke {
  kind: "stroke";
  startCell: Point;
  lastCell: Point;
  visibleCells: Rectangle;
  pixels: string;
  layer: Layer | null;
}

type Gesture =
  | { kind: "idle" }
  | Stroke
  | { kind: "pinch"; pointers: Point[] }
  /** A pointer is down, and must not paint until it is released. */
  | { kind: "suppressed" };

export interface EditorState {
  size: MatrixSize;
  document: EditorDocument;
  undoSteps: HistoryStep[];
  redoSteps: HistoryStep[];
  /** True while the last undo step belongs to a slider drag that has not ended. */
  isLastStepOpen: boolean;
  tool: Tool;
  brush: Brush;
  gesture: Gesture;
  viewport: Viewport;
  isOnionSkinEnabled: boolean;
  isPlaying: boolean;
  isEnteringText: boolean;
}

export type EditorReducer = (state: EditorState) => EditorState;
