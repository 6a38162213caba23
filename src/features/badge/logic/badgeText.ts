import { findInvalidBadgeCharacter, MAX_BADGE_TEXT_LENGTH } from "../../../models/Badge";

type BadgeTextError =
  | { code: "empty" }
  | { code: "invalidCharacter"; character: string }
  | { code: "tooLong"; excessCount: number };

/** Collapses white space and upper-cases a-z only, since `toUpperCase` would turn "ß" into "SS". */
export function normalizeBadgeText(input: string): string {
  return input
    .normalize()
    .replace(/[\s\u200b]+/g, " ")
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
