import { clamp } from "../../../../core/math";
import { getMatrixSize, LED_INDICES } from "../../../../core/matrix/mask";
import { type GrayFrame, MAX_CHANNEL_VALUE, MIN_OPAQUE_ALPHA } from "./types";

/** A narrower range of lumas is noise in a flat colour, and is not stretched. */
const MIN_LUMA_RANGE = 16;

/** Limits the share of one luma, so that a background or flat art does not displace other tones. */
const MAX_RELATIVE_FREQUENCY = 4;

/** Added to every luma, so that greys that are far apart stay far apart. */
const BASE_FREQUENCY = 0.5;

/** Tones this close to 0 or 1 are usually a background, which each correction ignores. */
const EQUALIZATION_MARGIN = 0.15;
const GAMMA_MARGIN = 0.05;

/** The largest correction under which four evenly spaced greys still map to the four shades. */
const MAX_GAMMA = 1.35;

function isMidtone(tone: number, margin: number): boolean {
  return tone >= margin && tone <= 1 - margin;
}

/** Counts the opaque LEDs of each luma. */
function computeHistogram(frames: GrayFrame[]): number[] {
  const counts = new Array<number>(MAX_CHANNEL_VALUE + 1).fill(0);
  for (const { lumas, alphas } of frames) {
    for (const index of LED_INDICES[getMatrixSize(lumas.length)]) {
      if (alphas[index] >= MIN_OPAQUE_ALPHA) counts[lumas[index]]++;
    }
  }
  return counts;
}

/** Contrast-limited histogram equalisation: maps the indices of `counts` to ascending tones, 0-1. */
function equalizeHistogram(counts: number[]): number[] {
  const meanCount = Math.max(counts.reduce((total, count) => total + count) / counts.length, 1);
  const weights = counts.map((count, index) =>
    isMidtone(index / counts.length, EQUALIZATION_MARGIN)
      ? BASE_FREQUENCY + Math.min(count / meanCount, MAX_RELATIVE_FREQUENCY)
      : BASE_FREQUENCY,
  );
  const cumulativeWeights = [0];
  for (let index = 1; index < counts.length; index++) {
    cumulativeWeights.push(
      cumulativeWeights[index - 1] + (weights[index - 1] + weights[index]) / 2,
    );
  }
  return cumulativeWeights.map((weight) => weight / cumulativeWeights[counts.length - 1]);
}

/** Returns the exponent that moves the mean midtone towards 0.5. */
function computeGamma(tones: number[], counts: number[]): number {
  let toneSum = 0;
  let midtoneCount = 0;
  tones.forEach((tone, luma) => {
    if (!isMidtone(tone, GAMMA_MARGIN)) return;
    toneSum += tone * counts[luma];
    midtoneCount += counts[luma];
  });
  if (midtoneCount === 0) return 1;
  return clamp(Math.log(0.5) / Math.log(toneSum / midtoneCount), 1 / MAX_GAMMA, MAX_GAMMA);
}

/**
 * Returns a tone, 0-1, for each luma, such that a dark or pale picture uses all four shades. One
 * table serves every frame, so that an animation does not flicker.
 */
export function computeExposureTable(
  frames: GrayFrame[],
  hasTransparentBackground: boolean,
): number[] {
  const counts = computeHistogram(frames);
  const usedLumas = [...counts.keys()].filter((luma) => counts[luma] > 0);
  const whitePoint = Math.max(...usedLumas, MIN_LUMA_RANGE);
  const minLuma = Math.min(...usedLumas, whitePoint);
  // On a transparent background the darkest colour belongs to the subject, and has to stay lit.
  const shouldStretch = !hasTransparentBackground && whitePoint - minLuma >= MIN_LUMA_RANGE;
  const blackPoint = shouldStretch ? minLuma : 0;

  const rangeTones = equalizeHistogram(counts.slice(blackPoint, whitePoint + 1));
  const tones = counts.map(
    (_, luma) => rangeTones[clamp(luma, blackPoint, whitePoint) - blackPoint],
  );
  const gamma = computeGamma(tones, counts);
  return tones.map((tone) => tone ** gamma);
}
