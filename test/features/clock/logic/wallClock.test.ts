import {
  floorToMinute,
  getDayFraction,
  getTimeOfDayMs,
} from "../../../../src/features/clock/logic/wallClock";
import { setTimeZone } from "../../../helpers/timeZone";

it.each([
  ["UTC", "2026-06-21T06:00Z", 0.25],
  ["Asia/Kathmandu", "2026-06-21T06:15Z", 0.5],
  ["America/New_York", "2026-03-08T16:00Z", 0.5],
  ["America/New_York", "2026-11-01T17:00Z", 0.5],
])("in %s maps %s to the day fraction %d", (timeZone, isoTime, expectedFraction) => {
  setTimeZone(timeZone);

  expect(getDayFraction(Date.parse(isoTime))).toBe(expectedFraction);
});

it.each([
  [0, "2026-03-08T05:00Z"],
  [0.5, "2026-03-08T16:00Z"],
  [1, "2026-03-09T04:00Z"],
])("maps the day fraction %d to %s on the day DST starts", (dayFraction, expectedTime) => {
  setTimeZone("America/New_York");

  expect(getTimeOfDayMs(Date.parse("2026-03-08T20:00Z"), dayFraction)).toBe(
    Date.parse(expectedTime),
  );
});

it("floors within the hour that repeats when DST ends", () => {
  setTimeZone("Europe/London");

  expect(floorToMinute(Date.parse("2026-10-25T01:30:45Z"))).toBe(Date.parse("2026-10-25T01:30Z"));
});
