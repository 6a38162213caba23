import { MAX_SAND_DURATION_MIN, MIN_SAND_DURATION_MIN } from "../../../models/toys/SandSettings";

export type DurationError = "invalidFormat" | "outOfRange" | "fractional";

/** "25", "25min", "1.5h" or "1h30", without spaces. */
const UNIT_PATTERN = /^(?:([\d.]+)h(?:ours?|rs?)?)?(?:([+-]?[\d.]+)(?:m|mins?\.?|minutes?)?)?$/;
/** "25:00" or "1:30:00", as `formatCountdown` writes them. */
const COUNTDOWN_PATTERN = /^(?:(\d+):)?(\d+):([0-5]\d)$/;

/** Returns NaN when `text` is not a duration. */
function parseMinutes(text: string): number {
  const compactText = text
    .trim()
    .toLowerCase()
    .replace(",", ".")
    .replace(/\s*([a-z:]+)\s*/g, "$1");
  const match = UNIT_PATTERN.exec(compactText) ?? COUNTDOWN_PATTERN.exec(compactText);
  if (!match || compactText === "") return NaN;

  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Math.round(Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) / 60;
}

export function parseDuration(text: string): { durationMin: number } | { error: DurationError } {
  const durationMin = parseMinutes(text);
  if (Number.isNaN(durationMin)) return { error: "invalidFormat" };
  if (durationMin < MIN_SAND_DURATION_MIN || durationMin > MAX_SAND_DURATION_MIN) {
    return { error: "outOfRange" };
  }
  return Number.isInteger(durationMin) ? { durationMin } : { error: "fractional" };
}

/** Formats as m:ss or h:mm:ss. It rounds up, so that 0:00 appears only at the end. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}
