import { getMatrixSize } from "../../../../core/matrix/mask";
import { getSelectedFrame } from "./editorState";
import { paintCells, translatePixels } from "./pixels";
import { listTextCells } from "./text";
import type { Brush, EditorState, Layer } from "./types";

const ZERO_OFFSET = { x: 0, y: 0 };

export function createTextLayer(state: EditorState, text: string): Layer {
  return { tool: "text", text, basePixels: getSelectedFrame(state).pixels, offset: ZERO_OFFSET };
}

/** Returns the document's layer if it belongs to the selected tool. */
export function getActiveLayer({ document, tool }: EditorState): Layer | null {
  return document.layer?.tool === tool ? document.layer : null;
}

/** Returns the layer that a drag with the selected tool translates. */
export function getDraggableLayer(state: EditorState): Layer | null {
  const layer = getActiveLayer(state);
  if (layer || state.tool !== "move") return layer;
  return { tool: "move", basePixels: getSelectedFrame(state).pixels, offset: ZERO_OFFSET };
}

export function renderLayer(layer: Layer, brush: Brush): string {
  const { basePixels, offset } = layer;
  if (layer.tool === "move") return translatePixels(basePixels, offset);

  const cells = listTextCells(getMatrixSize(basePixels.length), layer.text, offset);
  return paintCells(basePixels, cells, brush);
}
