import {
  formatSleepTime,
  parseTypedTime,
  serializeTimeOfDay,
} from "../../../../src/features/pet/logic/timeOfDay";

it("pads hours and minutes to two digits", () => {
  expect(serializeTimeOfDay({ hours: 7, minutes: 5 })).toBe("07:05");
});

it.each([
  ["23:00", true, "23:00"],
  ["23:00", false, "11:00 PM"],
  ["00:05", false, "12:05 AM"],
])("formats %s with uses24HourClock %p as %s", (text, uses24HourClock, expected) => {
  expect(formatSleepTime(text, uses24HourClock)).toBe(expected);
});

describe("parseTypedTime", () => {
  it.each([
    ["21:30", 21, 30],
    [" 21.30 ", 21, 30],
    ["21,30", 21, 30],
    ["2130", 21, 30],
    ["730", 7, 30],
    ["7", 7, 0],
    ["24:00", 0, 0],
    ["9:30 PM", 21, 30],
    ["9 p.m.", 21, 0],
    ["12am", 0, 0],
    ["12:15pm", 12, 15],
  ])("reads %p as hour %i, minute %i", (text, hours, minutes) => {
    expect(parseTypedTime(text, true)).toEqual({ hours, minutes });
  });

  it.each(["", "late", "25:00", "7:60", "7:5", "-1", "13 pm", "0 am"])("refuses %p", (text) => {
    expect(parseTypedTime(text, true)).toBeNull();
  });

  it("refuses an hour without AM or PM on a 12-hour clock", () => {
    expect(parseTypedTime("9:30", false)).toBeNull();
  });

  it("accepts an hour above 12 on a 12-hour clock", () => {
    expect(parseTypedTime("21:30", false)).toEqual({ hours: 21, minutes: 30 });
  });
});
