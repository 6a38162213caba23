import type { FakePhone } from "../../dev/fakes/createFakePhone";
import { collections } from "../../src/atoms/collectionAtoms";
import { BUILT_IN_ANIMATION_IDS, renderBuiltInAnimation } from "../../src/core/matrix/animations";
import { encodeLevels } from "../../src/core/matrix/encodeClip";
import { getMatrixSize } from "../../src/core/matrix/mask";
import { serializeEnvelope } from "../../src/core/storage/envelope";
import type { ContactAlert, DeviceAlert } from "../../src/models/Alert";
import { PERMISSION_NAMES } from "../../src/models/Permission";
import { startDevice, type TestDevice, type TestDeviceOptions } from "./TestDevice";
import { advanceTime } from "./time";

export const HOME_NUMBER = "+442079460103";
export const SCHOOL_NUMBER = "+442079460107";

export const HOME_ALERT: ContactAlert = {
  id: "home-alert",
  contactKey: "home",
  displayLabel: "Home",
  phoneNumbers: ["020 7946 0103"],
  animationId: "bell",
  reminderMin: 5,
};

export const SCHOOL_ALERT: ContactAlert = {
  id: "school-alert",
  contactKey: "school",
  displayLabel: "School",
  phoneNumbers: ["020 7946 0107"],
  animationId: "rocket",
  reminderMin: 5,
};

export const EARBUDS_ALERT: DeviceAlert = {
  id: "earbuds-alert",
  bluetoothAddress: "02:00:00:00:00:01",
  label: "Earbuds",
  animationId: "headphones",
};

interface AlertDeviceOptions extends TestDeviceOptions {
  contactAlerts?: ContactAlert[];
  deviceAlerts?: DeviceAlert[];
}

/** Starts a device that has every permission and, by default, the three alerts above. */
export function startAlertDevice({
  contactAlerts = [HOME_ALERT, SCHOOL_ALERT],
  deviceAlerts = [EARBUDS_ALERT],
  preparePhone,
  ...options
}: AlertDeviceOptions = {}) {
  return startDevice({
    permissions: PERMISSION_NAMES,
    preparePhone(phone: FakePhone) {
      phone.storage.entries.set(collections.contactAlerts.key, serializeEnvelope(contactAlerts));
      phone.storage.entries.set(collections.deviceAlerts.key, serializeEnvelope(deviceAlerts));
      return preparePhone?.(phone);
    },
    ...options,
  });
}

export async function ringPhone(
  device: TestDevice,
  phoneNumber = HOME_NUMBER,
  durationMs = 10_000,
) {
  device.phone.calls.startIncomingCall(phoneNumber);
  await advanceTime(durationMs);
}

/** Misses a call, and forgets the outputs so far, so that a test sees only the reminders. */
export async function missCall(device: TestDevice, phoneNumber = HOME_NUMBER, durationMs = 10_000) {
  await ringPhone(device, phoneNumber, durationMs);
  device.phone.calls.missCall();
  await advanceTime();
  device.outputs.length = 0;
}

/** Returns the id of the built-in animation that contains the frame. */
export function identifyAnimation(digits: string) {
  return BUILT_IN_ANIMATION_IDS.find((id) =>
    renderBuiltInAnimation(id, getMatrixSize(digits.length)).some(
      (frame) => encodeLevels(frame.levels) === digits,
    ),
  );
}

export function listPlayedAnimations(device: TestDevice) {
  return device.overlays.map((overlay) => identifyAnimation(overlay.clip.frames[0]));
}
