import { type TurboModule, TurboModuleRegistry } from "react-native";

type MissedCall = { phoneNumber: string; startedAtMs: number; isNew: boolean };

interface Spec extends TurboModule {
  getMissedCalls(sinceMs: number): Promise<MissedCall[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingCallLog");
