import { LED_INDICES } from "../../../../core/matrix/mask";
import type { Frame } from "../../../../models/Drawing";
import { MATRIX_SIZES, type MatrixSize } from "../../../../models/Matrix";
import { DrawingFileError } from "../DrawingFileError";
import { clampFrameDuration } from "../frameLimit";
import type { RawFrame } from "./types";

export const MAX_BRIGHTNESS = 255;
export const BRIGHTNESS_PER_SHADE = 85;

/** The lowest brightness of shades 1, 2 and 3, in percent of the animation's peak. */
const SHADE_THRESHOLD_PERCENTAGES = [8, 35, 70];

/** Returns the size whose LED count or full square is `valueCount`, or throws. */
export function getFrameSize(valueCount: number, frameIndex: number): MatrixSize {
  const frameSize = MATRIX_SIZES.find(
    (size) => valueCount === LED_INDICES[size].length || valueCount === size * size,
  );
  if (frameSize) return frameSize;

  throw new DrawingFileError(
    "invalidFrameSize",
    `frames[${frameIndex}] has ${valueCount} values; expected 489, 137, 625 or 169`,
    { frameNumber: frameIndex + 1, actual: valueCount },
  );
}

/** Validates a frame and returns the clamped brightness of each LED. */
function readLedValues(values: unknown[], size: MatrixSize, frameIndex: number): number[] {
  const details = { frameNumber: frameIndex + 1 };
  const frameSize = getFrameSize(values.length, frameIndex);
  if (frameSize !== size) {
    const message = `frames[${frameIndex}] has size ${frameSize}; expected ${size}`;
    throw new DrawingFileError("mixedFrameSizes", message, details);
  }

  const clampedValues: number[] = [];
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (typeof value !== "number" || Number.isNaN(value)) {
      const message = `frames[${frameIndex}] has a value that is not a number at index ${index}`;
      throw new DrawingFileError("invalidBrightness", message, details);
    }
    clampedValues[index] = value < 0 ? 0 : Math.min(value, MAX_BRIGHTNESS);
  }
  const isFullSquare = values.length === size * size;
  return isFullSquare ? LED_INDICES[size].map((index) => clampedValues[index]) : clampedValues;
}

/**
 * Returns the lowest brightness of shades 1, 2 and 3. They follow the peak of the whole animation:
 * fixed thresholds turn a dim drawing blank, and per-frame peaks make an animation flicker.
 */
function computeShadeThresholds(ledFrames: number[][]): number[] {
  let peak = 0;
  let hasOnlyExactShades = true;
  for (const values of ledFrames) {
    for (let index = 0; index < values.length; index++) {
      const value = values[index];
      if (value > peak) peak = value;
      if (value % BRIGHTNESS_PER_SHADE !== 0) hasOnlyExactShades = false;
    }
  }
  return hasOnlyExactShades
    ? [1, 2, 3].map((shade) => shade * BRIGHTNESS_PER_SHADE)
    : SHADE_THRESHOLD_PERCENTAGES.map((percentage) => (peak * percentage) / 100);
}

function convertToPixels(values: number[], size: MatrixSize, thresholds: number[]): number[] {
  const [dimThreshold, midThreshold, fullThreshold] = thresholds;
  const ledIndices = LED_INDICES[size];
  const pixels = new Array<number>(size * size).fill(0);
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value >= fullThreshold) pixels[ledIndices[index]] = 3;
    else if (value >= midThreshold) pixels[ledIndices[index]] = 2;
    else if (value >= dimThreshold) pixels[ledIndices[index]] = 1;
  }
  return pixels;
}

/** Validates the frames of any file format and converts their brightness values to shades. */
export function convertRawFrames(rawFrames: RawFrame[]): { size: MatrixSize; frames: Frame[] } {
  if (rawFrames.length === 0) throw new DrawingFileError("noFrames", "frames is empty or absent");

  const size = getFrameSize(rawFrames[0].values.length, 0);
  const ledFrames = rawFrames.map(({ values }, index) => readLedValues(values, size, index));
  const thresholds = computeShadeThresholds(ledFrames);
  const frames = rawFrames.map(({ durationMs }, index) => ({
    pixels: convertToPixels(ledFrames[index], size, thresholds),
    durationMs: clampFrameDuration(durationMs),
  }));
  return { size, frames };
}
