import { parseSpriteSheet } from "../../../../../core/matrix/sprite";
import { LARGE_EYES, SMALL_EYES } from "../eyes";
import type { Figure, Overlay, SpeciesArt } from "../types";

const LARGE_FIGURE: Figure = {
  body: {
    left: 2,
    top: 1,
    sprites: parseSpriteSheet(`
      ..........3.......... ........1.3.1........
      .........232......... .........333.........
      ..........2.......... ..........2..........
      ...233333333333332... ...233333333333332...
      ..33333333333333333.. ..33333333333333333..
      ..33.............33.. ..33.............33..
      2.33.............33.2 2.33.............33.2
      2233.............3322 2233.............3322
      2233.............3322 2233.............3322
      2.33.............33.2 2.33.............33.2
      ..33....2...2....33.. ..33....2...2....33..
      ..33.....222.....33.. ..33.....222.....33..
      ..33333333333333333.. ..33333333333333333..
      ...233333333333332... ...233333333333332...
      ........11111........ 33......11111......33
      .....22222222222..... 332..22222222222..233
      ..22223333333332222.. ..22223333333332222..
      ..2..233.3.3.332..2.. .....23.3.3.3.32.....
      .333.23333333332.333. .....23333333332.....
      .....22222222222..... .....22222222222.....
      .......22...22....... .......22...22.......
      ......333...333...... ......333...333......
    `),
  },
  mouth: {
    left: 10,
    top: 11,
    sprites: parseSpriteSheet(`
      22222 02220
      .222. .000.
    `),
  },
  eyes: {
    left: 7,
    top: 7,
    open: parseSpriteSheet(`
      .33 33.
      .33 33.
      .33 33.
    `),
    expressions: LARGE_EYES,
    isLit: true,
  },
  pivotRow: 15,
};

const SMALL_FIGURE: Figure = {
  body: {
    left: 1,
    top: 1,
    sprites: parseSpriteSheet(`
      .....3..... ....232....
      .....2..... .....2.....
      .333333333. .333333333.
      .3.......3. .3.......3.
      23.......32 23.......32
      23.......32 23.......32
      .3.......3. .3.......3.
      .3..222..3. .3..222..3.
      .333333333. .333333333.
      ....111.... .2..111..2.
      ..2222222.. ..2222222..
    `),
  },
  mouth: {
    left: 4,
    top: 7,
    sprites: parseSpriteSheet(`
      2...2 .....
      .333. .111.
    `),
  },
  eyes: {
    left: 4,
    top: 5,
    open: parseSpriteSheet(`
      33 33
      33 33
    `),
    expressions: SMALL_EYES,
    isLit: true,
  },
  pivotRow: 10,
};

/** A progress bar in three steps, then a heart. Each covers the face. */
const DISPLAY: Overlay = {
  25: {
    left: 6,
    top: 6,
    sprites: parseSpriteSheet(`
      0000000000000 0000000000000 0000000000000 0000000000000
      0000000000000 0000000000000 0000000000000 0000330330000
      0331111111110 0333333111110 0333333333330 0003333333000
      0331111111110 0333333111110 0333333333330 0000333330000
      0331111111110 0333333111110 0333333333330 0000033300000
      0000000000000 0000000000000 0000000000000 0000003000000
      0000000000000 0000000000000 0000000000000 0000000000000
    `),
  },
  13: {
    left: 3,
    top: 4,
    sprites: parseSpriteSheet(`
      0000000 0000000 0000000 0000000
      0000000 0000000 0000000 0030300
      0311110 0333110 0333330 0033300
      0000000 0000000 0000000 0003000
      0000000 0000000 0000000 0000000
    `),
  },
};

export const robotArt: SpeciesArt = {
  figures: { 25: LARGE_FIGURE, 13: SMALL_FIGURE },
  // Computes for a moment, and displays a heart as the result.
  trick: [
    { durationMs: 150, eyes: "closed", mouth: "flat" },
    { durationMs: 350, overlay: DISPLAY, overlayIndex: 0 },
    { durationMs: 450, overlay: DISPLAY, overlayIndex: 1 },
    { durationMs: 300, overlay: DISPLAY, overlayIndex: 2 },
    { durationMs: 300, overlay: DISPLAY, overlayIndex: 3, hasRaisedLimbs: true },
    { durationMs: 200, overlay: DISPLAY, overlayIndex: 3, brightness: 0.6 },
    { durationMs: 400, overlay: DISPLAY, overlayIndex: 3, hasRaisedLimbs: true },
    { durationMs: 220, eyes: "happy", lean: -1 },
    { durationMs: 220, eyes: "happy", lean: 1, hasRaisedLimbs: true },
    { durationMs: 300, eyes: "happy" },
  ],
};
