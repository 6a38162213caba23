import {
  getGravityAngleDegrees,
  renderGravityArrow,
  renderShadeRamp,
} from "../../../../src/features/settings/logic/testPatterns";
import { MATRIX_SIZES } from "../../../../src/models/Matrix";
import { countPixelsOutsideMask, formatRows } from "../../../helpers/frames";

describe("renderShadeRamp", () => {
  it.each([
    [25, 11, "122334556677899aabccddeef"],
    [13, 5, "12356789acdef"],
  ] as const)("runs from level 1 to 15 above the centre at size %i", (size, rowIndex, expected) => {
    expect(formatRows(renderShadeRamp(size).frames[0].levels)[rowIndex]).toBe(expected);
  });

  it.each([
    [25, 13, "55555555aaaaaaaaaffffffff"],
    [13, 7, "5555aaaaaffff"],
  ] as const)("has the three shades below the centre at size %i", (size, rowIndex, expected) => {
    expect(formatRows(renderShadeRamp(size).frames[0].levels)[rowIndex]).toBe(expected);
  });
});

it.each([
  ["upright", { x: 0, y: 9.8, z: 0 }, 0],
  ["upright with noise", { x: -0.4, y: 9.6, z: 1 }, 0],
  ["on the side where x > 0", { x: 9.8, y: 0, z: 0 }, 90],
  ["upside down", { x: -0.1, y: -9.8, z: 0 }, 180],
  ["on the side where x < 0", { x: -9.8, y: 0, z: 0 }, 270],
  ["tilted", { x: 3, y: 3, z: -8.8 }, 45],
  ["face-down", { x: 0.5, y: -0.5, z: -9.8 }, null],
])("computes the gravity angle of a phone that is %s", (_description, acceleration, expected) => {
  expect(getGravityAngleDegrees(acceleration)).toBe(expected);
});

it("points the arrow towards higher columns at 90°", () => {
  expect(formatRows(renderGravityArrow(13, 90).frames[0].levels).slice(2, 11)).toEqual([
    ".......d2....",
    ".......fd2...",
    ".......ffd2..",
    ".fffffffffd2.",
    ".ffffffffffd2",
    ".fffffffffd2.",
    ".......ffd2..",
    ".......fd2...",
    ".......d2....",
  ]);
});

it.each(MATRIX_SIZES)("lights no cell outside the mask at size %i", (size) => {
  const clips = [renderShadeRamp(size), renderGravityArrow(size, 45)];

  expect(clips.map(({ frames }) => countPixelsOutsideMask(frames[0].levels))).toEqual([0, 0]);
});
