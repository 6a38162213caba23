import { z } from "zod";

export const PERMISSION_NAMES = [
  "location",
  "microphone",
  "contacts",
  "phoneState",
  "callLog",
  "bluetooth",
  "exactAlarm",
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** Android reports the caller's number only to an app that may also read the call log. */
export const CONTACT_ALERT_PERMISSIONS = ["contacts", "phoneState", "callLog"] as const;

/** After "blocked" the system no longer shows its dialog, so only its settings can grant. */
export type PermissionRequestResult = "granted" | "denied" | "blocked";
export type PermissionStatus = PermissionRequestResult | "notRequested";
export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** Android reports a denial only as the result of a request, so the app stores that result. */
export const permissionDenialSchema = z.object({
  name: z.enum(PERMISSION_NAMES),
  result: z.enum(["denied", "blocked"]),
});

export function isPermissionRefused(status: PermissionStatus): boolean {
  return status === "denied" || status === "blocked";
}
