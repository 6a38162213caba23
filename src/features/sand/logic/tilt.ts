import { clamp } from "../../../core/math";
import type { VerticalPose } from "../../../core/motion/motionEvents";
import type { Acceleration } from "../../../core/platform/types/feeds";

/** Longer than the interval between gravity events, so that a continuous tilt has no gaps. */
export const TILT_DURATION_MS = 300;

/** Angles are rounded to 6°, so that the heaps are symmetric in a hand that is nearly upright. */
const ANGLE_STEP = Math.PI / 30;

/** The movement of the heaps from `startAngle` to the direction of `gravity`. */
export interface Tilt {
  gravity: Acceleration;
  startAngle: number;
  startedAtMs: number;
}

/** Returns 1 when the sand drains towards higher rows, and -1 when it drains towards lower rows. */
export function getFlowDirection(orientation: VerticalPose): number {
  return orientation === "up" ? 1 : -1;
}

/** Returns the direction of the ground, in radians: 0 is higher rows and π/2 is higher columns. */
export function getGravityAngle(
  tilt: Tilt | null,
  orientation: VerticalPose,
  timeMs: number,
): number {
  if (!tilt) return orientation === "up" ? 0 : Math.PI;

  // Gravity along z counts towards the flow, so the sand keeps running while the phone lies flat.
  const { x, y, z } = tilt.gravity;
  const exactAngle = Math.atan2(x, y + getFlowDirection(orientation) * Math.abs(z));
  const endAngle = Math.round(exactAngle / ANGLE_STEP) * ANGLE_STEP;
  const difference = endAngle - tilt.startAngle;
  const shortestDifference = Math.atan2(Math.sin(difference), Math.cos(difference));
  const progress = clamp((timeMs - tilt.startedAtMs) / TILT_DURATION_MS, 0, 1);
  return endAngle - shortestDifference * (1 - progress) ** 2;
}
