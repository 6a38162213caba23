import { useEffect, useEffectEvent, useState } from "react";

import type { ProgressReporter } from "../logic/progress";

/** A task that ends sooner without reporting progress shows no dialog. */
const FIRST_PROGRESS_DELAY_MS = 200;

export interface Task<Result> {
  runTask: (reportProgress: ProgressReporter) => Promise<Result>;
  onSuccess: (result: Result) => void;
  onFailure: (error: unknown) => void;
}

/**
 * Runs `task` on mount and returns its completed fraction, or null before there is one to show.
 * Unmounting cancels the task: it stops at its next report, and neither callback is called.
 */
export function useTaskProgress<Result>(task: Task<Result>): number | null {
  const [progress, setProgress] = useState<number | null>(null);
  const runTask = useEffectEvent(task.runTask);
  const onSuccess = useEffectEvent(task.onSuccess);
  const onFailure = useEffectEvent(task.onFailure);

  useEffect(() => {
    let isCancelled = false;
    const timeoutId = setTimeout(() => setProgress(0), FIRST_PROGRESS_DELAY_MS);

    async function reportProgress(fraction: number) {
      clearTimeout(timeoutId);
      setProgress(fraction);
      await new Promise<void>((resolve) => setTimeout(resolve, 1));
      if (isCancelled) throw new Error("The task was cancelled");
    }

    runTask(reportProgress).then(
      (result) => !isCancelled && onSuccess(result),
      (error: unknown) => !isCancelled && onFailure(error),
    );
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, []);

  return progress;
}
