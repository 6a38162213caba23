import type { ToyPickerKind } from "../../src/core/platform/types/matrix";
import type { PermissionName, PermissionRequestResult } from "../../src/models/Permission";
import type { ToyId } from "../../src/models/ToyConfig";

export type SettingsPage = "system" | "app" | "bluetooth";

/** The system UI that the app can open. The preview shows dialogs; tests script the answers. */
export interface SystemScreens {
  showPermissionDialog(name: PermissionName): Promise<PermissionRequestResult>;
  /** Resolves to the toy that the user selects, or null. */
  showToyPicker(kind: ToyPickerKind, toyIds: ToyId[]): Promise<ToyId | null>;
  showSettings(page: SettingsPage): void;
}

/** Records what was opened and answers at once. */
export class ScriptedSystemScreens implements SystemScreens {
  /** The answer to each permission request. The default is "granted". */
  permissionAnswers: Partial<Record<PermissionName, PermissionRequestResult>> = {};
  readonly requestedPermissions: PermissionName[] = [];
  readonly openedToyPickers: ToyPickerKind[] = [];
  readonly openedSettings: SettingsPage[] = [];

  async showPermissionDialog(name: PermissionName): Promise<PermissionRequestResult> {
    this.requestedPermissions.push(name);
    return this.permissionAnswers[name] ?? "granted";
  }

  async showToyPicker(kind: ToyPickerKind): Promise<null> {
    this.openedToyPickers.push(kind);
    return null;
  }

  showSettings(page: SettingsPage): void {
    this.openedSettings.push(page);
  }
}
