import { millisecondsInMinute } from "date-fns/constants";

import { getNextItem } from "../../../core/math";
import { createSettingsEffect } from "../../../engine/effects";
import type { Toy } from "../../../engine/types";
import { CLOCK_STYLES } from "../../../models/toys/ClockSettings";
import { renderAnalogAnimation, renderAnalogStill } from "./analogFace";
import { getClockLocation } from "./clockLocation";
import { getClockSummary } from "./clockText";
import { renderDayRing } from "./dayRing";
import { floorToMinute } from "./wallClock";

export const clockToy: Toy = {
  id: "clock",
  initialState: {},

  reduceEvent(state, event, context) {
    if (event.type !== "longPress") return { state };

    const style = getNextItem(CLOCK_STYLES, context.toyConfigs.clock.settings.style);
    return { state, effects: [createSettingsEffect("clock", { style })] };
  },

  renderClip(_state, context) {
    const { toyConfigs, matrixSize: size, timeMs, uses24HourClock } = context;
    const isLive = context.displayMode === "live";
    const minuteMs = floorToMinute(timeMs);
    const location = getClockLocation(context);
    if (toyConfigs.clock.settings.style === "analog" || !location) {
      return isLive ? renderAnalogAnimation(size, timeMs) : renderAnalogStill(size, minuteMs);
    }

    const clip = renderDayRing({ size, timeMs: minuteMs, location, uses24HourClock });
    return isLive ? { ...clip, expiresAtMs: minuteMs + millisecondsInMinute } : clip;
  },

  getSummary: (_state, context, t) => getClockSummary(context, t),
};
