import { v4 as createUuid } from "uuid";

import type { ContactAlert, DeviceAlert } from "../../../models/Alert";
import type { UserData } from "../../../models/Backup";
import type { CustomBadge } from "../../../models/Badge";
import { isDrawingId } from "../../../models/Drawing";
import {
  clearBadgeReferences,
  clearContactAlertReferences,
  clearDeviceAlertReferences,
  clearToyReferences,
} from "../../../models/drawingReferences";
import { normalizePhoneNumber } from "../../../models/phoneNumber";
import { selectNewDrawings } from "./selectNewDrawings";

export interface RestorePlan {
  /** The records to add to each list, and the toy configs that replace the current ones. */
  changes: UserData;
  /** How many of the added drawings are other versions of drawings on the phone. */
  copyCount: number;
}

function collectIds(records: { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

/** A badge that was edited since the backup retains its id, so the backup's version gets a new one. */
function selectNewBadges(currentBadges: CustomBadge[], backupBadges: CustomBadge[]): CustomBadge[] {
  const getContentKey = ({ text, iconId }: CustomBadge) => `${text}/${iconId}`;
  const contentKeys = new Set(currentBadges.map(getContentKey));
  const ids = collectIds(currentBadges);
  return backupBadges
    .filter((badge) => !contentKeys.has(getContentKey(badge)))
    .map((badge) => (ids.has(badge.id) ? { ...badge, id: createUuid() } : badge));
}

/**
 * `contactKey` differs between phones, so contacts are compared by number. One common number is
 * sufficient only under the same name, because two people can share a landline.
 */
function selectNewContactAlerts(
  currentAlerts: ContactAlert[],
  backupAlerts: ContactAlert[],
): ContactAlert[] {
  const getNumbers = (alert: ContactAlert) => alert.phoneNumbers.map(normalizePhoneNumber);
  const getNamedNumbers = (alert: ContactAlert) =>
    getNumbers(alert).map((phoneNumber) => `${phoneNumber}/${alert.displayLabel}`);
  const ids = collectIds(currentAlerts);
  const numbers = new Set(currentAlerts.flatMap(getNumbers));
  const namedNumbers = new Set(currentAlerts.flatMap(getNamedNumbers));

  const hasEveryNumber = (alert: ContactAlert) =>
    alert.phoneNumbers.length > 0 &&
    getNumbers(alert).every((phoneNumber) => numbers.has(phoneNumber));
  const isPresent = (alert: ContactAlert) =>
    ids.has(alert.id) ||
    hasEveryNumber(alert) ||
    getNamedNumbers(alert).some((namedNumber) => namedNumbers.has(namedNumber));
  return backupAlerts.filter((alert) => !isPresent(alert));
}

function selectNewDeviceAlerts(
  currentAlerts: DeviceAlert[],
  backupAlerts: DeviceAlert[],
): DeviceAlert[] {
  const ids = collectIds(currentAlerts);
  const addresses = new Set(currentAlerts.map((alert) => alert.bluetoothAddress));
  return backupAlerts.filter(
    (alert) => !ids.has(alert.id) && !addresses.has(alert.bluetoothAddress),
  );
}

/** Every current drawing, badge and alert stays as it is; the plan only adds to them. */
export function planRestore(current: UserData, backup: UserData, copySuffix: string): RestorePlan {
  const { drawings, copyCount } = selectNewDrawings(current.drawings, backup.drawings, copySuffix);
  const drawingIds = collectIds([...current.drawings, ...drawings]);
  const isDangling = (id: string) => !drawingIds.has(id) && isDrawingId(id);

  const backupBadges = clearBadgeReferences(backup.customBadges, isDangling);
  const contactAlerts = selectNewContactAlerts(current.contactAlerts, backup.contactAlerts);
  const deviceAlerts = selectNewDeviceAlerts(current.deviceAlerts, backup.deviceAlerts);

  return {
    changes: {
      toyConfigs: clearToyReferences(backup.toyConfigs, isDangling),
      customBadges: selectNewBadges(current.customBadges, backupBadges),
      contactAlerts: clearContactAlertReferences(contactAlerts, isDangling),
      deviceAlerts: clearDeviceAlertReferences(deviceAlerts, isDangling),
      drawings,
    },
    copyCount,
  };
}
