import {
  DONE_TIMER,
  flipTimer,
  getRemainingMs,
  IDLE_TIMER,
  pauseTimer,
  resumeTimer,
  sandTimerSchema,
  startTimer,
} from "../../../../src/features/sand/logic/sandTimer";

const RUNNING_TIMER = startTimer(120_000, 0);

it.each([
  [-5000, 120_000],
  [30_000, 90_000],
  [500_000, 0],
])("at timeMs %d has %d ms remaining", (timeMs, expectedMs) => {
  expect(getRemainingMs(RUNNING_TIMER, timeMs)).toBe(expectedMs);
});

it("sets remainingMs to the elapsed time on a flip, whatever the duration setting is", () => {
  expect(flipTimer(RUNNING_TIMER, 600_000, 30_000).remainingMs).toBe(30_000);
});

it("does not pause an idle timer", () => {
  expect(pauseTimer(IDLE_TIMER, "pausedOnSide", 0).status).toBe("idle");
});

it("does not resume a finished timer", () => {
  expect(resumeTimer(DONE_TIMER, 0).status).toBe("done");
});

it("rejects a stored timer whose remainingMs exceeds totalMs", () => {
  expect(sandTimerSchema.safeParse({ ...RUNNING_TIMER, remainingMs: 120_001 }).success).toBe(false);
});
