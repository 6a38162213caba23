import { type TurboModule, TurboModuleRegistry } from "react-native";

type PairedDevice = {
  address: string;
  label: string;
  category: "audio" | "wearable" | "car" | "other";
};

interface Spec extends TurboModule {
  isBluetoothEnabled(): Promise<boolean>;
  getPairedDevices(): Promise<PairedDevice[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingBluetooth");
