import { clamp } from "../../../core/math";
import { getTotalDurationMs } from "../../../core/matrix/clip";
import {
  MAX_FRAME_COUNT,
  MAX_FRAME_DURATION_MS,
  MIN_FRAME_DURATION_MS,
} from "../../../models/Drawing";

export type FrameLimitMode = "truncate" | "sample";

interface TimedFrame {
  durationMs: number;
}

export function clampFrameDuration(durationMs: number): number {
  return clamp(Math.round(durationMs), MIN_FRAME_DURATION_MS, MAX_FRAME_DURATION_MS);
}

/** Splits `frames` into equal groups. The longest frame of each lasts for the whole group. */
function sampleFrames<Item extends TimedFrame>(frames: Item[]): Item[] {
  const getStartIndex = (groupIndex: number) =>
    Math.floor((groupIndex * frames.length) / MAX_FRAME_COUNT);

  return Array.from({ length: MAX_FRAME_COUNT }, (_, groupIndex) => {
    const group = frames.slice(getStartIndex(groupIndex), getStartIndex(groupIndex + 1));
    const longestFrame = group.reduce((longest, frame) =>
      frame.durationMs > longest.durationMs ? frame : longest,
    );
    return { ...longestFrame, durationMs: getTotalDurationMs(group) };
  });
}

/** Reduces `frames` to the count and the durations that a drawing can hold. */
export function limitFrames<Item extends TimedFrame>(frames: Item[], mode: FrameLimitMode): Item[] {
  const shouldSample = mode === "sample" && frames.length > MAX_FRAME_COUNT;
  const selectedFrames = shouldSample ? sampleFrames(frames) : frames.slice(0, MAX_FRAME_COUNT);
  return selectedFrames.map((frame) => ({
    ...frame,
    durationMs: clampFrameDuration(frame.durationMs),
  }));
}
