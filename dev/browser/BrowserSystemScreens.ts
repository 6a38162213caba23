import type { ToyPickerKind } from "../../src/core/platform/types/matrix";
import type { PermissionName, PermissionRequestResult } from "../../src/models/Permission";
import type { ToyId } from "../../src/models/ToyConfig";
import { Emitter } from "../fakes/Emitter";
import type { SettingsPage, SystemScreens } from "../fakes/SystemScreens";

export type SystemScreen =
  | { type: "permission"; name: PermissionName; resolve: (result: PermissionRequestResult) => void }
  | {
      type: "toyPicker";
      kind: ToyPickerKind;
      toyIds: ToyId[];
      resolve: (toyId: ToyId | null) => void;
    }
  | { type: "settings"; page: SettingsPage };

/** Emits each system screen that the app opens, for `SystemDialog` to show. */
export class BrowserSystemScreens extends Emitter<SystemScreen> implements SystemScreens {
  showPermissionDialog(name: PermissionName): Promise<PermissionRequestResult> {
    return new Promise((resolve) => this.emitValue({ type: "permission", name, resolve }));
  }

  showToyPicker(kind: ToyPickerKind, toyIds: ToyId[]): Promise<ToyId | null> {
    return new Promise((resolve) => this.emitValue({ type: "toyPicker", kind, toyIds, resolve }));
  }

  showSettings(page: SettingsPage): void {
    this.emitValue({ type: "settings", page });
  }
}
