import {
  findBadgeTextError,
  normalizeBadgeText,
} from "../../../../src/features/badge/logic/badgeText";

it.each([
  ["back in 5", "BACK IN 5"],
  ["  on   air ", "ON AIR"],
  ["on\u00a0air\u200b\n", "ON AIR"],
  ["\u202alun\u00adch\u202c", "LUNCH"],
])("normalises %j to %j", (input, expectedText) => {
  expect(normalizeBadgeText(input)).toBe(expectedText);
});

it.each([
  ["BACK @ 5", "@"],
  ["straße", "ß"],
  ["cafe\u0301", "é"],
  ["hi 😀!", "😀"],
])("names the first invalid character of %j", (input, character) => {
  expect(findBadgeTextError(normalizeBadgeText(input))).toEqual({
    code: "invalidCharacter",
    character,
  });
});

it.each([
  [0, { code: "empty" }],
  [1, null],
  [24, null],
  [25, { code: "tooLong", excessCount: 1 }],
])("for %d characters returns %j", (length, expectedError) => {
  expect(findBadgeTextError("A".repeat(length))).toEqual(expectedError);
});
