import type { CallEvent, CallFeed, MissedCallLogEntry } from "../../src/core/platform/types/alerts";
import type { Scheduler } from "../../src/core/platform/types/system";
import { Emitter } from "./Emitter";
import type { FakeEventQueue } from "./FakeEventQueue";
import type { FakePermissions } from "./FakePermissions";

export class FakeCalls extends Emitter<CallEvent> implements CallFeed {
  ringingCall: MissedCallLogEntry | null = null;
  isOffHook = false;
  private missedCalls: MissedCallLogEntry[] = [];

  constructor(
    private readonly eventQueue: FakeEventQueue,
    private readonly scheduler: Scheduler,
    private readonly permissions: FakePermissions,
  ) {
    super();
  }

  async getMissedCalls(sinceMs: number): Promise<MissedCallLogEntry[]> {
    if (!this.permissions.grantedNames.has("callLog")) return [];
    return this.missedCalls.filter((call) => call.startedAtMs >= sinceMs);
  }

  startIncomingCall(phoneNumber: string): void {
    this.ringingCall = { phoneNumber, startedAtMs: this.scheduler.getTimeMs(), isNew: true };
    this.broadcastState({ type: "callRinging", phoneNumber });
  }

  /** Answers the ringing call, or starts an outgoing one when none is ringing. */
  connectCall(): void {
    this.ringingCall = null;
    this.isOffHook = true;
    this.broadcastState({ type: "callOffHook" });
  }

  /** Declines the ringing call, or hangs up the connected one. */
  endCall(): void {
    this.ringingCall = null;
    this.isOffHook = false;
    this.broadcastState({ type: "callIdle" });
  }

  /** Lets the ringing call time out. A connected call, if there is one, continues. */
  missCall(): void {
    if (this.ringingCall) this.missedCalls.push(this.ringingCall);
    if (this.isOffHook) this.connectCall();
    else this.endCall();
  }

  /** What opening the dialer's call history does. */
  markMissedCallsSeen(): void {
    this.missedCalls = this.missedCalls.map((call) => ({ ...call, isNew: false }));
  }

  /** Android sends each state twice to an app that holds both permissions. */
  private broadcastState(event: CallEvent): void {
    const { grantedNames } = this.permissions;
    if (!grantedNames.has("phoneState") || !grantedNames.has("callLog")) return;

    this.eventQueue.enqueueEvent(this, event);
    this.eventQueue.enqueueEvent(this, event);
  }
}
