import { z } from "zod";

import { contactAlertSchema, deviceAlertSchema } from "./Alert";
import { customBadgeSchema } from "./Badge";
import { storedDrawingSchema } from "./Drawing";
import { toyConfigsSchema } from "./ToyConfig";

export const BACKUP_FORMAT = "dotling.backup";
export const BACKUP_VERSION = 1;

/** The file is held in memory several times over. This fits 2,000 drawings of 24 frames at 25x25. */
export const MAX_BACKUP_MEBIBYTES = 32;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEBIBYTES * 1024 * 1024;

function createUniqueListSchema<Item extends { id: string }>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema)
    .refine((items) => new Set(items.map((item) => item.id)).size === items.length);
}

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  data: z.object({
    toyConfigs: toyConfigsSchema,
    customBadges: createUniqueListSchema(customBadgeSchema),
    contactAlerts: createUniqueListSchema(contactAlertSchema),
    deviceAlerts: createUniqueListSchema(deviceAlertSchema),
    drawings: createUniqueListSchema(storedDrawingSchema),
  }),
});
export type Backup = z.infer<typeof backupSchema>;
export type UserData = Backup["data"];
