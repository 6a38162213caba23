import { serializeBackup } from "../../src/features/settings/logic/backupFile";
import type { ContactAlert, DeviceAlert } from "../../src/models/Alert";
import type { UserData } from "../../src/models/Backup";
import type { CustomBadge } from "../../src/models/Badge";
import { DEFAULT_TOY_CONFIGS, patchToySettings } from "../../src/models/ToyConfig";
import { createDrawing } from "./drawings";
import { START_TIME_MS } from "./time";

export const DRAWING = createDrawing({ id: "0b0e8a52-6f1c-4a37-9d55-1c2f3a4b5c6d", name: "Sun" });

export const BADGE: CustomBadge = { id: "badge-1", text: "AT LUNCH", iconId: DRAWING.id };

export const CONTACT_ALERT: ContactAlert = {
  id: "contact-alert-1",
  contactKey: "amara",
  displayLabel: "Amara Okafor",
  phoneNumbers: ["+44 7700 900101"],
  animationId: DRAWING.id,
  reminderMin: 5,
};

export const DEVICE_ALERT: DeviceAlert = {
  id: "device-alert-1",
  bluetoothAddress: "02:00:00:00:00:01",
  label: "Earbuds",
  animationId: DRAWING.id,
};

export const EMPTY_USER_DATA: UserData = {
  toyConfigs: DEFAULT_TOY_CONFIGS,
  customBadges: [],
  contactAlerts: [],
  deviceAlerts: [],
  drawings: [],
};

/** One record of each kind. Every record that can refer to a drawing refers to `DRAWING`. */
export const FILLED_USER_DATA: UserData = {
  toyConfigs: patchToySettings(
    patchToySettings(DEFAULT_TOY_CONFIGS, "canvas", { drawingIds: [DRAWING.id] }),
    "charge",
    { doneLevel: 95, plugInAnimationId: DRAWING.id },
  ),
  customBadges: [BADGE],
  contactAlerts: [CONTACT_ALERT],
  deviceAlerts: [DEVICE_ALERT],
  drawings: [DRAWING],
};

export function createBackupText(overrides: Partial<UserData> = {}) {
  return serializeBackup({ ...FILLED_USER_DATA, ...overrides }, START_TIME_MS);
}
