import { getTotalDurationMs } from "../../../core/matrix/clip";
import type { Pose } from "../../../core/motion/motionEvents";
import type { EngineEvent } from "../../../engine/events";
import type { ModuleContext } from "../../../engine/types";
import { advancePeekaboo, IDLE_PEEKABOO } from "./peekaboo";
import { getKeyframes, type ReactionName } from "./petFrames";
import type { PetState } from "./petState";
import { isInSleepWindow } from "./sleepWindow";

export type Interaction = Exclude<ReactionName, "wake">;

/** Inside the sleep window every interaction is only a brief wake, and does not affect the mood. */
export function applyInteraction(
  state: PetState,
  interaction: Interaction,
  { toyConfigs, timeMs }: ModuleContext,
): PetState {
  const { settings } = toyConfigs.pet;
  const isAsleep = isInSleepWindow(settings, timeMs);
  const name = isAsleep ? "wake" : interaction;
  const durationMs = getTotalDurationMs(getKeyframes(settings.species, name));
  return {
    ...state,
    lastInteractionAtMs: isAsleep ? state.lastInteractionAtMs : timeMs,
    reaction: { name, startsAtMs: timeMs, endsAtMs: timeMs + durationMs },
  };
}

function applyPose(state: PetState, pose: Pose, context: ModuleContext): PetState {
  const { state: peekaboo, isComplete } = advancePeekaboo(state.peekaboo, pose, context.timeMs);
  if (isComplete) return applyInteraction({ ...state, peekaboo }, "peekaboo", context);
  return peekaboo === state.peekaboo ? state : { ...state, peekaboo };
}

function resetPeekaboo(state: PetState): PetState {
  return state.peekaboo === IDLE_PEEKABOO ? state : { ...state, peekaboo: IDLE_PEEKABOO };
}

/** Starts the inactivity timeout on first use, and restarts it after the clock was set back. */
function clampLastInteraction(state: PetState, timeMs: number): PetState {
  const isInPast = state.lastInteractionAtMs !== null && state.lastInteractionAtMs <= timeMs;
  return isInPast ? state : { ...state, lastInteractionAtMs: timeMs };
}

export function reducePetEvent(
  state: PetState,
  event: EngineEvent,
  context: ModuleContext,
): PetState {
  switch (event.type) {
    case "touchDown":
      return applyInteraction(state, "petted", context);
    case "longPress":
      return applyInteraction(state, "trick", context);
    case "shake":
      return applyInteraction(state, "shaken", context);
    case "poseChanged":
      return applyPose(state, event.pose, context);
    case "motionStarted": {
      // An always-on toy subscribes again on each tick, so its gesture spans subscriptions.
      const isContinuation = context.isBound && context.displayMode === "alwaysOn";
      return applyPose(isContinuation ? state : resetPeekaboo(state), event.pose, context);
    }
    case "toyBound":
      // The open screen already has a subscription, whose gesture continues.
      return clampLastInteraction(
        context.isScreenOpen ? state : resetPeekaboo(state),
        context.timeMs,
      );
    case "appOpened":
      return clampLastInteraction(state, context.timeMs);
    case "timeChanged":
      return clampLastInteraction({ ...resetPeekaboo(state), reaction: null }, context.timeMs);
    default:
      return state;
  }
}
