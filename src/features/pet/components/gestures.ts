import type { IconName } from "../../../components/types";
import type { Interaction } from "../logic/petReducers";

interface Gesture {
  interaction: Interaction;
  icon: IconName;
  /** The hardware that detects the gesture. */
  source: "rearButton" | "accelerometer";
}

/** The gestures that also have a chip. */
export const CHIP_GESTURES: Gesture[] = [
  { interaction: "petted", icon: "hand-heart-outline", source: "rearButton" },
  { interaction: "shaken", icon: "vibrate", source: "accelerometer" },
  { interaction: "peekaboo", icon: "eye-outline", source: "accelerometer" },
];

export const GESTURES: Gesture[] = [
  ...CHIP_GESTURES,
  { interaction: "trick", icon: "star-four-points-outline", source: "rearButton" },
];
