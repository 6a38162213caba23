import type { MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { createScrollTrack, type Layers, renderLayers } from "./layers";

const TIMING = { frameCount: 12, durationMs: 80 };
const BOUNCE = [0, 0, 0, -1, -1, -1, -1, -1, -1, 0, 0, 0];
const FLAME_INDICES = [0, 1, 2];

const STAR = `
  1
  2
`;

const LAYERS: Layers = {
  25: [
    { art: STAR, left: 2, top: createScrollTrack(14, 2, TIMING.frameCount) },
    { art: STAR, left: 5, top: createScrollTrack(5, 2, TIMING.frameCount) },
    { art: STAR, left: 19, top: createScrollTrack(18, 2, TIMING.frameCount) },
    { art: STAR, left: 21, top: createScrollTrack(8, 2, TIMING.frameCount) },
    {
      art: `
        .....3.....
        ....333....
        ...33333...
        ...33332...
        ..3333332..
        ..33...32..
        ..33.1.32..
        ..33...32..
        ..3333332..
        ..3333332..
        .233333322.
        22333333222
        22333333222
        22.11111.22
        2.........2
      `,
      left: 7,
      top: BOUNCE.map((offset) => 3 + offset),
    },
    {
      art: `
        .333. .333. 23332
        23332 .232. 13331
        .232. .131. .232.
        .121. ..1.. ..2..
        ..1.. ..... .1.1.
      `,
      left: 10,
      top: BOUNCE.map((offset) => 17 + offset),
      spriteIndex: FLAME_INDICES,
    },
  ],
  13: [
    { art: "2", left: 1, top: createScrollTrack(4, 1, TIMING.frameCount) },
    { art: "1", left: 11, top: createScrollTrack(8, 1, TIMING.frameCount) },
    {
      art: `
        ...3... ...3... ...3...
        ..333.. ..333.. ..333..
        .33332. .33332. .33332.
        .33.32. .33.32. .33.32.
        .33332. .33332. .33332.
        .33332. .33332. .33332.
        2333322 2333322 2333322
        2.111.2 2.111.2 2.111.2
        ..232.. ...3... ..333..
        ...2... ...1... ..121..
        ...1... ....... .......
      `,
      left: 3,
      top: 1,
      spriteIndex: FLAME_INDICES,
    },
  ],
};

export function renderRocket(size: MatrixSize): MatrixFrame[] {
  return renderLayers(size, TIMING, LAYERS);
}
