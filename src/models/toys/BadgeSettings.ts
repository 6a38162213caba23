import { z } from "zod";

export const badgeSettingsSchema = z.object({
  /** A preset id or the id of a custom badge. */
  selectedBadgeId: z.string(),
});
export type BadgeSettings = z.infer<typeof badgeSettingsSchema>;

export const DEFAULT_BADGE_SETTINGS: BadgeSettings = { selectedBadgeId: "meeting" };
