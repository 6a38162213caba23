// zod copies and checks each element, which for 489 values a frame exceeds the import budget.

export type JsonObject = Partial<Record<string, unknown>>;

/** Returns an empty object for a value of another type. */
export function readObject(value: unknown): JsonObject {
  return typeof value === "object" && value !== null ? (value as JsonObject) : {};
}

/** Returns an empty array for a value of another type. */
export function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function readNumber(value: unknown, defaultValue: number): number {
  return typeof value === "number" ? value : defaultValue;
}
