import { createFieldsFormat, createListFormat, createRecordFormat } from "../core/storage/formats";
import { contactAlertSchema, deviceAlertSchema } from "../models/Alert";
import { appSettingsSchema, DEFAULT_APP_SETTINGS } from "../models/AppSettings";
import { customBadgeSchema } from "../models/Badge";
import { lastBindingSchema } from "../models/LastBinding";
import { permissionDenialSchema } from "../models/Permission";
import { DEFAULT_TOY_CONFIGS, toyConfigsSchema } from "../models/ToyConfig";
import { createStoredCollection } from "./storedCollection";

/** The collections that the engine loads at start. */
export const collections = {
  appSettings: createStoredCollection(
    "appSettings",
    createFieldsFormat(appSettingsSchema, DEFAULT_APP_SETTINGS),
  ),
  toyConfigs: createStoredCollection(
    "toyConfigs",
    createFieldsFormat(toyConfigsSchema, DEFAULT_TOY_CONFIGS),
  ),
  customBadges: createStoredCollection("customBadges", createListFormat(customBadgeSchema)),
  contactAlerts: createStoredCollection("contactAlerts", createListFormat(contactAlertSchema)),
  deviceAlerts: createStoredCollection("deviceAlerts", createListFormat(deviceAlertSchema)),
  permissionDenials: createStoredCollection(
    "permissionDenials",
    createListFormat(permissionDenialSchema),
  ),
  lastBinding: createStoredCollection("lastBinding", createRecordFormat(lastBindingSchema)),
};

export const appSettingsAtom = collections.appSettings.valueAtom;
export const toyConfigsAtom = collections.toyConfigs.valueAtom;
export const customBadgesAtom = collections.customBadges.valueAtom;
export const contactAlertsAtom = collections.contactAlerts.valueAtom;
export const deviceAlertsAtom = collections.deviceAlerts.valueAtom;
export const permissionDenialsAtom = collections.permissionDenials.valueAtom;
export const lastBindingAtom = collections.lastBinding.valueAtom;
