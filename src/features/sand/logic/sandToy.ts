import { type Effect, MAX_ONE_SHOT_DURATION_MS } from "../../../engine/effects";
import type { ModuleContext, Toy } from "../../../engine/types";
import { formatCountdown } from "./duration";
import { reduceMotion } from "./reduceMotion";
import { getPromptFrames, renderSandClip } from "./sandClip";
import {
  INITIAL_SAND_STATE,
  patchSandState,
  type SandState,
  storedSandStateSchema,
} from "./sandState";
import { clampLastTick, DONE_TIMER, getEndTimeMs, getRemainingMs } from "./sandTimer";

/** Android delays an inexact alarm by up to an hour. A longer delay means that the phone was off. */
const MAX_ALARM_DELAY_MS = 60 * 60_000;

/** Alternating pauses and pulses. */
const VIBRATION_PATTERN_MS = [0, 300, 150, 300, 150, 600];

function createAlarmEffects(state: SandState, context: ModuleContext): Effect[] {
  if (context.timeMs - getEndTimeMs(state.timer) > MAX_ALARM_DELAY_MS) return [];

  const oneShot: Effect = {
    type: "playOneShot",
    kind: "sandDone",
    frames: getPromptFrames(state, context.matrixSize),
    durationMs: MAX_ONE_SHOT_DURATION_MS,
  };
  return context.toyConfigs.sand.settings.shouldVibrate
    ? [oneShot, { type: "vibrateDevice", patternMs: VIBRATION_PATTERN_MS }]
    : [oneShot];
}

export const sandToy: Toy<SandState> = {
  id: "sand",
  initialState: INITIAL_SAND_STATE,
  storedStateSchema: storedSandStateSchema,
  isMirroredOnScreen: true,
  renderClip: renderSandClip,

  getRequiredFeeds(_state, { canReadSensors, hasAccelerometer }) {
    return canReadSensors && hasAccelerometer ? ["motion"] : [];
  },

  reduceEvent(state, event, context) {
    switch (event.type) {
      case "motionStarted":
      case "poseChanged":
      case "flip":
      case "gravityChanged":
        return patchSandState(state, reduceMotion(state, event, context));
      case "toyBound":
        return patchSandState(state, { isOrientationMeasured: false });
      case "engineStarted":
      case "timeChanged": {
        const timer = clampLastTick(state.timer, context.timeMs);
        return patchSandState(state, { timer, tilt: null, rotatedAtMs: null });
      }
      case "alarm":
        return {
          state: { ...state, timer: DONE_TIMER },
          effects: createAlarmEffects(state, context),
        };
      default:
        return { state };
    }
  },

  getNextAlarmMs({ timer }) {
    return timer.status === "running" ? getEndTimeMs(timer) : null;
  },

  getSummary({ timer }, { toyConfigs, timeMs, hasAccelerometer }, t) {
    const { durationMin } = toyConfigs.sand.settings;
    if (timer.status === "idle" && !hasAccelerometer) {
      return { text: t("sand.noSensor.summary", { durationMin }) };
    }

    const time = formatCountdown(getRemainingMs(timer, timeMs));
    return {
      text: t(`sand.summary.${timer.status}`, { durationMin, time }),
      needsAttention: timer.status === "done",
    };
  },
};
