import type { MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { type Layers, renderLayers } from "./layers";

const TIMING = { frameCount: 12, durationMs: 200 };
const SMOKE_INDICES = [0, 1, 2];
const WINDOW_BRIGHTNESS = [1, 1, 1, 1, 1, 1, 1, 0.2, 1, 0.2, 1, 1];

const LAYERS: Layers = {
  25: [
    {
      art: `
        ..11 .1.. ..1.
        .... ..22 .11.
        .22. ..22 ....
        .22. .... .2..
      `,
      left: 15,
      top: 1,
      spriteIndex: SMOKE_INDICES,
    },
    {
      art: `
        .........3.........
        ........333........
        .......33333.22....
        ......333133322....
        .....3331113332....
        ....33311111333....
        ...3331111111333...
        ..333111111111333..
        .33311111111111333.
        3331111111111111333
        ...1111111111111...
        ...1122211111111...
        ...1122211111111...
        ...1122011111111...
        ...1122211111111...
        ...1122211111111...
        .22222222222222222.
      `,
      left: 3,
      top: 4,
    },
    {
      art: `
        33033
        33033
        00000
        33033
        33033
      `,
      left: 12,
      top: 13,
      brightness: WINDOW_BRIGHTNESS,
    },
  ],
  13: [
    {
      art: `
        . 1 .
        2 . .
      `,
      left: 9,
      top: 1,
      spriteIndex: SMOKE_INDICES,
    },
    {
      art: `
        .....3.....
        ....333.2..
        ...331332..
        ..3311133..
        .331111133.
        ..1111111..
        ..1211111..
        ..1211111..
        ..1211111..
      `,
      left: 1,
      top: 2,
    },
    {
      art: `
        33
        33
      `,
      left: 7,
      top: 7,
      brightness: WINDOW_BRIGHTNESS,
    },
  ],
};

export function renderHouse(size: MatrixSize): MatrixFrame[] {
  return renderLayers(size, TIMING, LAYERS);
}
