import { Emitter } from "../../../../dev/fakes/Emitter";
import { FakeStorage } from "../../../../dev/fakes/FakeStorage";
import type { DeviceServices } from "../../../../src/core/platform/types/services";
import { createNativeModules } from "./nativeModules";

function mockPackage<Exports extends object>(name: string, packageExports: Exports): Exports {
  jest.doMock(name, () => packageExports);
  return packageExports;
}

/** Resets the module registry, then replaces React Native and each library that has native code. */
export function installStandIns() {
  jest.resetModules();
  const native = createNativeModules();
  const appStates = new Emitter<string>();
  const reactNative = mockPackage("react-native", {
    AppRegistry: { registerComponent: jest.fn() },
    AppState: {
      currentState: "background",
      addEventListener: jest.fn((_, listener) => ({ remove: appStates.subscribe(listener) })),
    },
    Linking: { sendIntent: jest.fn().mockResolvedValue(undefined) },
    TurboModuleRegistry: {
      getEnforcing: (name: string) => native[name.replace("Dotling", "") as keyof typeof native],
    },
  });
  let sequenceNumber = 0;

  return {
    native,
    reactNative,
    appStates,
    asyncStorage: mockPackage("@react-native-async-storage/async-storage", {
      createAsyncStorage: jest.fn(() => new FakeStorage()),
    }),
    picker: mockPackage("@react-native-documents/picker", {
      errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED", IN_PROGRESS: "ASYNC_OP_IN_PROGRESS" },
      isErrorWithCode: (error: object) => "code" in error,
      pick: jest.fn(),
      saveDocuments: jest.fn(),
    }),
    fileSystem: mockPackage("react-native-fs", {
      CachesDirectoryPath: "/cache",
      unlink: jest.fn(),
      writeFile: jest.fn(),
    }),
    localize: mockPackage("react-native-localize", { uses24HourClock: jest.fn() }),
    permissions: mockPackage("react-native-permissions", {
      canScheduleExactAlarms: jest.fn().mockResolvedValue(false),
      check: jest.fn().mockResolvedValue("denied"),
      openSettings: jest.fn().mockResolvedValue(undefined),
      request: jest.fn(),
    }),
    share: mockPackage("react-native-share", { open: jest.fn() }),
    emitSystemEvent(source: string, payload: object) {
      sequenceNumber++;
      native.SystemEvents.onEvent.emitter.emitValue({ sequenceNumber, source, payload });
    },
  };
}

/** Creates the real adapters over new stand-ins, with event delivery started. */
export function createServices() {
  const standIns = installStandIns();
  const { createAndroidServices } = require("../../../../src/core/platform/android/createAndroidServices");
  const services: DeviceServices = createAndroidServices();
  services.eventQueue.startDelivery();
  return { ...standIns, services };
}
