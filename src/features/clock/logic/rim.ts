import { hasLed, LED_INDICES } from "../../../core/matrix/mask";
import { getCenter, lightenPixel, type Point, type Raster } from "../../../core/matrix/raster";
import { type MatrixSize, MAX_LEVEL } from "../../../models/Matrix";

/** The distance along the rim, in pixels, at which a dot has faded out. */
const DOT_RADIUS = 1.7;

interface RimLed extends Point {
  /** Clockwise from the top: -0.5 to 0.5. */
  turnFraction: number;
}

function isOnRim(size: MatrixSize, { x, y }: Point): boolean {
  return (
    !hasLed(size, x - 1, y) ||
    !hasLed(size, x + 1, y) ||
    !hasLed(size, x, y - 1) ||
    !hasLed(size, x, y + 1)
  );
}

function listRimLeds(size: MatrixSize): RimLed[] {
  const center = getCenter(size);
  return LED_INDICES[size]
    .map((pixelIndex) => ({ x: pixelIndex % size, y: Math.floor(pixelIndex / size) }))
    .filter((point) => isOnRim(size, point))
    .map(({ x, y }) => ({
      x,
      y,
      turnFraction: Math.atan2(x - center.x, center.y - y) / (2 * Math.PI),
    }));
}

/** The outermost LEDs: 68 at size 25, 36 at size 13. */
export const RIM_LEDS: Record<MatrixSize, readonly RimLed[]> = {
  25: listRimLeds(25),
  13: listRimLeds(13),
};

/** Draws an anti-aliased dot on the rim, `dotTurnFraction` of a turn clockwise from the top. */
export function drawRimDot(raster: Raster, dotTurnFraction: number): void {
  const circumference = Math.PI * (raster.size - 1);
  for (const { x, y, turnFraction } of RIM_LEDS[raster.size]) {
    const turnDelta = turnFraction - dotTurnFraction;
    const distance = Math.abs(turnDelta - Math.round(turnDelta)) * circumference;
    const coverage = DOT_RADIUS - distance;
    if (coverage > 0) lightenPixel(raster, x, y, MAX_LEVEL * Math.min(coverage, 1));
  }
}
