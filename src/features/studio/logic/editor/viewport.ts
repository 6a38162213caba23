// A pointer position is relative to the centre of the canvas, in diameters of the disc at scale 1.
import { clamp } from "../../../../core/math";
import { getCenter, type Point } from "../../../../core/matrix/raster";
import { DISC_MARGIN_RATIO, type MatrixSize } from "../../../../models/Matrix";
import type { Extent, Rectangle, Viewport } from "./types";

export const FIT_VIEWPORT: Viewport = { scale: 1, offset: { x: 0, y: 0 } };

const MAX_SCALE = 4;

/** Prevents a division by zero when two pointers coincide. */
const MIN_POINTER_DISTANCE = 0.01;

export function getCellsPerDiameter(size: MatrixSize, scale: number): number {
  return (size * (1 + 2 * DISC_MARGIN_RATIO)) / scale;
}

/** Returns fractional grid coordinates, in which the centre of cell (x, y) is (x, y). */
export function getGridPoint(size: MatrixSize, { scale, offset }: Viewport, pointer: Point): Point {
  const center = getCenter(size);
  const span = getCellsPerDiameter(size, scale);
  return {
    x: center.x + offset.x + pointer.x * span,
    y: center.y + offset.y + pointer.y * span,
  };
}

/** The result can be outside the grid. */
export function getCell(size: MatrixSize, viewport: Viewport, pointer: Point): Point {
  const { x, y } = getGridPoint(size, viewport, pointer);
  return { x: Math.floor(x + 0.5), y: Math.floor(y + 0.5) };
}

/** Returns the cells that are at least partly inside the canvas. */
export function getVisibleCells(size: MatrixSize, viewport: Viewport, canvas: Extent): Rectangle {
  const first = getCell(size, viewport, { x: -canvas.width / 2, y: -canvas.height / 2 });
  const last = getCell(size, viewport, { x: canvas.width / 2, y: canvas.height / 2 });
  return { ...first, width: last.x - first.x + 1, height: last.y - first.y + 1 };
}

function measurePinch([first, second]: Point[]) {
  return {
    focus: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.max(Math.hypot(first.x - second.x, first.y - second.y), MIN_POINTER_DISTANCE),
  };
}

/** Zooms and pans so that the grid point between the first two pointers stays between them. */
export function pinchViewport(
  size: MatrixSize,
  viewport: Viewport,
  previousPointers: Point[],
  pointers: Point[],
): Viewport {
  const previous = measurePinch(previousPointers);
  const current = measurePinch(pointers);
  const scale = clamp((viewport.scale * current.distance) / previous.distance, 1, MAX_SCALE);
  if (scale === 1) return FIT_VIEWPORT;

  const anchor = getGridPoint(size, viewport, previous.focus);
  const centeredAnchor = getGridPoint(size, { ...FIT_VIEWPORT, scale }, current.focus);
  // At this offset the edge of the grid is where it is at scale 1, clear of the back gesture's area.
  const maxOffset = (size / 2) * (1 - 1 / scale);
  return {
    scale,
    offset: {
      x: clamp(anchor.x - centeredAnchor.x, -maxOffset, maxOffset),
      y: clamp(anchor.y - centeredAnchor.y, -maxOffset, maxOffset),
    },
  };
}
