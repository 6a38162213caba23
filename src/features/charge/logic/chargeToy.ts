import { getNextItem } from "../../../core/math";
import { createLoopClip } from "../../../core/matrix/clip";
import { createSettingsEffect } from "../../../engine/effects";
import type { Toy } from "../../../engine/types";
import { CHARGE_STYLES } from "../../../models/toys/ChargeSettings";
import { renderGaugeAnimation, renderGaugeStill } from "./chargeFrames";
import {
  type ChargeState,
  chargeStateSchema,
  getGauge,
  INITIAL_CHARGE_STATE,
  isDonePending,
} from "./chargeState";
import { reducePowerStatus } from "./reducePowerStatus";

/** Android sends no battery broadcast to a closed app, so an alarm polls the level until done. */
const POLL_INTERVAL_MS = 5 * 60_000;

function restartPollInterval(state: ChargeState, timeMs: number): ChargeState {
  return state.connection
    ? { ...state, connection: { ...state.connection, lastCheckedAtMs: timeMs } }
    : state;
}

export const chargeToy: Toy<ChargeState> = {
  id: "charge",
  initialState: INITIAL_CHARGE_STATE,
  storedStateSchema: chargeStateSchema,

  getRequiredFeeds(_state, { toyConfigs, isBound, isVisible, isAnyToyBound, isAppVisible }) {
    const canPlayOneShots = toyConfigs.charge.enabled && (isAnyToyBound || isAppVisible);
    return isBound || isVisible || canPlayOneShots ? ["power"] : [];
  },

  reduceEvent(state, event, context) {
    switch (event.type) {
      case "powerStatus":
        return reducePowerStatus(state, event, context);
      case "toyBound":
        return { state, effects: [{ type: "readPowerStatus" }] };
      case "alarm":
        return {
          state: restartPollInterval(state, context.timeMs),
          effects: [{ type: "readPowerStatus" }],
        };
      case "timeChanged":
        return { state: restartPollInterval(state, context.timeMs) };
      case "longPress": {
        const style = getNextItem(CHARGE_STYLES, context.toyConfigs.charge.settings.style);
        return { state, effects: [createSettingsEffect("charge", { style })] };
      }
      default:
        return { state };
    }
  },

  getNextAlarmMs(state, { toyConfigs, profile }) {
    const { enabled, settings } = toyConfigs.charge;
    const shouldPoll =
      enabled && profile.model !== "other" && isDonePending(state, settings.doneLevel);
    return shouldPoll && state.connection
      ? state.connection.lastCheckedAtMs + POLL_INTERVAL_MS
      : null;
  },

  renderClip(state, context) {
    const gauge = getGauge(state, context);
    const isPlugged = state.connection !== null;
    return isPlugged && context.displayMode === "live"
      ? createLoopClip(renderGaugeAnimation(gauge, "charging"))
      : renderGaugeStill(gauge, isPlugged);
  },

  getSummary(_state, context, t) {
    const { style, doneLevel } = context.toyConfigs.charge.settings;
    return { text: t("charge.summary", { style: t(`charge.styles.${style}`), doneLevel }) };
  },
};
