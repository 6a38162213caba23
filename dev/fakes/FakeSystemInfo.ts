import { version } from "../../package.json";
import type { SystemInfo } from "../../src/core/platform/types/system";

export class FakeSystemInfo implements SystemInfo {
  is24HourClock = true;

  getAppVersion(): string {
    return version;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }
}
