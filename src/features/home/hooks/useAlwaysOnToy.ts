import { useAtomValue } from "jotai";

import { lastBindingAtom } from "../../../atoms/collectionAtoms";
import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import type { Toy } from "../../../engine/types";
import { useEnabledToys } from "./useEnabledToys";

/** The one toy that the always-on model shows: the last bound, unless it is now disabled. */
export function useAlwaysOnToy(): Toy | undefined {
  const { mode } = useAtomValue(deviceProfileAtom);
  const lastBinding = useAtomValue(lastBindingAtom);
  const enabledToys = useEnabledToys();
  return mode === "alwaysOn" ? enabledToys.find(({ id }) => id === lastBinding?.toyId) : undefined;
}
