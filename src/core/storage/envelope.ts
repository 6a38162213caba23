import { z } from "zod";

import type { ParseResult, StorageFormat } from "./formats";

const STORAGE_VERSION = 1;

/** Android stores, but cannot read back, a value over about 2 MB. A character takes up to 3 bytes. */
const MAX_TEXT_LENGTH = 600_000;

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

export function serializeEnvelope(data: unknown): string {
  const text = JSON.stringify({ version: STORAGE_VERSION, data });
  if (text.length > MAX_TEXT_LENGTH) {
    throw new RangeError(
      `data serializes to ${text.length} characters; the limit is ${MAX_TEXT_LENGTH}`,
    );
  }
  return text;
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
