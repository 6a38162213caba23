import { type JsonObject, readArray, readNumber, readObject } from "./jsonValues";
import type { RawDrawing } from "./types";

const DEFAULT_DURATION_MS = 100;

/** Reads the JSON of Glyph Museum. `v` is ignored, because real files state the wrong device. */
export function readCommunityFormat(root: JsonObject): RawDrawing {
  const frames = readArray(root.frames)
    .map(readObject)
    .map((frame) => ({
      values: readArray(frame.p),
      durationMs: readNumber(frame.d, DEFAULT_DURATION_MS),
    }));
  return { frames, meta: root.meta };
}
