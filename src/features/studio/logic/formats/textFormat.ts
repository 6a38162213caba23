import { DrawingFileError } from "../DrawingFileError";
import type { RawDrawing } from "./types";

const DURATION_MS = 100;

/** Far more than one frame needs. It bounds the time that splitting an unrelated file takes. */
const MAX_TEXT_LENGTH = 65_536;

const FIRST_VALUES_PATTERN = /^-?[\d.]+[\s,;]+-?\d/;
const VALUE_PATTERN = /[^\s,;]+/g;

/** Reads the web editor's `.txt`: the brightness values of one frame, separated by commas. */
export function readTextFormat(text: string): RawDrawing {
  if (text.length > MAX_TEXT_LENGTH || !FIRST_VALUES_PATTERN.test(text)) {
    throw new DrawingFileError(
      "unknownFormat",
      "text is neither a JSON object nor one frame of numbers",
    );
  }
  const values = Array.from(text.matchAll(VALUE_PATTERN), ([token]) => Number(token));
  return { frames: [{ values, durationMs: DURATION_MS }] };
}
