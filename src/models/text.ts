import { z } from "zod";

/** Counts code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Cuts `text` to `maxLength` code points, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}

/** A name of 1 to `maxLength` characters after trimming. */
export function createNameSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .refine((name) => countCharacters(name) <= maxLength);
}
