import type { MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { type Layers, renderLayers } from "./layers";

const TIMING = { frameCount: 8, durationMs: 120 };
const BAR_INDICES = [0, 1, 2, 3, 0, 2, 1, 3];
const BEAT = [0, 0, 0, 1];

const LAYERS: Layers = {
  25: [
    {
      art: `
        ......2222222......
        ....22211111222....
        ...221.......122...
        ..221.........122..
        ..21...........12..
        .22.............22.
        .2...............2.
        .2...............2.
        .332...........233.
        3332...........2333
        3332...........2333
        3332...........2333
        3332...........2333
        3332...........2333
        3332...........2333
        .332...........233.
      `,
      left: 3,
      top: BEAT.map((offset) => 4 + offset),
    },
    {
      art: `
        ..3.... ....... ....... .......
        ..3.2.. ....3.. 3...... .......
        2.3.2.. ..2.3.2 3.2...3 ..2.2..
        2.3.2.2 2.2.3.2 3.2.2.3 1.2.2.1
        2.3.2.. ..2.3.2 3.2...3 ..2.2..
        ..3.2.. ....3.. 3...... .......
        ..3.... ....... ....... .......
      `,
      left: 9,
      top: 12,
      spriteIndex: BAR_INDICES,
    },
  ],
  13: [
    {
      art: `
        ...22222...
        ..21...12..
        .2.......2.
        .2.......2.
        332.....233
        332.....233
        332.....233
        .32.....23.
      `,
      left: 1,
      top: BEAT.map((offset) => 2 + offset),
    },
    {
      art: `
        2 . 1 .
        3 2 2 1
        2 . 1 .
      `,
      left: 6,
      top: 6,
      spriteIndex: BAR_INDICES,
    },
  ],
};

export function renderHeadphones(size: MatrixSize): MatrixFrame[] {
  return renderLayers(size, TIMING, LAYERS);
}
