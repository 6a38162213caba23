import {
  floorToMinute,
  getDayFraction,
  getTimesOfDayMs,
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

it("puts noon 11 hours after midnight on the day DST starts", () => {
  setTimeZone("America/New_York");

  expect(getTimesOfDayMs(Date.parse("2026-03-08T20:00Z"), [0, 0.5])).toEqual([
    Date.parse("2026-03-08T05:00Z"),
    Date.parse("2026-03-08T16:00Z"),
  ]);
});

it("floors within the hour that repeats when DST ends", () => {
  setTimeZone("Europe/London");

  expect(floorToMinute(Date.parse("2026-10-25T01:30:45Z"))).toBe(Date.parse("2026-10-25T01:30Z"));
});
