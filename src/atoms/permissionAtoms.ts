import { atom } from "jotai/vanilla";

import { isShallowEqual } from "../core/isShallowEqual";
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatuses,
} from "../models/Permission";
import { permissionDenialsAtom } from "./collectionAtoms";
import { servicesAtom } from "./databaseAtoms";

const grantedPermissionsAtom = atom<PermissionName[]>([]);

export const permissionStatusesAtom = atom((get) => {
  const entries = PERMISSION_NAMES.map((name) => {
    if (get(grantedPermissionsAtom).includes(name)) return [name, "granted"];

    const denial = get(permissionDenialsAtom).find((candidate) => candidate.name === name);
    return [name, denial?.result ?? "notRequested"];
  });
  return Object.fromEntries(entries) as PermissionStatuses;
});

export const refreshPermissionsAtom = atom(null, async (get, set) => {
  const { permissions } = get(servicesAtom);
  const results = await Promise.all(
    PERMISSION_NAMES.map((name) => permissions.checkPermission(name)),
  );
  const grantedNames = PERMISSION_NAMES.filter((_, index) => results[index]);
  if (isShallowEqual(grantedNames, get(grantedPermissionsAtom))) return;

  set(grantedPermissionsAtom, grantedNames);
  // Android allows a new request after a grant is revoked or expires, so a grant ends the denial.
  if (get(permissionDenialsAtom).some(({ name }) => grantedNames.includes(name))) {
    await set(permissionDenialsAtom, (denials) =>
      denials.filter(({ name }) => !grantedNames.includes(name)),
    );
  }
});

export const requestPermissionAtom = atom(null, async (get, set, name: PermissionName) => {
  const result = await get(servicesAtom).permissions.requestPermission(name);
  if (result !== "granted") {
    await set(permissionDenialsAtom, (denials) => [
      ...denials.filter((denial) => denial.name !== name),
      { name, result },
    ]);
  }
  await set(refreshPermissionsAtom);
  return result;
});
