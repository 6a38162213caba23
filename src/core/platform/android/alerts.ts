import NativeBluetooth from "../native/NativeBluetooth";
import NativeCallLog from "../native/NativeCallLog";
import type { BluetoothFeed, CallFeed } from "../types/alerts";
import type { AndroidEventQueue } from "./AndroidEventQueue";
import { openSettingsScreen } from "./openSettingsScreen";

export function createCallFeed(eventQueue: AndroidEventQueue): CallFeed {
  return {
    subscribe: (listener) => eventQueue.subscribe("calls", listener),
    getMissedCalls: (sinceMs) => NativeCallLog.getMissedCalls(sinceMs),
  };
}

export function createBluetoothFeed(eventQueue: AndroidEventQueue): BluetoothFeed {
  return {
    subscribe: (listener) => eventQueue.subscribe("bluetooth", listener),
    isBluetoothEnabled: () => NativeBluetooth.isBluetoothEnabled(),
    getPairedDevices: () => NativeBluetooth.getPairedDevices(),
    openBluetoothSettings: () => openSettingsScreen("android.settings.BLUETOOTH_SETTINGS"),
  };
}
