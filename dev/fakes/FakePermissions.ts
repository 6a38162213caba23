import type { PermissionService } from "../../src/core/platform/types/system";
import type { PermissionName, PermissionRequestResult } from "../../src/models/Permission";
import type { SystemScreens } from "./SystemScreens";

export class FakePermissions implements PermissionService {
  readonly grantedNames = new Set<PermissionName>();

  constructor(private readonly screens: SystemScreens) {}

  async checkPermission(name: PermissionName): Promise<boolean> {
    return this.grantedNames.has(name);
  }

  async requestPermission(name: PermissionName): Promise<PermissionRequestResult> {
    if (this.grantedNames.has(name)) return "granted";

    const result = await this.screens.showPermissionDialog(name);
    this.setGranted(name, result === "granted");
    return result;
  }

  openAppSettings(): void {
    this.screens.showSettings("app");
  }

  /** As on Android, the app notices the change when it next comes to the foreground. */
  setGranted(name: PermissionName, isGranted: boolean): void {
    if (isGranted) this.grantedNames.add(name);
    else this.grantedNames.delete(name);
  }

  assertGranted(name: PermissionName): void {
    if (!this.grantedNames.has(name)) throw new Error(`Permission "${name}" is not granted`);
  }
}
