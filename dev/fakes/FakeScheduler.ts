import type { Scheduler, SchedulerEvent } from "../../src/core/platform/types/system";
import { Emitter } from "./Emitter";
import type { FakeEventQueue } from "./FakeEventQueue";

/** The largest delay that `setTimeout` accepts. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface Timer {
  dueAtMs: number;
  callback: () => void;
  timeoutId?: ReturnType<typeof setTimeout>;
}

/** Runs on the host's timers and clock, which tests replace with fake timers. */
export class FakeScheduler extends Emitter<SchedulerEvent> implements Scheduler {
  alarmTimeMs: number | null = null;
  private clockOffsetMs = 0;
  private alarmTimeoutId: ReturnType<typeof setTimeout> | undefined;
  private readonly timers = new Set<Timer>();

  constructor(private readonly eventQueue: FakeEventQueue) {
    super();
  }

  get timerCount(): number {
    return this.timers.size;
  }

  getTimeMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    const timer = { dueAtMs: this.getTimeMs() + delayMs, callback };
    this.timers.add(timer);
    this.armTimer(timer);
    return () => this.cancelTimer(timer);
  }

  setAlarm(timeMs: number | null): void {
    clearTimeout(this.alarmTimeoutId);
    this.alarmTimeMs = timeMs;
    if (timeMs !== null) {
      this.alarmTimeoutId = setTimeout(() => this.clearAlarm(), this.getDelayMs(timeMs));
    }
  }

  /** Drops the alarm and tells the app, as Android does when it fires and after a reboot. */
  clearAlarm(): void {
    this.setAlarm(null);
    this.eventQueue.enqueueEvent(this, { type: "alarmCleared" });
  }

  /** Lets `durationMs` pass at once. Overdue timers and the alarm then fire, as after deep sleep. */
  skipTime(durationMs: number): void {
    this.clockOffsetMs += durationMs;
    this.timers.forEach((timer) => this.armTimer(timer));
    this.setAlarm(this.alarmTimeMs);
  }

  /** Sets the wall clock forwards or backwards. Timers are relative and keep their delay. */
  shiftClock(offsetMs: number): void {
    for (const timer of this.timers) timer.dueAtMs += offsetMs;
    this.skipTime(offsetMs);
    this.eventQueue.enqueueEvent(this, { type: "timeChanged" });
  }

  cancelAllTimers(): void {
    this.timers.forEach((timer) => this.cancelTimer(timer));
  }

  private armTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    timer.timeoutId = setTimeout(() => {
      this.timers.delete(timer);
      timer.callback();
    }, this.getDelayMs(timer.dueAtMs));
  }

  private cancelTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    this.timers.delete(timer);
  }

  private getDelayMs(timeMs: number): number {
    return Math.min(Math.max(Math.ceil(timeMs - this.getTimeMs()), 0), MAX_TIMEOUT_MS);
  }
}
