import type { Raster } from "./raster";
import { drawSprite, parseSpriteSheet, type Sprite } from "./sprite";

export type PixelFont = ReadonlyMap<string, Sprite>;

const GLYPH_SPACING = 1;

/** Each entry pairs a string of characters with the sprite sheet of their glyphs. */
export function parseFont(sheets: [characters: string, art: string][]): PixelFont {
  return new Map(
    sheets.flatMap(([characters, art]) =>
      parseSpriteSheet(art).map((glyph, index) => [characters[index], glyph] as const),
    ),
  );
}

/** Characters that `font` lacks are skipped. */
function getGlyphs(font: PixelFont, text: string): Sprite[] {
  return text.split("").flatMap((character) => font.get(character) ?? []);
}

export function measureText(font: PixelFont, text: string): number {
  const glyphs = getGlyphs(font, text);
  const advance = glyphs.reduce((total, glyph) => total + glyph.width + GLYPH_SPACING, 0);
  return Math.max(advance - GLYPH_SPACING, 0);
}

export function drawText(
  raster: Raster,
  font: PixelFont,
  text: string,
  left: number,
  top: number,
  brightness = 1,
): void {
  let x = left;
  for (const glyph of getGlyphs(font, text)) {
    if (x + glyph.width > 0 && x < raster.size) drawSprite(raster, glyph, x, top, brightness);
    x += glyph.width + GLYPH_SPACING;
  }
}
