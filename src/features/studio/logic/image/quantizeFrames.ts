import { getMatrixSize, LED_INDICES } from "../../../../core/matrix/mask";
import type { Frame } from "../../../../models/Drawing";
import { DEFAULT_CONTRAST, type GrayFrame, MAX_CHANNEL_VALUE, type ToneOptions } from "./types";

const MAX_SHADE = 3;

/** The slope of the contrast curve at mid grey. */
const DEFAULT_SLOPE = 1.3;
const CONTRAST_PER_SLOPE_DOUBLING = 25;

/** A 4x4 Bayer matrix. Unlike error diffusion, it does not shimmer between frames. */
const DITHER_OFFSETS = [
  [0, 8, 2, 10],
  [12, 4, 14, 6],
  [3, 11, 1, 9],
  [15, 7, 13, 5],
].map((row) => row.map((rank) => (rank + 0.5) / 16));

/** An S-curve that keeps 0 and 1, so that no contrast setting lights a black background. */
function applyContrast(tone: number, contrast: number): number {
  const slope = DEFAULT_SLOPE * 2 ** ((contrast - DEFAULT_CONTRAST) / CONTRAST_PER_SLOPE_DOUBLING);
  return tone ** slope / (tone ** slope + (1 - tone) ** slope);
}

/** Converts grey frames to shades. Transparent pixels stay off, also when inverted. */
export function quantizeFrames(
  frames: GrayFrame[],
  exposureTable: number[],
  { contrast, isInverted, isDithered }: ToneOptions,
): Frame[] {
  const shadesByLuma = exposureTable.map(
    (tone) => MAX_SHADE * applyContrast(isInverted ? 1 - tone : tone, contrast),
  );

  return frames.map(({ lumas, alphas, durationMs }) => {
    const size = getMatrixSize(lumas.length);
    const pixels = new Array<number>(size * size).fill(0);
    for (const index of LED_INDICES[size]) {
      const exactShade = (shadesByLuma[lumas[index]] * alphas[index]) / MAX_CHANNEL_VALUE;
      const offset = isDithered
        ? DITHER_OFFSETS[Math.floor(index / size) % 4][(index % size) % 4]
        : 0.5;
      pixels[index] = Math.floor(exactShade + offset);
    }
    return { pixels, durationMs };
  });
}
