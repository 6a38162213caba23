import { parseSpriteSheet } from "../../../../../core/matrix/sprite";
import { LARGE_EYES, NARROW_EYES } from "../eyes";
import type { Figure, SpeciesArt } from "../types";

const LARGE_FIGURE: Figure = {
  body: {
    left: 1,
    top: 2,
    sprites: parseSpriteSheet(`
      .........11111......... .........11111.........
      .......111111111....... .......111111111.......
      ......11111111111...... ......11111111111......
      .....1133311133311..... .....1133311133311.....
      .....1333331333331..... .....1333331333331.....
      ....113333333333311.... ....113333333333311....
      ....113333333333311.... ....113333333333311....
      ....113333222333311.... 1...113333222333311...1
      ....113333.2.333311.... 111.113333.2.333311.111
      ...11133333.33333111... 11111133333.33333111111
      ..1111333333333331111.. .111113333333333311111.
      .111.3333333333333.111. ...11333333333333311...
      .111.3333333333333.111. ....133333333333331....
      .11.133333333333331.11. ....133333333333331....
      .1..133333333333331..1. ....133333333333331....
      ....133333333333331.... ....133333333333331....
      ....113333333333311.... ....113333333333311....
      .....1133333333311..... .....1133333333311.....
      ......11133333111...... ......11133333111......
      .....22222...22222..... .....22222...22222.....
    `),
  },
  mouth: {
    left: 11,
    top: 10,
    sprites: parseSpriteSheet(`
      000 ...
      000 ...
      222 ...
    `),
  },
  eyes: {
    left: 8,
    top: 6,
    open: parseSpriteSheet(`
      ... ...
      33. .33
      33. .33
    `),
    expressions: LARGE_EYES,
  },
  pivotRow: 14,
};

const SMALL_FIGURE: Figure = {
  body: {
    left: 1,
    top: 1,
    sprites: parseSpriteSheet(`
      ...11111... ...11111...
      ..1331331.. ..1331331..
      ..3333333.. 1.3333333.1
      ..3332333.. 11333233311
      .113333311. .113333311.
      11333333311 .133333331.
      1.3333333.1 ..3333333..
      ..3333333.. ..3333333..
      ..1333331.. ..1333331..
      ..222.222.. ..222.222..
    `),
  },
  mouth: {
    left: 6,
    top: 4,
    sprites: parseSpriteSheet(`
      2 .
      0 .
    `),
  },
  eyes: {
    left: 4,
    top: 2,
    open: parseSpriteSheet(`
      .. ..
      0. .0
    `),
    expressions: NARROW_EYES,
    isLit: true,
  },
  pivotRow: 7,
};

const LEFT_STEP = { durationMs: 170, y: -1, lean: -1, hasRaisedLimbs: true };
const RIGHT_STEP = { ...LEFT_STEP, lean: 1 };

export const penguinArt: SpeciesArt = {
  figures: { 25: LARGE_FIGURE, 13: SMALL_FIGURE },
  // Waddles to both sides, then flaps, lifts off briefly and drops.
  trick: [
    { ...LEFT_STEP, x: -1 },
    { durationMs: 130, x: -2, squash: 1 },
    { ...RIGHT_STEP, x: -3 },
    { durationMs: 130, x: -3, squash: 1 },
    { ...LEFT_STEP, x: -1 },
    { durationMs: 130, squash: 1 },
    { ...RIGHT_STEP, x: 1 },
    { durationMs: 130, x: 3, squash: 1 },
    { ...LEFT_STEP, x: 2 },
    { durationMs: 350, eyes: "squint", squash: 3 },
    { durationMs: 100, eyes: "squint", y: -1, hasRaisedLimbs: true },
    { durationMs: 100, eyes: "squint", y: -1 },
    { durationMs: 100, eyes: "squint", y: -2, hasRaisedLimbs: true },
    { durationMs: 100, eyes: "squint", y: -2 },
    { durationMs: 400, eyes: "wide", mouth: "open", y: -2, hasRaisedLimbs: true },
    { durationMs: 250, eyes: "closed", squash: 3, hasRaisedLimbs: true },
    { durationMs: 450, eyes: "happy", squash: 1 },
  ],
};
