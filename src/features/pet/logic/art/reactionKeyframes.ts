import { ASLEEP } from "./moodKeyframes";
import { BURST, HEARTS, STARS } from "./overlays";
import type { Keyframe } from "./types";

const CHEERING = { eyes: "happy", mouth: "open", hasRaisedLimbs: true } as const;

const JUMP_KEYFRAMES: Keyframe[] = [
  { durationMs: 110, eyes: "happy", squash: 3 },
  { ...CHEERING, durationMs: 70, squash: -1 },
  { ...CHEERING, durationMs: 180, y: -2 },
  { ...CHEERING, durationMs: 70, y: -1 },
  { durationMs: 90, eyes: "happy", squash: 2 },
];

const HEART_KEYFRAMES = [-1, 0, 1, 0].map((lean, overlayIndex): Keyframe => ({
  durationMs: 190,
  eyes: "happy",
  squash: 2,
  lean,
  hasRaisedLimbs: lean !== 0,
  y: 1,
  overlay: HEARTS,
  overlayIndex,
}));

export const PETTED_KEYFRAMES: Keyframe[] = [
  { durationMs: 60, eyes: "closed", squash: 1 },
  { durationMs: 220, eyes: "squint", squash: 3, y: 1 },
  ...HEART_KEYFRAMES,
  ...HEART_KEYFRAMES,
  ...JUMP_KEYFRAMES,
  { durationMs: 400, eyes: "happy" },
];

const RATTLE_KEYFRAMES = [-3, 3, -3, 3, -2, 2, -1, 1].map((x): Keyframe => ({
  durationMs: 75,
  eyes: "squint",
  mouth: "open",
  hasRaisedLimbs: true,
  x,
  lean: -Math.sign(x),
}));

const DIZZY_KEYFRAMES = [-1, 0, 1, 0].map((lean, overlayIndex): Keyframe => ({
  durationMs: 170,
  eyes: "dizzy",
  mouth: "flat",
  squash: 2,
  lean,
  y: 1,
  overlay: STARS,
  overlayIndex,
}));

export const SHAKEN_KEYFRAMES: Keyframe[] = [
  ...RATTLE_KEYFRAMES,
  ...DIZZY_KEYFRAMES,
  ...DIZZY_KEYFRAMES,
  { durationMs: 140, eyes: "closed", squash: 1 },
  { durationMs: 300, eyes: "wide" },
  { ...CHEERING, durationMs: 500 },
];

/** Places the whole pet below the matrix. */
const HIDDEN_Y = 25;
const SURPRISING = { ...CHEERING, y: 1, squash: 1, overlay: BURST };

export const PEEKABOO_KEYFRAMES: Keyframe[] = [
  { durationMs: 140, eyes: "squint", squash: -1 },
  { durationMs: 60, eyes: "squint", y: 5 },
  { durationMs: 60, eyes: "squint", y: 13 },
  { durationMs: 300, y: 17 },
  { durationMs: 90, y: 13 },
  { durationMs: 400, y: 10, gaze: -1 },
  { durationMs: 400, y: 10, gaze: 1 },
  { durationMs: 70, y: 15, eyes: "squint" },
  { durationMs: 160, y: HIDDEN_Y },
  { durationMs: 70, x: -16, gaze: 1 },
  { durationMs: 450, x: -12, lean: 1, gaze: 1 },
  { durationMs: 70, x: -17, eyes: "squint" },
  { durationMs: 250, y: HIDDEN_Y },
  { durationMs: 60, y: 14, squash: -2, eyes: "wide" },
  { durationMs: 60, y: 5, squash: -2, eyes: "wide" },
  { ...CHEERING, durationMs: 140, eyes: "wide", y: -2 },
  { ...SURPRISING, durationMs: 80, eyes: "wide", overlayIndex: 0 },
  { ...SURPRISING, durationMs: 300, eyes: "wide", overlayIndex: 1 },
  { ...SURPRISING, durationMs: 200, overlayIndex: 2 },
  ...JUMP_KEYFRAMES,
  ...JUMP_KEYFRAMES,
  { ...SURPRISING, durationMs: 500, overlayIndex: 1 },
];

export const WAKE_KEYFRAMES: Keyframe[] = [
  { ...ASLEEP, durationMs: 120, eyes: "squint", brightness: 0.8 },
  { durationMs: 350, eyes: "wide", squash: -1 },
  { durationMs: 120, eyes: "closed" },
  { durationMs: 450, eyes: "bored" },
  { durationMs: 700, eyes: "squint", mouth: "open", squash: -1, hasRaisedLimbs: true },
  { durationMs: 400, eyes: "bored", squash: 1, brightness: 0.9 },
  { durationMs: 360, eyes: "bored", squash: 2, y: 1, brightness: 0.75 },
];
