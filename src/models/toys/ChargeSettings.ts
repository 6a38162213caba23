import { z } from "zod";

export const CHARGE_STYLES = ["sprout", "buddy", "number", "moon"] as const;
export type ChargeStyle = (typeof CHARGE_STYLES)[number];

export const MIN_DONE_LEVEL = 50;
export const MAX_DONE_LEVEL = 100;

export const chargeSettingsSchema = z.object({
  style: z.enum(CHARGE_STYLES),
  doneLevel: z.int().min(MIN_DONE_LEVEL).max(MAX_DONE_LEVEL),
  /** A built-in animation id or a drawing id; null selects the style's own animation. */
  plugInAnimationId: z.string().nullable(),
});
export type ChargeSettings = z.infer<typeof chargeSettingsSchema>;

export const DEFAULT_CHARGE_SETTINGS: ChargeSettings = {
  style: "sprout",
  doneLevel: 80,
  plugInAnimationId: null,
};
