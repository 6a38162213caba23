import { clamp } from "../../../core/math";
import type { AudioSpectrum } from "../../../core/platform/types/feeds";

const MIN_FREQUENCY_HZ = 50;
const MAX_FREQUENCY_HZ = 16_000;

/** The power of a bin whose 8-bit real and imaginary parts are both rounding errors of 1. */
const NOISE_POWER = 2;

/** Limits the automatic gain, so that the end of a fade-out does not fill the bars. */
const MIN_REFERENCE_DB = 24;
const REFERENCE_DECAY_DB_PER_MS = 0.005;

const BASE_RANGE_DB = 10;
const RANGE_DB_PER_SENSITIVITY_STEP = 6;

/** Returns the power, in dB, of each log-spaced band from low to high. A silent band is -Infinity. */
export function computeBandLevelsDb(
  { fft, sampleRateHz }: AudioSpectrum,
  bandCount: number,
): number[] {
  const binWidthHz = sampleRateHz / fft.length;
  const frequencyRatio = Math.min(MAX_FREQUENCY_HZ, sampleRateHz / 2) / MIN_FREQUENCY_HZ;
  const levelsDb: number[] = [];
  // Bin 0 holds the DC and Nyquist terms.
  let bin = 1;
  for (let band = 1; band <= bandCount; band++) {
    const upperEdgeHz = MIN_FREQUENCY_HZ * frequencyRatio ** (band / bandCount);
    // A low band can be narrower than a bin, and would otherwise never move.
    const endBin = Math.max(Math.round(upperEdgeHz / binWidthHz), bin + 1);
    let bandPower = 0;
    for (; bin < endBin; bin++) {
      const real = fft[2 * bin];
      const imaginary = fft[2 * bin + 1];
      const power = real * real + imaginary * imaginary;
      if (power > NOISE_POWER) bandPower += power;
    }
    levelsDb.push(10 * Math.log10(bandPower));
  }
  return levelsDb;
}

/** Automatic gain: the level of a full bar rises at once to the loudest band, and falls slowly. */
export function updateReferenceDb(
  previousDb: number,
  elapsedMs: number,
  levelsDb: readonly number[],
): number {
  return Math.max(
    previousDb - elapsedMs * REFERENCE_DECAY_DB_PER_MS,
    MIN_REFERENCE_DB,
    ...levelsDb,
  );
}

/** Returns heights from 0 to 1. A higher `sensitivity` shows levels further below `referenceDb`. */
export function computeBarHeights(
  levelsDb: readonly number[],
  referenceDb: number,
  sensitivity: number,
): number[] {
  const rangeDb = BASE_RANGE_DB + sensitivity * RANGE_DB_PER_SENSITIVITY_STEP;
  return levelsDb.map((levelDb) => clamp(1 - (referenceDb - levelDb) / rangeDb, 0, 1));
}
