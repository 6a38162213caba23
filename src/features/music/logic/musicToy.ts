import type { ModuleContext, Toy } from "../../../engine/types";
import { renderAudioClip, renderMusicPreview } from "./musicClips";
import {
  getBarCount,
  getMusicAvailability,
  INITIAL_MUSIC_STATE,
  isDemoPreview,
  type MusicState,
  reduceSpectrum,
} from "./musicState";

/** Longer than the gap between two tracks. */
const SILENCE_TIMEOUT_MS = 3000;
/** The timeout is rounded up to this, so that the system alarm does not move with every capture. */
const ALARM_GRANULARITY_MS = 5000;

/**
 * In always-on form, sound keeps the feed beyond the tick's sampling window. Returns the time at
 * which that ends, or null when it does not apply.
 */
function getFeedDeadlineMs({ capture }: MusicState, context: ModuleContext): number | null {
  const timeoutAtMs = capture.lastSoundAtMs + SILENCE_TIMEOUT_MS;
  const deadlineMs = Math.ceil(timeoutAtMs / ALARM_GRANULARITY_MS) * ALARM_GRANULARITY_MS;
  const isAlwaysOn = context.isBound && context.displayMode === "alwaysOn";
  return isAlwaysOn && context.timeMs < deadlineMs ? deadlineMs : null;
}

export const musicToy: Toy<MusicState> = {
  id: "music",
  initialState: INITIAL_MUSIC_STATE,
  getAvailability: getMusicAvailability,
  // A silent feed may emit nothing, so only an alarm can release it.
  getNextAlarmMs: getFeedDeadlineMs,
  renderClip: renderAudioClip,
  renderPreviewClip: renderMusicPreview,
  isDemoPreview,

  getRequiredFeeds(state, context) {
    const canCapture =
      context.profile.musicSupported && context.permissions.microphone === "granted";
    const shouldCapture = context.canReadSensors || getFeedDeadlineMs(state, context) !== null;
    return canCapture && shouldCapture ? ["audio"] : [];
  },

  reduceEvent(state, event, context) {
    switch (event.type) {
      case "audioSpectrum":
        return { state: reduceSpectrum(state, event.spectrum, context) };
      case "timeChanged":
        return { state: INITIAL_MUSIC_STATE };
      default:
        return { state };
    }
  },

  getSummary(_state, context, t) {
    switch (getMusicAvailability(context)) {
      case "unsupported":
        return { text: t("toys.unavailable") };
      case "permissionDenied":
        return { text: t("common.permission.needed"), needsAttention: true };
      case "available":
        return context.permissions.microphone === "granted"
          ? { text: t("music.summary.ready", { barCount: getBarCount(context) }) }
          : { text: t("music.summary.notRequested") };
    }
  },
};
