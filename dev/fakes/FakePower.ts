import type { PowerFeed, PowerStatus } from "../../src/core/platform/types/feeds";
import type { Listener, Unsubscribe } from "../../src/core/platform/types/subscription";
import { Emitter } from "./Emitter";

export class FakePower extends Emitter<PowerStatus> implements PowerFeed {
  status: PowerStatus = { level: 72, isPlugged: false };

  async getPowerStatus(): Promise<PowerStatus> {
    return this.status;
  }

  override subscribe(listener: Listener<PowerStatus>): Unsubscribe {
    listener(this.status);
    return super.subscribe(listener);
  }

  /** Emits even when nothing changes, as Android does. */
  updateStatus(patch: Partial<PowerStatus>): void {
    this.status = { ...this.status, ...patch };
    this.emitValue(this.status);
  }
}
