import type { Unsubscribe } from "../../src/core/platform/types/subscription";
import type { LockScreen } from "../../src/core/platform/types/system";
import { Emitter } from "./Emitter";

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
