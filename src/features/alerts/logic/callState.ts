import { z } from "zod";

import { isShallowEqual } from "../../../core/isShallowEqual";
import type { Pose } from "../../../core/motion/motionEvents";
import type { ContactAlert } from "../../../models/Alert";

const callSchema = z.object({
  contactAlertId: z.string(),
  /**
   * "offHook": no longer ringing, but the line is in use, by this call or by the one it waited on.
   * "ended": the line is idle, and no missed-call row has been found yet.
   * "acknowledged": answered, declined, or missed and since seen.
   */
  status: z.enum(["ringing", "offHook", "ended", "missed", "acknowledged"]),
  /** The call's log row has a start time from `earliestStartMs` to `rangAtMs`. */
  earliestStartMs: z.number(),
  /** When the ringing broadcast arrived. */
  rangAtMs: z.number(),
  /** When the call ended or its reminder was last due. Its next reminder is relative to this. */
  intervalStartMs: z.number(),
});
export type Call = z.infer<typeof callSchema>;

/** `calls` holds only the latest call of each contact alert, which bounds it. */
export const storedCallStateSchema = z.object({ calls: z.array(callSchema) });

export interface CallState extends z.infer<typeof storedCallStateSchema> {
  /** The alerts whose reminder is due and waits for the call log. */
  dueAlertIds: string[];
  /** The pose when the motion feed last started; null if it has not since the latest call. */
  lastPose: Pose | null;
}

export const INITIAL_CALL_STATE: CallState = { calls: [], dueAlertIds: [], lastPose: null };

/** Returns `state` itself when `updateCall` changes no call, so that nothing is written. */
export function updateCalls(state: CallState, updateCall: (call: Call) => Call): CallState {
  const calls = state.calls.map(updateCall);
  return isShallowEqual(calls, state.calls) ? state : { ...state, calls };
}

/** True for a call that is missed, or that the next read of the call log can show as missed. */
export function isPendingCall({ status }: Call): boolean {
  return status === "ended" || status === "missed";
}

/** Acknowledges the pending call of one contact alert, or by default all pending calls. */
export function acknowledgeCalls(state: CallState, contactAlertId?: string): CallState {
  return updateCalls(state, (call) => {
    const isSelected = contactAlertId === undefined || call.contactAlertId === contactAlertId;
    return isSelected && isPendingCall(call) ? { ...call, status: "acknowledged" } : call;
  });
}

/** Returns undefined once the call's alert has been removed. */
export function findCallAlert(call: Call, alerts: ContactAlert[]): ContactAlert | undefined {
  return alerts.find((alert) => alert.id === call.contactAlertId);
}
