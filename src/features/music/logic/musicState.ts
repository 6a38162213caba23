import type { AudioSpectrum } from "../../../core/platform/types/feeds";
import type { ModuleContext, Reducer, SharedContext, ToyAvailability } from "../../../engine/types";
import { isPermissionRefused } from "../../../models/Permission";
import type { BarCount } from "../../../models/toys/MusicSettings";
import { limitBarCount } from "./barArt";
import { advanceKeyframes, type BarKeyframe, SETTLE_DURATION_MS } from "./barMotion";
import { computeBandLevelsDb, computeBarHeights, updateReferenceDb } from "./spectrum";

const DEMO_DURATION_MS = 8000;

/** The latest audio capture that moved the bars. */
export interface Capture {
  capturedAtMs: number;
  lastSoundAtMs: number;
  /** The band level that fills a bar. */
  referenceDb: number;
  keyframes: readonly BarKeyframe[];
}

export interface MusicState {
  capture: Capture;
  demoEndsAtMs: number;
}

export const INITIAL_MUSIC_STATE: MusicState = {
  capture: { capturedAtMs: -Infinity, lastSoundAtMs: -Infinity, referenceDb: 0, keyframes: [] },
  demoEndsAtMs: -Infinity,
};

export function getBarCount({ toyConfigs, matrixSize }: SharedContext): BarCount {
  return limitBarCount(toyConfigs.music.settings.barCount, matrixSize);
}

export function getMusicAvailability({ profile, permissions }: SharedContext): ToyAvailability {
  if (!profile.musicSupported) return "unsupported";

  return isPermissionRefused(permissions.microphone) ? "permissionDenied" : "available";
}

export function areBarsMoving({ lastSoundAtMs }: Capture, timeMs: number): boolean {
  return timeMs < lastSoundAtMs + SETTLE_DURATION_MS;
}

/** What the preview on the toy's own screen shows. */
export function getScreenPhase(
  { capture, demoEndsAtMs }: MusicState,
  { permissions, timeMs }: ModuleContext,
): "demo" | "sound" | "silence" {
  if (permissions.microphone !== "granted" || timeMs < demoEndsAtMs) return "demo";
  return areBarsMoving(capture, timeMs) ? "sound" : "silence";
}

export function isDemoPreview(state: MusicState, context: ModuleContext): boolean {
  return !context.isScreenOpen || getScreenPhase(state, context) === "demo";
}

export const startDemo: Reducer<MusicState> = (state, { timeMs }) => ({
  state: { ...state, demoEndsAtMs: timeMs + DEMO_DURATION_MS },
});

/** Returns `state` itself for silence once the bars are at rest, which stops the rendering. */
export function reduceSpectrum(
  state: MusicState,
  spectrum: AudioSpectrum,
  context: ModuleContext,
): MusicState {
  const { timeMs, toyConfigs } = context;
  const previous = state.capture;
  const levelsDb = computeBandLevelsDb(spectrum, getBarCount(context));
  const hasSound = levelsDb.some(Number.isFinite);
  if (!hasSound && !areBarsMoving(previous, timeMs)) return state;

  const elapsedMs = Math.max(timeMs - previous.capturedAtMs, 0);
  const referenceDb = updateReferenceDb(previous.referenceDb, elapsedMs, levelsDb);
  const heights = computeBarHeights(levelsDb, referenceDb, toyConfigs.music.settings.sensitivity);
  const capture = {
    capturedAtMs: timeMs,
    lastSoundAtMs: hasSound ? timeMs : previous.lastSoundAtMs,
    referenceDb,
    keyframes: advanceKeyframes(previous.keyframes, elapsedMs, heights),
  };
  // Real sound ends a demo.
  return { capture, demoEndsAtMs: hasSound ? -Infinity : state.demoEndsAtMs };
}
