import { formatCountdown, parseDuration } from "../../../../src/features/sand/logic/duration";

describe("parseDuration", () => {
  it.each([
    ["1", 1],
    ["120", 120],
    [" 45 ", 45],
    ["007", 7],
    ["5,0", 5],
    ["25 min", 25],
    ["25 Minutes", 25],
    ["1h", 60],
    ["1,5 h", 90],
    ["1.1h", 66],
    ["1 h 30", 90],
    ["5:00", 5],
    ["1:30:00", 90],
  ])("reads %j as %d minutes", (text, durationMin) => {
    expect(parseDuration(text)).toEqual({ durationMin });
  });

  it.each([
    ["", "invalidFormat"],
    ["soon", "invalidFormat"],
    ["1 2", "invalidFormat"],
    ["1e2", "invalidFormat"],
    ["1.2.3", "invalidFormat"],
    ["0", "outOfRange"],
    ["-5", "outOfRange"],
    ["121", "outOfRange"],
    ["2,5", "fractional"],
    ["1:30", "fractional"],
  ])("rejects %j as %s", (text, error) => {
    expect(parseDuration(text)).toEqual({ error });
  });
});

describe("formatCountdown", () => {
  it.each([
    [0, "0:00"],
    [1, "0:01"],
    [192_000, "3:12"],
    [3_599_001, "1:00:00"],
    [3_905_000, "1:05:05"],
  ])("formats %d ms as %s", (durationMs, expectedText) => {
    expect(formatCountdown(durationMs)).toBe(expectedText);
  });
});
