import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { uses24HourClock } from "react-native-localize";

import { version } from "../../../../package.json";
import NativeContacts from "../native/NativeContacts";
import NativeLocation from "../native/NativeLocation";
import NativeVibrator from "../native/NativeVibrator";
import type { DeviceServices } from "../types/services";
import { createBluetoothFeed, createCallFeed } from "./alerts";
import { AndroidEventQueue } from "./AndroidEventQueue";
import { createAppVisibility } from "./appVisibility";
import { createAudioLevels, createLockScreen, createPowerFeed, createSensorFeed } from "./feeds";
import { createFileService, createImageDecoder } from "./files";
import { createMatrixDevice, createToyHost } from "./matrix";
import { createPermissionService } from "./permissions";
import { createScheduler } from "./scheduler";

/** Needs no Activity. Call it once per process: each native event source has one receiver. */
export function createAndroidServices(): DeviceServices {
  const appVisibility = createAppVisibility();
  const eventQueue = new AndroidEventQueue();
  return {
    appVisibility,
    audio: createAudioLevels(),
    bluetooth: createBluetoothFeed(eventQueue),
    calls: createCallFeed(eventQueue),
    contacts: { getContacts: () => NativeContacts.getContacts() },
    eventQueue,
    files: createFileService(),
    imageDecoder: createImageDecoder(),
    location: { getLastKnownLocation: () => NativeLocation.getLastKnownLocation() },
    lockScreen: createLockScreen(),
    matrix: createMatrixDevice(),
    permissions: createPermissionService(appVisibility),
    power: createPowerFeed(eventQueue),
    scheduler: createScheduler(eventQueue),
    sensors: createSensorFeed(),
    storage: createAsyncStorage("dotling"),
    systemInfo: { getAppVersion: () => version, uses24HourClock },
    toyHost: createToyHost(eventQueue),
    vibrator: { vibrateDevice: (patternMs) => NativeVibrator.vibrateDevice(patternMs) },
  };
}
