import { atom } from "jotai/vanilla";

import { createDeviceProfile } from "../models/DeviceProfile";
import { appSettingsAtom } from "./collectionAtoms";

export const detectedProfileAtom = atom(createDeviceProfile("other", false));

const previewMatrixSizeAtom = atom((get) => get(appSettingsAtom).previewMatrixSize);

/** The detected profile, with the user's preview size on a model that has no matrix. */
export const deviceProfileAtom = atom((get) => {
  const profile = get(detectedProfileAtom);
  return profile.model === "other"
    ? { ...profile, matrixSize: get(previewMatrixSizeAtom) }
    : profile;
});

export const matrixSizeAtom = atom((get) => get(deviceProfileAtom).matrixSize);

export const isAppVisibleAtom = atom(false);
export const uses24HourClockAtom = atom(true);
export const hasAccelerometerAtom = atom(true);
