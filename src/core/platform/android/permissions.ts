import {
  canScheduleExactAlarms,
  check,
  openSettings,
  type Permission,
  request,
} from "react-native-permissions";

import type { PermissionName, PermissionRequestResult } from "../../../models/Permission";
import { logError } from "../../logError";
import type { AppVisibility, PermissionService } from "../types/system";

const RUNTIME_PERMISSIONS: Record<Exclude<PermissionName, "exactAlarm">, Permission> = {
  location: "android.permission.ACCESS_COARSE_LOCATION",
  microphone: "android.permission.RECORD_AUDIO",
  contacts: "android.permission.READ_CONTACTS",
  phoneState: "android.permission.READ_PHONE_STATE",
  callLog: "android.permission.READ_CALL_LOG",
  bluetooth: "android.permission.BLUETOOTH_CONNECT",
};

/** Opens the system's exact-alarm screen and resolves when the app is in the foreground again. */
function showExactAlarmSettings(appVisibility: AppVisibility): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appVisibility.subscribe((isVisible) => {
      if (isVisible) stopWaiting();
    });
    function stopWaiting() {
      unsubscribe();
      resolve();
    }

    openSettings("alarms").catch((error: unknown) => {
      logError("Opening the exact-alarm settings failed", error);
      stopWaiting();
    });
  });
}

async function requestExactAlarms(appVisibility: AppVisibility): Promise<PermissionRequestResult> {
  if (await canScheduleExactAlarms()) return "granted";

  await showExactAlarmSettings(appVisibility);
  return (await canScheduleExactAlarms()) ? "granted" : "denied";
}

export function createPermissionService(appVisibility: AppVisibility): PermissionService {
  return {
    async checkPermission(name) {
      if (name === "exactAlarm") return canScheduleExactAlarms();

      return (await check(RUNTIME_PERMISSIONS[name])) === "granted";
    },
    async requestPermission(name) {
      if (name === "exactAlarm") return requestExactAlarms(appVisibility);

      const status = await request(RUNTIME_PERMISSIONS[name]);
      return status === "granted" || status === "denied" ? status : "blocked";
    },
    openAppSettings() {
      openSettings("application").catch((error: unknown) =>
        logError("Opening the application settings failed", error),
      );
    },
  };
}
