import { millisecondsInDay } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";

import { renderStillClip } from "../../../core/matrix/clip";
import { drawText, measureText } from "../../../core/matrix/font";
import { FONT_3X5 } from "../../../core/matrix/font3x5";
import type { Raster } from "../../../core/matrix/raster";
import { drawSprite, getCenteredOffset, parseSpriteSheet } from "../../../core/matrix/sprite";
import type { Coordinates } from "../../../models/Coordinates";
import type { Clip, MatrixSize } from "../../../models/Matrix";
import { isDaylight } from "./daylight";
import { drawRimDot, RIM_LEDS } from "./rim";
import { getDayFraction, getTimeOfDayMs } from "./wallClock";

const DAYLIGHT_LEVEL = 7;
const NIGHT_LEVEL = 2;
/** Noon is at the top of the ring. */
const TOP_DAY_FRACTION = 0.5;

const [SUN, MOON] = parseSpriteSheet(`
  ...2... ..233..
  .2...2. .332...
  ..333.. 233...3
  2.333.2 3331.23
  ..333.. 2333332
  .2...2. .33333.
  ...2... ..232..
`);

/** In pixels. Size 13 has no room for the time. */
const LAYOUTS: Record<MatrixSize, { markerTop: number; timeTop?: number }> = {
  25: { markerTop: 4, timeTop: 12 },
  13: { markerTop: 3 },
};

interface DayRing {
  size: MatrixSize;
  timeMs: number;
  location: Coordinates;
  uses24HourClock: boolean;
}

let cachedRing: { cacheKey: string; levels: Uint8Array } | null = null;

/** Times are relative to local noon, because a DST change falls in the night before it. */
function renderRingLevels({ size, location }: DayRing, noonMs: number): Uint8Array {
  const levels = new Uint8Array(size * size);
  for (const { x, y, turnFraction } of RIM_LEDS[size]) {
    const ledTimeMs = noonMs + turnFraction * millisecondsInDay;
    levels[y * size + x] = isDaylight(ledTimeMs, location) ? DAYLIGHT_LEVEL : NIGHT_LEVEL;
  }
  return levels;
}

/** A solar position per LED is most of a frame's cost, so the ring is cached for the local day. */
function getRingLevels(ring: DayRing): Uint8Array {
  const { size, timeMs, location } = ring;
  const noonMs = getTimeOfDayMs(timeMs, TOP_DAY_FRACTION);
  const cacheKey = [size, location.lat, location.lon, noonMs].join();
  if (cachedRing?.cacheKey !== cacheKey) {
    cachedRing = { cacheKey, levels: renderRingLevels(ring, noonMs) };
  }
  return cachedRing.levels;
}

function drawMarker(raster: Raster, { size, timeMs, location }: DayRing): void {
  const sprite = isDaylight(timeMs, location) ? SUN : MOON;
  drawSprite(raster, sprite, getCenteredOffset(raster, sprite.width), LAYOUTS[size].markerTop);
}

function drawTime(raster: Raster, { size, timeMs, uses24HourClock }: DayRing): void {
  const { timeTop } = LAYOUTS[size];
  if (timeTop === undefined) return;

  const text = lightFormat(timeMs, uses24HourClock ? "HH:mm" : "h:mm");
  drawText(raster, FONT_3X5, text, getCenteredOffset(raster, measureText(FONT_3X5, text)), timeTop);
}

/** The ring with a dot at `timeMs`, around the sun or moon and the time. */
export function renderDayRing(ring: DayRing): Clip {
  return renderStillClip(ring.size, (raster) => {
    raster.levels.set(getRingLevels(ring));
    drawRimDot(raster, getDayFraction(ring.timeMs) - TOP_DAY_FRACTION);
    drawMarker(raster, ring);
    drawTime(raster, ring);
  });
}
