import { type TurboModule, TurboModuleRegistry } from "react-native";

type Contact = { contactKey: string; displayLabel: string; phoneNumbers: string[] };

interface Spec extends TurboModule {
  getContacts(): Promise<Contact[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("DotlingContacts");
