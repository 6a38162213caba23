import { useAtomValue, useSetAtom } from "jotai";

import { permissionStatusesAtom, requestPermissionAtom } from "../atoms/permissionAtoms";
import type { PermissionName, PermissionStatus } from "../models/Permission";

interface PermissionGroup {
  /** The status of the first permission that is not granted, or "granted". */
  status: PermissionStatus;
  /** Requests each permission in turn and stops at a refusal. True when all are granted. */
  requestPermissions: () => Promise<boolean>;
}

/** The permissions that one feature needs together. */
export function usePermissions(names: readonly PermissionName[]): PermissionGroup {
  const statuses = useAtomValue(permissionStatusesAtom);
  const requestPermission = useSetAtom(requestPermissionAtom);
  const missingNames = names.filter((name) => statuses[name] !== "granted");

  async function requestPermissions() {
    for (const name of missingNames) {
      if ((await requestPermission(name)) !== "granted") return false;
    }
    return true;
  }

  return {
    status: missingNames.length > 0 ? statuses[missingNames[0]] : "granted",
    requestPermissions,
  };
}
