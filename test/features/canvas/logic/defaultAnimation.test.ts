import { renderDefaultAnimation } from "../../../../src/features/canvas/logic/defaultAnimation";
import { MATRIX_SIZES } from "../../../../src/models/Matrix";
import { countPixelsOutsideMask, formatRows, listLitPixels } from "../../../helpers/frames";
import { startDevice } from "../../../helpers/TestDevice";

it.each(MATRIX_SIZES)("lights no cell outside the mask at size %i", (size) => {
  const frames = renderDefaultAnimation(size);

  expect(frames.filter((frame) => countPixelsOutsideMask(frame.levels) > 0)).toEqual([]);
});

it.each(MATRIX_SIZES)("has no blank frame at size %i", (size) => {
  const frames = renderDefaultAnimation(size);

  expect(frames.filter((frame) => listLitPixels(frame.levels).length === 0)).toEqual([]);
});

it("shows the finished cat in always-on form", async () => {
  const device = await startDevice({ model: "phone4aPro" });

  await device.bindToy("canvas");

  expect(formatRows(device.phone.matrix.getCurrentFrame()).slice(2, 11)).toEqual([
    "...f.....f...",
    "..f5f...f5f..",
    "..f5afffa5f..",
    ".faaaaaaaaaf.",
    ".faa.aaa.aaf.",
    ".faa.aaa.aaf.",
    ".f5aaa.aaa5f.",
    "..faaaaaaaf..",
    "...fffffff...",
  ]);
});
