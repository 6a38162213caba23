import type { MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { createScrollTrack, type Layers, renderLayers } from "./layers";

const TIMING = { frameCount: 12, durationMs: 80 };
const BOUNCE = [0, 0, 0, 0, 0, 0, -1, -1, 0, -1, 0, 0];

const LAYERS: Layers = {
  25: [
    {
      art: `
        ..11..
        111111
      `,
      left: createScrollTrack(20, -2, TIMING.frameCount).map((left) => left - 2),
      top: 2,
    },
    { art: "2222....2222....2222....2222....", left: [-1, -3, -5, -7], top: 20 },
    {
      art: `
        .....333333333.......
        ....33111311133......
        ...3311113111133.....
        ..331111131111133....
        .3333333333333333333.
        233333333333333333313
        233333333333333333333
        333333333333333333333
        .2222222222222222222.
      `,
      left: 2,
      top: BOUNCE.map((offset) => 7 + offset),
    },
    {
      art: `
        .0000......0000. .0000......0000.
        003300....003300 003300....003300
        032030....032030 030230....030230
        .3023......3023. .3203......3203.
        ..33........33.. ..33........33..
      `,
      left: 4,
      top: 14,
      spriteIndex: [0, 1],
    },
  ],
  13: [
    { art: "11..11..11..11..", left: [0, -1, -2, -3], top: 10 },
    {
      art: `
        ..33333....
        .3113113...
        33333333333
        33223332233
        22222222222
      `,
      left: 1,
      top: 3,
    },
    {
      art: `
        0330.0330 0320.0320
        .32...32. .33...33.
      `,
      left: 2,
      top: 7,
      spriteIndex: [0, 1],
    },
  ],
};

export function renderCar(size: MatrixSize): MatrixFrame[] {
  return renderLayers(size, TIMING, LAYERS);
}
