import { z } from "zod";

import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  MAX_BACKUP_BYTE_COUNT,
  type UserData,
} from "../../../models/Backup";
import { BackupError, type BackupErrorCode } from "./BackupError";

const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;

/** The start of the community editor's text export: comma-separated brightness values. */
const DRAWING_TEXT_PATTERN = /^(\d{1,3}\s*,\s*){100}/;

const newerBackupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().gt(BACKUP_VERSION),
});

const drawingJsonSchema = z.union([
  z.object({ frames: z.custom(Array.isArray) }),
  z.object({ format: z.literal("glyph.design") }),
]);

/** `text` must have no unpaired surrogate, which holds for the output of `JSON.stringify`. */
function countUtf8Bytes(text: string): number {
  const nonAsciiText = text.match(NON_ASCII_PATTERN)?.join("") ?? "";
  // Percent-encoding yields three characters per byte.
  return text.length - nonAsciiText.length + encodeURIComponent(nonAsciiText).length / 3;
}

/** Throws instead of returning a file that could not be restored. */
export function serializeBackup(data: UserData, timeMs: number): string {
  const backup = backupSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(timeMs).toISOString(),
    data,
  });
  const text = JSON.stringify(backup);
  if (countUtf8Bytes(text) > MAX_BACKUP_BYTE_COUNT) throw new BackupError("dataTooLarge");
  return text;
}

/** Returns undefined for malformed JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function classifyInvalidFile(text: string, json: unknown): BackupErrorCode {
  if (newerBackupSchema.safeParse(json).success) return "newerVersion";
  if (text.includes(BACKUP_FORMAT)) return "corrupted";

  const isDrawing = drawingJsonSchema.safeParse(json).success || DRAWING_TEXT_PATTERN.test(text);
  return isDrawing ? "drawingFile" : "notBackup";
}

/** Validates every record. Throws a `BackupError` unless the whole file is valid. */
export function parseBackup(fileText: string): Backup {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  const json = parseJson(text);
  const result = backupSchema.safeParse(json);
  if (!result.success) throw new BackupError(classifyInvalidFile(text, json));
  return result.data;
}
