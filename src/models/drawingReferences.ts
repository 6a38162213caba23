import {
  type ContactAlert,
  DEFAULT_CONTACT_ANIMATION_ID,
  DEFAULT_DEVICE_ANIMATION_ID,
  type DeviceAlert,
} from "./Alert";
import { type CustomBadge, DEFAULT_BADGE_ICON_ID } from "./Badge";
import { patchToySettings, type ToyConfigs } from "./ToyConfig";

/** Selects the drawing ids whose references are reset to their defaults. */
type IdPredicate = (id: string) => boolean;

// Each function returns its input when nothing matches, so that deleting an unreferenced drawing
// needs no write and succeeds while the storage is full.

export function clearToyReferences(configs: ToyConfigs, shouldClear: IdPredicate): ToyConfigs {
  const { drawingIds } = configs.canvas.settings;
  const nextConfigs = drawingIds.some(shouldClear)
    ? patchToySettings(configs, "canvas", {
        drawingIds: drawingIds.filter((id) => !shouldClear(id)),
      })
    : configs;
  const { plugInAnimationId } = configs.charge.settings;
  return plugInAnimationId !== null && shouldClear(plugInAnimationId)
    ? patchToySettings(nextConfigs, "charge", { plugInAnimationId: null })
    : nextConfigs;
}

function resetIds<Field extends string, Item extends Record<Field, string>>(
  items: Item[],
  field: Field,
  defaultId: string,
  shouldClear: IdPredicate,
): Item[] {
  if (!items.some((item) => shouldClear(item[field]))) return items;
  return items.map((item) => (shouldClear(item[field]) ? { ...item, [field]: defaultId } : item));
}

export function clearBadgeReferences(badges: CustomBadge[], shouldClear: IdPredicate) {
  return resetIds(badges, "iconId", DEFAULT_BADGE_ICON_ID, shouldClear);
}

export function clearContactAlertReferences(alerts: ContactAlert[], shouldClear: IdPredicate) {
  return resetIds(alerts, "animationId", DEFAULT_CONTACT_ANIMATION_ID, shouldClear);
}

export function clearDeviceAlertReferences(alerts: DeviceAlert[], shouldClear: IdPredicate) {
  return resetIds(alerts, "animationId", DEFAULT_DEVICE_ANIMATION_ID, shouldClear);
}
