import { useCallback, useEffect } from "react";
import {
  type DerivedValue,
  useDerivedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated";

import { findPosterFrameIndex, getFrameIndex } from "../../core/matrix/playback";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";
import type { EncodedClip } from "../../models/Matrix";

/** A loop usually starts on its resting pose, so only a nearly blank start is skipped. */
const STILL_MIN_LIT_RATIO = 0.5;

/**
 * Plays `clip` on the UI thread and returns the digits of the frame that is due, sampled at most
 * once per `minIntervalMs`. Under reduced motion it returns one representative frame per clip.
 */
export function useCurrentFrame(
  clip: DerivedValue<EncodedClip | null>,
  minIntervalMs: number,
  isUserInitiated: boolean,
): DerivedValue<string> {
  const isMotionReduced = useReducedMotion() && !isUserInitiated;
  const isPlaying = useIsScreenActive() && !isMotionReduced;
  const playingFrame = useSharedValue("");
  const lastSlot = useSharedValue(0);

  const advanceFrame = useCallback(() => {
    "worklet";
    const timeMs = Date.now();
    const slot = Math.floor(timeMs / minIntervalMs);
    const currentClip = clip.get();
    if (!currentClip || slot === lastSlot.get()) return;

    lastSlot.set(slot);
    playingFrame.set(currentClip.frames[getFrameIndex(currentClip, timeMs)]);
  }, [clip, lastSlot, minIntervalMs, playingFrame]);

  const frameCallback = useFrameCallback(advanceFrame, false);
  useEffect(() => frameCallback.setActive(isPlaying), [frameCallback, isPlaying]);

  const stillFrame = useDerivedValue(() => {
    const currentClip = isMotionReduced ? clip.get() : null;
    if (!currentClip) return "";

    const { frames, shouldLoop } = currentClip;
    return frames[
      shouldLoop ? findPosterFrameIndex(frames, STILL_MIN_LIT_RATIO) : frames.length - 1
    ];
  });

  return isMotionReduced ? stillFrame : playingFrame;
}
