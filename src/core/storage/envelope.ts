import { z } from "zod";

import type { ParseResult, StorageFormat } from "./formats";

const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

export function serializeEnvelope(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Malformed JSON or an unknown `version` yields the format's empty value, marked as not intact. */
export function parseEnvelope<Value>(
  text: string,
  format: StorageFormat<Value>,
): ParseResult<Value> {
  try {
    return format.parseData(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return { value: format.emptyValue, isIntact: false };
  }
}
