import { ELLIPSIS, SLEEP_LETTERS } from "./overlays";
import type { Keyframe } from "./types";

// The first keyframe of each mood is also its still.

export const IDLE_KEYFRAMES: Keyframe[] = [
  { durationMs: 700 },
  { durationMs: 450, squash: 1 },
  { durationMs: 500 },
  { durationMs: 120, eyes: "closed" },
  { durationMs: 300 },
  { durationMs: 450, squash: 1 },
  { durationMs: 600, gaze: -1 },
  { durationMs: 120, eyes: "closed" },
  { durationMs: 600, gaze: 1 },
  { durationMs: 350, squash: 1 },
  { durationMs: 250, eyes: "happy", hasRaisedLimbs: true },
  { durationMs: 200, eyes: "happy" },
  { durationMs: 250, eyes: "happy", hasRaisedLimbs: true },
  { durationMs: 450, squash: 1 },
  { durationMs: 400 },
  { durationMs: 100, eyes: "closed" },
  { durationMs: 140 },
  { durationMs: 100, eyes: "closed" },
  { durationMs: 400 },
];

const BORED = { eyes: "bored", mouth: "flat", squash: 1, y: 1 } as const;

export const BORED_KEYFRAMES: Keyframe[] = [
  { ...BORED, durationMs: 1200, overlay: ELLIPSIS, overlayIndex: 2 },
  { ...BORED, durationMs: 900, lean: -1 },
  { ...BORED, durationMs: 350, eyes: "closed" },
  { ...BORED, durationMs: 900, lean: 1 },
  { ...BORED, durationMs: 300 },
  { ...BORED, durationMs: 200, eyes: "closed", squash: 0 },
  { ...BORED, durationMs: 800, eyes: "closed", squash: -1, mouth: "open" },
  { ...BORED, durationMs: 150, eyes: "closed" },
  { ...BORED, durationMs: 900, eyes: "closed", squash: 3 },
  { ...BORED, durationMs: 400, squash: 2 },
  { ...BORED, durationMs: 500, overlay: ELLIPSIS, overlayIndex: 0 },
  { ...BORED, durationMs: 500, overlay: ELLIPSIS, overlayIndex: 1 },
];

export const ASLEEP = { eyes: "asleep", squash: 3, y: 1, brightness: 0.6 } as const;
const SNORING = { ...ASLEEP, overlay: SLEEP_LETTERS, durationMs: 700 };

export const SLEEPING_KEYFRAMES: Keyframe[] = [
  { ...SNORING, overlayIndex: 2 },
  { ...SNORING, overlayIndex: 3, brightness: 0.55 },
  { ...ASLEEP, durationMs: 700, squash: 2 },
  { ...SNORING, overlayIndex: 0, squash: 2, brightness: 0.7, mouth: "open" },
  { ...SNORING, overlayIndex: 1, brightness: 0.65, mouth: "open" },
];
