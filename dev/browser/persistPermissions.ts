import { PERMISSION_NAMES } from "../../src/models/Permission";
import type { FakePermissions } from "../fakes/FakePermissions";

const STORAGE_KEY = "grantedPermissions";

/** Keeps the grants across page reloads, as Android keeps them across process restarts. */
export function persistPermissions(permissions: FakePermissions): void {
  const storedNames = localStorage.getItem(STORAGE_KEY)?.split(",") ?? [];
  for (const name of PERMISSION_NAMES) permissions.setGranted(name, storedNames.includes(name));

  window.addEventListener("pagehide", () => {
    localStorage.setItem(STORAGE_KEY, [...permissions.grantedNames].join());
  });
}
