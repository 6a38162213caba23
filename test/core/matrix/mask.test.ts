import { hasLed, LED_INDICES } from "../../../src/core/matrix/mask";

function listRowWidths(size) {
  return Array.from(
    { length: size },
    (_, y) => LED_INDICES[size].filter((index) => Math.floor(index / size) === y).length,
  );
}

it.each([
  [25, "7 11 15 17 19 21 21 23 23 25 25 25 25 25 25 25 23 23 21 21 19 17 15 11 7"],
  [13, "5 9 11 11 13 13 13 13 13 11 11 9 5"],
])("has the hardware's row widths at size %i", (size, expectedWidths) => {
  expect(listRowWidths(size).join(" ")).toBe(expectedWidths);
});

it.each([
  [-1, 12],
  [25, 12],
  [12, -1],
  [12, 25],
])("has no LED outside the square at (%i, %i)", (x, y) => {
  expect(hasLed(25, x, y)).toBe(false);
});
