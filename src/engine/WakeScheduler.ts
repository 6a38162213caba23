import type { Scheduler } from "../core/platform/types/system";

/** Keeps the engine's one timer and its one alarm, and calls the platform only when they change. */
export class WakeScheduler {
  private timer: { timeMs: number; cancelTimer: () => void } | null = null;
  /** undefined while the engine does not know which alarm the system holds. */
  private alarmTimeMs: number | null | undefined = undefined;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly onTimer: () => void,
  ) {}

  /** Sets the timer to the earliest of `deadlinesMs`, or cancels it when there is none. */
  scheduleTimer(deadlinesMs: number[]): void {
    const timeMs = Math.min(...deadlinesMs);
    if (this.timer?.timeMs === timeMs) return;

    this.timer?.cancelTimer();
    this.timer = null;
    if (deadlinesMs.length === 0) return;

    const delayMs = Math.max(timeMs - this.scheduler.getTimeMs(), 0);
    const cancelTimer = this.scheduler.startTimer(delayMs, () => {
      this.timer = null;
      this.onTimer();
    });
    this.timer = { timeMs, cancelTimer };
  }

  /** Sets the alarm to the earliest of `alarmsMs`, or cancels it when there is none. */
  scheduleAlarm(alarmsMs: number[]): void {
    const timeMs = alarmsMs.length > 0 ? Math.min(...alarmsMs) : null;
    if (timeMs === this.alarmTimeMs) return;

    this.alarmTimeMs = timeMs;
    this.scheduler.setAlarm(timeMs);
  }

  /** Makes the next `scheduleTimer` and `scheduleAlarm` call the platform, even for the same time. */
  invalidateSchedule(): void {
    this.scheduleTimer([]);
    this.alarmTimeMs = undefined;
  }
}
