import { lightFormat } from "date-fns/lightFormat";

import { renderStillClip } from "../../../core/matrix/clip";
import { drawText, measureText } from "../../../core/matrix/font";
import { FONT_3X5 } from "../../../core/matrix/font3x5";
import { LED_INDICES } from "../../../core/matrix/mask";
import { getCenter, getPolarPoint, type Point, type Raster } from "../../../core/matrix/raster";
import { drawSprite, getCenteredOffset, parseSpriteSheet } from "../../../core/matrix/sprite";
import type { Coordinates } from "../../../models/Coordinates";
import type { Clip, MatrixSize } from "../../../models/Matrix";
import { isDaylight, sampleDaylight } from "./daylight";
import { getDayFraction } from "./wallClock";

const DAYLIGHT_LEVEL = 9;
const NIGHT_LEVEL = 2;

const [SUN, MOON] = parseSpriteSheet(`
  20202 .320.
  03330 33000
  23332 33102
  03330 23333
  20202 .233.
`);
const MARKER_RADIUS = 2;
const MARKER_ORBIT_RADIUS: Record<MatrixSize, number> = { 25: 9.8, 13: 2.2 };

const TEXT_HEIGHT = 5;
/** Centres the time between the marker and the far side of the ring. */
const TEXT_SHIFT = 2;

interface RingLeds {
  pixelIndices: number[];
  /** The time of day that each LED stands for. Noon is at the top. */
  dayFractions: number[];
}

function listRingLeds(size: MatrixSize): RingLeds {
  const center = getCenter(size);
  const leds: { pixelIndex: number; dayFraction: number }[] = [];
  for (const pixelIndex of LED_INDICES[size]) {
    const deltaX = (pixelIndex % size) - center.x;
    const deltaY = Math.floor(pixelIndex / size) - center.y;
    if (Math.hypot(deltaX, deltaY) <= size / 2 - 1) continue;

    leds.push({ pixelIndex, dayFraction: (0.5 + Math.atan2(deltaX, -deltaY) / (2 * Math.PI)) % 1 });
  }
  leds.sort((first, second) => first.dayFraction - second.dayFraction);
  return {
    pixelIndices: leds.map((led) => led.pixelIndex),
    dayFractions: leds.map((led) => led.dayFraction),
  };
}

const RING_LEDS: Record<MatrixSize, RingLeds> = { 25: listRingLeds(25), 13: listRingLeds(13) };

function drawDaylight(raster: Raster, timeMs: number, location: Coordinates): void {
  const { pixelIndices, dayFractions } = RING_LEDS[raster.size];
  const samples = sampleDaylight(timeMs, location, dayFractions);
  for (let index = 0; index < samples.length; index++) {
    raster.levels[pixelIndices[index]] = samples[index] ? DAYLIGHT_LEVEL : NIGHT_LEVEL;
  }
}

function getMarkerCenter(size: MatrixSize, timeMs: number): Point {
  const { x, y } = getPolarPoint(size, getDayFraction(timeMs) - 0.5, MARKER_ORBIT_RADIUS[size]);
  return { x: Math.round(x), y: Math.round(y) };
}

function drawTime(raster: Raster, text: string, marker: Point): void {
  const center = getCenter(raster.size);
  const isBesideMarker = Math.abs(marker.y - center.y) <= MARKER_RADIUS + TEXT_HEIGHT / 2 + 1;
  const shift = isBesideMarker ? Math.sign(center.x - marker.x) * TEXT_SHIFT : 0;
  const left = getCenteredOffset(raster, measureText(FONT_3X5, text)) + shift;
  drawText(raster, FONT_3X5, text, left, getCenteredOffset(raster, TEXT_HEIGHT));
}

interface DayRing {
  size: MatrixSize;
  timeMs: number;
  location: Coordinates;
  uses24HourClock: boolean;
}

export function renderDayRing({ size, timeMs, location, uses24HourClock }: DayRing): Clip {
  return renderStillClip(size, (raster) => {
    drawDaylight(raster, timeMs, location);

    const marker = getMarkerCenter(size, timeMs);
    const sprite = isDaylight(timeMs, location) ? SUN : MOON;
    drawSprite(raster, sprite, marker.x - MARKER_RADIUS, marker.y - MARKER_RADIUS);

    if (size === 25) {
      drawTime(raster, lightFormat(timeMs, uses24HourClock ? "HH:mm" : "h:mm"), marker);
    }
  });
}
