import { parseSpriteSheet } from "../../../../../core/matrix/sprite";
import { LARGE_EYES, SMALL_EYES } from "../eyes";
import type { Figure, SpeciesArt } from "../types";

const LARGE_FIGURE: Figure = {
  body: {
    left: 1,
    top: 3,
    sprites: parseSpriteSheet(`
      ........2333332........ ........2333332........
      ......23333333332...... ......23333333332......
      .....2333333333332..... .....2333333333332.....
      ....233333333333332.... ....233333333333332....
      ....333333333333333.... ....333333333333333....
      ...23333333333333332... ...23333333333333332...
      ...33333333333333333... 23.33333333333333333.32
      ...33333333333333333... 23333333333333333333332
      ...33333333333333333... .233333333333333333332.
      .2.33223333333332233.2. ...33223333333332233...
      .233333333.3.333333332. ...3333333.3.3333333...
      ..233333333.333333332.. ...33333333.33333333...
      ...33333333333333333... ...33333333333333333...
      ...33333333333333333... ...33333333333333333...
      ...33333333333333333... ...33333333333333333...
      ...33333333333333333... ...33333333333333333...
      ...23332333333323332... ...33233323332333233...
      ....232.2332332.232.... ...32.232.232.232.23...
      .....1...11.11...1..... ...1...1...1...1...1...
    `),
  },
  mouth: {
    left: 11,
    top: 13,
    sprites: parseSpriteSheet(`
      000 333
      000 000
      303 333
    `),
  },
  eyes: {
    left: 7,
    top: 9,
    open: parseSpriteSheet(`
      .33 33.
      .33 33.
      .33 33.
    `),
    expressions: LARGE_EYES,
  },
  pivotRow: 16,
};

const SMALL_FIGURE: Figure = {
  body: {
    left: 1,
    top: 1,
    sprites: parseSpriteSheet(`
      ....333.... ....333....
      ..2333332.. ..2333332..
      ..3333333.. ..3333333..
      .333333333. 23333333332
      .333333333. 23333333332
      23333333332 .333333333.
      .3333.3333. .3333.3333.
      .333333333. .333333333.
      .333333333. .333333333.
      .33.333.33. .3.33.33.3.
      ..2..2..2.. .2..2.2..2.
    `),
  },
  mouth: {
    left: 5,
    top: 7,
    sprites: parseSpriteSheet(`
      000 000
      303 333
    `),
  },
  eyes: {
    left: 3,
    top: 4,
    open: parseSpriteSheet(`
      .3 3.
      .3 3.
    `),
    expressions: SMALL_EYES,
  },
  pivotRow: 9,
};

const STARTLING = { mouth: "open", hasRaisedLimbs: true } as const;

export const ghostArt: SpeciesArt = {
  figures: { 25: LARGE_FIGURE, 13: SMALL_FIGURE },
  // Drifts away, fades out and reappears with a "boo".
  trick: [
    { durationMs: 300, gaze: -1 },
    { durationMs: 130, gaze: -1, x: -1, y: -1, brightness: 0.75 },
    { durationMs: 130, gaze: -1, x: -3, y: -2, brightness: 0.5 },
    { durationMs: 130, gaze: -1, x: -5, y: -1, brightness: 0.3 },
    { durationMs: 250, eyes: "closed", x: -7, brightness: 0.1 },
    { durationMs: 250, eyes: "closed", x: 7, brightness: 0.1 },
    { durationMs: 150, gaze: -1, x: 5, y: 1, brightness: 0.2 },
    { durationMs: 150, gaze: -1, x: 3, y: 2, brightness: 0.25 },
    { durationMs: 350, eyes: "squint", y: 1, squash: 3, brightness: 0.3 },
    { ...STARTLING, durationMs: 120, eyes: "wide", y: -1, squash: -1 },
    { ...STARTLING, durationMs: 500, eyes: "wide", squash: -1 },
    { durationMs: 140, eyes: "happy", squash: 1 },
    { ...STARTLING, durationMs: 140, eyes: "happy" },
    { durationMs: 300, eyes: "happy", squash: 1 },
  ],
};
