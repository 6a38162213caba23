import { interpolateLinear } from "../../../src/core/math";
import { MotionDetector } from "../../../src/core/motion/MotionDetector";
import type { Acceleration } from "../../../src/core/platform/types/feeds";

const GRAVITY = 9.81;

/** A span of a trace. */
export interface Segment {
  durationMs: number;
  getAcceleration: (elapsedMs: number) => Acceleration;
}

/** In degrees. Roll turns the phone in the plane of its screen; pitch 90 lays it face-up. */
type Attitude = [roll: number, pitch: number];

export const UP: Attitude = [0, 0];
export const DOWN: Attitude = [180, 0];
export const SIDE: Attitude = [90, 0];
export const FACE_UP: Attitude = [0, 90];
export const FACE_DOWN: Attitude = [0, -90];
export const READING: Attitude = [0, 60];

export function rotatePhone(from: Attitude, to: Attitude, durationMs: number): Segment {
  return {
    durationMs,
    getAcceleration(elapsedMs) {
      const [roll, pitch] = from.map(
        (start, axis) =>
          (interpolateLinear(start, to[axis], elapsedMs / durationMs) * Math.PI) / 180,
      );
      const planar = GRAVITY * Math.cos(pitch);
      return {
        x: planar * Math.sin(roll),
        y: planar * Math.cos(roll),
        z: GRAVITY * Math.sin(pitch),
      };
    },
  };
}

export function holdPhone(attitude: Attitude, durationMs = 1000): Segment {
  return rotatePhone(attitude, attitude, durationMs);
}

export function addOscillation(
  segment: Segment,
  axis: keyof Acceleration,
  { amplitudeG, frequencyHz }: { amplitudeG: number; frequencyHz: number },
): Segment {
  return {
    ...segment,
    getAcceleration(elapsedMs) {
      const acceleration = segment.getAcceleration(elapsedMs);
      const offset =
        amplitudeG * GRAVITY * Math.sin((2 * Math.PI * frequencyHz * elapsedMs) / 1000);
      return { ...acceleration, [axis]: acceleration[axis] + offset };
    },
  };
}

/** Steps at 2 Hz with their heel strikes, and a sideways sway at half that rate. */
export function walkWithPhone(attitude: Attitude): Segment {
  const steps = addOscillation(holdPhone(attitude, 20_000), "y", {
    amplitudeG: 0.6,
    frequencyHz: 2,
  });
  const strikes = addOscillation(steps, "z", { amplitudeG: 0.5, frequencyHz: 4 });
  return addOscillation(strikes, "x", { amplitudeG: 0.3, frequencyHz: 1 });
}

/** Samples the segments at about 50 Hz, with seeded timing jitter and `noise` m/s² on each axis. */
export function detectEvents(segments: Segment[], { seed = 1, noise = 0.8 } = {}) {
  let randomState = seed * 7919;
  function getRandomOffset(amplitude: number) {
    randomState = (randomState * 48_271) % 2_147_483_647;
    return amplitude * ((2 * randomState) / 2_147_483_647 - 1);
  }

  const detector = new MotionDetector();
  let startMs = 0;
  return segments.flatMap(({ durationMs, getAcceleration }) => {
    const samples = [];
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20 + getRandomOffset(4)) {
      const { x, y, z } = getAcceleration(elapsedMs);
      samples.push({
        x: x + getRandomOffset(noise),
        y: y + getRandomOffset(noise),
        z: z + getRandomOffset(noise),
        timestampMs: startMs + elapsedMs,
      });
    }
    startMs += durationMs;
    return samples.flatMap((sample) => detector.processSample(sample));
  });
}
