import { parseText } from "../../../../../src/features/studio/logic/editor/text";

it.each([
  ["hi", "HI"],
  ["  a   b ", "A B"],
  ["it’s", "IT'S"],
  ["12:30", "12:30"],
  ["rocket", "ROCKET"],
])("converts %p to %p", (input, text) => {
  expect(parseText(input, 25)).toEqual({ status: "valid", text });
});

it.each([
  ["me@5", "@"],
  ["café", "é"],
  ["hi😀", "😀"],
])("names the unsupported character of %p", (input, character) => {
  expect(parseText(input, 25)).toEqual({ status: "unsupported", character });
});

it.each(["", "   "])("reports %p as empty", (input) => {
  expect(parseText(input, 25)).toEqual({ status: "empty" });
});

it.each([
  ["rockets", 25],
  ["moon", 13],
] as const)("reports %p as too wide at size %i", (input, size) => {
  expect(parseText(input, size)).toEqual({ status: "tooWide" });
});
