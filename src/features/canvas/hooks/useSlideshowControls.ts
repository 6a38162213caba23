import { useEngine } from "../../../hooks/useEngine";
import { canvasToy } from "../logic/canvasToy";
import { getPreviewContext, restartSlide, showDrawing, skipDrawings } from "../logic/slideshow";

export function useSlideshowControls() {
  const engine = useEngine();
  return {
    showDrawing: (index: number) =>
      engine.applyReducer(canvasToy, (state, { timeMs }) => showDrawing(state, index, timeMs)),
    skipDrawings: (stepCount: number) =>
      engine.applyReducer(canvasToy, (state, context) =>
        skipDrawings(state, stepCount, getPreviewContext(context)),
      ),
    restartSlide: () =>
      engine.applyReducer(canvasToy, (state, context) =>
        restartSlide(state, getPreviewContext(context)),
      ),
  };
}
