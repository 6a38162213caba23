import { z } from "zod";

import type { PowerStatus } from "../../../core/platform/types/feeds";
import type { ModuleContext } from "../../../engine/types";
import type { Gauge } from "./chargeFrames";

export const chargeStateSchema = z.object({
  /** The last reading; null before the first. */
  level: z.int().min(0).max(100).nullable(),
  /** The current connection to a charger; null on battery. */
  connection: z
    .object({
      hasPlayedPlugIn: z.boolean(),
      /** The `doneLevel` at which done has played during this connection; 0 before that. */
      playedDoneLevel: z.int(),
      lastCheckedAtMs: z.number(),
    })
    .nullable(),
});
export type ChargeState = z.infer<typeof chargeStateSchema>;
export type Connection = NonNullable<ChargeState["connection"]>;

export const INITIAL_CHARGE_STATE: ChargeState = { level: null, connection: null };

/**
 * A phone in heavy use drains a little on a weak charger. A larger drop before an initial reading
 * means that it was unplugged while nothing listened.
 */
const MAX_PLUGGED_LEVEL_DROP = 10;

/** Returns the stored connection when `status` continues it, and null when it has ended. */
export function getContinuedConnection(
  state: ChargeState,
  status: PowerStatus,
  isInitial: boolean,
): Connection | null {
  const hasMissedUnplug = isInitial && (state.level ?? 0) - status.level > MAX_PLUGGED_LEVEL_DROP;
  return status.isPlugged && !hasMissedUnplug ? state.connection : null;
}

/** True while the phone is charging towards a `doneLevel` that has not been announced. */
export function isDonePending({ level, connection }: ChargeState, doneLevel: number): boolean {
  return (
    connection !== null &&
    level !== null &&
    level < doneLevel &&
    connection.playedDoneLevel < doneLevel
  );
}

export function getGauge(state: ChargeState, context: ModuleContext): Gauge {
  return {
    style: context.toyConfigs.charge.settings.style,
    size: context.matrixSize,
    level: state.level ?? 0,
  };
}

export function getChargePhase(
  { level, connection }: ChargeState,
  doneLevel: number,
): "reading" | "unplugged" | "charging" | "done" {
  if (level === null) return "reading";
  if (!connection) return "unplugged";
  return level < doneLevel ? "charging" : "done";
}
