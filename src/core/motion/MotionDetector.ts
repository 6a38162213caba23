import { interpolateLinear } from "../math";
import type { AccelerometerSample } from "../platform/types/feeds";
import type { MotionEvent, Pose, VerticalPose } from "./motionEvents";
import {
  classifyFirstSample,
  classifyPose,
  getMagnitude,
  isAtReadingAngle,
  isVerticalPose,
  STANDARD_GRAVITY,
} from "./pose";

const SHAKE_THRESHOLD = 2.5 * STANDARD_GRAVITY;
/** Peaks closer together than this belong to one shake, during which the pose is frozen. */
const SHAKE_QUIET_MS = 600;
const GRAVITY_TIME_CONSTANT_MS = 100;
const POSE_SETTLE_MS = 250;
const SIDE_SETTLE_MS = 1000;
/** Each event makes a toy render a new clip, so the rate counts against its frame budget. */
const GRAVITY_EVENT_INTERVAL_MS = 200;
/** In m/s². */
const GRAVITY_EVENT_MIN_CHANGE = 0.6;

/** Converts accelerometer samples into motion events. */
export class MotionDetector {
  private gravity: AccelerometerSample | null = null;
  private reportedGravity: AccelerometerSample | null = null;
  private pose: Pose = "tilted";
  private candidate: { pose: Pose; sinceMs: number } = { pose: "tilted", sinceMs: 0 };
  private lastVerticalPose: VerticalPose | null = null;
  private firstSampleMs = 0;
  private lastPeakMs = -Infinity;

  processSample(sample: AccelerometerSample): MotionEvent[] {
    if (!this.gravity) return this.processFirstSample(sample);
    if (getMagnitude(sample) >= SHAKE_THRESHOLD) return this.processPeak(sample);

    this.gravity = filterGravity(this.gravity, sample);
    if (this.isShaking(sample.timestampMs)) return [];
    return [...this.updatePose(this.gravity), ...this.reportGravity(this.gravity)];
  }

  private isShaking(timestampMs: number): boolean {
    return timestampMs - this.lastPeakMs < SHAKE_QUIET_MS;
  }

  private processFirstSample(sample: AccelerometerSample): MotionEvent[] {
    this.gravity = sample;
    this.firstSampleMs = sample.timestampMs;
    this.candidate = { pose: classifyPose(sample, "tilted"), sinceMs: sample.timestampMs };
    this.pose = classifyFirstSample(sample);
    this.updateLastVerticalPose(sample);
    return [{ type: "motionStarted", pose: this.pose }, ...this.reportGravity(sample)];
  }

  private processPeak({ timestampMs }: AccelerometerSample): MotionEvent[] {
    const events: MotionEvent[] = this.isShaking(timestampMs) ? [] : [{ type: "shake" }];
    // The first sample was part of this shake, so it did not measure gravity.
    if (timestampMs - this.firstSampleMs < POSE_SETTLE_MS) this.lastVerticalPose = null;
    this.lastPeakMs = timestampMs;
    this.candidate = { pose: this.pose, sinceMs: timestampMs };
    return events;
  }

  private updatePose(gravity: AccelerometerSample): MotionEvent[] {
    const pose = classifyPose(gravity, this.candidate.pose);
    if (pose !== this.candidate.pose) this.candidate = { pose, sinceMs: gravity.timestampMs };

    const settleMs = pose === "side" ? SIDE_SETTLE_MS : POSE_SETTLE_MS;
    if (gravity.timestampMs - this.candidate.sinceMs <= settleMs) return [];

    const events: MotionEvent[] = [];
    if (pose !== this.pose) {
      events.push({ type: "poseChanged", pose });
      if (this.pose === "faceDown" || this.pose === "faceUp") events.push({ type: "pickUp" });
    }
    if (isVerticalPose(pose) && this.lastVerticalPose && pose !== this.lastVerticalPose) {
      events.push({ type: "flip" });
    }
    this.pose = pose;
    this.updateLastVerticalPose(gravity);
    return events;
  }

  /** A phone at a reading angle is still "faceUp", yet turning it upside down is a flip. */
  private updateLastVerticalPose(gravity: AccelerometerSample): void {
    if (isVerticalPose(this.pose)) this.lastVerticalPose = this.pose;
    else if (isAtReadingAngle(gravity)) this.lastVerticalPose ??= "up";
  }

  private reportGravity(gravity: AccelerometerSample): MotionEvent[] {
    const { x, y, z, timestampMs } = gravity;
    const reported = this.reportedGravity;
    if (reported) {
      const change = Math.hypot(x - reported.x, y - reported.y, z - reported.z);
      const elapsedMs = timestampMs - reported.timestampMs;
      if (change < GRAVITY_EVENT_MIN_CHANGE || elapsedMs < GRAVITY_EVENT_INTERVAL_MS) return [];
    }
    this.reportedGravity = gravity;
    return [{ type: "gravityChanged", gravity: { x, y, z } }];
  }
}

/** A first-order low-pass filter that is independent of the sample rate. */
function filterGravity(
  gravity: AccelerometerSample,
  sample: AccelerometerSample,
): AccelerometerSample {
  const elapsedMs = sample.timestampMs - gravity.timestampMs;
  const weight = elapsedMs / (GRAVITY_TIME_CONSTANT_MS + elapsedMs);
  return {
    x: interpolateLinear(gravity.x, sample.x, weight),
    y: interpolateLinear(gravity.y, sample.y, weight),
    z: interpolateLinear(gravity.z, sample.z, weight),
    timestampMs: sample.timestampMs,
  };
}
