import { useAtomValue } from "jotai";

import { sharedContextAtom } from "../../../engine/sharedContextAtom";
import { isToyEnabled } from "../../../engine/toyAvailability";
import type { Toy } from "../../../engine/types";
import { useEngine } from "../../../hooks/useEngine";

export function useEnabledToys(): Toy[] {
  const context = useAtomValue(sharedContextAtom);
  return useEngine().toys.filter((toy) => isToyEnabled(toy, context));
}
