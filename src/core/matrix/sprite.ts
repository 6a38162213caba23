import { ZERO_CHAR_CODE } from "../../models/Drawing";
import { type Raster, setPixel } from "./raster";

/** Shades 0-3 are brightness levels 0, 5, 10 and 15. */
export const LEVELS_PER_SHADE = 5;

/** One character per pixel: "." is transparent, "0" is opaque and off, "1"-"3" are shades. */
export interface Sprite {
  width: number;
  height: number;
  rows: readonly string[];
}

function createSprite(rows: readonly string[]): Sprite {
  const width = rows[0].length;
  const rowIndex = rows.findIndex((row) => row.length !== width);
  if (rowIndex >= 0) {
    throw new Error(`Sprite row ${rowIndex} has width ${rows[rowIndex].length}; expected ${width}`);
  }
  return { width, height: rows.length, rows };
}

/** Parses one row per line. Indentation is ignored. */
export function parseSprite(art: string): Sprite {
  return createSprite(art.trim().split(/\s+/));
}

/** Parses sprites of equal height that are drawn side by side, separated by spaces. */
export function parseSpriteSheet(art: string): Sprite[] {
  const lines = art
    .trim()
    .split("\n")
    .map((line) => line.trim().split(/ +/));
  return lines[0].map((_, column) => createSprite(lines.map((line) => line[column] ?? "")));
}

/** `left` and `top` must be integers. `brightness`, 0-1, scales every shade. */
export function drawSprite(
  raster: Raster,
  sprite: Sprite,
  left: number,
  top: number,
  brightness = 1,
): void {
  const levelsPerShade = LEVELS_PER_SHADE * brightness;
  for (let y = 0; y < sprite.height; y++) {
    const row = sprite.rows[y];
    for (let x = 0; x < row.length; x++) {
      // "." precedes "0" in ASCII, so a transparent pixel yields a negative shade.
      const shade = row.charCodeAt(x) - ZERO_CHAR_CODE;
      if (shade >= 0) setPixel(raster, left + x, top + y, shade * levelsPerShade);
    }
  }
}

/** Returns the offset that centres `length` pixels on the raster. */
export function getCenteredOffset(raster: Raster, length: number): number {
  return Math.floor((raster.size - length) / 2);
}

export function drawCenteredSprite(raster: Raster, sprite: Sprite, brightness = 1): void {
  const left = getCenteredOffset(raster, sprite.width);
  const top = getCenteredOffset(raster, sprite.height);
  drawSprite(raster, sprite, left, top, brightness);
}
