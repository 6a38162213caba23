import type { Effect } from "../../../engine/effects";
import type { ModuleContext, Transition } from "../../../engine/types";
import { findByPhoneNumber } from "../../../models/phoneNumber";
import { canPlayAlerts, createCallEffect } from "./alertOneShots";
import { createReadLogEffect } from "./callLog";
import { type Call, type CallState, findCallAlert, updateCalls } from "./callState";

/** Call screening, earlier broadcasts and a cold start each delay a ringing broadcast. */
const MAX_BROADCAST_DELAY_MS = 30_000;

/** After the idle broadcast. A row that is written later is found by the first reminder's read. */
const FIRST_LOG_READ_DELAY_MS = 2000;

const STOP_CALL_EFFECT: Effect = { type: "stopOneShot", kind: "call" };

/** The time limit lets a contact play again when the end of its last call was never reported. */
function isDuplicateBroadcast(previousCall: Call | undefined, timeMs: number): boolean {
  return (
    previousCall?.status === "ringing" &&
    Math.abs(timeMs - previousCall.rangAtMs) <= MAX_BROADCAST_DELAY_MS
  );
}

/** Excludes the log row of the contact's previous call, unless the clock was set back past it. */
function getEarliestStartMs(previousCall: Call | undefined, timeMs: number): number {
  const earliestStartMs = timeMs - MAX_BROADCAST_DELAY_MS;
  return previousCall && previousCall.rangAtMs < timeMs
    ? Math.max(earliestStartMs, previousCall.rangAtMs + 1)
    : earliestStartMs;
}

export function reduceRinging(
  state: CallState,
  phoneNumber: string,
  context: ModuleContext,
): Transition<CallState> {
  const { contactAlerts, timeMs } = context;
  const alert = findByPhoneNumber(contactAlerts, phoneNumber);
  if (!alert) return { state };

  const previousCall = state.calls.find((call) => call.contactAlertId === alert.id);
  if (isDuplicateBroadcast(previousCall, timeMs)) return { state };

  const otherCalls = state.calls.filter(
    (call) => call !== previousCall && findCallAlert(call, contactAlerts),
  );
  const ringingCall: Call = {
    contactAlertId: alert.id,
    status: "ringing",
    earliestStartMs: getEarliestStartMs(previousCall, timeMs),
    rangAtMs: timeMs,
    intervalStartMs: timeMs,
  };
  return {
    state: { calls: [...otherCalls, ringingCall], dueAlertIds: [], lastPose: null },
    effects: canPlayAlerts(context) ? [createCallEffect(alert, context)] : [],
  };
}

/** Off-hook does not mean answered: it also follows a waiting call that was missed. */
export function reduceOffHook(state: CallState): Transition<CallState> {
  return {
    state: updateCalls(state, (call) =>
      call.status === "ringing" ? { ...call, status: "offHook" } : call,
    ),
    effects: [STOP_CALL_EFFECT],
  };
}

export function reduceIdle(state: CallState, { timeMs }: ModuleContext): Transition<CallState> {
  const nextState = updateCalls(state, (call) =>
    call.status === "ringing" || call.status === "offHook"
      ? { ...call, status: "ended", intervalStartMs: timeMs }
      : call,
  );
  if (nextState === state) return { state };

  return {
    state: nextState,
    effects: [STOP_CALL_EFFECT, createReadLogEffect(nextState, FIRST_LOG_READ_DELAY_MS)],
  };
}
