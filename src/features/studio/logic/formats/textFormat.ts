import { DrawingFileError } from "../DrawingFileError";
import type { RawDrawing } from "./types";

const DURATION_MS = 100;

/** Far more than one frame needs. It bounds the time that splitting an unrelated file takes. */
const MAX_TEXT_LENGTH = 65_536;

/** Includes the separators and the quotation marks that a spreadsheet writes. */
const SEPARATOR_PATTERN = /[\s,;"]+/;

/** Reads the web editor's `.txt`: the brightness values of one frame, separated by commas. */
export function readTextFormat(text: string): RawDrawing {
  if (text.length > MAX_TEXT_LENGTH) {
    const message = `text has ${text.length} characters; expected at most ${MAX_TEXT_LENGTH}`;
    throw new DrawingFileError("unknownFormat", message);
  }

  const values = text.split(SEPARATOR_PATTERN).filter(Boolean).map(Number);
  if (values.filter(Number.isNaN).length >= values.length / 2) {
    throw new DrawingFileError("unknownFormat", "text is neither a JSON object nor mostly numbers");
  }
  return { frames: [{ values, durationMs: DURATION_MS }] };
}
