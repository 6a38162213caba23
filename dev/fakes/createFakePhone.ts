import type { DeviceServices } from "../../src/core/platform/types/services";
import type { PhoneModel } from "../../src/models/DeviceProfile";
import { Emitter } from "./Emitter";
import { FakeAppVisibility } from "./FakeAppVisibility";
import { FakeAudio } from "./FakeAudio";
import { FakeBluetooth } from "./FakeBluetooth";
import { FakeCalls } from "./FakeCalls";
import { FakeContacts } from "./FakeContacts";
import { FakeEventQueue } from "./FakeEventQueue";
import { FakeFiles, FakeImageDecoder } from "./FakeFiles";
import { FakeLocation } from "./FakeLocation";
import { FakeLockScreen } from "./FakeLockScreen";
import { FakeMatrix } from "./FakeMatrix";
import { FakePermissions } from "./FakePermissions";
import { FakePower } from "./FakePower";
import { FakeScheduler } from "./FakeScheduler";
import { FakeSensors } from "./FakeSensors";
import { FakeStorage } from "./FakeStorage";
import { FakeSystemInfo } from "./FakeSystemInfo";
import { FakeToyHost } from "./FakeToyHost";
import { FakeVibrator } from "./FakeVibrator";
import type { SystemScreens } from "./SystemScreens";

/** A fake for every service, each with the controls that simulate the phone's side of it. */
export function createFakePhone(model: PhoneModel, screens: SystemScreens) {
  const eventQueue = new FakeEventQueue();
  const scheduler = new FakeScheduler(eventQueue);
  const permissions = new FakePermissions(screens);
  return {
    appVisibility: new FakeAppVisibility(),
    audio: new FakeAudio(permissions),
    bluetooth: new FakeBluetooth(eventQueue, permissions, screens),
    calls: new FakeCalls(eventQueue, scheduler, permissions),
    contacts: new FakeContacts(permissions),
    eventQueue,
    files: new FakeFiles(),
    imageDecoder: new FakeImageDecoder(),
    location: new FakeLocation(permissions),
    lockScreen: new FakeLockScreen(),
    matrix: new FakeMatrix(model, scheduler),
    permissions,
    power: new FakePower(),
    scheduler,
    sensors: new FakeSensors(),
    storage: new FakeStorage(),
    systemInfo: new FakeSystemInfo(),
    toyHost: new FakeToyHost(model === "phone4aPro", eventQueue, scheduler, screens),
    vibrator: new FakeVibrator(),
  } satisfies DeviceServices;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** Discards everything that lives in the app's process. Storage and the alarm survive. */
export function killProcess(phone: FakePhone): void {
  for (const service of Object.values(phone)) {
    if (service instanceof Emitter) service.removeListeners();
  }
  phone.toyHost.unbindToy();
  phone.eventQueue.resetQueue();
  phone.scheduler.cancelAllTimers();
  phone.matrix.clearMatrix();
  phone.appVisibility.setVisible(false);
}

/** The names of the timers, feeds and locks that the app holds. */
export function listActiveResources(phone: FakePhone): string[] {
  const resources = {
    timer: phone.scheduler.timerCount > 0,
    power: phone.power.listenerCount > 0,
    sensors: phone.sensors.listenerCount > 0,
    audio: phone.audio.listenerCount > 0,
    unlock: phone.lockScreen.listenerCount > 0,
    wakeLock: phone.eventQueue.hasWakeLock,
    matrix: phone.matrix.output !== null,
  };
  return Object.entries(resources).flatMap(([name, isActive]) => (isActive ? [name] : []));
}
