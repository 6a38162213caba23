import { parseCoordinate } from "../../../../src/features/clock/logic/parseCoordinate";

it.each([
  ["lat", "48.85", 48.85],
  ["lat", "48,85", 48.85],
  ["lat", "+48.85", 48.85],
  ["lat", "-33,9", -33.9],
  ["lat", "−33.9", -33.9],
  ["lat", "  - 33.9 ", -33.9],
  ["lat", "0", 0],
  ["lat", ",5", 0.5],
  ["lat", "48.", 48],
  ["lat", "-90", -90],
  ["lat", "48.85° N", 48.85],
  ["lat", "33.9s", -33.9],
  ["lon", "180", 180],
  ["lon", "0.13° W", -0.13],
] as const)("parses %s %j as %d", (axis, text, degrees) => {
  expect(parseCoordinate(text, axis)).toEqual({ degrees });
});

it.each([
  ["lat", " ", "empty"],
  ["lat", "-", "malformed"],
  ["lat", "Paris", "malformed"],
  ["lat", "1e1", "malformed"],
  ["lat", "4 8", "malformed"],
  ["lat", "48.85, 2.35", "malformed"],
  ["lat", "48°51'", "malformed"],
  ["lat", "2.35 E", "malformed"],
  ["lat", "-33.9 S", "malformed"],
  ["lat", "90.01", "outOfRange"],
  ["lon", "-180,5", "outOfRange"],
] as const)("rejects %s %j as %s", (axis, text, error) => {
  expect(parseCoordinate(text, axis)).toEqual({ error });
});

it("rejects a number that overflows as out of range", () => {
  expect(parseCoordinate("9".repeat(100_000), "lon")).toEqual({ error: "outOfRange" });
});
