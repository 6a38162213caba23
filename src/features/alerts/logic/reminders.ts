import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";

import type { MissedCallLogEntry } from "../../../core/platform/types/alerts";
import type { ModuleContext, Transition } from "../../../engine/types";
import { canPlayAlerts, createReminderEffect } from "./alertOneShots";
import { applyCallLog, createReadLogEffect } from "./callLog";
import {
  acknowledgeCalls,
  type Call,
  type CallState,
  findCallAlert,
  isPendingCall,
  updateCalls,
} from "./callState";

/** A reminder that is due this soon plays with the current one, which it would otherwise cut off. */
const BATCH_WINDOW_MS = 10_000;

/** Returns the time of the call's next reminder; Infinity when it has none. */
function getReminderTimeMs(call: Call, context: ModuleContext): number {
  const reminderMin = findCallAlert(call, context.contactAlerts)?.reminderMin ?? 0;
  return isPendingCall(call) && reminderMin > 0 && canPlayAlerts(context)
    ? call.intervalStartMs + minutesToMilliseconds(reminderMin)
    : Infinity;
}

export function getNextAlarmMs(state: CallState, context: ModuleContext): number | null {
  const alarmMs = Math.min(...state.calls.map((call) => getReminderTimeMs(call, context)));
  return alarmMs < Infinity ? alarmMs : null;
}

/** The next interval starts now, not at the due time, so reminders never accumulate in a sleep. */
export function reduceAlarm(state: CallState, context: ModuleContext): Transition<CallState> {
  const dueCalls = state.calls.filter(
    (call) => getReminderTimeMs(call, context) <= context.timeMs + BATCH_WINDOW_MS,
  );
  const nextState = updateCalls(state, (call) =>
    dueCalls.includes(call) ? { ...call, intervalStartMs: context.timeMs } : call,
  );
  const dueAlertIds = dueCalls.map((call) => call.contactAlertId);
  return { state: { ...nextState, dueAlertIds }, effects: [createReadLogEffect(state, 0)] };
}

/** Acknowledges the calls that the user has seen, then plays the due reminders that remain. */
export function reduceCallLog(
  state: CallState,
  event: { missedCalls: MissedCallLogEntry[]; isDeviceUnlocked: boolean },
  context: ModuleContext,
): Transition<CallState> {
  const loggedState = applyCallLog(state, event.missedCalls, context);
  if (state.dueAlertIds.length === 0) return { state: loggedState };

  const nextState = { ...loggedState, dueAlertIds: [] };
  // The phone is always unlocked while the app is open; there the card acknowledges the call.
  if (event.isDeviceUnlocked && !context.isAppVisible) {
    return { state: acknowledgeCalls(nextState) };
  }

  const dueAlerts = nextState.calls
    .filter((call) => call.status === "missed" && state.dueAlertIds.includes(call.contactAlertId))
    .flatMap((call) => findCallAlert(call, context.contactAlerts) ?? []);
  return {
    state: nextState,
    effects: dueAlerts.length > 0 ? [createReminderEffect(dueAlerts, context)] : [],
  };
}
