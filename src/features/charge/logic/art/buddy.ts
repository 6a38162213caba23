import { clamp, interpolateLinear } from "../../../../core/math";
import { type Raster, setPixel } from "../../../../core/matrix/raster";
import { drawSparkles } from "../../../../core/matrix/sparkles";
import { drawSprite, getCenteredOffset } from "../../../../core/matrix/sprite";
import { MAX_LEVEL } from "../../../../models/Matrix";
import { BODIES, EXPRESSIONS, FACES } from "./buddySprites";
import type { ChargeArt } from "./types";

const EMPTY_LEVEL = 4;
const LIQUID_LEVEL = 12;
const TIRED_BELOW_PERCENT = 20;

interface BuddyPose {
  expression: (typeof EXPRESSIONS)[number];
  /** In pixels at size 25. */
  waveHeight?: number;
  wavePhase?: number;
  hopHeight?: number;
}

function drawBody(
  raster: Raster,
  percent: number,
  { waveHeight = 0, wavePhase = 0, hopHeight = 0 }: BuddyPose,
): void {
  const body = BODIES[raster.size];
  const left = getCenteredOffset(raster, body.width);
  const top = getCenteredOffset(raster, body.height) - hopHeight;
  const restingSurfaceY = body.height - 1 - ((body.height - 2) * percent) / 100;

  for (let x = 0; x < body.width; x++) {
    const wave = Math.sin(2 * Math.PI * (wavePhase + x / body.width));
    const surfaceY = restingSurfaceY + (wave * waveHeight * raster.size) / 25;
    for (let y = 0; y < body.height; y++) {
      const shade = body.rows[y][x];
      if (shade === "3") {
        setPixel(raster, left + x, top + y, MAX_LEVEL);
      } else if (shade === "1") {
        const coverage = clamp(y + 1 - surfaceY, 0, 1);
        setPixel(raster, left + x, top + y, interpolateLinear(EMPTY_LEVEL, LIQUID_LEVEL, coverage));
      }
    }
  }
}

function drawFace(raster: Raster, { expression, hopHeight = 0 }: BuddyPose): void {
  const face = FACES[raster.size][EXPRESSIONS.indexOf(expression)];
  const left = getCenteredOffset(raster, face.width);
  const top = getCenteredOffset(raster, face.height) - hopHeight;
  drawSprite(raster, face, left, top);
}

function drawBuddy(raster: Raster, percent: number, pose: BuddyPose): void {
  drawBody(raster, percent, pose);
  drawFace(raster, pose);
}

export const buddyArt: ChargeArt = {
  drawGauge(raster, percent) {
    drawBuddy(raster, percent, { expression: percent < TIRED_BELOW_PERCENT ? "tired" : "content" });
  },
  drawCharging(raster, percent, progress) {
    drawBuddy(raster, percent, { expression: "content", waveHeight: 1, wavePhase: progress });
  },
  drawPlugIn(raster, percent, progress) {
    drawBuddy(raster, percent * clamp(progress * 1.6, 0, 1), {
      expression: progress < 0.6 ? "surprised" : "delighted",
      waveHeight: 2.5 * (1 - progress),
      wavePhase: progress * 4,
    });
  },
  drawDone(raster, _percent, progress) {
    const maxHopHeight = raster.size === 25 ? 2 : 1;
    const hopHeight = Math.round(maxHopHeight * Math.abs(Math.sin(progress * 6 * Math.PI)));
    drawBuddy(raster, 100, { expression: "delighted", hopHeight });
    if (raster.size === 25) drawSparkles(raster, progress * 4);
  },
};
