import type { Acceleration } from "../platform/types/feeds";

/** "up" is upright and "down" is upside down. */
export type VerticalPose = "up" | "down";

/** "side" requires over 1 s in that attitude. "tilted" is every attitude between the others. */
export type Pose = VerticalPose | "side" | "faceUp" | "faceDown" | "tilted";

export type MotionEvent =
  /** The first sample of a subscription. It sets the pose and is never a gesture. */
  | { type: "motionStarted"; pose: Pose }
  /** The phone has settled in another pose. */
  | { type: "poseChanged"; pose: Pose }
  /** Follows the "poseChanged" to the opposite of the last vertical pose. */
  | { type: "flip" }
  /** The phone has left a flat pose. */
  | { type: "pickUp" }
  | { type: "shake" }
  /** Filtered gravity, emitted only on a visible change and at most 5 times a second. */
  | { type: "gravityChanged"; gravity: Acceleration };
