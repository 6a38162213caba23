import { createDeviceProfile } from "../../../models/DeviceProfile";
import NativeMatrix from "../native/NativeMatrix";
import NativeToyHost from "../native/NativeToyHost";
import type { MatrixDevice, ToyHost } from "../types/matrix";
import type { AndroidEventQueue } from "./AndroidEventQueue";
import { openSettingsScreen } from "./openSettingsScreen";

export function createMatrixDevice(): MatrixDevice {
  const model = NativeMatrix.getPhoneModel();
  return {
    getPhoneModel: () => model,
    detectProfile: async () => createDeviceProfile(model, await NativeMatrix.detectAvailability()),
    subscribeToProfile(listener) {
      const subscription = NativeMatrix.onAvailability((isAvailable) =>
        listener(createDeviceProfile(model, isAvailable)),
      );
      NativeMatrix.startAvailabilityUpdates();
      return () => subscription.remove();
    },
    showFrames(clip, layer) {
      if (layer.kind === "toy") NativeMatrix.showToyClip(clip, layer.isLive);
      else NativeMatrix.showOverlayClip(clip, layer.endsAtMs);
    },
    clearMatrix: () => NativeMatrix.clearMatrix(),
    setBrightness: (percent) => NativeMatrix.setBrightness(percent),
  };
}

export function createToyHost(eventQueue: AndroidEventQueue): ToyHost {
  return {
    subscribe: (listener) => eventQueue.subscribe("toyHost", listener),
    setToyEnabled: (toyId, isEnabled) => NativeToyHost.setToyEnabled(toyId, isEnabled),
    async openToyPicker(kind) {
      const isAlwaysOn = kind === "alwaysOn";
      const isOpen = await NativeToyHost.openToyPicker(isAlwaysOn);
      return isOpen || NativeToyHost.openToyPicker(!isAlwaysOn);
    },
    openSystemSettings: () => openSettingsScreen("android.settings.SETTINGS"),
  };
}
