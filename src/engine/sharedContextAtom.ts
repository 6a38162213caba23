import { atom } from "jotai/vanilla";

import {
  contactAlertsAtom,
  customBadgesAtom,
  deviceAlertsAtom,
  toyConfigsAtom,
} from "../atoms/collectionAtoms";
import {
  deviceProfileAtom,
  hasAccelerometerAtom,
  isAppVisibleAtom,
  matrixSizeAtom,
  uses24HourClockAtom,
} from "../atoms/deviceAtoms";
import { loadedDrawingsAtom } from "../atoms/drawingAtoms";
import { permissionStatusesAtom } from "../atoms/permissionAtoms";
import type { SharedContext } from "./types";

export const sharedContextAtom = atom<SharedContext>((get) => ({
  toyConfigs: get(toyConfigsAtom),
  customBadges: get(customBadgesAtom),
  contactAlerts: get(contactAlertsAtom),
  deviceAlerts: get(deviceAlertsAtom),
  drawings: get(loadedDrawingsAtom),
  permissions: get(permissionStatusesAtom),
  profile: get(deviceProfileAtom),
  matrixSize: get(matrixSizeAtom),
  isAppVisible: get(isAppVisibleAtom),
  uses24HourClock: get(uses24HourClockAtom),
  hasAccelerometer: get(hasAccelerometerAtom),
}));
