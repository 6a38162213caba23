import { atom } from "jotai/vanilla";

import { isDrawingId } from "../models/Drawing";
import {
  clearBadgeReferences,
  clearContactAlertReferences,
  clearDeviceAlertReferences,
  clearToyReferences,
} from "../models/drawingReferences";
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

/** Resets every use of the drawing to its default. Resolves to true when all of them are saved. */
export const clearDrawingReferencesAtom = atom(null, async (_get, set, drawingId: string) => {
  const shouldClear = (id: string) => id === drawingId;
  const results = await Promise.all([
    set(toyConfigsAtom, (configs) => clearToyReferences(configs, shouldClear)),
    set(customBadgesAtom, (badges) => clearBadgeReferences(badges, shouldClear)),
    set(contactAlertsAtom, (alerts) => clearContactAlertReferences(alerts, shouldClear)),
    set(deviceAlertsAtom, (alerts) => clearDeviceAlertReferences(alerts, shouldClear)),
  ]);
  return results.every(Boolean);
});
