import {
  getNextSleepCheckMs,
  isInSleepWindow,
} from "../../../../src/features/pet/logic/sleepWindow";
import { setTimeZone } from "../../../helpers/timeZone";

describe("isInSleepWindow", () => {
  it.each([
    ["23:00", "07:00", "22:59:59", false],
    ["23:00", "07:00", "23:00:00", true],
    ["23:00", "07:00", "00:00:00", true],
    ["23:00", "07:00", "06:59:59", true],
    ["23:00", "07:00", "07:00:00", false],
    ["13:15", "14:45", "13:14:00", false],
    ["13:15", "14:45", "13:15:00", true],
    ["13:15", "14:45", "14:45:00", false],
    ["22:00", "00:00", "23:59:59", true],
    ["22:00", "00:00", "00:00:00", false],
    ["08:00", "08:00", "08:00:00", false],
    ["08:00", "08:00", "03:00:00", false],
  ])("for %s-%s at %s returns %p", (sleepStart, sleepEnd, time, expected) => {
    expect(isInSleepWindow({ sleepStart, sleepEnd }, Date.parse(`2026-06-21T${time}Z`))).toBe(
      expected,
    );
  });

  it("uses local time", () => {
    setTimeZone("Asia/Tokyo");

    expect(
      isInSleepWindow({ sleepStart: "23:00", sleepEnd: "07:00" }, Date.parse("2026-06-21T14:00Z")),
    ).toBe(true);
  });
});

describe("getNextSleepCheckMs", () => {
  it.each([
    ["the start of the window", "UTC", "2026-06-21T02:10:30Z", "2026-06-21T02:30:00Z"],
    ["the end of the window", "UTC", "2026-06-21T07:14:59Z", "2026-06-21T07:15:00Z"],
    ["a later time when on a boundary", "UTC", "2026-06-21T02:30:00Z", "2026-06-21T03:00:00Z"],
    ["the next local hour", "Asia/Kathmandu", "2026-06-21T10:00:00Z", "2026-06-21T10:15:00Z"],
    [
      "a DST change that skips the start",
      "Europe/Berlin",
      "2026-03-29T00:50:00Z",
      "2026-03-29T01:00:00Z",
    ],
    [
      "a DST change that repeats the start",
      "Europe/Berlin",
      "2026-10-25T00:40:00Z",
      "2026-10-25T01:00:00Z",
    ],
  ])("returns %s", (_description, timeZone, time, expectedTime) => {
    setTimeZone(timeZone);

    expect(getNextSleepCheckMs({ sleepStart: "02:30", sleepEnd: "07:15" }, Date.parse(time))).toBe(
      Date.parse(expectedTime),
    );
  });
});
