import {
  findNextSunEvent,
  getSkyPhase,
  getSolarDay,
  isDaylight,
} from "../../../../src/features/clock/logic/daylight";
import { getTimeOfDayMs } from "../../../../src/features/clock/logic/wallClock";
import type { Coordinates } from "../../../../src/models/Coordinates";
import { MINUTE_MS } from "../../../helpers/time";
import { setTimeZone } from "../../../helpers/timeZone";

const LOCATIONS = {
  Longyearbyen: { lat: 78.22334, lon: 15.64689 },
  Tromsø: { lat: 69.6489, lon: 18.95508 },
  Reykjavík: { lat: 64.13548, lon: -21.89541 },
  Stockholm: { lat: 59.32938, lon: 18.06871 },
  London: { lat: 51.51, lon: -0.13 },
  Kyiv: { lat: 50.45466, lon: 30.5238 },
  Istanbul: { lat: 41.01384, lon: 28.94966 },
  Bogotá: { lat: 4.60971, lon: -74.08175 },
  Kiritimati: { lat: 1.87, lon: -157.43 },
  Lima: { lat: -12.04318, lon: -77.02824 },
  "Buenos Aires": { lat: -34.61315, lon: -58.37723 },
  Melbourne: { lat: -37.814, lon: 144.96332 },
};

/**
 * Sunrise and sunset within each UTC date, from the US Naval Observatory, as listed in the test data
 * of mourner/suncalc.
 */
const PUBLISHED_TIMES = [
  ["Reykjavík", "2026-06-21", "02:55", "00:03"],
  ["Reykjavík", "2026-12-21", "11:22", "15:29"],
  ["Stockholm", "2026-06-21", "01:31", "20:08"],
  ["Stockholm", "2026-12-21", "07:43", "13:48"],
  ["Kyiv", "2026-06-21", "01:46", "18:13"],
  ["Kyiv", "2026-12-21", "05:56", "13:56"],
  ["Istanbul", "2026-06-21", "02:32", "17:40"],
  ["Istanbul", "2026-12-21", "05:26", "14:39"],
  ["Bogotá", "2026-06-21", "10:47", "23:10"],
  ["Bogotá", "2026-12-21", "10:59", "22:50"],
  ["Lima", "2026-06-21", "11:27", "22:53"],
  ["Lima", "2026-12-21", "10:41", "23:31"],
  ["Buenos Aires", "2026-06-21", "11:00", "20:50"],
  ["Buenos Aires", "2026-12-21", "08:37", "23:06"],
  ["Melbourne", "2026-06-21", "21:36", "07:08"],
  ["Melbourne", "2026-12-21", "18:55", "09:42"],
];

/** Returns `isDaylight` 2 minutes before and 2 minutes after `isoTime`. */
function sampleDaylightAround(isoTime: string, location: Coordinates) {
  return [-2, 2].map((minutes) => isDaylight(Date.parse(isoTime) + minutes * MINUTE_MS, location));
}

/** Returns the periods of one UTC date in order, such as "night day night". */
function listPeriods(date: string, location: Coordinates) {
  return Array.from({ length: 1440 }, (_, minute) => Date.parse(date) + minute * MINUTE_MS)
    .map((timeMs) => (isDaylight(timeMs, location) ? "day" : "night"))
    .filter((period, index, periods) => period !== periods[index - 1])
    .join(" ");
}

function formatUtcMinute(timeMs: number) {
  return new Date(Math.round(timeMs / MINUTE_MS) * MINUTE_MS).toISOString().slice(0, 16);
}

