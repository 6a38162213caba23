import type { MotionEvent, Pose } from "../../../core/motion/motionEvents";
import { isVerticalPose } from "../../../core/motion/pose";
import type { Acceleration } from "../../../core/platform/types/feeds";
import type { ModuleContext } from "../../../engine/types";
import { getDurationMs, type SandState } from "./sandState";
import { flipTimer, pauseTimer, resumeTimer } from "./sandTimer";
import { getGravityAngle } from "./tilt";

type SandMotionEvent = Exclude<MotionEvent, { type: "shake" | "pickUp" }>;

/** True while the sensor runs only briefly on each tick, so that the detector misses flips. */
function isSampledOnTicks({ displayMode, isScreenOpen }: ModuleContext): boolean {
  return displayMode === "alwaysOn" && !isScreenOpen;
}

function applyFlip(state: SandState, context: ModuleContext): SandState {
  return { ...state, timer: flipTimer(state.timer, getDurationMs(context), context.timeMs) };
}

function applyPose(state: SandState, pose: Pose, context: ModuleContext): SandState {
  const { timer, orientation, isOrientationMeasured } = state;
  if (pose === "side") {
    return { ...state, timer: pauseTimer(timer, "pausedOnSide", context.timeMs) };
  }
  if (!isVerticalPose(pose)) return state;

  const nextState = {
    ...state,
    timer: timer.status === "pausedOnSide" ? resumeTimer(timer, context.timeMs) : timer,
    orientation: pose,
    isOrientationMeasured: true,
  };
  const hasFlipped = isSampledOnTicks(context) && isOrientationMeasured && pose !== orientation;
  return hasFlipped ? applyFlip(nextState, context) : nextState;
}

function applyFirstPose(state: SandState, pose: Pose, context: ModuleContext): SandState {
  const followsEarlierTick = isSampledOnTicks(context) && state.isOrientationMeasured;
  return followsEarlierTick
    ? applyPose(state, pose, context)
    : applyPose({ ...state, orientation: "up", isOrientationMeasured: false }, pose, context);
}

function applyGravity(state: SandState, gravity: Acceleration, context: ModuleContext): SandState {
  if (isSampledOnTicks(context) || state.timer.status === "done") return { ...state, tilt: null };

  const startAngle = getGravityAngle(state.tilt, state.orientation, context.timeMs);
  return { ...state, tilt: { gravity, startAngle, startedAtMs: context.timeMs } };
}

export function reduceMotion(
  state: SandState,
  event: SandMotionEvent,
  context: ModuleContext,
): SandState {
  switch (event.type) {
    case "motionStarted":
      return applyFirstPose({ ...state, tilt: null }, event.pose, context);
    case "poseChanged":
      return applyPose(state, event.pose, context);
    case "flip":
      // On ticks, `applyPose` has already counted this flip.
      return isSampledOnTicks(context) ? state : applyFlip(state, context);
    case "gravityChanged":
      return applyGravity(state, event.gravity, context);
  }
}
