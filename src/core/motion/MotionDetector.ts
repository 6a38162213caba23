import { interpolateLinear } from "../math";
import type { AccelerometerSample } from "../platform/types/feeds";
import type { MotionEvent, Pose } from "./motionEvents";
import { classifyPose } from "./pose";

const STANDARD_GRAVITY = 9.81;
const SHAKE_THRESHOLD = 2.5 * STANDARD_GRAVITY;
/** Peaks closer together than this belong to one shake, during which the pose is frozen. */
const SHAKE_QUIET_MS = 600;
const GRAVITY_TIME_CONSTANT_MS = 100;
const POSE_SETTLE_MS = 250;
const SIDE_SETTLE_MS = 1000;
const GRAVITY_EVENT_INTERVAL_MS = 100;
const GRAVITY_EVENT_MIN_CHANGE = 0.6;

/** Turns accelerometer samples into motion events. */
export class MotionDetector {
  private gravity: AccelerometerSample | null = null;
  private reportedGravity: AccelerometerSample | null = null;
  private pose: Pose = "tilted";
  private candidate: { pose: Pose; sinceMs: number } = { pose: "tilted", sinceMs: 0 };
  private lastVerticalPose: Pose | null = null;
  private lastPeakMs = -Infinity;

  processSample(sample: AccelerometerSample): MotionEvent[] {
    if (!this.gravity) return this.processFirstSample(sample);

    const isShaking = sample.timestampMs - this.lastPeakMs < SHAKE_QUIET_MS;
    if (Math.hypot(sample.x, sample.y, sample.z) >= SHAKE_THRESHOLD) {
      this.lastPeakMs = sample.timestampMs;
      this.candidate = { pose: this.pose, sinceMs: sample.timestampMs };
      return isShaking ? [] : [{ type: "shake" }];
    }
    if (isShaking) {
      this.gravity = { ...this.gravity, timestampMs: sample.timestampMs };
      return [];
    }

    this.gravity = filterGravity(this.gravity, sample);
    return [...this.updatePose(this.gravity), ...this.reportGravity(this.gravity)];
  }

  private processFirstSample(sample: AccelerometerSample): MotionEvent[] {
    this.gravity = sample;
    this.pose = classifyPose(sample, "tilted");
    this.candidate = { pose: this.pose, sinceMs: sample.timestampMs };
    if (isVertical(this.pose)) this.lastVerticalPose = this.pose;
    return [{ type: "motionStarted", pose: this.pose }, ...this.reportGravity(sample)];
  }

  private updatePose(gravity: AccelerometerSample): MotionEvent[] {
    const pose = classifyPose(gravity, this.candidate.pose);
    if (pose !== this.candidate.pose) this.candidate = { pose, sinceMs: gravity.timestampMs };

    const settleMs = pose === "side" ? SIDE_SETTLE_MS : POSE_SETTLE_MS;
    if (pose === this.pose || gravity.timestampMs - this.candidate.sinceMs <= settleMs) return [];

    const events: MotionEvent[] = [{ type: "poseChanged", pose }];
    if (this.pose === "faceDown" || this.pose === "faceUp") events.push({ type: "pickUp" });
    if (isVertical(pose)) {
      if (this.lastVerticalPose && this.lastVerticalPose !== pose) events.push({ type: "flip" });
      this.lastVerticalPose = pose;
    }
    this.pose = pose;
    return events;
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

function isVertical(pose: Pose): boolean {
  return pose === "up" || pose === "down";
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
