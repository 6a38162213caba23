import type { PowerStatus } from "../../../core/platform/types/feeds";
import type { Effect } from "../../../engine/effects";
import type { ModuleContext, Transition } from "../../../engine/types";
import { createDoneEffect, createPlugInEffect } from "./chargeOneShots";
import {
  type ChargeState,
  type Connection,
  getContinuedConnection,
  isDonePending,
} from "./chargeState";

/** The system's own charge animation covers the matrix for this long after a plug-in. */
const SYSTEM_ANIMATION_DURATION_MS = 3000;

function updateState(
  state: ChargeState,
  level: number,
  connection: Connection | null,
): ChargeState {
  return level === state.level && connection === state.connection ? state : { level, connection };
}

export function reducePowerStatus(
  state: ChargeState,
  { status, isInitial }: { status: PowerStatus; isInitial: boolean },
  context: ModuleContext,
): Transition<ChargeState> {
  const { level, isPlugged } = status;
  if (!isPlugged) {
    return {
      state: updateState(state, level, null),
      effects: state.connection ? [{ type: "stopOneShot", kind: "plugIn" }] : [],
    };
  }

  const { enabled, settings } = context.toyConfigs.charge;
  const continuedConnection = getContinuedConnection(state, status, isInitial);
  let connection = continuedConnection ?? {
    hasPlayedPlugIn: false,
    playedDoneLevel: 0,
    lastCheckedAtMs: context.timeMs,
  };
  const effects: Effect[] = [];

  // A plug-in that happened while nothing listened plays when Charge itself is next bound.
  const isLivePlugIn = !continuedConnection && !isInitial;
  if (!connection.hasPlayedPlugIn && (isLivePlugIn || context.isBound)) {
    connection = { ...connection, hasPlayedPlugIn: true };
    const isCovered = isLivePlugIn && context.profile.mode !== "preview";
    effects.push(
      createPlugInEffect(
        { level, connection },
        context,
        isCovered ? SYSTEM_ANIMATION_DURATION_MS : 0,
      ),
    );
  }

  if (
    continuedConnection &&
    isDonePending(state, settings.doneLevel) &&
    level >= settings.doneLevel
  ) {
    connection = { ...connection, playedDoneLevel: settings.doneLevel };
    effects.push(createDoneEffect({ level, connection }, context));
  }

  return { state: updateState(state, level, connection), effects: enabled ? effects : [] };
}
