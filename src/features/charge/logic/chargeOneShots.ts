import { renderAnimation } from "../../../core/matrix/animations";
import { getTotalDurationMs } from "../../../core/matrix/clip";
import type { PlayOneShotEffect } from "../../../engine/effects";
import type { ModuleContext, Transition } from "../../../engine/types";
import { renderGaugeAnimation } from "./chargeFrames";
import { type ChargeState, getGauge } from "./chargeState";

/** A shorter animation repeats for this long. */
const MIN_PLUG_IN_DURATION_MS = 3000;

export function createPlugInEffect(
  state: ChargeState,
  context: ModuleContext,
  delayMs: number,
): PlayOneShotEffect {
  const { plugInAnimationId } = context.toyConfigs.charge.settings;
  const frames =
    renderAnimation(plugInAnimationId, context.drawings, context.matrixSize) ??
    renderGaugeAnimation(getGauge(state, context), "plugIn");
  const durationMs = Math.max(getTotalDurationMs(frames), MIN_PLUG_IN_DURATION_MS);
  return { type: "playOneShot", kind: "plugIn", frames, durationMs, delayMs };
}

export function createDoneEffect(state: ChargeState, context: ModuleContext): PlayOneShotEffect {
  const frames = renderGaugeAnimation(getGauge(state, context), "done");
  return {
    type: "playOneShot",
    kind: "chargeDone",
    frames,
    durationMs: getTotalDurationMs(frames),
  };
}

export function previewPlugIn(state: ChargeState, context: ModuleContext): Transition<ChargeState> {
  return {
    state,
    effects: [{ type: "stopOneShot", kind: "chargeDone" }, createPlugInEffect(state, context, 0)],
  };
}

export function previewDone(state: ChargeState, context: ModuleContext): Transition<ChargeState> {
  return { state, effects: [createDoneEffect(state, context)] };
}
