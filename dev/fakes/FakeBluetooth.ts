import type {
  BluetoothEvent,
  BluetoothFeed,
  PairedDevice,
} from "../../src/core/platform/types/alerts";
import { SAMPLE_DEVICES } from "../sampleData/devices";
import { Emitter } from "./Emitter";
import type { FakeEventQueue } from "./FakeEventQueue";
import type { FakePermissions } from "./FakePermissions";
import { type ResponseMode, simulateResponse } from "./simulateResponse";
import type { SystemScreens } from "./SystemScreens";

export class FakeBluetooth extends Emitter<BluetoothEvent> implements BluetoothFeed {
  isEnabled = true;
  pairedDevices = SAMPLE_DEVICES;
  responseMode: ResponseMode = "instant";

  constructor(
    private readonly eventQueue: FakeEventQueue,
    private readonly permissions: FakePermissions,
    private readonly screens: SystemScreens,
  ) {
    super();
  }

  async isBluetoothEnabled(): Promise<boolean> {
    return this.isEnabled;
  }

  async getPairedDevices(): Promise<PairedDevice[]> {
    this.permissions.assertGranted("bluetooth");
    await simulateResponse(this.responseMode);
    return this.isEnabled ? this.pairedDevices : [];
  }

  openBluetoothSettings(): void {
    this.screens.showSettings("bluetooth");
  }

  connectDevice(address: string): void {
    this.broadcastEvent({ type: "bluetoothConnected", address });
  }

  disconnectDevice(address: string): void {
    this.broadcastEvent({ type: "bluetoothDisconnected", address });
  }

  private broadcastEvent(event: BluetoothEvent): void {
    if (this.isEnabled && this.permissions.grantedNames.has("bluetooth")) {
      this.eventQueue.enqueueEvent(this, event);
    }
  }
}
