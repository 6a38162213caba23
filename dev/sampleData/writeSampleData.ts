import { collections } from "../../src/atoms/collectionAtoms";
import { getDrawingKey } from "../../src/atoms/drawingAtoms";
import type { KeyValueStorage } from "../../src/core/platform/types/services";
import { Database } from "../../src/core/storage/Database";
import type { ContactAlert, DeviceAlert } from "../../src/models/Alert";
import type { CustomBadge } from "../../src/models/Badge";
import { DEFAULT_TOY_CONFIGS, patchToySettings, type ToyConfigs } from "../../src/models/ToyConfig";
import { SAMPLE_CONTACTS } from "./contacts";
import { SAMPLE_DEVICES } from "./devices";
import { SAMPLE_DRAWINGS } from "./drawings";

const ALERT_SETTINGS: Partial<Record<string, Pick<ContactAlert, "animationId" | "reminderMin">>> = {
  home: { animationId: "heart", reminderMin: 5 },
  office: { animationId: "bell", reminderMin: 0 },
  school: { animationId: "rocket", reminderMin: 15 },
};

const CONTACT_ALERTS = SAMPLE_CONTACTS.flatMap((contact): ContactAlert[] => {
  const settings = ALERT_SETTINGS[contact.contactKey];
  return settings ? [{ id: `sample-${contact.contactKey}`, ...contact, ...settings }] : [];
});

const DEVICE_ALERTS: DeviceAlert[] = [
  {
    id: "sample-earbuds",
    bluetoothAddress: SAMPLE_DEVICES[0].address,
    label: SAMPLE_DEVICES[0].label,
    animationId: "headphones",
  },
];

const CUSTOM_BADGES: CustomBadge[] = [{ id: "sample-greeting", text: "SAY HELLO", iconId: "chat" }];

function createToyConfigs(): ToyConfigs {
  const configs = patchToySettings(DEFAULT_TOY_CONFIGS, "clock", {
    style: "dayRing",
    manualLocation: { lat: 51.51, lon: -0.13 },
  });
  return patchToySettings(configs, "canvas", {
    drawingIds: SAMPLE_DRAWINGS.slice(0, 3).map((drawing) => drawing.id),
  });
}

/** Writes the data of a phone that has been in use. Call it before the engine starts. */
export function writeSampleData(storage: KeyValueStorage): Promise<void> {
  return new Database(storage).writeValues({
    ...Object.fromEntries(SAMPLE_DRAWINGS.map((drawing) => [getDrawingKey(drawing.id), drawing])),
    [collections.toyConfigs.key]: createToyConfigs(),
    [collections.customBadges.key]: CUSTOM_BADGES,
    [collections.contactAlerts.key]: CONTACT_ALERTS,
    [collections.deviceAlerts.key]: DEVICE_ALERTS,
  });
}
