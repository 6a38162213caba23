import type { InputFile } from "../../../core/platform/types/files";
import type { DeviceServices } from "../../../core/platform/types/services";
import type { MatrixSize } from "../../../models/Matrix";
import { type DrawingFile, parseDrawingFile } from "./drawingFile";
import { checkLimit, DrawingFileError } from "./DrawingFileError";
import { type ParsedGif, parseGif } from "./gif/parseGif";
import { MAX_IMAGE_SIDE_LENGTH } from "./image/resampleImage";
import type { ImageFrame } from "./image/types";
import { BYTES_PER_MEBIBYTE, MAX_FILE_SIZES } from "./importLimits";

export type ImportSource =
  | ({ type: "drawing" } & DrawingFile)
  | ({ type: "gif" } & ParsedGif)
  | { type: "still"; frames: ImageFrame[] };

const HEADER_BYTE_COUNT = 12;
const STILL_DURATION_MS = 100;

/** Matched against the header, with one character per byte. */
const FILE_SIGNATURES: { type: ImportSource["type"]; pattern: RegExp }[] = [
  { type: "gif", pattern: /^GIF8/ },
  { type: "still", pattern: /^\x89PNG/ },
  { type: "still", pattern: /^\xFF\xD8\xFF/ }, // JPEG
  { type: "still", pattern: /^RIFF[\s\S]{4}WEBP/ },
  // An optional byte-order mark, then JSON, a number (which may be quoted) or only white space.
  { type: "drawing", pattern: /^(\xEF\xBB\xBF)?\s*([{"\d-]|$)/ },
];

function detectFileType(header: Uint8Array): ImportSource["type"] {
  const headerText = String.fromCharCode(...header);
  const signature = FILE_SIGNATURES.find(({ pattern }) => pattern.test(headerText));
  if (!signature) throw new DrawingFileError("unknownFormat", "header has no known signature");
  return signature.type;
}

/** Identifies a file by its first bytes, checks its size, and only then reads it. */
export async function readImportSource(
  { files, imageDecoder }: Pick<DeviceServices, "files" | "imageDecoder">,
  file: InputFile,
  preferredSize: MatrixSize,
): Promise<ImportSource> {
  const type = detectFileType(await files.readBytes(file, HEADER_BYTE_COUNT));
  checkLimit("fileTooLarge", file.byteCount / BYTES_PER_MEBIBYTE, MAX_FILE_SIZES[type], "MiB");

  if (type === "drawing") {
    return { type, ...parseDrawingFile(await files.readText(file), preferredSize) };
  }
  if (type === "gif") return { type, ...parseGif(await files.readBytes(file, file.byteCount)) };

  try {
    const image = await imageDecoder.decodeImage(file, MAX_IMAGE_SIDE_LENGTH);
    return { type, frames: [{ image, durationMs: STILL_DURATION_MS }] };
  } catch (error) {
    throw new DrawingFileError("invalidImage", `decodeImage failed: ${String(error)}`);
  }
}
