import type { AsyncStorage } from "@react-native-async-storage/async-storage";

import type { BluetoothFeed, CallFeed, ContactsPicker } from "./alerts";
import type { AudioLevels, LocationFeed, PowerFeed, SensorFeed } from "./feeds";
import type { FileService, ImageDecoder } from "./files";
import type { MatrixDevice, ToyHost } from "./matrix";
import type {
  AppVisibility,
  LockScreen,
  PermissionService,
  Scheduler,
  SystemEventQueue,
  SystemInfo,
  Vibrator,
} from "./system";

/** `setMany` is atomic: it stores every entry or none. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  "getMany" | "setMany" | "removeItem" | "getAllKeys"
>;

/** Everything the app needs from the phone. The entry point passes the implementations in. */
export interface DeviceServices {
  appVisibility: AppVisibility;
  audio: AudioLevels;
  bluetooth: BluetoothFeed;
  calls: CallFeed;
  contacts: ContactsPicker;
  eventQueue: SystemEventQueue;
  files: FileService;
  imageDecoder: ImageDecoder;
  location: LocationFeed;
  lockScreen: LockScreen;
  matrix: MatrixDevice;
  permissions: PermissionService;
  power: PowerFeed;
  scheduler: Scheduler;
  sensors: SensorFeed;
  storage: KeyValueStorage;
  systemInfo: SystemInfo;
  toyHost: ToyHost;
  vibrator: Vibrator;
}
