import type { Toy } from "../../../engine/types";
import { renderCanvasClip } from "./renderCanvasClip";
import {
  applyTick,
  type CanvasState,
  getPlaylist,
  INITIAL_CANVAS_STATE,
  restartSlide,
  resumeSlideshow,
  saveResumePosition,
  skipDrawings,
  storedCanvasStateSchema,
} from "./slideshow";

export const canvasToy: Toy<CanvasState> = {
  id: "canvas",
  initialState: INITIAL_CANVAS_STATE,
  storedStateSchema: storedCanvasStateSchema,
  renderClip: renderCanvasClip,

  reduceEvent(state, event, context) {
    switch (event.type) {
      case "engineStarted":
      case "toyBound":
        return { state: resumeSlideshow(state, context.timeMs) };
      case "toyUnbound":
        return { state: saveResumePosition(state, context) };
      case "alwaysOnTick":
        return { state: applyTick(state, context) };
      case "longPress":
        return skipDrawings(state, 1, context);
      case "timeChanged":
        return restartSlide(state, context);
      default:
        return { state };
    }
  },

  getSummary(_state, context, t) {
    const playlist = getPlaylist(context);
    if (playlist.length === 0) return { text: t("canvas.noneChosen") };
    if (playlist.length === 1) return { text: playlist[0].name };

    const drawingCount = playlist.length;
    const seconds = context.toyConfigs.canvas.settings.secondsPerDrawing;
    return {
      text:
        context.profile.mode === "alwaysOn"
          ? t("canvas.summary.alwaysOn", { drawingCount })
          : t("canvas.summary.live", { drawingCount, seconds }),
    };
  },
};
