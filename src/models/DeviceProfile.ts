import type { MatrixSize } from "./Matrix";

export type PhoneModel = "phone3" | "phone4aPro" | "other";
export type DeviceMode = "full" | "alwaysOn" | "preview";

export interface DeviceProfile {
  model: PhoneModel;
  mode: DeviceMode;
  matrixSize: MatrixSize;
  musicSupported: boolean;
}

const PROFILES: Record<PhoneModel, DeviceProfile> = {
  phone3: { model: "phone3", mode: "full", matrixSize: 25, musicSupported: true },
  phone4aPro: { model: "phone4aPro", mode: "alwaysOn", matrixSize: 13, musicSupported: false },
  other: { model: "other", mode: "preview", matrixSize: 25, musicSupported: true },
};

/** A supported model keeps its matrix size and its toys while the matrix service is unavailable. */
export function createDeviceProfile(model: PhoneModel, isMatrixAvailable: boolean): DeviceProfile {
  return isMatrixAvailable ? PROFILES[model] : { ...PROFILES[model], mode: "preview" };
}
