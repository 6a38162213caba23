import type { RgbaImage } from "../../../../../src/core/platform/types/files";
import { computeExposureTable } from "../../../../../src/features/studio/logic/image/exposure";
import { createGrayFrames } from "../../../../../src/features/studio/logic/image/grayFrames";
import { analyzeImage } from "../../../../../src/features/studio/logic/image/imageAnalysis";
import { quantizeFrames } from "../../../../../src/features/studio/logic/image/quantizeFrames";
import type { ConversionOptions } from "../../../../../src/features/studio/logic/image/types";
import { countPixelsOutsideMask, formatRows } from "../../../../helpers/frames";
import { createGrayImage } from "../../../../helpers/importFiles";

const DEFAULT_OPTIONS: ConversionOptions = {
  size: 13,
  scaleMode: "fill",
  contrast: 50,
  isInverted: false,
  isDithered: false,
};

const createColumnImage = (getGray: (x: number) => number | null) =>
  createGrayImage(13, 13, getGray);

const RAMP_IMAGE = createColumnImage((x) => (x * 255) / 12);

function convertImages(images: RgbaImage[], overrides: Partial<ConversionOptions> = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const frames = images.map((image) => ({ image, durationMs: 100 }));
  const grayFrames = createGrayFrames(frames, options.size, options.scaleMode);
  const exposureTable = computeExposureTable(
    grayFrames,
    analyzeImage(images[0]).hasTransparentBackground,
  );
  return quantizeFrames(grayFrames, exposureTable, options).map(({ pixels }) => pixels.join(""));
}

function convertMiddleRow(image: RgbaImage, overrides?: Partial<ConversionOptions>) {
  return formatRows(convertImages([image], overrides)[0])[6];
}

it.each([
  ["by default", {}, "...1111222333"],
  ["inverted", { isInverted: true }, "3332222111..."],
  ["at full contrast", { contrast: 100 }, "......1333333"],
  ["at no contrast", { contrast: 0 }, ".111111222223"],
])("converts a ramp %s", (_title, options, expectedRow) => {
  expect(convertMiddleRow(RAMP_IMAGE, options)).toBe(expectedRow);
});

it("reproduces pixel art in four greys exactly", () => {
  expect(convertMiddleRow(createColumnImage((x) => (x % 4) * 85))).toBe(".123.123.123.");
});

it.each([
  ["dark", 5],
  ["pale", 170],
])("stretches a %s picture over all four shades", (_title, minGray) => {
  expect(convertMiddleRow(createColumnImage((x) => minGray + (x % 4) * 20))).toBe(".123.123.123.");
});

it("separates the close midtones of a picture that also has black and white", () => {
  const image = createGrayImage(13, 13, (x, y) => [0, 255][x] ?? 50 + 4 * x + (y % 4));

  expect(convertMiddleRow(image)).toBe(".311111222222");
});

it("leaves an uneven dark background off", () => {
  const image = createGrayImage(13, 13, (x, y) => (x === 6 ? 255 : 10 + x + y));

  expect(convertMiddleRow(image)).toBe("......3......");
});

it("uses one exposure for every frame of an animation", () => {
  const images = [85, 255].map((gray) => createColumnImage((x) => (x === 6 ? gray : 0)));

  expect(convertImages(images).map((frame) => formatRows(frame)[6])).toEqual([
    "......1......",
    "......3......",
  ]);
});

it("crops the sides of a wide picture to fill the matrix", () => {
  const image = createGrayImage(39, 13, (x) => (x >= 13 && x < 26 ? 255 : 0));

  expect(convertMiddleRow(image)).toBe("3333333333333");
});

it("fits the corners of a square picture inside the round mask", () => {
  expect(
    convertMiddleRow(
      createGrayImage(90, 90, () => 255),
      { scaleMode: "fit" },
    ),
  ).toBe("..333333333..");
});

it("enlarges a small picture without blurring it", () => {
  expect(convertMiddleRow(createGrayImage(3, 3, (x) => (x === 1 ? 255 : 0)))).toBe("....33333....");
});

it("leaves transparent pixels off when inverted", () => {
  const image = createColumnImage((x) => (x < 6 ? null : 0));

  expect(convertMiddleRow(image, { isInverted: true })).toBe("......3333333");
});

it("lights the darkest colour of a subject on a transparent background", () => {
  expect(convertMiddleRow(createColumnImage((x) => [null, 85, 255][x % 3]))).toBe(".13.13.13.13.");
});

it("dithers a grey between two shades into a mix of both", () => {
  const image = createColumnImage((x) => [0, 255][x] ?? 128);

  expect(convertMiddleRow(image, { isDithered: true })).toBe(".312121212121");
});

it("lights no pixel outside the mask", () => {
  const [frame] = convertImages([createGrayImage(40, 30, () => 255)], { size: 25 });

  expect(countPixelsOutsideMask(frame)).toBe(0);
});

it.each([
  ["black art on white", 255, 0, true],
  ["black art on a transparent background", null, 0, true],
  ["white art on black", 0, 255, false],
  ["white art on a transparent background", null, 255, false],
  ["a dark subject on grey", 200, 0, false],
  ["plain white", 255, 255, false],
])("decides whether %s needs inversion", (_title, background, subject, expectedResult) => {
  const image = createColumnImage((x) => (x === 6 ? subject : background));

  expect(analyzeImage(image).needsInversion).toBe(expectedResult);
});

it.each([
  ["one corner", 3, true],
  ["two corners", 13, false],
])(
  "decides whether art on white that covers %s needs inversion",
  (_title, artWidth, expectedResult) => {
    const image = createGrayImage(13, 13, (x, y) => (x < artWidth && y > 9 ? 0 : 255));

    expect(analyzeImage(image).needsInversion).toBe(expectedResult);
  },
);
