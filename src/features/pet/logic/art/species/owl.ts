import { parseSpriteSheet } from "../../../../../core/matrix/sprite";
import { LARGE_EYES, ROUND_EYES } from "../eyes";
import type { Figure, Overlay, SpeciesArt } from "../types";

const LARGE_FIGURE: Figure = {
  body: {
    left: 1,
    top: 3,
    sprites: parseSpriteSheet(`
      ....2.............2.... ....2.............2....
      ....222.1111111.222.... ....222.1111111.222....
      ....122222222222221.... ....122222222222221....
      ...12333322222333321... ...12333322222333321...
      ...23333332223333332... ...23333332223333332...
      ...23333333233333332... ...23333333233333332...
      ...23333333233333332... ...23333333233333332...
      ...2333333.3.3333332... ...2333333.3.3333332...
      ...12333321312333321... 1..12333321312333321..1
      ...11222221112222211... 11111222221112222211111
      ..111.22222222222.111.. 11111.22222222222.11111
      ..111.23223232232.111.. .1111.23223232232.1111.
      ..111.22222222222.111.. ...11.22222222222.11...
      ..111.22322322322.111.. ......22322322322......
      ...11.22222222222.11... ......22222222222......
      ....1.12232223221.1.... ......12232223221......
      ......11222222211...... ......11222222211......
      ...11133133133133111... ...11133133133133111...
      .....1111111111111..... .....1111111111111.....
    `),
  },
  mouth: {
    left: 11,
    top: 11,
    sprites: parseSpriteSheet(`
      000 ...
      131 ...
    `),
  },
  eyes: {
    left: 6,
    top: 7,
    open: parseSpriteSheet(`
      ... ...
      .33 33.
      .33 33.
    `),
    expressions: LARGE_EYES,
  },
  pivotRow: 14,
};

const SMALL_FIGURE: Figure = {
  body: {
    left: 0,
    top: 1,
    sprites: parseSpriteSheet(`
      ...2.....2... ...2.....2...
      ...2222222... ...2222222...
      ..333323333.. ..333323333..
      ..333323333.. ..333323333..
      ..3333.3333.. 1.3333.3333.1
      ..122232221.. 1112223222111
      ..1.22222.1.. .1..22222..1.
      ..1.23232.1.. ....23232....
      ...1222221... ...1222221...
      ...1313131... ...1313131...
    `),
  },
  mouth: {
    left: 6,
    top: 6,
    sprites: parseSpriteSheet(`
      0 .
      3 .
    `),
  },
  eyes: {
    left: 2,
    top: 3,
    open: parseSpriteSheet(`
      ... ...
      .0. .0.
    `),
    expressions: ROUND_EYES,
    isLit: true,
  },
  pivotRow: 7,
};

/** Five steps of one full turn. The third is the back of the head. */
const TURNED_HEAD: Overlay = {
  25: {
    left: 5,
    top: 6,
    sprites: parseSpriteSheet(`
      222223333222223 222222222333322 222222222222222 223333222222222 322222333322222
      022233333322233 220202223333332 222020222020222 233333322202022 332223333332220
      222233003332333 222022223300333 222202222202222 333003322220222 333233300332222
      222233003332333 202222223300333 222222020222222 333003322222202 333233300332222
      202233333303033 022020223333330 220202202202022 033333322020220 330303333332202
      022223333213123 222202222333321 222022222220222 123333222202222 321312333322220
    `),
  },
  13: {
    left: 2,
    top: 3,
    sprites: parseSpriteSheet(`
      223333233 222233332 222222222 233332222 332333322
      123033233 121230332 212121212 233032121 332330321
      223333033 212233330 221212122 033332212 330333322
    `),
  },
};

export const owlArt: SpeciesArt = {
  figures: { 25: LARGE_FIGURE, 13: SMALL_FIGURE },
  // Turns its head all the way round.
  trick: [
    { durationMs: 350, gaze: 1 },
    { durationMs: 130, overlay: TURNED_HEAD, overlayIndex: 0 },
    { durationMs: 350, overlay: TURNED_HEAD, overlayIndex: 1 },
    { durationMs: 550, overlay: TURNED_HEAD, overlayIndex: 2 },
    { durationMs: 350, overlay: TURNED_HEAD, overlayIndex: 3 },
    { durationMs: 130, overlay: TURNED_HEAD, overlayIndex: 4 },
    { durationMs: 150, gaze: -1 },
    { durationMs: 130, eyes: "closed", squash: 1 },
    { durationMs: 550, eyes: "wide", mouth: "open", squash: -1, hasRaisedLimbs: true },
  ],
};
