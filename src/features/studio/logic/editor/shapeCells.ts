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

/** Returns the outline around `center` that passes nearest to `edge`. Cells can repeat. */
export function listCircleCells(center: Point, edge: Point): Point[] {
  const { x, y } = center;
  const radius = Math.round(Math.hypot(edge.x - x, edge.y - y));
  // The same rule as the mask's, so that the largest circle follows the rim of the matrix.
  const getMajor = (minor: number) => Math.floor(Math.sqrt((radius + 0.5) ** 2 - minor ** 2));

  const cells: Point[] = [];
  for (let minor = 0; minor <= radius; minor++) {
    // The octant ends once it touches its reflection; a further cell would thicken the diagonal.
    if (minor > 0 && minor >= getMajor(minor - 1)) break;

    const major = getMajor(minor);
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
