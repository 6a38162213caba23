import type { MissedCallLogEntry } from "../../../core/platform/types/alerts";
import type { Effect } from "../../../engine/effects";
import type { ModuleContext } from "../../../engine/types";
import { hasPhoneNumber } from "../../../models/phoneNumber";
import { type Call, type CallState, findCallAlert, isPendingCall, updateCalls } from "./callState";

/** `state` must hold a pending call. */
export function createReadLogEffect(state: CallState, delayMs: number): Effect {
  const startTimesMs = state.calls.filter(isPendingCall).map((call) => call.earliestStartMs);
  return { type: "readCallLog", sinceMs: Math.min(...startTimesMs), delayMs };
}

function getLoggedStatus(
  call: Call,
  isReminderDue: boolean,
  rows: MissedCallLogEntry[],
  context: ModuleContext,
): Call["status"] {
  const alert = findCallAlert(call, context.contactAlerts);
  if (!alert) return "acknowledged";

  const row = rows.find(
    ({ phoneNumber, startedAtMs }) =>
      startedAtMs >= call.earliestStartMs &&
      startedAtMs <= call.rangAtMs &&
      hasPhoneNumber(alert, phoneNumber),
  );
  if (row) return row.isNew ? "missed" : "acknowledged";

  // Android guarantees no write time for the row, so its absence is final only at the first reminder.
  return call.status === "ended" && !isReminderDue ? "ended" : "acknowledged";
}

/** A call is missed for as long as the log has a new missed-call row for it. */
export function applyCallLog(
  state: CallState,
  rows: MissedCallLogEntry[],
  context: ModuleContext,
): CallState {
  return updateCalls(state, (call) => {
    if (!isPendingCall(call)) return call;

    const isReminderDue = state.dueAlertIds.includes(call.contactAlertId);
    const status = getLoggedStatus(call, isReminderDue, rows, context);
    return status === call.status ? call : { ...call, status };
  });
}
