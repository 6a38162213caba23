/**
 * Receives the completed fraction, 0-1, of a long task. The task awaits the result, which resolves
 * after pending UI events have run, and rejects when the task has been cancelled.
 */
export type ProgressReporter = (fraction: number) => Promise<void>;
