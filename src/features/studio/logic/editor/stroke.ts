import { hasLed } from "../../../../core/matrix/mask";
import type { Point } from "../../../../core/matrix/raster";
import { getSelectedFrame } from "./editorState";
import { getDraggableLayer, renderLayer } from "./layer";
import { floodFill, paintCells } from "./pixels";
import { listCircleCells, listLineCells } from "./shapeCells";
import type { EditorState, Layer, Rectangle, Stroke } from "./types";

function containsCell({ x, y, width, height }: Rectangle, cell: Point): boolean {
  return cell.x >= x && cell.x < x + width && cell.y >= y && cell.y < y + height;
}

/** Joins two consecutive pointer samples, so that a fast stroke has no gaps. */
function listFreehandCells({ size }: EditorState, stroke: Stroke, end: Point): Point[] {
  const start = stroke.lastCell;
  const isPaintable = (cell: Point) =>
    hasLed(size, cell.x, cell.y) && containsCell(stroke.visibleCells, cell);
  // A pointer that travels around the grid must not paint the chord between two of its samples.
  if (!isPaintable(start) && !isPaintable(end)) return [];
  return listLineCells(start, end).filter(isPaintable);
}

function dragLayer(state: EditorState, start: Point, end: Point): Layer | null {
  const layer = getDraggableLayer(state);
  if (!layer) return null;

  const offset = { x: layer.offset.x + end.x - start.x, y: layer.offset.y + end.y - start.y };
  return { ...layer, offset };
}

/** Freehand tools add to the stroke's pixels. The others preview from the frame's own pixels. */
function renderStroke(state: EditorState, stroke: Stroke, cell: Point): string {
  const { brush } = state;
  const { pixels } = getSelectedFrame(state);
  switch (state.tool) {
    case "pen":
    case "eraser": {
      const shade = state.tool === "eraser" ? 0 : brush.shade;
      const cells = listFreehandCells(state, stroke, cell);
      return paintCells(stroke.pixels, cells, { ...brush, shade });
    }
    case "line":
      return paintCells(pixels, listLineCells(stroke.startCell, cell), brush);
    case "circle":
      return paintCells(pixels, listCircleCells(stroke.startCell, cell), brush);
    case "fill":
      return floodFill(pixels, cell, brush);
    case "text":
    case "move":
      return stroke.layer ? renderLayer(stroke.layer, brush) : pixels;
  }
}

export function extendStroke(state: EditorState, stroke: Stroke, cell: Point): Stroke {
  const draggedStroke = { ...stroke, layer: dragLayer(state, stroke.startCell, cell) };
  return { ...draggedStroke, lastCell: cell, pixels: renderStroke(state, draggedStroke, cell) };
}

export function beginStroke(state: EditorState, cell: Point, visibleCells: Rectangle): Stroke {
  const { pixels } = getSelectedFrame(state);
  const stroke: Stroke = {
    kind: "stroke",
    startCell: cell,
    lastCell: cell,
    visibleCells,
    pixels,
    layer: null,
  };
  return extendStroke(state, stroke, cell);
}
