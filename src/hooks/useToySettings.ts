import { useAtom } from "jotai";
import { useCallback } from "react";

import { toyConfigsAtom } from "../atoms/collectionAtoms";
import { patchToySettings, type ToyId, type ToySettings } from "../models/ToyConfig";

/** Returns a toy's settings, and a function that changes and saves some of them. */
export function useToySettings<Id extends ToyId>(
  toyId: Id,
): [ToySettings<Id>, (patch: Partial<ToySettings<Id>>) => void] {
  const [configs, updateConfigs] = useAtom(toyConfigsAtom);
  const updateSettings = useCallback(
    (patch: Partial<ToySettings<Id>>) => {
      updateConfigs((currentConfigs) => patchToySettings(currentConfigs, toyId, patch));
    },
    [toyId, updateConfigs],
  );
  return [configs[toyId].settings, updateSettings];
}
