import { logError } from "../core/logError";

type Task = () => void;

/**
 * Runs tasks synchronously but never nested: a task that is added from within another runs after
 * it. `onDrained` runs whenever the queue becomes empty, and may add further tasks.
 */
export class TaskQueue {
  private readonly tasks: Task[] = [];
  private isRunning = false;
  private pauseCount = 0;

  constructor(private readonly onDrained: Task) {}

  runTask(task: Task): void {
    this.tasks.push(task);
    if (this.isRunning || this.pauseCount > 0) return;

    this.isRunning = true;
    for (let next = this.tasks.shift(); next; next = this.tasks.shift()) {
      runGuardedTask(next);
      if (this.tasks.length === 0) runGuardedTask(this.onDrained);
    }
    this.isRunning = false;
  }

  /** Makes `onDrained` run although there is no work to do first. */
  requestDrain(): void {
    this.runTask(() => undefined);
  }

  /** Holds back every task until `work` has resolved. `work` must not reject. */
  async pauseUntil(work: Promise<unknown>): Promise<void> {
    this.pauseCount++;
    await work;
    this.pauseCount--;
    this.requestDrain();
  }

  hasPendingTasks(): boolean {
    return this.tasks.length > 0;
  }
}

function runGuardedTask(task: Task): void {
  try {
    task();
  } catch (error) {
    logError("An engine task threw", error);
  }
}
