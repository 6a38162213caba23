import { renderFrames, renderStillClip } from "../../../core/matrix/clip";
import type { Clip, MatrixFrame, MatrixSize } from "../../../models/Matrix";
import type { ChargeStyle } from "../../../models/toys/ChargeSettings";
import { buddyArt } from "./art/buddy";
import { moonArt } from "./art/moon";
import { numberArt } from "./art/number";
import { sproutArt } from "./art/sprout";
import type { ChargeArt } from "./art/types";

const ART_BY_STYLE: Record<ChargeStyle, ChargeArt> = {
  sprout: sproutArt,
  buddy: buddyArt,
  number: numberArt,
  moon: moonArt,
};

const ANIMATIONS = {
  charging: { methodName: "drawCharging", frameCount: 50, durationMs: 50 },
  plugIn: { methodName: "drawPlugIn", frameCount: 60, durationMs: 50 },
  done: { methodName: "drawDone", frameCount: 80, durationMs: 50 },
} as const;

export interface Gauge {
  style: ChargeStyle;
  size: MatrixSize;
  /** Battery percentage. */
  level: number;
}

/** While plugged in, the still is the first frame of the charging loop. */
export function renderGaugeStill({ style, size, level }: Gauge, isPlugged: boolean): Clip {
  const art = ART_BY_STYLE[style];
  return renderStillClip(size, (raster) =>
    isPlugged ? art.drawCharging(raster, level, 0) : art.drawGauge(raster, level),
  );
}

export function renderGaugeAnimation(
  { style, size, level }: Gauge,
  name: keyof typeof ANIMATIONS,
): MatrixFrame[] {
  const animation = ANIMATIONS[name];
  return renderFrames(size, animation, (raster, frameIndex) =>
    ART_BY_STYLE[style][animation.methodName](raster, level, frameIndex / animation.frameCount),
  );
}
