import { MATRIX_SIZES, type MatrixSize } from "../../../../models/Matrix";
import { DrawingFileError } from "../DrawingFileError";
import { getFrameSize, MAX_BRIGHTNESS } from "./frameConversion";
import { type JsonObject, readArray, readNumber, readObject } from "./jsonValues";
import type { RawDrawing } from "./types";

const FORMAT_VERSION = 1;
const DEFAULT_DURATION_MS = 120;
const MAX_PALETTE_LEVEL = 4095;
const VARIANT_NAMES: Record<MatrixSize, string> = { 25: "arbok", 13: "bellsprout" };

/** Returns the brightness of each base-36 digit, in both letter cases. */
function readPalette(levels: unknown): Map<string, number> {
  const palette = new Map<string, number>();
  readArray(levels)
    .slice(0, 36)
    .forEach((level, index) => {
      if (typeof level !== "number") return;
      const digit = index.toString(36);
      const brightness = (level * MAX_BRIGHTNESS) / MAX_PALETTE_LEVEL;
      palette.set(digit, brightness).set(digit.toUpperCase(), brightness);
    });
  return palette;
}

function readCells(cells: unknown, palette: Map<string, number>, frameIndex: number): unknown[] {
  const digits = typeof cells === "string" ? cells : "";
  // Rejects an oversized string before it is expanded.
  getFrameSize(digits.length, frameIndex);

  const values: unknown[] = [];
  for (let index = 0; index < digits.length; index++) values.push(palette.get(digits[index]));
  return values;
}

/** Reads the variant of `preferredSize`, or the other one when that has no frames. */
export function readGlyphWorksFormat(root: JsonObject, preferredSize: MatrixSize): RawDrawing {
  const version = readNumber(root.formatVersion, FORMAT_VERSION);
  if (version > FORMAT_VERSION) {
    throw new DrawingFileError(
      "unsupportedVersion",
      `formatVersion is ${version}; expected ${FORMAT_VERSION}`,
    );
  }

  const variants = readObject(root.variants);
  const variantFrames =
    [preferredSize, ...MATRIX_SIZES]
      .map((size) => readArray(readObject(variants[VARIANT_NAMES[size]]).frames))
      .find((candidate) => candidate.length > 0) ?? [];
  const palette = readPalette(root.levels);
  const frames = (root.kind === "static" ? variantFrames.slice(0, 1) : variantFrames)
    .map(readObject)
    .map((frame, frameIndex) => ({
      values: readCells(frame.cells, palette, frameIndex),
      durationMs: readNumber(frame.durationMs, DEFAULT_DURATION_MS),
    }));
  return { frames, meta: root.author ? { author: root.author } : undefined };
}
