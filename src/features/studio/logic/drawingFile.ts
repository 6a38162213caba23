import { LED_INDICES } from "../../../core/matrix/mask";
import { BACKUP_FORMAT } from "../../../models/Backup";
import { type DrawingMeta, drawingMetaSchema, type Frame } from "../../../models/Drawing";
import type { MatrixSize } from "../../../models/Matrix";
import { DrawingFileError } from "./DrawingFileError";
import { readCommunityFormat } from "./formats/communityFormat";
import { BRIGHTNESS_PER_SHADE, convertRawFrames } from "./formats/frameConversion";
import { readGlyphWorksFormat } from "./formats/glyphWorksFormat";
import { type JsonObject, readObject } from "./formats/jsonValues";
import { readTextFormat } from "./formats/textFormat";
import type { RawDrawing } from "./formats/types";

export interface DrawingFile {
  size: MatrixSize;
  frames: Frame[];
  meta?: DrawingMeta;
}

/** The community format's `v` field names the device, not a revision. */
const DEVICE_CODES: Record<MatrixSize, number> = { 25: 1, 13: 4 };

/** In JSON characters. `meta` is stored with the drawing, and Android cannot read back 2 MB. */
const MAX_META_LENGTH = 16_384;

function parseJsonObject(text: string): JsonObject {
  try {
    return readObject(JSON.parse(text));
  } catch (error) {
    throw new DrawingFileError("invalidJson", `text is not valid JSON: ${String(error)}`);
  }
}

function readRawDrawing(text: string, preferredSize: MatrixSize): RawDrawing {
  if (text === "") throw new DrawingFileError("emptyFile", "text is empty");
  if (!text.startsWith("{")) return readTextFormat(text);

  const root = parseJsonObject(text);
  if (root.format === "glyph.design") return readGlyphWorksFormat(root, preferredSize);
  if (root.format === BACKUP_FORMAT) {
    throw new DrawingFileError("backupFile", `format is "${root.format}"`);
  }
  if (root.frames !== undefined) return readCommunityFormat(root);
  if (typeof root.v === "string") {
    throw new DrawingFileError("lottieFile", "v is a string and frames is absent");
  }
  throw new DrawingFileError("unknownFormat", "The JSON object has no frames and no known format");
}

/** Returns undefined for an invalid or oversized value. */
function readMeta(value: unknown): DrawingMeta | undefined {
  try {
    const meta = drawingMetaSchema.parse(value);
    return JSON.stringify(meta).length <= MAX_META_LENGTH ? meta : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Reads community JSON, the web editor's `.txt` or GlyphWorks JSON, with all of the file's frames.
 * `preferredSize` selects between two GlyphWorks variants. Throws only `DrawingFileError`.
 */
export function parseDrawingFile(text: string, preferredSize: MatrixSize = 25): DrawingFile {
  // `trim` also removes a byte-order mark.
  const rawDrawing = readRawDrawing(text.trim(), preferredSize);
  const drawing = convertRawFrames(rawDrawing.frames);
  const meta = readMeta(rawDrawing.meta);
  return meta ? { ...drawing, meta } : drawing;
}

/** Writes community JSON. */
export function serializeDrawingFile({ size, frames, meta }: DrawingFile): string {
  return JSON.stringify({
    v: DEVICE_CODES[size],
    frames: frames.map(({ pixels, durationMs }) => ({
      d: durationMs,
      p: LED_INDICES[size].map((index) => pixels[index] * BRIGHTNESS_PER_SHADE),
    })),
    meta,
  });
}
