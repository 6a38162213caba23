import type { Point } from "../../../core/matrix/raster";

/** Returns the point at `radius` from the origin. As on the matrix, noon is at the top. */
export function getDialPoint(dayFraction: number, radius: number): Point {
  const angle = dayFraction * 2 * Math.PI;
  return { x: -radius * Math.sin(angle), y: radius * Math.cos(angle) };
}

/** Returns SVG path data with one radial line at each of `dayFractions`. */
export function buildTickPath(
  dayFractions: readonly number[],
  innerRadius: number,
  outerRadius: number,
): string {
  const formatPoint = ({ x, y }: Point) => `${x.toFixed(2)} ${y.toFixed(2)}`;
  return dayFractions
    .map((dayFraction) => {
      const start = formatPoint(getDialPoint(dayFraction, innerRadius));
      return `M${start}L${formatPoint(getDialPoint(dayFraction, outerRadius))}`;
    })
    .join("");
}

export function listEvenFractions(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / count);
}
