import type { MissedCallLogEntry } from "../../../core/platform/types/alerts";
import type { Effect } from "../../../engine/effects";
import type { ModuleContext } from "../../../engine/types";
import { hasPhoneNumber } from "../../../models/phoneNumber";
import { type Call, type CallState, findCallAlert, updateCalls } from "./callState";

/** Android writes a call's log row within this time after the idle broadcast. */
export const LOG_WRITE_DELAY_MS = 2000;

function needsLogRow({ status }: Call): boolean {
  return status === "ended" || status === "missed";
}

/** `state` must hold an ended or a missed call. */
export function createReadLogEffect(state: CallState, delayMs: number): Effect {
  const startTimesMs = state.calls.filter(needsLogRow).map((call) => call.earliestStartMs);
  return { type: "readCallLog", sinceMs: Math.min(...startTimesMs), delayMs };
}

function getLoggedStatus(
  call: Call,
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

  // A read for another call can complete before this call's row has been written.
  const isRowPending =
    call.status === "ended" && context.timeMs < call.intervalStartMs + LOG_WRITE_DELAY_MS;
  return isRowPending ? "ended" : "acknowledged";
}

/** A call is missed for as long as the log has a new missed-call row for it. */
export function applyCallLog(
  state: CallState,
  rows: MissedCallLogEntry[],
  context: ModuleContext,
): CallState {
  return updateCalls(state, (call) => {
    const status = needsLogRow(call) ? getLoggedStatus(call, rows, context) : call.status;
    return status === call.status ? call : { ...call, status };
  });
}
