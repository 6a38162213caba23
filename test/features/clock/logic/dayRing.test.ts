import { renderDayRing } from "../../../../src/features/clock/logic/dayRing";
import { MATRIX_SIZES } from "../../../../src/models/Matrix";
import { countPixelsOutsideMask, formatRows, listLitPixels } from "../../../helpers/frames";
import { MINUTE_MS } from "../../../helpers/time";
import { setTimeZone } from "../../../helpers/timeZone";

const LONDON = { lat: 51.51, lon: -0.13 };
const LONGYEARBYEN = { lat: 78.22, lon: 15.65 };
const DAYLIGHT_LEVEL = 9;
const NIGHT_LEVEL = 2;

function renderLevels(
  isoTime: string,
  overrides: Partial<Parameters<typeof renderDayRing>[0]> = {},
) {
  const timeMs = Date.parse(isoTime);
  const clip = renderDayRing({
    size: 25,
    timeMs,
    location: LONDON,
    uses24HourClock: true,
    ...overrides,
  });
  return clip.frames[0].levels;
}

function countRingLeds(levels: Uint8Array) {
  const countLevel = (level: number) =>
    listLitPixels(levels).filter((pixel) => pixel.level === level).length;
  return { daylight: countLevel(DAYLIGHT_LEVEL), night: countLevel(NIGHT_LEVEL) };
}

it("draws a winter day at the top of the ring, with the sun at noon", () => {
  expect(formatRows(renderLevels("2026-12-21T12:00Z", { size: 13 }))).toEqual([
    "....99999....",
    "..99.....99..",
    ".99.a.a.a.99.",
    ".9...fff...2.",
    "2...afffa...2",
    "2....fff....2",
    "2...a.a.a...2",
    "2...........2",
    "2...........2",
    ".2.........2.",
    ".22.......22.",
    "..22.....22..",
    "....22222....",
  ]);
});

it("draws the moon towards the bottom at midnight", () => {
  expect(formatRows(renderLevels("2026-12-21T00:00Z", { size: 13 })).slice(6, 11)).toEqual([
    "2....fa.....2",
    "2...ff......2",
    "2...ff5.a...2",
    ".2..affff..2.",
    ".22..aff..22.",
  ]);
});

it("lights the whole ring in polar day", () => {
  const levels = renderLevels("2026-06-21T00:00Z", { size: 13, location: LONGYEARBYEN });

  expect(countRingLeds(levels)).toEqual({ daylight: 40, night: 0 });
});

it("darkens the whole ring in polar night", () => {
  const levels = renderLevels("2026-12-21T12:00Z", { size: 13, location: LONGYEARBYEN });

  expect(countRingLeds(levels)).toEqual({ daylight: 0, night: 40 });
});

it("turns the daylight when only the time zone changes", () => {
  renderLevels("2026-12-21T09:00Z");

  setTimeZone("Pacific/Fiji");

  expect(formatRows(renderLevels("2026-12-21T09:00Z"))[24]).toBe(".........9999999.........");
});

it("shows 24-hour time at size 25", () => {
  expect(formatRows(renderLevels("2026-12-21T13:45Z")).slice(10, 15)).toEqual([
    "2....f..fff...f.f.fff...2",
    "2...ff....f.f.f.f.f.....2",
    "2....f...ff...fff.fff...2",
    "2....f....f.f...f...f...2",
    "2...fff.fff.....f.fff...2",
  ]);
});

it("shows 12-hour time when the phone is set to it", () => {
  const levels = renderLevels("2026-12-21T13:45Z", { uses24HourClock: false });

  expect(formatRows(levels).slice(10, 15)).toEqual([
    "2......f....f.f.fff.....2",
    "2.....ff..f.f.f.f.......2",
    "2......f....fff.fff.....2",
    "2......f..f...f...f.....2",
    "2.....fff.....f.fff.....2",
  ]);
});

it("moves the time clear of a marker beside it", () => {
  expect(formatRows(renderLevels("2026-06-21T06:00Z")).slice(10, 15)).toEqual([
    "a.a.a.fff.fff...fff.fff.9",
    ".fff..f.f.f...f.f.f.f.f.9",
    "afffa.f.f.fff...f.f.f.f.9",
    ".fff..f.f.f.f.f.f.f.f.f.9",
    "a.a.a.fff.fff...fff.fff.9",
  ]);
});

it.each(MATRIX_SIZES)("stays inside the mask all day at size %d", (size) => {
  const outsideCounts = Array.from({ length: 144 }, (_, index) =>
    countPixelsOutsideMask(renderLevels(new Date(index * 10 * MINUTE_MS).toISOString(), { size })),
  );

  expect(Math.max(...outsideCounts)).toBe(0);
});
