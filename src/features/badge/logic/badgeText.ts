import { findInvalidBadgeCharacter, MAX_BADGE_TEXT_LENGTH } from "../../../models/Badge";

export type BadgeTextError =
  | { code: "empty" }
  | { code: "invalidCharacter"; character: string }
  | { code: "tooLong"; excessCount: number };

/** Soft hyphens, zero-width characters and direction marks, which an error message cannot show. */
const INVISIBLE_CHARACTERS_PATTERN = /[\ufe0f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Collapses white space and upper-cases a-z only, since `toUpperCase` would turn "ß" into "SS". */
export function normalizeBadgeText(input: string): string {
  return input
    .normalize()
    .replace(INVISIBLE_CHARACTERS_PATTERN, "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

/** `text` must be normalised. */
export function findBadgeTextError(text: string): BadgeTextError | null {
  const character = findInvalidBadgeCharacter(text);
  const excessCount = text.length - MAX_BADGE_TEXT_LENGTH;
  if (character !== undefined) return { code: "invalidCharacter", character };
  if (excessCount > 0) return { code: "tooLong", excessCount };
  return text === "" ? { code: "empty" } : null;
}
