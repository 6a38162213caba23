import { interpolateLinear } from "../../src/core/math";
import type { AccelerometerSample, SensorFeed } from "../../src/core/platform/types/feeds";
import { SampleEmitter } from "./Emitter";

const GRAVITY = 9.81;
const SAMPLE_INTERVAL_MS = 20;
const ROTATION_DURATION_MS = 400;
const SHAKE = { durationMs: 600, frequencyHz: 5, amplitude: 3 * GRAVITY };

/** In degrees. Roll turns the phone in the plane of its screen; pitch 90 lays it face-up. */
interface Attitude {
  roll: number;
  pitch: number;
}

export const ATTITUDES = {
  up: { roll: 0, pitch: 0 },
  down: { roll: 180, pitch: 0 },
  side: { roll: 90, pitch: 0 },
  faceUp: { pitch: 90 },
  faceDown: { pitch: -90 },
} satisfies Record<string, Partial<Attitude>>;

/** Emits the samples of a phone that is turned and shaken over time. */
export class FakeSensors extends SampleEmitter<AccelerometerSample> implements SensorFeed {
  isPresent = true;
  targetAttitude: Attitude = ATTITUDES.up;
  private rotation = { from: this.targetAttitude, startsAtMs: 0, durationMs: 0 };
  private shakeStartsAtMs = -Infinity;

  constructor() {
    super(SAMPLE_INTERVAL_MS);
  }

  hasAccelerometer(): boolean {
    return this.isPresent;
  }

  rotatePhone(attitude: Partial<Attitude>, durationMs = ROTATION_DURATION_MS): void {
    this.rotation = { from: this.getAttitude(), startsAtMs: Date.now(), durationMs };
    this.targetAttitude = { ...this.targetAttitude, ...attitude };
  }

  shakePhone(): void {
    this.shakeStartsAtMs = Date.now();
  }

  protected createSample(): AccelerometerSample {
    const attitude = this.getAttitude();
    const roll = (attitude.roll * Math.PI) / 180;
    const pitch = (attitude.pitch * Math.PI) / 180;
    const shakeElapsedMs = Date.now() - this.shakeStartsAtMs;
    const shakePhase = (2 * Math.PI * SHAKE.frequencyHz * shakeElapsedMs) / 1000;
    const shakeAcceleration =
      shakeElapsedMs < SHAKE.durationMs ? SHAKE.amplitude * Math.sin(shakePhase) : 0;
    return {
      x: GRAVITY * Math.cos(pitch) * Math.sin(roll) + shakeAcceleration,
      y: GRAVITY * Math.cos(pitch) * Math.cos(roll),
      z: GRAVITY * Math.sin(pitch),
      timestampMs: Date.now(),
    };
  }

  private getAttitude(): Attitude {
    const { from, startsAtMs, durationMs } = this.rotation;
    const elapsedMs = Date.now() - startsAtMs;
    if (elapsedMs >= durationMs) return this.targetAttitude;

    return {
      roll: interpolateLinear(from.roll, this.targetAttitude.roll, elapsedMs / durationMs),
      pitch: interpolateLinear(from.pitch, this.targetAttitude.pitch, elapsedMs / durationMs),
    };
  }
}
