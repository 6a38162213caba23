import { renderDrawingFrame } from "../../../src/core/matrix/drawingFrames";
import { createSolidFrame } from "../../helpers/drawings";
import { listLitPixels } from "../../helpers/frames";

it.each([
  [25, 13, 137],
  [13, 25, 489],
  [25, 25, 489],
])(
  "lights every LED when a solid frame of size %i is shown at size %i",
  (sourceSize, targetSize, expectedCount) => {
    const { levels } = renderDrawingFrame(createSolidFrame(3, sourceSize), targetSize);

    expect(listLitPixels(levels)).toHaveLength(expectedCount);
  },
);

it("maps the centre pixel of a 25 drawing to the centre of a 13 matrix", () => {
  const pixels = `${"0".repeat(312)}2${"0".repeat(312)}`;

  const { levels } = renderDrawingFrame({ pixels, durationMs: 100 }, 13);

  expect(listLitPixels(levels)).toEqual([{ x: 6, y: 6, level: 10 }]);
});

it("drops pixels that lie outside the mask", () => {
  const { levels } = renderDrawingFrame({ pixels: "3".repeat(625), durationMs: 100 }, 25);

  expect(listLitPixels(levels)).toHaveLength(489);
});
