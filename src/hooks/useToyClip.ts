import { useEffect } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { encodeClip } from "../core/matrix/encodeClip";
import type { EncodedClip } from "../models/Matrix";
import type { ToyId } from "../models/ToyConfig";
import { useEngine } from "./useEngine";
import { useIsScreenActive } from "./useIsScreenActive";

/**
 * Streams a toy's clips to the UI thread while the screen is active, without React renders.
 * `startsAtMs` is converted from the scheduler's clock to `Date.now()`, which a worklet can read.
 */
export function useToyClip(toyId: ToyId, isToyScreen: boolean): SharedValue<EncodedClip | null> {
  const engine = useEngine();
  const isScreenActive = useIsScreenActive();
  const sharedClip = useSharedValue<EncodedClip | null>(null);

  useEffect(() => {
    if (!isScreenActive) return undefined;

    return engine.watchToy({
      toyId,
      isToyScreen,
      onClip: (clip) => {
        const clockOffsetMs = Date.now() - engine.services.scheduler.getTimeMs();
        sharedClip.set({ ...encodeClip(clip), startsAtMs: clip.startsAtMs + clockOffsetMs });
      },
    });
  }, [engine, isScreenActive, isToyScreen, sharedClip, toyId]);

  return sharedClip;
}
