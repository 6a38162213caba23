import NativeSystemEvents from "../native/NativeSystemEvents";
import type { BluetoothEvent, CallEvent } from "../types/alerts";
import type { PowerStatus } from "../types/feeds";
import type { ToyHostEvent } from "../types/matrix";
import type { Listener, Unsubscribe } from "../types/subscription";
import type { SchedulerEvent, SystemEventQueue } from "../types/system";

/** The keys are the values of `EventSource` in SystemEvent.kt. */
interface PayloadBySource {
  bluetooth: BluetoothEvent;
  calls: CallEvent;
  power: PowerStatus;
  scheduler: SchedulerEvent;
  toyHost: ToyHostEvent;
}

/** Routes each queued event to the listeners of its source, in the order of occurrence. */
export class AndroidEventQueue implements SystemEventQueue {
  private readonly subscriptions = new Set<{ source: string; listener: Listener<unknown> }>();
  /** The newest event that has reached JavaScript; null once it is acknowledged. */
  private pendingSequenceNumber: number | null = null;

  subscribe<Source extends keyof PayloadBySource>(
    source: Source,
    listener: Listener<PayloadBySource[Source]>,
  ): Unsubscribe {
    const subscription = { source, listener: listener as Listener<unknown> };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  startDelivery(): void {
    NativeSystemEvents.onEvent(({ sequenceNumber, source, payload }) => {
      this.pendingSequenceNumber = sequenceNumber;
      for (const subscription of [...this.subscriptions]) {
        if (subscription.source === source) subscription.listener(payload);
      }
    });
    NativeSystemEvents.startDelivery();
  }

  acknowledgeEvents(): void {
    if (this.pendingSequenceNumber === null) return;

    NativeSystemEvents.acknowledgeEvents(this.pendingSequenceNumber);
    this.pendingSequenceNumber = null;
  }
}
