import { version } from "../../package.json";
import type { LocationFeed } from "../../src/core/platform/types/feeds";
import type { Unsubscribe } from "../../src/core/platform/types/subscription";
import type {
  AppVisibility,
  LockScreen,
  SystemInfo,
  Vibrator,
} from "../../src/core/platform/types/system";
import type { Coordinates } from "../../src/models/Coordinates";
import { Emitter } from "./Emitter";
import type { FakePermissions } from "./FakePermissions";

export class FakeAppVisibility extends Emitter<boolean> implements AppVisibility {
  private isVisible = false;

  isAppVisible(): boolean {
    return this.isVisible;
  }

  setVisible(isVisible: boolean): void {
    this.isVisible = isVisible;
    this.emitValue(isVisible);
  }

  /** Leaves the app and returns to it. */
  reopenApp(): void {
    this.setVisible(false);
    this.setVisible(true);
  }
}

export class FakeLockScreen extends Emitter implements LockScreen {
  isLocked = true;

  async isUnlocked(): Promise<boolean> {
    return !this.isLocked;
  }

  subscribeToUnlock(listener: () => void): Unsubscribe {
    return this.subscribe(listener);
  }

  setLocked(isLocked: boolean): void {
    this.isLocked = isLocked;
    if (!isLocked) this.emitValue();
  }
}

export class FakeLocation implements LocationFeed {
  coordinates: Coordinates | null = { lat: 51.51, lon: -0.13 };

  constructor(private readonly permissions: FakePermissions) {}

  async getLastKnownLocation(): Promise<Coordinates | null> {
    return this.permissions.grantedNames.has("location") ? this.coordinates : null;
  }
}

export class FakeVibrator implements Vibrator {
  vibrationCount = 0;

  vibrateDevice(): void {
    this.vibrationCount++;
  }
}

export class FakeSystemInfo implements SystemInfo {
  is24HourClock = true;

  getAppVersion(): string {
    return version;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }
}
