import { z } from "zod";

export interface ParseResult<Value> {
  value: Value;
  /** False when part of the stored data is missing from `value`. */
  isIntact: boolean;
}

/** How the `data` of a stored envelope becomes a value. `parseData` never throws. */
export interface StorageFormat<Value> {
  emptyValue: Value;
  parseData(data: unknown): ParseResult<Value>;
}

/** One record, or null when there is none. */
export function createRecordFormat<Value>(schema: z.ZodType<Value>): StorageFormat<Value | null> {
  return {
    emptyValue: null,
    parseData(data) {
      const result = schema.safeParse(data);
      return { value: result.data ?? null, isIntact: result.success || data === null };
    },
  };
}

/** A list of records. An invalid record is skipped and the others load. */
export function createListFormat<Item>(itemSchema: z.ZodType<Item>): StorageFormat<Item[]> {
  return {
    emptyValue: [],
    parseData(data) {
      if (!Array.isArray(data)) return { value: [], isIntact: false };

      const results = data.map((item: unknown) => itemSchema.safeParse(item));
      const value = results.filter((result) => result.success).map((result) => result.data);
      return { value, isIntact: value.length === data.length };
    },
  };
}

const unknownFieldsSchema = z.record(z.string(), z.unknown());

/** An object of independent fields. A missing or invalid field gets its default and the others load. */
export function createFieldsFormat<Value extends object>(
  schema: z.ZodObject & z.ZodType<Value>,
  defaults: Value,
): StorageFormat<Value> {
  const partialSchema = schema.partial().strict();
  return {
    emptyValue: defaults,
    parseData(data) {
      const fields = unknownFieldsSchema.safeParse(data);
      if (!fields.success) return { value: defaults, isIntact: false };

      const results = Object.entries(fields.data).map(([name, field]) =>
        partialSchema.safeParse({ [name]: field }),
      );
      return {
        value: results.reduce((value, result) => ({ ...value, ...result.data }), defaults),
        isIntact: results.every((result) => result.success),
      };
    },
  };
}
