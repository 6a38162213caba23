import { parseSpriteSheet } from "../../../../../core/matrix/sprite";
import { LARGE_EYES, NARROW_EYES } from "../eyes";
import type { Figure, Overlay, SpeciesArt } from "../types";

const LARGE_FIGURE: Figure = {
  body: {
    left: 1,
    top: 3,
    sprites: parseSpriteSheet(`
      ...2...............2... .....2...........2.....
      ...221...........122... .....22.........22.....
      ....221.........122.... ..2...21.......12...2..
      .21..2223333333222..12. ..22.2223333333222.22..
      .222123333333333321222. ...22233333333333222...
      ...22333333333333322... ....233333333333332....
      ....333333333333333.... 221.333333333333333.122
      22223333333333333332222 .222333333333333333222.
      .112333333333333333211. ...13333333333333331...
      ....322333333333223.... ....322333333333223....
      ..2233333.333.3333322.. 222233333.333.333332222
      .221233333...333332122. ..11233333...33333211..
      .1....23333333332....1. ......23333333332......
      ........1222221........ ........1222221..2.....
      ......22333333322..2... .....222333333322.22...
      .....22.3333333.2222... ........3333333..222...
      ........333333312221... ........333333312221...
      .......233333333221.... .......233333333221....
      ......22.23332.22...... ......22.23332.22......
    `),
  },
  mouth: {
    left: 10,
    top: 12,
    sprites: parseSpriteSheet(`
      ..... .....
      30003 33333
      30003 30003
    `),
  },
  eyes: {
    left: 7,
    top: 9,
    open: parseSpriteSheet(`
      ... ...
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
    top: 2,
    sprites: parseSpriteSheet(`
      .2.......2. ..2.....2..
      ..2333332.. 2.2333332.2
      22333333322 .233333332.
      ..3333333.. ..3333333..
      22333333322 .233333332.
      ..333.333.. 2.333.333.2
      .2.33333.2. ...33333...
      ....222.... ....222....
      ...23332... ...23332...
      ....2.2.... ....2.2....
    `),
  },
  mouth: {
    left: 5,
    top: 7,
    sprites: parseSpriteSheet(`
      .0. 000
      .0. ...
    `),
  },
  eyes: {
    left: 4,
    top: 4,
    open: parseSpriteSheet(`
      .. ..
      0. .0
    `),
    expressions: NARROW_EYES,
    isLit: true,
  },
  pivotRow: 9,
};

/** The bubble grows, rises and pops. */
const BUBBLE: Overlay = {
  25: {
    left: 10,
    top: 0,
    sprites: parseSpriteSheet(`
      ..... ..... ..... .333. 2.2.2
      ..... ..... ..... 32003 .....
      ..... ..... ..... 30003 2...2
      ..... ..... ..... 30003 .....
      ..... ..... .222. .333. 2.2.2
      ..... ..... 23112 ..... .....
      ..... ..... 21112 ..... .....
      ..... ..... 01110 ..... .....
      ..... ..... .000. ..... .....
      ..... ..... ..... ..... .....
      ..... ..... ..... ..... .....
      ..... .111. ..... ..... .....
      ..... 12321 ..... ..... .....
      .111. 12221 ..... ..... .....
      .121. 12221 ..... ..... .....
      .111. .111. ..... ..... .....
    `),
  },
  13: {
    left: 5,
    top: 0,
    sprites: parseSpriteSheet(`
      ... ... ... .3. 2.2
      ... ... .3. 303 ...
      ... ... 303 .3. 2.2
      ... ... .3. ... ...
      ... ... ... ... ...
      ... ... ... ... ...
      ... .1. ... ... ...
      .1. 101 ... ... ...
      ... .1. ... ... ...
    `),
  },
};

export const axolotlArt: SpeciesArt = {
  figures: { 25: LARGE_FIGURE, 13: SMALL_FIGURE },
  // Blows a bubble, which pops above its head.
  trick: [
    { durationMs: 400, eyes: "closed", mouth: "flat", squash: -1, hasRaisedLimbs: true },
    { durationMs: 300, overlay: BUBBLE, overlayIndex: 0, eyes: "squint", mouth: "open" },
    { durationMs: 350, overlay: BUBBLE, overlayIndex: 1, eyes: "squint", mouth: "open" },
    { durationMs: 300, overlay: BUBBLE, overlayIndex: 2, mouth: "open" },
    { durationMs: 550, overlay: BUBBLE, overlayIndex: 3, eyes: "wide", squash: 1 },
    { durationMs: 200, overlay: BUBBLE, overlayIndex: 4, eyes: "squint", squash: 2 },
    { durationMs: 180, eyes: "happy", hasRaisedLimbs: true },
    { durationMs: 180, eyes: "happy" },
    { durationMs: 300, eyes: "happy", hasRaisedLimbs: true },
  ],
};
