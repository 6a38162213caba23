import type { MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { type Layers, renderLayers } from "./layers";

const TIMING = { frameCount: 12, durationMs: 140 };
const BOUNCE = [0, 0, 0, -1, -1, -1, 0, 0, 0, 1, 1, 1];
const EARLY_STAR_INDICES = [2, 2, 1, 0, 0, 1];
const LATE_STAR_INDICES = [0, 1, 2, 1];

const STAR = `
  ... .1. .2.
  .1. 121 232
  ... .1. .2.
`;
const SMALL_STAR = "0 1 3";

const LAYERS: Layers = {
  25: [
    { art: STAR, left: 4, top: 4, spriteIndex: EARLY_STAR_INDICES },
    { art: STAR, left: 15, top: 1, spriteIndex: LATE_STAR_INDICES },
    { art: STAR, left: 18, top: 17, spriteIndex: EARLY_STAR_INDICES },
    { art: STAR, left: 7, top: 20, spriteIndex: LATE_STAR_INDICES },
    {
      art: `
        .........22222.........
        .......223322222.......
        ......22332222222.3333.
        ......22322222222....33
        .....2222222222222...33
        .....2222222222221.333.
        ....32222222222113332..
        ..33.22222221133331....
        .33..2222113333111.....
        33....11333331111......
        33333333331111111......
        .3333..111111111.......
        .........11111.........
      `,
      left: 1,
      top: BOUNCE.map((offset) => 6 + offset),
    },
  ],
  13: [
    { art: SMALL_STAR, left: 2, top: 2, spriteIndex: EARLY_STAR_INDICES },
    { art: SMALL_STAR, left: 10, top: 10, spriteIndex: LATE_STAR_INDICES },
    {
      art: `
        .....222.....
        ....23222.333
        ...2222222..3
        ..3222221333.
        .3.2113331...
        3333331111...
        .....111.....
      `,
      left: 0,
      top: 3,
    },
  ],
};

export function renderPlanet(size: MatrixSize): MatrixFrame[] {
  return renderLayers(size, TIMING, LAYERS);
}
