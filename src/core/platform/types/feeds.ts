import type { Coordinates } from "../../../models/Coordinates";
import type { Listener, Unsubscribe } from "./subscription";

export interface PowerStatus {
  /** Battery percentage, an integer from 0 to 100. */
  level: number;
  isPlugged: boolean;
}

export interface PowerFeed {
  getPowerStatus(): Promise<PowerStatus>;
  /** Emits the current status, then each change. It may emit duplicates. */
  subscribe(listener: Listener<PowerStatus>): Unsubscribe;
}

/** In m/s², on Android's axes: upright is y = 9.8 and face-down is z = -9.8. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface AccelerometerSample extends Acceleration {
  /** Monotonic sensor time, unrelated to the wall clock. */
  timestampMs: number;
}

export interface SensorFeed {
  hasAccelerometer(): boolean;
  /** Emits about 50 samples a second. */
  subscribe(listener: Listener<AccelerometerSample>): Unsubscribe;
}

export interface AudioSpectrum {
  /** 1,024 signed bytes: DC, Nyquist, then a real and an imaginary part per bin. */
  fft: ArrayLike<number>;
  sampleRateHz: number;
}

export interface AudioLevels {
  /** Emits the output mix at up to 20 Hz. Silence is either zeros or no emission at all. */
  subscribe(listener: Listener<AudioSpectrum>): Unsubscribe;
}

export interface LocationFeed {
  /** Resolves to null when the phone has no location or the permission is denied. */
  getLastKnownLocation(): Promise<Coordinates | null>;
}
