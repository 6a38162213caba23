import { useEngine } from "../../../hooks/useEngine";
import { canvasToy } from "../logic/canvasToy";
import { showDrawing, skipDrawings } from "../logic/slideshow";

export function useSlideshowControls() {
  const engine = useEngine();
  return {
    showDrawing: (index: number) =>
      engine.applyReducer(canvasToy, (state, { timeMs }) => showDrawing(state, index, timeMs)),
    skipDrawings: (stepCount: number) =>
      engine.applyReducer(canvasToy, (state, context) => skipDrawings(state, stepCount, context)),
  };
}
