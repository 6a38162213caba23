import {
  createScrollTrack,
  type Layers,
  renderLayers,
} from "../../../../src/core/matrix/animations/layers";
import { listLitPixels } from "../../../helpers/frames";

function renderPixels(frameCount: number, layers: Layers[13]) {
  const frames = renderLayers(13, { frameCount, durationMs: 50 }, { 13: layers, 25: [] });
  return frames.flatMap(({ levels }) => listLitPixels(levels));
}

it.each([
  [2, [4, 6, 0, 2]],
  [-2, [4, 2, 0, 6]],
])("wraps a scroll track with step %i", (step, expectedTrack) => {
  expect(createScrollTrack(4, step, 4)).toEqual(expectedTrack);
});

it("repeats a track that is shorter than the animation", () => {
  const pixels = renderPixels(4, [{ art: "3", left: [5, 7], top: 6 }]);

  expect(pixels.map((pixel) => pixel.x)).toEqual([5, 7, 5, 7]);
});

it("draws a later layer over an earlier one", () => {
  const pixels = renderPixels(1, [
    { art: "3", left: 6, top: 6 },
    { art: "1", left: 6, top: 6 },
  ]);

  expect(pixels).toEqual([{ x: 6, y: 6, level: 5 }]);
});
