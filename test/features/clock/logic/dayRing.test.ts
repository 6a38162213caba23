import { renderDayRing } from "../../../../src/features/clock/logic/dayRing";
import { MATRIX_SIZES } from "../../../../src/models/Matrix";
import { countPixelsOutsideMask, formatRows, listLitPixels } from "../../../helpers/frames";
import { MINUTE_MS } from "../../../helpers/time";
import { setTimeZone } from "../../../helpers/timeZone";

const LONDON = { lat: 51.51, lon: -0.13 };
const LONGYEARBYEN = { lat: 78.22, lon: 15.65 };
const DAYLIGHT_LEVEL = 7;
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

function renderMarkerRows(isoTime: string) {
  const rows = formatRows(renderLevels(isoTime, { size: 13 }));
  return rows.slice(3, 10).map((row) => row.slice(2, 11));
}

/** Excludes the three LEDs of the dot. */
function countRingLeds(levels: Uint8Array) {
  const countLevel = (level: number) =>
    listLitPixels(levels).filter((pixel) => pixel.level === level).length;
  return { daylight: countLevel(DAYLIGHT_LEVEL), night: countLevel(NIGHT_LEVEL) };
}

it("draws a winter day at the top of the ring", () => {
  expect(formatRows(renderLevels("2026-12-21T00:00Z", { size: 13 })).slice(0, 3)).toEqual([
    "....77777....",
    "..77.....77..",
    ".7.........7.",
  ]);
});

it.each([
  ["00:00", { x: 6, y: 12 }],
  ["06:00", { x: 0, y: 6 }],
  ["12:00", { x: 6, y: 0 }],
  ["18:00", { x: 12, y: 6 }],
])("at %s has the dot at %j", (time, { x, y }) => {
  expect(formatRows(renderLevels(`2026-12-21T${time}Z`, { size: 13 }))[y][x]).toBe("f");
});

it("draws the sun in daylight", () => {
  expect(renderMarkerRows("2026-12-21T12:00Z")).toEqual([
    "....a....",
    "..a...a..",
    "...fff...",
    ".a.fff.a.",
    "...fff...",
    "..a...a..",
    "....a....",
  ]);
});

it("draws the moon at night", () => {
  expect(renderMarkerRows("2026-12-21T00:00Z")).toEqual([
    "...aff...",
    "..ffa....",
    ".aff...f.",
    ".fff5.af.",
    ".afffffa.",
    "..fffff..",
    "...afa...",
  ]);
});

it("lights the whole ring in polar day", () => {
  const levels = renderLevels("2026-06-21T00:00Z", { size: 13, location: LONGYEARBYEN });

  expect(countRingLeds(levels)).toEqual({ daylight: 33, night: 0 });
});

it("darkens the whole ring in polar night", () => {
  const levels = renderLevels("2026-12-21T12:00Z", { size: 13, location: LONGYEARBYEN });

  expect(countRingLeds(levels)).toEqual({ daylight: 0, night: 33 });
});

describe("cache", () => {
  beforeEach(() => {
    renderLevels("2026-12-21T09:00Z");
  });

  it("is replaced when the time zone changes", () => {
    setTimeZone("Pacific/Fiji");

    expect(formatRows(renderLevels("2026-12-21T09:00Z"))[24]).toBe(".........7777777.........");
  });

  it("is replaced when the date changes", () => {
    expect(formatRows(renderLevels("2026-06-21T09:00Z"))[11]).toBe("7.......................7");
  });

  it("is replaced when the location changes", () => {
    const levels = renderLevels("2026-12-21T09:00Z", { location: LONGYEARBYEN });

    expect(formatRows(levels)[0]).toBe(".........2222222.........");
  });
});

it("shows 24-hour time at size 25", () => {
  expect(formatRows(renderLevels("2026-12-21T13:45Z")).slice(12, 17)).toEqual([
    "2....f..fff...f.f.fff...2",
    "2...ff....f.f.f.f.f.....2",
    "2....f...ff...fff.fff...2",
    "2....f....f.f...f...f...2",
    ".2..fff.fff.....f.fff..2.",
  ]);
});

it("shows 12-hour time when the phone is set to it", () => {
  const levels = renderLevels("2026-12-21T13:45Z", { uses24HourClock: false });

  expect(formatRows(levels).slice(12, 17)).toEqual([
    "2......f....f.f.fff.....2",
    "2.....ff..f.f.f.f.......2",
    "2......f....fff.fff.....2",
    "2......f..f...f...f.....2",
    ".2....fff.....f.fff....2.",
  ]);
});

it("keeps two unlit columns on each side of the time all day", () => {
  const margins = Array.from({ length: 144 }, (_, index) =>
    formatRows(renderLevels(new Date(index * 10 * MINUTE_MS).toISOString()))
      .slice(12, 17)
      .map((row) => row.slice(2, 4) + row.slice(21, 23)),
  );

  expect(new Set(margins.flat())).toEqual(new Set(["...."]));
});

it.each(MATRIX_SIZES)("stays inside the mask all day at size %d", (size) => {
  const outsideCounts = Array.from({ length: 144 }, (_, index) =>
    countPixelsOutsideMask(renderLevels(new Date(index * 10 * MINUTE_MS).toISOString(), { size })),
  );

  expect(Math.max(...outsideCounts)).toBe(0);
});
