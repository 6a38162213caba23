import { atom } from "jotai/vanilla";

import type { DeviceServices } from "../core/platform/types/services";
import { Database } from "../core/storage/Database";

const injectedServicesAtom = atom<DeviceServices | null>(null);

/** Set once per store, before any other atom is read. */
export const servicesAtom = atom(
  (get) => {
    const services = get(injectedServicesAtom);
    if (!services) throw new Error("servicesAtom was read before it was set");
    return services;
  },
  (_get, set, services: DeviceServices) => set(injectedServicesAtom, services),
);

export const databaseAtom = atom((get) => new Database(get(servicesAtom).storage));
