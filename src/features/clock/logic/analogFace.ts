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
import { drawCenteredSprite, parseSprite, type Sprite } from "../../../core/matrix/sprite";
import { type Clip, type MatrixSize, MAX_LEVEL } from "../../../models/Matrix";
import { drawRimDot } from "./rim";
import { getDayFraction } from "./wallClock";

/** Lengths and widths are in pixels. */
interface Mark {
  length: number;
  level: number;
}

interface Hand extends Mark {
  width: number;
}

interface FaceLayout {
  hourHand: Hand;
  minuteHand: Hand;
  hourMark: Mark;
  quarterMark: Mark;
  /** Shows where the hands meet, so that opposite hands do not read as one line. */
  hub?: Sprite;
}

const LAYOUTS: Record<MatrixSize, FaceLayout> = {
  25: {
    hourHand: { length: 5.7, width: 2, level: MAX_LEVEL },
    minuteHand: { length: 9.2, width: 1.1, level: MAX_LEVEL },
    hourMark: { length: 1, level: 7 },
    quarterMark: { length: 2, level: 10 },
    hub: parseSprite(`
      232
      303
      232
    `),
  },
  13: {
    hourHand: { length: 2.9, width: 1.05, level: MAX_LEVEL },
    minuteHand: { length: 4.8, width: 1, level: 10 },
    hourMark: { length: 1, level: 3 },
    quarterMark: { length: 1, level: 6 },
  },
};

/** The distance, in pixels, over which a hand's edge fades. A whole pixel looks blurred. */
const EDGE_WIDTH = 0.3;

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

function drawMark(raster: Raster, { length, level }: Mark, turnFraction: number): void {
  const rimRadius = (raster.size - 1) / 2;
  for (let inset = 0; inset < length; inset++) {
    const { x, y } = getPolarPoint(raster.size, turnFraction, rimRadius - inset);
    setPixel(raster, Math.round(x), Math.round(y), level);
  }
}

function drawFace(raster: Raster, timeMs: number): void {
  const { hourHand, minuteHand, hourMark, quarterMark, hub } = LAYOUTS[raster.size];
  for (let hour = 0; hour < 12; hour++) {
    drawMark(raster, hour % 3 === 0 ? quarterMark : hourMark, hour / 12);
  }

  const dayFraction = getDayFraction(timeMs);
  drawHand(raster, hourHand, dayFraction * 2);
  drawHand(raster, minuteHand, dayFraction * 24);
  if (hub) drawCenteredSprite(raster, hub);
}

/** The face without the second dot. */
export function renderAnalogStill(size: MatrixSize, timeMs: number): Clip {
  return renderStillClip(size, (raster) => drawFace(raster, timeMs));
}

export function renderAnalogAnimation(size: MatrixSize, timeMs: number): Clip {
  const face = createRaster(size);
  drawFace(face, timeMs);

  const timing = {
    frameCount: CLIP_DURATION_MS / LIVE_FRAME_DURATION_MS + OVERRUN_FRAME_COUNT,
    durationMs: LIVE_FRAME_DURATION_MS,
  };
  const frames = renderFrames(size, timing, (raster, frameIndex) => {
    const frameTimeMs = timeMs + frameIndex * LIVE_FRAME_DURATION_MS;
    raster.levels.set(face.levels);
    drawRimDot(raster, (frameTimeMs % millisecondsInMinute) / millisecondsInMinute);
  });
  return { frames, shouldLoop: false, startsAtMs: timeMs, expiresAtMs: timeMs + CLIP_DURATION_MS };
}
