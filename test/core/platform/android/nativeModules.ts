import { Emitter } from "../../../../dev/fakes/Emitter";

/** A generated `EventEmitter` property, whose `emitter` is the native side. */
function createNativeEmitter() {
  const emitter = new Emitter<unknown>();
  const addListener = jest.fn((listener) => ({ remove: emitter.subscribe(listener) }));
  return Object.assign(addListener, { emitter });
}

function createFeedMethods() {
  return { startUpdates: jest.fn(), stopUpdates: jest.fn() };
}

/** A stand-in for each TurboModule, by its name without the "Dotling" prefix. */
export function createNativeModules() {
  return {
    Accelerometer: { ...createFeedMethods(), onSample: createNativeEmitter(), hasAccelerometer: jest.fn() },
    AudioSpectrum: { ...createFeedMethods(), onSpectrum: createNativeEmitter() },
    Bluetooth: { isBluetoothEnabled: jest.fn(), getPairedDevices: jest.fn() },
    CallLog: { getMissedCalls: jest.fn().mockResolvedValue([]) },
    Contacts: { getContacts: jest.fn() },
    Files: {
      onIncomingUri: createNativeEmitter(),
      startDelivery: jest.fn(),
      getMetadata: jest.fn().mockResolvedValue({ name: "cat.json", byteCount: 1200 }),
      readText: jest.fn(),
      readBase64: jest.fn(),
      writeText: jest.fn(),
    },
    ImageDecoder: { decodeImage: jest.fn() },
    Location: { getLastKnownLocation: jest.fn() },
    LockScreen: { ...createFeedMethods(), onUnlock: createNativeEmitter(), isUnlocked: jest.fn() },
    Matrix: {
      onAvailability: createNativeEmitter(),
      getPhoneModel: () => "phone3",
      startAvailabilityUpdates: jest.fn(),
      detectAvailability: jest.fn(),
      showToyClip: jest.fn(),
      showOverlayClip: jest.fn(),
      clearMatrix: jest.fn(),
      setBrightness: jest.fn(),
    },
    Power: { ...createFeedMethods(), getPowerStatus: jest.fn() },
    Scheduler: {
      onTimer: createNativeEmitter(),
      startTimer: jest.fn(),
      cancelTimer: jest.fn(),
      setAlarm: jest.fn(),
      cancelAlarm: jest.fn(),
      resetTimeZoneCache: jest.fn(),
    },
    SystemEvents: { onEvent: createNativeEmitter(), startDelivery: jest.fn(), acknowledgeEvents: jest.fn() },
    ToyHost: { setToyEnabled: jest.fn(), openToyPicker: jest.fn() },
    Vibrator: { vibrateDevice: jest.fn() },
  };
}
