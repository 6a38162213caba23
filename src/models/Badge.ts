import { z } from "zod";

export const MAX_BADGE_TEXT_LENGTH = 24;
export const DEFAULT_BADGE_ICON_ID = "chat";

/** A badge that the user saved. Presets are constants and are not stored. */
export const customBadgeSchema = z.object({
  id: z.string(),
  text: z
    .string()
    .max(MAX_BADGE_TEXT_LENGTH)
    .regex(/^[A-Z0-9 ]+$/),
  /** A built-in icon id or a drawing id. */
  iconId: z.string(),
});
export type CustomBadge = z.infer<typeof customBadgeSchema>;
