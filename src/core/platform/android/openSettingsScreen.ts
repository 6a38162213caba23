import { Linking } from "react-native";

import { logError } from "../../logError";

export function openSettingsScreen(intentAction: string): void {
  Linking.sendIntent(intentAction).catch((error: unknown) =>
    logError(`Starting intent "${intentAction}" failed`, error),
  );
}
