import { toByteArray } from "base64-js";

import NativeAccelerometer from "../native/NativeAccelerometer";
import NativeAudioSpectrum from "../native/NativeAudioSpectrum";
import NativeLockScreen from "../native/NativeLockScreen";
import NativePower from "../native/NativePower";
import type { AudioLevels, PowerFeed, SensorFeed } from "../types/feeds";
import type { LockScreen } from "../types/system";
import type { AndroidEventQueue } from "./AndroidEventQueue";
import { shareNativeFeed } from "./shareNativeFeed";

/** Readings pass through the event queue, whose wake lock covers the delay of a plug-in one-shot. */
export function createPowerFeed(eventQueue: AndroidEventQueue): PowerFeed {
  return {
    getPowerStatus: () => NativePower.getPowerStatus(),
    subscribe: shareNativeFeed(NativePower, (listener) => ({
      remove: eventQueue.subscribe("power", listener),
    })),
  };
}

export function createSensorFeed(): SensorFeed {
  return {
    hasAccelerometer: () => NativeAccelerometer.hasAccelerometer(),
    subscribe: shareNativeFeed(NativeAccelerometer, (listener) =>
      NativeAccelerometer.onSample(listener),
    ),
  };
}

export function createAudioLevels(): AudioLevels {
  return {
    subscribe: shareNativeFeed(NativeAudioSpectrum, (listener) =>
      NativeAudioSpectrum.onSpectrum(({ fftBase64, sampleRateHz }) =>
        listener({ fft: new Int8Array(toByteArray(fftBase64).buffer), sampleRateHz }),
      ),
    ),
  };
}

export function createLockScreen(): LockScreen {
  return {
    isUnlocked: () => NativeLockScreen.isUnlocked(),
    subscribeToUnlock: shareNativeFeed<void>(NativeLockScreen, (listener) =>
      NativeLockScreen.onUnlock(listener),
    ),
  };
}
