import type { Listener, Unsubscribe } from "./subscription";

/** Android broadcasts each state more than once, so any of these can arrive as a duplicate. */
export type CallEvent =
  /** `phoneNumber` is unnormalised, and empty when the caller withholds it. */
  | { type: "callRinging"; phoneNumber: string }
  /** An incoming call was answered, or an outgoing call started. */
  | { type: "callOffHook" }
  | { type: "callIdle" };

export interface MissedCallLogEntry {
  phoneNumber: string;
  /** When the call started to ring. The row is written only after the call has ended. */
  startedAtMs: number;
  /** False once the user has seen the call in the dialer or dismissed its notification. */
  isNew: boolean;
}

export interface CallFeed {
  subscribe(listener: Listener<CallEvent>): Unsubscribe;
  /** Missed calls with `startedAtMs >= sinceMs`, oldest first. Empty without the permission. */
  getMissedCalls(sinceMs: number): Promise<MissedCallLogEntry[]>;
}

export interface BluetoothEvent {
  type: "bluetoothConnected" | "bluetoothDisconnected";
  address: string;
}

export interface PairedDevice {
  address: string;
  label: string;
  category: "audio" | "wearable" | "car" | "other";
}

export interface BluetoothFeed {
  subscribe(listener: Listener<BluetoothEvent>): Unsubscribe;
  isBluetoothEnabled(): Promise<boolean>;
  /** Empty while Bluetooth is off. Rejects without the permission. */
  getPairedDevices(): Promise<PairedDevice[]>;
  openBluetoothSettings(): void;
}

export interface Contact {
  contactKey: string;
  displayLabel: string;
  /** As saved by the user; empty for a contact that has no number. */
  phoneNumbers: string[];
}

export interface ContactsPicker {
  /** Every contact, in the phone's sort order. Rejects without the permission. */
  getContacts(): Promise<Contact[]>;
}
