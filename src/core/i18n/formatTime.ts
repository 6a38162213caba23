import { format } from "date-fns/format";

export function formatTimeOfDay(timeMs: number, uses24HourClock: boolean): string {
  return format(timeMs, uses24HourClock ? "HH:mm" : "h:mm a");
}
