import { z } from "zod";

export const DEFAULT_CONTACT_ANIMATION_ID = "heart";
export const DEFAULT_DEVICE_ANIMATION_ID = "ripple";

export const REMINDER_INTERVALS_MIN = [0, 5, 15, 30] as const;

export const contactAlertSchema = z.object({
  id: z.string(),
  contactKey: z.string(),
  displayLabel: z.string(),
  phoneNumbers: z.array(z.string()),
  /** A built-in animation id or a drawing id. */
  animationId: z.string(),
  /** 0 disables the missed-call reminder. */
  reminderMin: z.literal(REMINDER_INTERVALS_MIN),
});
export type ContactAlert = z.infer<typeof contactAlertSchema>;

export const deviceAlertSchema = z.object({
  id: z.string(),
  bluetoothAddress: z.string(),
  label: z.string(),
  /** A built-in animation id or a drawing id. */
  animationId: z.string(),
});
export type DeviceAlert = z.infer<typeof deviceAlertSchema>;
