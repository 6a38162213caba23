import type { Clip, EncodedClip } from "../../models/Matrix";
import { isShallowEqual } from "../isShallowEqual";

const HEX_CHAR_CODES = Array.from("0123456789abcdef", (digit) => digit.charCodeAt(0));

// The matrix and the previews receive the same frames, and a loop reuses them across clips.
const encodedLevelsCache = new WeakMap<Uint8Array, string>();

/** Returns one hex digit per level. `levels` must not be mutated afterwards. */
export function encodeLevels(levels: Uint8Array): string {
  const cachedDigits = encodedLevelsCache.get(levels);
  if (cachedDigits !== undefined) return cachedDigits;

  const pixelCount = levels.length;
  const charCodes = new Array<number>(pixelCount);
  for (let index = 0; index < pixelCount; index++) charCodes[index] = HEX_CHAR_CODES[levels[index]];
  const digits = String.fromCharCode.apply(null, charCodes);
  encodedLevelsCache.set(levels, digits);
  return digits;
}

export function encodeClip({ frames, shouldLoop, startsAtMs }: Clip): EncodedClip {
  return {
    frames: frames.map((frame) => encodeLevels(frame.levels)),
    durationsMs: frames.map((frame) => frame.durationMs),
    shouldLoop,
    startsAtMs,
  };
}

export function isSameClip(first: EncodedClip, second: EncodedClip): boolean {
  return (
    first.shouldLoop === second.shouldLoop &&
    first.startsAtMs === second.startsAtMs &&
    isShallowEqual(first.frames, second.frames) &&
    isShallowEqual(first.durationsMs, second.durationsMs)
  );
}
