import { LED_INDICES } from "../../core/matrix/mask";
import { DISC_MARGIN_RATIO, type MatrixSize, MAX_LEVEL } from "../../models/Matrix";

/** With a 0.3 round-joined stroke, a half-unit square is a rounded LED at 80% of the pitch. */
export const LED_STROKE = { strokeWidth: 0.3, strokeLinejoin: "round" } as const;

const UNLIT_CHANNEL_VALUE = 26;

export const LIT_LEVELS = Array.from({ length: MAX_LEVEL }, (_, index) => index + 1);

/** Opaque greys, because a translucent fill and stroke would add up where they overlap. */
export const LEVEL_COLORS = [0, ...LIT_LEVELS].map((level) => {
  const value = Math.round(UNLIT_CHANNEL_VALUE + ((255 - UNLIT_CHANNEL_VALUE) * level) / MAX_LEVEL);
  return `rgb(${value},${value},${value})`;
});

/** The view box of the disc, in which pixel (x, y) has its square's top left corner at (x, y). */
export function getViewBox(size: MatrixSize): string {
  const margin = size * DISC_MARGIN_RATIO;
  const origin = -0.25 - margin;
  return `${origin} ${origin} ${size + 2 * margin} ${size + 2 * margin}`;
}

function formatLedPath(pixelIndex: number, size: number): string {
  "worklet";
  return `M${pixelIndex % size} ${Math.floor(pixelIndex / size)}h.5v.5h-.5z`;
}

export const UNLIT_PATHS: Record<MatrixSize, string> = {
  13: LED_INDICES[13].map((index) => formatLedPath(index, 13)).join(""),
  25: LED_INDICES[25].map((index) => formatLedPath(index, 25)).join(""),
};

/** Returns SVG path data indexed by level, for a frame with one hex digit per pixel. */
export function buildLevelPaths(digits: string): string[] {
  "worklet";
  const size = Math.sqrt(digits.length);
  const paths: string[] = [];
  for (let level = 0; level <= MAX_LEVEL; level++) paths.push("");
  for (let index = 0; index < digits.length; index++) {
    const digit = digits[index];
    if (digit !== "0") paths[parseInt(digit, 16)] += formatLedPath(index, size);
  }
  return paths;
}
