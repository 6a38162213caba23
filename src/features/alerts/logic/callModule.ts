import type { Pose } from "../../../core/motion/motionEvents";
import type { EngineModule, Transition } from "../../../engine/types";
import { reduceIdle, reduceOffHook, reduceRinging } from "./callBroadcasts";
import {
  acknowledgeCalls,
  type CallState,
  INITIAL_CALL_STATE,
  storedCallStateSchema,
  updateCalls,
} from "./callState";
import { getNextAlarmMs, reduceAlarm, reduceCallLog } from "./reminders";

/** An always-on toy has the sensor for 1 s a minute, so a pick-up shows as a change between ticks. */
function applyInitialPose(state: CallState, pose: Pose): CallState {
  if (pose === state.lastPose) return state;

  const wasFlat = state.lastPose === "faceDown" || state.lastPose === "faceUp";
  return { ...(wasFlat ? acknowledgeCalls(state) : state), lastPose: pose };
}

/** Keeps each alarm within one interval of `timeMs` after the clock was set back. */
function clampIntervalStarts(state: CallState, timeMs: number): CallState {
  return updateCalls(state, (call) =>
    call.intervalStartMs > timeMs ? { ...call, intervalStartMs: timeMs } : call,
  );
}

export function dismissMissedCall(state: CallState, contactAlertId: string): Transition<CallState> {
  return {
    state: acknowledgeCalls(state, contactAlertId),
    effects: [{ type: "stopOneShot", kind: "reminder" }],
  };
}

export const callModule: EngineModule<CallState> = {
  id: "calls",
  initialState: INITIAL_CALL_STATE,
  storedStateSchema: storedCallStateSchema,
  getNextAlarmMs,

  getRequiredFeeds(state, context) {
    if (!context.isAnyToyBound || getNextAlarmMs(state, context) === null) return [];
    return context.canReadSensors && context.hasAccelerometer ? ["unlock", "motion"] : ["unlock"];
  },

  reduceEvent(state, event, context) {
    switch (event.type) {
      case "callRinging":
        return reduceRinging(state, event.phoneNumber, context);
      case "callOffHook":
        return reduceOffHook(state);
      case "callIdle":
        return reduceIdle(state, context);
      case "alarm":
        return reduceAlarm(state, context);
      case "callLog":
        return reduceCallLog(state, event, context);
      case "appOpened":
      case "deviceUnlocked":
      case "pickUp":
        return { state: acknowledgeCalls(state) };
      case "motionStarted":
        return { state: applyInitialPose(state, event.pose) };
      case "timeChanged":
        return { state: clampIntervalStarts(state, context.timeMs) };
      default:
        return { state };
    }
  },
};
