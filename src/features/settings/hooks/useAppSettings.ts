import { useAtom } from "jotai";

import { appSettingsAtom } from "../../../atoms/collectionAtoms";
import type { AppSettings } from "../../../models/AppSettings";

/** Returns the app's settings, and a function that changes and saves some of them. */
export function useAppSettings(): [AppSettings, (patch: Partial<AppSettings>) => void] {
  const [settings, updateSettings] = useAtom(appSettingsAtom);
  return [settings, (patch) => updateSettings((current) => ({ ...current, ...patch }))];
}
