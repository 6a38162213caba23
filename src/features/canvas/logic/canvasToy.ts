import { createBlankClip } from "../../../core/matrix/clip";
import type { Toy } from "../../../engine/types";

export const canvasToy: Toy = {
  id: "canvas",
  initialState: {},
  reduceEvent: (state) => ({ state }),
  renderClip: (_state, context) => createBlankClip(context.matrixSize),
  getSummary: () => ({ text: "" }),
};
