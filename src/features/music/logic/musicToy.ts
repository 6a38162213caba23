import { createBlankClip } from "../../../core/matrix/clip";
import type { Toy } from "../../../engine/types";

export const musicToy: Toy = {
  id: "music",
  initialState: {},
  reduceEvent: (state) => ({ state }),
  renderClip: (_state, context) => createBlankClip(context.matrixSize),
  getSummary: () => ({ text: "" }),
};
