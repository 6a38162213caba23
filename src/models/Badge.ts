import { z } from "zod";

export const MAX_BADGE_TEXT_LENGTH = 24;
export const DEFAULT_BADGE_ICON_ID = "chat";

/** Returns the first code point of `text` that is not A-Z, 0-9 or a space. */
export function findInvalidBadgeCharacter(text: string): string | undefined {
  return /[^A-Z0-9 ]/u.exec(text)?.[0];
}

/** A badge that the user saved. Presets are constants and are not stored. */
export const customBadgeSchema = z.object({
  id: z.string(),
  text: z
    .string()
    .min(1)
    .max(MAX_BADGE_TEXT_LENGTH)
    .refine((text) => findInvalidBadgeCharacter(text) === undefined),
  /** A built-in icon id or a drawing id. */
  iconId: z.string(),
});
export type CustomBadge = z.infer<typeof customBadgeSchema>;