describe("isDaylight", () => {
  describe.each(PUBLISHED_TIMES)("in %s on %s", (name, date, sunrise, sunset) => {
    it(`becomes true within 2 minutes of ${sunrise} UTC`, () => {
      expect(sampleDaylightAround(`${date}T${sunrise}Z`, LOCATIONS[name])).toEqual([false, true]);
    });

    it(`becomes false within 2 minutes of ${sunset} UTC`, () => {
      expect(sampleDaylightAround(`${date}T${sunset}Z`, LOCATIONS[name])).toEqual([true, false]);
    });
  });

  it.each([
    ["polar day", "Longyearbyen", "2026-06-21", "day"],
    ["polar day", "Tromsø", "2026-06-21", "day"],
    ["polar night", "Longyearbyen", "2026-12-21", "night"],
    ["polar night", "Tromsø", "2026-12-21", "night"],
    ["the last night before polar day", "Tromsø", "2026-05-17", "day night day"],
    ["the start of polar day", "Tromsø", "2026-05-18", "day"],
    ["the end of polar day", "Tromsø", "2026-07-24", "day"],
    ["the first night after polar day", "Tromsø", "2026-07-25", "day night day"],
    ["the last day before polar night", "Tromsø", "2026-11-27", "night day night"],
    ["the start of polar night", "Tromsø", "2026-11-28", "night"],
    ["the end of polar night", "Tromsø", "2026-01-14", "night"],
    ["the first day after polar night", "Tromsø", "2026-01-15", "night day night"],
    ["a sunset after midnight", "Reykjavík", "2026-06-21", "day night day"],
  ])("follows %s in %s on %s", (_description, name, date, expectedPeriods) => {
    expect(listPeriods(date, LOCATIONS[name])).toBe(expectedPeriods);
  });

  it.each([179.99, 180, -180, -179.99])(
    "has the same sunrise at the date line, at lon %d",
    (lon) => {
      expect(sampleDaylightAround("2026-06-21T17:58Z", { lat: 0, lon })).toEqual([false, true]);
    },
  );

  it.each([
    [90, "day"],
    [-90, "night"],
  ])("is constant at lat %d in June", (lat, expectedPeriods) => {
    expect(listPeriods("2026-06-21", { lat, lon: 0 })).toBe(expectedPeriods);
  });

  it.each([
    ["the day before DST starts", "Europe/London", "London", "2026-03-28", [6, 18]],
    ["the day DST starts", "Europe/London", "London", "2026-03-29", [7, 19]],
    ["the day before DST ends", "Europe/London", "London", "2026-10-24", [8, 17]],
    ["the day DST ends", "Europe/London", "London", "2026-10-25", [7, 16]],
    ["a date at UTC+14", "Pacific/Kiritimati", "Kiritimati", "2026-06-21", [7, 18]],
  ])(
    "has daylight in the wall-clock hours of %s",
    (_description, timeZone, name, date, expectedHours) => {
      setTimeZone(timeZone);
      const timeMs = Date.parse(`${date}T00:30`);

      const samples = Array.from({ length: 24 }, (_, hour) =>
        isDaylight(getTimeOfDayMs(timeMs, hour / 24), LOCATIONS[name]),
      );

      expect([samples.indexOf(true), samples.lastIndexOf(true)]).toEqual(expectedHours);
    },
  );
});

describe("getSolarDay", () => {
  it("keeps a sunset after midnight with the day that it ends", () => {
    const { eventTimesMs } = getSolarDay(Date.parse("2026-06-20T09:00Z"), LOCATIONS.Reykjavík);

    expect(formatUtcMinute(eventTimesMs.sunset)).toBe("2026-06-21T00:03");
  });

  it("uses the local date at UTC+14", () => {
    setTimeZone("Pacific/Kiritimati");

    const { eventTimesMs } = getSolarDay(Date.parse("2026-06-21T00:10"), LOCATIONS.Kiritimati);

    expect(new Date(eventTimesMs.sunrise).getDate()).toBe(21);
  });

  it("has a sunrise and no sunset as polar day begins", () => {
    const { eventTimesMs } = getSolarDay(Date.parse("2026-05-18T09:00Z"), LOCATIONS.Tromsø);

    expect(eventTimesMs).toEqual({ sunrise: expect.any(Number), sunset: null });
  });

  it.each([
    ["Stockholm", "2026-06-21", 1117],
    ["Tromsø", "2026-05-18", 1429],
    ["Tromsø", "2026-06-21", 1440],
    ["Tromsø", "2026-12-21", 0],
  ])("gives %s on %s %d minutes of daylight", (name, date, expectedMinutes) => {
    const { daylightDurationMs } = getSolarDay(Date.parse(date), LOCATIONS[name]);

    expect(Math.round(daylightDurationMs / MINUTE_MS)).toBe(expectedMinutes);
  });
});

describe("findNextSunEvent", () => {
  it.each([
    ["2026-06-20T20:00Z", "sunrise", "2026-06-21T01:46"],
    ["2026-06-21T01:00Z", "sunrise", "2026-06-21T01:46"],
    ["2026-06-21T02:00Z", "sunset", "2026-06-21T18:13"],
  ])("at %s returns the %s at %s", (isoTime, expectedName, expectedTime) => {
    const { name, timeMs } = findNextSunEvent(Date.parse(isoTime), LOCATIONS.Kyiv);

    expect([name, formatUtcMinute(timeMs)]).toEqual([expectedName, expectedTime]);
  });

  it("returns null in polar day", () => {
    expect(findNextSunEvent(Date.parse("2026-06-21"), LOCATIONS.Tromsø)).toBeNull();
  });
});

describe("getSkyPhase", () => {
  it.each([
    ["12:00", "day"],
    ["18:00", "goldenHour"],
    ["18:30", "twilight"],
    ["22:00", "night"],
  ])("at %s, with sunset at 18:13, returns %s", (time, expectedPhase) => {
    expect(getSkyPhase(Date.parse(`2026-06-21T${time}Z`), LOCATIONS.Kyiv)).toBe(expectedPhase);
  });
});
