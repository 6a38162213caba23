import type { SystemEventQueue } from "../core/platform/types/system";
import type { Database } from "../core/storage/Database";

/** Keeps the process awake after a system event until the work that the event caused is done. */
export class EventAcknowledger {
  private pendingWorkCount = 0;

  constructor(
    private readonly eventQueue: SystemEventQueue,
    private readonly database: Database,
    private readonly isEngineBusy: () => boolean,
  ) {}

  /** Delays the acknowledgement until `work` has resolved. `work` must not reject. */
  async trackWork(work: Promise<unknown>): Promise<void> {
    this.pendingWorkCount++;
    await work;
    this.pendingWorkCount--;
    this.acknowledgeIfIdle();
  }

  acknowledgeIfIdle(): void {
    if (this.pendingWorkCount > 0 || this.isEngineBusy()) return;

    if (this.database.hasPendingWrites()) this.trackWork(this.database.waitForWrites());
    else this.eventQueue.acknowledgeEvents();
  }
}
