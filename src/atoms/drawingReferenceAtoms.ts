import { atom } from "jotai/vanilla";

import { DEFAULT_CONTACT_ANIMATION_ID, DEFAULT_DEVICE_ANIMATION_ID } from "../models/Alert";
import { DEFAULT_BADGE_ICON_ID } from "../models/Badge";
import { isDrawingId } from "../models/Drawing";
import { patchToySettings, type ToyConfigs } from "../models/ToyConfig";
import {
  contactAlertsAtom,
  customBadgesAtom,
  deviceAlertsAtom,
  toyConfigsAtom,
} from "./collectionAtoms";

export interface DrawingReference {
  drawingId: string;
  owner: "canvas" | "charge" | "badge" | "contactAlert" | "deviceAlert";
  /** The badge text, contact name or device name. */
  ownerLabel?: string;
}

/** Every use of a drawing by a toy, a badge or an alert. */
export const drawingReferencesAtom = atom((get) => {
  const references: DrawingReference[] = [];
  const addReference = (
    owner: DrawingReference["owner"],
    id: string | null,
    ownerLabel?: string,
  ) => {
    if (id !== null && isDrawingId(id)) references.push({ drawingId: id, owner, ownerLabel });
  };

  const { canvas, charge } = get(toyConfigsAtom);
  for (const drawingId of canvas.settings.drawingIds) addReference("canvas", drawingId);
  addReference("charge", charge.settings.plugInAnimationId);
  for (const badge of get(customBadgesAtom)) addReference("badge", badge.iconId, badge.text);
  for (const alert of get(contactAlertsAtom)) {
    addReference("contactAlert", alert.animationId, alert.displayLabel);
  }
  for (const alert of get(deviceAlertsAtom)) {
    addReference("deviceAlert", alert.animationId, alert.label);
  }
  return references;
});

function clearToyReferences(configs: ToyConfigs, drawingId: string): ToyConfigs {
  const drawingIds = configs.canvas.settings.drawingIds.filter((id) => id !== drawingId);
  const nextConfigs = patchToySettings(configs, "canvas", { drawingIds });
  return configs.charge.settings.plugInAnimationId === drawingId
    ? patchToySettings(nextConfigs, "charge", { plugInAnimationId: null })
    : nextConfigs;
}

/** Resets every use of the drawing to its default. Resolves to true when all of them are saved. */
export const clearDrawingReferencesAtom = atom(null, async (_get, set, drawingId: string) => {
  const resetField = <Item>(items: Item[], field: keyof Item, defaultId: string) =>
    items.map((item) => (item[field] === drawingId ? { ...item, [field]: defaultId } : item));

  const results = await Promise.all([
    set(toyConfigsAtom, (configs) => clearToyReferences(configs, drawingId)),
    set(customBadgesAtom, (badges) => resetField(badges, "iconId", DEFAULT_BADGE_ICON_ID)),
    set(contactAlertsAtom, (alerts) =>
      resetField(alerts, "animationId", DEFAULT_CONTACT_ANIMATION_ID),
    ),
    set(deviceAlertsAtom, (alerts) =>
      resetField(alerts, "animationId", DEFAULT_DEVICE_ANIMATION_ID),
    ),
  ]);
  return results.every(Boolean);
});
