import {
  detectedProfileAtom,
  hasAccelerometerAtom,
  uses24HourClockAtom,
} from "../atoms/deviceAtoms";
import { refreshPermissionsAtom } from "../atoms/permissionAtoms";
import { isShallowEqual } from "../core/isShallowEqual";
import { logError } from "../core/logError";
import type { DeviceServices } from "../core/platform/types/services";
import { createDeviceProfile, type DeviceProfile } from "../models/DeviceProfile";
import type { Store } from "./types";

function storeProfile(store: Store, profile: DeviceProfile): void {
  if (!isShallowEqual(profile, store.get(detectedProfileAtom))) {
    store.set(detectedProfileAtom, profile);
  }
}

/** Sets the device atoms synchronously. A supported model's matrix is presumed to be available. */
export function initializeDeviceState(store: Store, services: DeviceServices): void {
  storeProfile(store, createDeviceProfile(services.matrix.getPhoneModel(), true));
  services.matrix.subscribeToProfile((profile) => storeProfile(store, profile));
  store.set(hasAccelerometerAtom, services.sensors.hasAccelerometer());
  refreshClockFormat(store, services);
}

export function refreshClockFormat(store: Store, services: DeviceServices): void {
  store.set(uses24HourClockAtom, services.systemInfo.uses24HourClock());
}

export async function refreshProfile(store: Store, services: DeviceServices): Promise<void> {
  storeProfile(store, await services.matrix.detectProfile());
}

export async function refreshPermissions(store: Store): Promise<void> {
  try {
    await store.set(refreshPermissionsAtom);
  } catch (error) {
    logError("Checking permissions failed", error);
  }
}
