import { v4 as createUuid } from "uuid";

import { MAX_DRAWING_NAME_LENGTH, type StoredDrawing } from "../../../models/Drawing";
import { countCharacters, truncateText } from "../../../models/text";

export type DrawingContent = Pick<StoredDrawing, "name" | "size" | "frames" | "meta">;

/** Returns a drawing with a new id, created at `timeMs`. */
export function createDrawingRecord(content: DrawingContent, timeMs: number): StoredDrawing {
  const timestamp = new Date(timeMs).toISOString();
  return { ...content, id: createUuid(), createdAt: timestamp, updatedAt: timestamp };
}

/** Shortens `name`, never `suffix`, to keep the result within the length limit. */
export function appendNameSuffix(name: string, suffix: string): string {
  const maxLength = MAX_DRAWING_NAME_LENGTH - countCharacters(suffix) - 1;
  return `${truncateText(name, maxLength).trim()} ${suffix}`;
}
