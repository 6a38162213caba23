export const START_TIME_MS = Date.parse("2026-06-21T10:09:00Z");
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Runs the timers and promises of the next `durationMs`. With a mounted app use `advanceAppTime`. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}
