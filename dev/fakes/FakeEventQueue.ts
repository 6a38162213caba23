import type { SystemEventQueue } from "../../src/core/platform/types/system";
import { Emitter } from "./Emitter";

export class FakeEventQueue implements SystemEventQueue {
  /** Emits when an event arrives and no engine is receiving: Android would start the process. */
  readonly processStartRequests = new Emitter();
  hasWakeLock = false;
  private isDelivering = false;
  private readonly pendingDeliveries: (() => void)[] = [];

  enqueueEvent<Event>(emitter: Emitter<Event>, event: Event): void {
    this.hasWakeLock = true;
    if (this.isDelivering) {
      emitter.emitValue(event);
    } else {
      this.pendingDeliveries.push(() => emitter.emitValue(event));
      this.processStartRequests.emitValue();
    }
  }

  startDelivery(): void {
    this.isDelivering = true;
    for (const deliverEvent of this.pendingDeliveries.splice(0)) deliverEvent();
  }

  acknowledgeEvents(): void {
    this.hasWakeLock = this.pendingDeliveries.length > 0;
  }

  resetQueue(): void {
    this.isDelivering = false;
    this.hasWakeLock = false;
    this.pendingDeliveries.length = 0;
  }
}
