import type { PairedDevice } from "../../../core/platform/types/alerts";
import type { DeviceAlert } from "../../../models/Alert";

export interface ListedDevice extends PairedDevice {
  isPaired: boolean;
  alert?: DeviceAlert;
}

export function findDeviceAlert(alerts: DeviceAlert[], address: string): DeviceAlert | undefined {
  return alerts.find((alert) => alert.bluetoothAddress === address);
}

/** The paired devices, then the unpaired ones that still have an alert, so that it can be removed. */
export function listDevices(pairedDevices: PairedDevice[], alerts: DeviceAlert[]): ListedDevice[] {
  const pairedAddresses = new Set(pairedDevices.map((device) => device.address));
  const unpairedAlerts = alerts.filter((alert) => !pairedAddresses.has(alert.bluetoothAddress));
  return [
    ...pairedDevices.map((device) => ({
      ...device,
      isPaired: true,
      alert: findDeviceAlert(alerts, device.address),
    })),
    ...unpairedAlerts.map((alert) => ({
      address: alert.bluetoothAddress,
      label: alert.label,
      category: "other" as const,
      isPaired: false,
      alert,
    })),
  ];
}

/** Replaces the device's alert. An `animationId` of null removes it. */
export function setDeviceAlert(
  alerts: DeviceAlert[],
  { address, label }: PairedDevice,
  { id, animationId }: { id: string; animationId: string | null },
): DeviceAlert[] {
  const otherAlerts = alerts.filter((alert) => alert.bluetoothAddress !== address);
  return animationId === null
    ? otherAlerts
    : [...otherAlerts, { id, bluetoothAddress: address, label, animationId }];
}
