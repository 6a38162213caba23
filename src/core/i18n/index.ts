import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  // React renders strings as text, so escaping would show entities such as "&amp;" in names.
  interpolation: { escapeValue: false },
});
