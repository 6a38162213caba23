import { interpolateLinear } from "../../../../core/math";
import type { Point } from "../../../../core/matrix/raster";

/** Returns an 8-connected line that includes both ends. */
export function listLineCells(start: Point, end: Point): Point[] {
  const stepCount = Math.max(Math.abs(end.x - start.x), Math.abs(end.y - start.y));
  const cells = [start];
  for (let step = 1; step <= stepCount; step++) {
    cells.push({
      x: Math.round(interpolateLinear(start.x, end.x, step / stepCount)),
      y: Math.round(interpolateLinear(start.y, end.y, step / stepCount)),
    });
  }
  return cells;
}

/** Returns the outline around `center` whose radius is the rounded distance to `edge`. Cells can repeat. */
export function listCircleCells(center: Point, edge: Point): Point[] {
  const { x, y } = center;
  const radius = Math.round(Math.hypot(edge.x - x, edge.y - y));
  const cells: Point[] = [];
  for (let minor = 0; minor <= radius; minor++) {
    const major = Math.round(Math.sqrt(radius * radius - minor * minor));
    if (minor > major) break;

    for (const sign of [-1, 1]) {
      cells.push(
        { x: x + sign * major, y: y - minor },
        { x: x + sign * major, y: y + minor },
        { x: x - minor, y: y + sign * major },
        { x: x + minor, y: y + sign * major },
      );
    }
  }
  return cells;
}
