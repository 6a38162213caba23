import { millisecondsInMinute } from "date-fns/constants";

import { clamp } from "../../../core/math";
import { LIVE_FRAME_DURATION_MS, renderFrames, renderStillClip } from "../../../core/matrix/clip";
import {
  createRaster,
  getCenter,
  getPolarPoint,
  lightenPixel,
  type Raster,
  setPixel,
} from "../../../core/matrix/raster";
import { drawDisc } from "../../../core/matrix/shapes";
import { type Clip, type MatrixSize, MAX_LEVEL } from "../../../models/Matrix";
import { getDayFraction } from "./wallClock";

/** Lengths are in pixels. */
interface Hand {
  length: number;
  width: number;
  level: number;
}

interface FaceLayout {
  hourHand: Hand;
  minuteHand: Hand;
  markRadius: number;
  hourMarkLevel: number;
  quarterMarkLevel: number;
  secondOrbitRadius: number;
  secondDotRadius: number;
}

/** At size 25 the hands differ in width. Size 13 has no room for that, so they differ in level. */
const LAYOUTS: Record<MatrixSize, FaceLayout> = {
  25: {
    hourHand: { length: 5.4, width: 2.1, level: MAX_LEVEL },
    minuteHand: { length: 10, width: 1.1, level: MAX_LEVEL },
    markRadius: 12,
    hourMarkLevel: 5,
    quarterMarkLevel: 11,
    secondOrbitRadius: 11.2,
    secondDotRadius: 1,
  },
  13: {
    hourHand: { length: 3, width: 1.3, level: MAX_LEVEL },
    minuteHand: { length: 5.2, width: 1, level: 10 },
    markRadius: 6,
    hourMarkLevel: 2,
    quarterMarkLevel: 6,
    secondOrbitRadius: 5.7,
    secondDotRadius: 0.7,
  },
};

/** The distance, in pixels, over which a hand's edge fades. A whole pixel looks blurred. */
const EDGE_WIDTH = 0.6;

/** The minute hand's tip moves 0.03 pixels in this time, so the hands are drawn once per clip. */
const CLIP_DURATION_MS = 2000;
/** Frames beyond `expiresAtMs`, which play while the next clip is rendered. */
const OVERRUN_FRAME_COUNT = 4;

function drawHand(raster: Raster, { length, width, level }: Hand, turnFraction: number): void {
  const center = getCenter(raster.size);
  const tip = getPolarPoint(raster.size, turnFraction, length);
  const directionX = (tip.x - center.x) / length;
  const directionY = (tip.y - center.y) / length;
  const left = Math.floor(Math.min(center.x, tip.x) - width / 2);
  const right = Math.ceil(Math.max(center.x, tip.x) + width / 2);
  const top = Math.floor(Math.min(center.y, tip.y) - width / 2);
  const bottom = Math.ceil(Math.max(center.y, tip.y) + width / 2);

  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const deltaX = x - center.x;
      const deltaY = y - center.y;
      const projection = clamp(deltaX * directionX + deltaY * directionY, 0, length);
      const distance = Math.hypot(
        deltaX - projection * directionX,
        deltaY - projection * directionY,
      );
      const coverage = 0.5 + (width / 2 - distance) / EDGE_WIDTH;
      if (coverage > 0) lightenPixel(raster, x, y, level * Math.min(coverage, 1));
    }
  }
}

function drawFace(raster: Raster, timeMs: number): void {
  const layout = LAYOUTS[raster.size];
  for (let hour = 0; hour < 12; hour++) {
    const { x, y } = getPolarPoint(raster.size, hour / 12, layout.markRadius);
    const level = hour % 3 === 0 ? layout.quarterMarkLevel : layout.hourMarkLevel;
    setPixel(raster, Math.round(x), Math.round(y), level);
  }

  const dayFraction = getDayFraction(timeMs);
  drawHand(raster, layout.hourHand, dayFraction * 2);
  drawHand(raster, layout.minuteHand, dayFraction * 24);
}

/** The face without the second dot. */
export function renderAnalogStill(size: MatrixSize, timeMs: number): Clip {
  return renderStillClip(size, (raster) => drawFace(raster, timeMs));
}

export function renderAnalogAnimation(size: MatrixSize, timeMs: number): Clip {
  const { secondOrbitRadius, secondDotRadius } = LAYOUTS[size];
  const face = createRaster(size);
  drawFace(face, timeMs);

  const timing = {
    frameCount: CLIP_DURATION_MS / LIVE_FRAME_DURATION_MS + OVERRUN_FRAME_COUNT,
    durationMs: LIVE_FRAME_DURATION_MS,
  };
  const frames = renderFrames(size, timing, (raster, frameIndex) => {
    const frameTimeMs = timeMs + frameIndex * LIVE_FRAME_DURATION_MS;
    const turnFraction = (frameTimeMs % millisecondsInMinute) / millisecondsInMinute;
    raster.levels.set(face.levels);
    drawDisc(
      raster,
      getPolarPoint(size, turnFraction, secondOrbitRadius),
      secondDotRadius,
      MAX_LEVEL,
    );
  });
  return { frames, shouldLoop: false, startsAtMs: timeMs, expiresAtMs: timeMs + CLIP_DURATION_MS };
}
