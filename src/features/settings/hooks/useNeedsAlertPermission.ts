import { usePermissions } from "../../../hooks/usePermissions";
import type { UserData } from "../../../models/Backup";
import { CONTACT_ALERT_PERMISSIONS } from "../../../models/Permission";

/** True when any of these alerts cannot play because a permission is not granted. */
export function useNeedsAlertPermission({
  contactAlerts,
  deviceAlerts,
}: Pick<UserData, "contactAlerts" | "deviceAlerts">): boolean {
  const callPermissions = usePermissions(CONTACT_ALERT_PERMISSIONS);
  const bluetoothPermission = usePermissions(["bluetooth"]);
  return (
    (contactAlerts.length > 0 && callPermissions.status !== "granted") ||
    (deviceAlerts.length > 0 && bluetoothPermission.status !== "granted")
  );
}
