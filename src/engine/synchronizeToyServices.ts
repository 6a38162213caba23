import type { ToyHost } from "../core/platform/types/matrix";
import type { ToyId } from "../models/ToyConfig";
import { sharedContextAtom } from "./sharedContextAtom";
import { isToyEnabled } from "./toyAvailability";
import type { Store, Toy } from "./types";

/** Keeps exactly the enabled toys in the system's toy picker, now and after each change. */
export function synchronizeToyServices(store: Store, toyHost: ToyHost, toys: readonly Toy[]): void {
  const appliedStates = new Map<ToyId, boolean>();

  const applyStates = () => {
    for (const toy of toys) {
      const isEnabled = isToyEnabled(toy, store.get(sharedContextAtom));
      if (appliedStates.get(toy.id) === isEnabled) continue;
      appliedStates.set(toy.id, isEnabled);
      toyHost.setToyEnabled(toy.id, isEnabled);
    }
  };

  store.sub(sharedContextAtom, applyStates);
  applyStates();
}
