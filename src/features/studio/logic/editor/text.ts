import { drawText, measureText } from "../../../../core/matrix/font";
import { FONT_3X5 } from "../../../../core/matrix/font3x5";
import { createRaster, type Point } from "../../../../core/matrix/raster";
import type { MatrixSize } from "../../../../models/Matrix";
import type { Rectangle } from "./types";

const GLYPH_HEIGHT = 5;

type ParsedText =
  | { status: "valid"; text: string }
  | { status: "empty" }
  | { status: "unsupported"; character: string }
  | { status: "tooWide" };

function isSupported(character: string): boolean {
  return Array.from(character.toUpperCase()).every((key) => FONT_3X5.has(key));
}

/** Converts typed `input` to characters of the 3x5 font that fit in one row of the grid. */
export function parseText(input: string, size: MatrixSize): ParsedText {
  const normalizedInput = input.trim().replace(/\s+/g, " ").replace(/[‘’]/g, "'");
  if (normalizedInput === "") return { status: "empty" };

  const character = Array.from(normalizedInput).find((candidate) => !isSupported(candidate));
  if (character !== undefined) return { status: "unsupported", character };

  const text = normalizedInput.toUpperCase();
  return measureText(FONT_3X5, text) > size ? { status: "tooWide" } : { status: "valid", text };
}

/** Returns the cells that `text` occupies when it is `offset` from the centre of the grid. */
export function getTextBounds(size: MatrixSize, text: string, offset: Point): Rectangle {
  const width = measureText(FONT_3X5, text);
  return {
    x: Math.floor((size - width) / 2) + offset.x,
    y: (size - GLYPH_HEIGHT) / 2 + offset.y,
    width,
    height: GLYPH_HEIGHT,
  };
}

export function listTextCells(size: MatrixSize, text: string, offset: Point): Point[] {
  const bounds = getTextBounds(size, text, offset);
  const raster = createRaster(size);
  drawText(raster, FONT_3X5, text, bounds.x, bounds.y);

  const cells: Point[] = [];
  for (let y = bounds.y; y < bounds.y + bounds.height; y++) {
    for (let x = 0; x < size; x++) {
      if (raster.levels[y * size + x] > 0) cells.push({ x, y });
    }
  }
  return cells;
}
