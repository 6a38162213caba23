import { createBlankClip, createLoopClip, createStillClip } from "../../../core/matrix/clip";
import { createSettingsEffect } from "../../../engine/effects";
import type { Reducer, Toy } from "../../../engine/types";
import { renderTurnOverHint } from "./art/turnOverHint";
import { getBadgeLabel, getNextBadge, getSelectedBadge } from "./badges";
import {
  applyPose,
  applyTick,
  type BadgeState,
  INITIAL_BADGE_STATE,
  restartScroll,
} from "./badgeState";
import { renderIconStill } from "./iconFrames";
import { renderMessageLoop, renderMessageOnce } from "./messageFrames";

export const selectNextBadge: Reducer<BadgeState> = (state, context) => ({
  state: restartScroll(state, context.timeMs),
  effects: [createSettingsEffect("badge", { selectedBadgeId: getNextBadge(context).id })],
});

export const badgeToy: Toy<BadgeState> = {
  id: "badge",
  initialState: INITIAL_BADGE_STATE,

  getRequiredFeeds(_state, { isBound, canReadSensors, hasAccelerometer }) {
    return isBound && canReadSensors && hasAccelerometer ? ["motion"] : [];
  },

  reduceEvent(state, event, context) {
    switch (event.type) {
      case "motionStarted":
      case "poseChanged":
        return { state: applyPose(state, event.pose, context.timeMs) };
      case "alwaysOnTick":
        return { state: applyTick(state, context.timeMs) };
      case "timeChanged":
        return { state: restartScroll(state, context.timeMs) };
      case "toyUnbound":
        // An overlapping binding keeps the sensor running, so no new first sample would follow.
        return { state: context.isBound ? state : INITIAL_BADGE_STATE };
      case "longPress":
        return selectNextBadge(state, context);
      default:
        return { state };
    }
  },

  renderClip({ faceDown }, context) {
    const badge = getSelectedBadge(context);
    if (context.displayMode === "live") {
      return faceDown
        ? createLoopClip(renderMessageLoop(badge, context), faceDown.scrollStartedAtMs)
        : createLoopClip(renderTurnOverHint(context.matrixSize));
    }

    if (!faceDown) return createBlankClip(context.matrixSize);
    if (faceDown.skippedTickCount > 0) {
      return createStillClip(renderIconStill(badge.iconId, context).levels);
    }
    const frames = renderMessageOnce(badge, context);
    return { frames, shouldLoop: false, startsAtMs: faceDown.scrollStartedAtMs };
  },

  // It loops in always-on mode too, or the screen and "Send to back" would show only the icon.
  renderPreviewClip(_state, context) {
    return createLoopClip(renderMessageLoop(getSelectedBadge(context), context), context.timeMs);
  },

  getSummary(_state, context, t) {
    return { text: getBadgeLabel(getSelectedBadge(context), t) };
  },
};
