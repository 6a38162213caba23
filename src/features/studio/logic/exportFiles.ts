import type { OutputFile } from "../../../core/platform/types/files";
import { decodeFrame, type StoredDrawing } from "../../../models/Drawing";
import { serializeDrawingFile } from "./drawingFile";
import { createFileName } from "./fileNames";
import { encodeGif } from "./gif/encodeGif";
import type { ProgressReporter } from "./progress";

export function createJsonFile({ name, size, frames, meta }: StoredDrawing): OutputFile {
  return {
    name: createFileName(name, frames.length > 1 ? "_animation_data.json" : "_data.json"),
    mimeType: "application/json",
    content: serializeDrawingFile({ size, frames: frames.map(decodeFrame), meta }),
  };
}

export async function createGifFile(
  { name, size, frames }: StoredDrawing,
  reportProgress: ProgressReporter,
): Promise<OutputFile> {
  return {
    name: createFileName(name, ".gif"),
    mimeType: "image/gif",
    content: await encodeGif(frames.map(decodeFrame), size, reportProgress),
  };
}
