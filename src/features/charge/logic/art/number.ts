import { clamp } from "../../../../core/math";
import { drawText, measureText } from "../../../../core/matrix/font";
import { getCenter, getPolarPoint, type Raster } from "../../../../core/matrix/raster";
import { drawDisc, drawRing } from "../../../../core/matrix/shapes";
import { drawCenteredSprite, getCenteredOffset } from "../../../../core/matrix/sprite";
import { MAX_LEVEL } from "../../../../models/Matrix";
import { BOLTS, CHECK_MARKS, DIGIT_FONTS } from "./numberSprites";
import type { ChargeArt } from "./types";

const DIGIT_TOP = { 25: 7, 13: 3 };
/** At size 13 the comet touches the digits, so it is dim. */
const COMETS = { 25: { length: 12, level: MAX_LEVEL }, 13: { length: 5, level: 7 } };
const BOLT_END_PROGRESS = 0.35;

function drawNumber(raster: Raster, percent: number): void {
  const font = DIGIT_FONTS[raster.size];
  const text = String(Math.round(percent));
  drawText(
    raster,
    font,
    text,
    getCenteredOffset(raster, measureText(font, text)),
    DIGIT_TOP[raster.size],
  );
}

function drawComet(raster: Raster, turnFraction: number): void {
  const radius = (raster.size - 1) / 2 - 0.2;
  const { length, level } = COMETS[raster.size];
  for (let offset = 0; offset < length; offset++) {
    const point = getPolarPoint(
      raster.size,
      turnFraction - offset / (2 * Math.PI * radius),
      radius,
    );
    drawDisc(raster, point, 0.6, level * (1 - offset / length));
  }
}

export const numberArt: ChargeArt = {
  drawGauge: drawNumber,
  drawCharging(raster, percent, progress) {
    drawComet(raster, progress);
    drawNumber(raster, percent);
  },
  drawPlugIn(raster, percent, progress) {
    drawComet(raster, progress * 4);
    if (progress < BOLT_END_PROGRESS) drawCenteredSprite(raster, BOLTS[raster.size]);
    else drawNumber(raster, percent * clamp((progress - BOLT_END_PROGRESS) * 2.5, 0, 1));
  },
  drawDone(raster, percent, progress) {
    const pulse = 0.65 + 0.35 * Math.cos(progress * 8 * Math.PI);
    const showsCheckMark = Math.floor(progress * 3) !== 1;
    if (showsCheckMark) {
      drawRing(raster, getCenter(raster.size), raster.size / 2 - 0.8, MAX_LEVEL * pulse);
      drawCenteredSprite(raster, CHECK_MARKS[raster.size]);
    } else {
      drawNumber(raster, percent);
    }
  },
};
