import { interpolateLinear } from "../../../core/math";

/** The audio feed's shortest interval. A bar reaches a higher target within it. */
export const CAPTURE_INTERVAL_MS = 50;
/** Without a new capture for this long, the feed counts as silent and the bars fall. */
export const CAPTURE_TIMEOUT_MS = 150;
/** The time that a bar, or a peak dot after its hold, takes to fall from full height. */
const BAR_FALL_DURATION_MS = 500;
const PEAK_FALL_DURATION_MS = 800;
const PEAK_HOLD_DURATION_MS = 250;
/** Every bar and peak dot is at rest this long after the last sound. */
export const SETTLE_DURATION_MS = PEAK_HOLD_DURATION_MS + PEAK_FALL_DURATION_MS;

/** Heights are fractions, 0-1, of a bar's full height. */
export interface Bar {
  height: number;
  peakHeight: number;
}

/** A bar at the time of a capture, from which its position at any later time follows. */
export interface BarKeyframe extends Bar {
  targetHeight: number;
  /** The time since the peak dot was pushed up to `peakHeight`. */
  peakAgeMs: number;
}

const RESTING_KEYFRAME: BarKeyframe = { height: 0, targetHeight: 0, peakHeight: 0, peakAgeMs: 0 };

/** Returns the bar `elapsedMs` after its keyframe: fast attack, slow decay, and a peak in free fall. */
export function sampleBar(keyframe: BarKeyframe, elapsedMs: number): Bar {
  const { height, targetHeight, peakHeight, peakAgeMs } = keyframe;
  const attackFraction = Math.min(elapsedMs / CAPTURE_INTERVAL_MS, 1);
  const attackHeight = Math.min(
    interpolateLinear(height, targetHeight, attackFraction),
    targetHeight,
  );
  const overdueMs = Math.max(elapsedMs - CAPTURE_TIMEOUT_MS, 0);
  const currentHeight = Math.max(
    height - elapsedMs / BAR_FALL_DURATION_MS,
    attackHeight - overdueMs / BAR_FALL_DURATION_MS,
    0,
  );

  const peakFallMs = Math.max(peakAgeMs + elapsedMs - PEAK_HOLD_DURATION_MS, 0);
  const peakDrop = (peakFallMs / PEAK_FALL_DURATION_MS) ** 2;
  return { height: currentHeight, peakHeight: Math.max(peakHeight - peakDrop, currentHeight) };
}

/** Returns the keyframes for a capture `elapsedMs` after `keyframes`. A new bar starts at rest. */
export function advanceKeyframes(
  keyframes: readonly BarKeyframe[],
  elapsedMs: number,
  targetHeights: readonly number[],
): BarKeyframe[] {
  return targetHeights.map((targetHeight, index) => {
    const keyframe = keyframes.at(index) ?? RESTING_KEYFRAME;
    const { height, peakHeight } = sampleBar(keyframe, elapsedMs);
    const isNewPeak = targetHeight >= peakHeight;
    return {
      height,
      targetHeight,
      peakHeight: isNewPeak ? targetHeight : keyframe.peakHeight,
      peakAgeMs: isNewPeak ? 0 : keyframe.peakAgeMs + elapsedMs,
    };
  });
}
