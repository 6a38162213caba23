import type { Acceleration } from "../platform/types/feeds";
import type { Pose, VerticalPose } from "./motionEvents";

/** A pose is retained until gravity is this many m/s² past the threshold that entered it. */
const HYSTERESIS = 1;

/** Gravity along y, in m/s², from which one end of the phone is clearly higher: about 18°. */
const MIN_INCLINATION = 3;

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

/** Returns the vertical pose that the phone is inclined towards; null while its y axis is level. */
export function findNearestVerticalPose({ y }: Acceleration): VerticalPose | null {
  if (Math.abs(y) < MIN_INCLINATION) return null;
  return y > 0 ? "up" : "down";
}
