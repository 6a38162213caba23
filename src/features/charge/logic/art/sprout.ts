import { clamp, interpolateLinear } from "../../../../core/math";
import { lightenPixel, type Raster } from "../../../../core/matrix/raster";
import { drawSparkles } from "../../../../core/matrix/sparkles";
import { drawSprite, getCenteredOffset } from "../../../../core/matrix/sprite";
import { PLANT_STAGES, POTS } from "./sproutSprites";
import type { ChargeArt } from "./types";

const POT_TOP = { 25: 17, 13: 8 };
const CHARGING_RAIN_COLUMNS = { 25: [4, 20, 7, 17], 13: [2, 10] };
const PLUG_IN_RAIN_COLUMNS = { 25: [4, 14, 20, 7, 17, 2, 10, 22], 13: [2, 8, 4, 10] };

function drawPlant(raster: Raster, percent: number): void {
  const stages = PLANT_STAGES[raster.size];
  const plant = stages[Math.floor((percent * (stages.length - 1)) / 100)];
  const pot = POTS[raster.size];
  const potTop = POT_TOP[raster.size];
  drawSprite(raster, plant, getCenteredOffset(raster, plant.width), potTop - plant.height);
  drawSprite(raster, pot, getCenteredOffset(raster, pot.width), potTop);
}

function drawRain(raster: Raster, columns: number[], phase: number): void {
  columns.forEach((x, index) => {
    const y = Math.floor(((phase + index / columns.length) % 1) * raster.size);
    lightenPixel(raster, x, y, 9);
    lightenPixel(raster, x, y - 1, 3);
  });
}

export const sproutArt: ChargeArt = {
  drawGauge: drawPlant,
  drawCharging(raster, percent, progress) {
    drawPlant(raster, percent);
    drawRain(raster, CHARGING_RAIN_COLUMNS[raster.size], progress);
  },
  drawPlugIn(raster, percent, progress) {
    drawPlant(raster, percent * clamp(progress * 1.6 - 0.2, 0, 1));
    drawRain(raster, PLUG_IN_RAIN_COLUMNS[raster.size], progress * 4);
  },
  drawDone(raster, percent, progress) {
    drawPlant(raster, interpolateLinear(percent, 100, Math.min(progress * 4, 1)));
    drawSparkles(raster, progress * 4);
  },
};
