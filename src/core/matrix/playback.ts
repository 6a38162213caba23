import type { EncodedClip } from "../../models/Matrix";

/** Returns the index of the frame that is due at `timeMs`. */
export function getFrameIndex(clip: EncodedClip, timeMs: number): number {
  "worklet";
  const { durationsMs } = clip;
  let elapsedMs = Math.max(timeMs - clip.startsAtMs, 0);
  if (clip.shouldLoop) elapsedMs %= durationsMs.reduce((total, duration) => total + duration, 0);

  for (let index = 0; index < durationsMs.length; index++) {
    elapsedMs -= durationsMs[index];
    if (elapsedMs < 0) return index;
  }
  return durationsMs.length - 1;
}

/**
 * Returns the index of the first frame that has at least `minLitRatio` of the highest count of lit
 * pixels, for use as a thumbnail or still. Each frame is a digit string in which "0" is off.
 */
export function findPosterFrameIndex(frames: readonly string[], minLitRatio = 1): number {
  "worklet";
  const litCounts = frames.map((digits) => digits.replace(/0+/g, "").length);
  const minLitCount = Math.max(...litCounts) * minLitRatio;
  return litCounts.findIndex((litCount) => litCount >= minLitCount);
}
