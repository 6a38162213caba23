import type { Acceleration } from "../platform/types/feeds";
import type { Pose, VerticalPose } from "./motionEvents";

/** In m/s². */
export const STANDARD_GRAVITY = 9.81;

/** A sample whose magnitude differs from 1 g by more than this many m/s² includes movement. */
const MAX_MAGNITUDE_ERROR = 3;

/** A pose is retained until gravity is this many m/s² past the threshold that entered it. */
const HYSTERESIS = 1;

/** Gravity along y, in m/s², with the top edge of the phone raised by about 18°. */
const MIN_READING_GRAVITY_Y = 3;

/** In order of precedence. `getExcess` is positive, in m/s², while gravity is past the threshold. */
const POSE_THRESHOLDS: { pose: Pose; getExcess: (gravity: Acceleration) => number }[] = [
  { pose: "faceDown", getExcess: ({ z }) => -z - 8 },
  { pose: "faceUp", getExcess: ({ z }) => z - 8 },
  { pose: "side", getExcess: ({ x }) => Math.abs(x) - 7 },
  { pose: "up", getExcess: ({ y }) => y - 6 },
  { pose: "down", getExcess: ({ y }) => -y - 6 },
];

export function classifyPose(gravity: Acceleration, previousPose: Pose): Pose {
  const previous = POSE_THRESHOLDS.find(({ pose }) => pose === previousPose);
  if (previous && previous.getExcess(gravity) > -HYSTERESIS) return previousPose;

  return POSE_THRESHOLDS.find(({ getExcess }) => getExcess(gravity) > 0)?.pose ?? "tilted";
}

export function isVerticalPose(pose: Pose): pose is VerticalPose {
  return pose === "up" || pose === "down";
}

/** Classifies one unfiltered sample. A pose that it cannot establish is reported as "tilted". */
export function classifyFirstSample(sample: Acceleration): Pose {
  const pose = classifyPose(sample, "tilted");
  const isMoving = Math.abs(getMagnitude(sample) - STANDARD_GRAVITY) > MAX_MAGNITUDE_ERROR;
  return pose === "side" || (isVerticalPose(pose) && isMoving) ? "tilted" : pose;
}

export function isAtReadingAngle({ y }: Acceleration): boolean {
  return y >= MIN_READING_GRAVITY_Y;
}

export function getMagnitude({ x, y, z }: Acceleration): number {
  return Math.hypot(x, y, z);
}
