import { LED_INDICES } from "../../../../src/core/matrix/mask";
import {
  parseDrawingFile,
  serializeDrawingFile,
} from "../../../../src/features/studio/logic/drawingFile";
import { decodeFrame } from "../../../../src/models/Drawing";
import { createSolidFrame } from "../../../helpers/drawings";
import { createDrawingJson, createValues } from "../../../helpers/importFiles";

const createJson = (...frames: unknown[]) => JSON.stringify({ v: 1, frames });

/** The shades that the first LEDs of each frame get for the given brightness values. */
function parseShades(valuesByFrame: number[][]) {
  const text = createJson(...valuesByFrame.map((values) => ({ p: createValues(values) })));
  return parseDrawingFile(text).frames.map(({ pixels }, frameIndex) =>
    valuesByFrame[frameIndex].map((_, ledIndex) => pixels[LED_INDICES[25][ledIndex]]),
  );
}

describe("parseDrawingFile", () => {
  it.each([
    [489, 25],
    [625, 25],
    [137, 13],
    [169, 13],
  ] as const)("reads %i values as the LEDs of size %i, whatever v says", (valueCount, size) => {
    const drawing = parseDrawingFile(createJson({ p: new Array(valueCount).fill(255) }));

    expect(drawing).toStrictEqual({ size, frames: [decodeFrame(createSolidFrame(3, size))] });
  });

  it.each([
    ["divides exact shade values by 85", [[0, 85, 170]], [[0, 1, 2]]],
    ["uses 8%, 35% and 70% of the peak", [[7, 8, 34, 35, 69, 70, 100]], [[0, 1, 1, 2, 2, 3, 3]]],
    ["uses the peak of the whole animation", [[20], [200]], [[1], [3]]],
    ["clamps brightness to 0-255", [[-5, 85, 4000]], [[0, 1, 3]]],
    ["leaves a blank drawing off", [[0, 0]], [[0, 0]]],
  ])("%s", (_title, valuesByFrame, expectedShades) => {
    expect(parseShades(valuesByFrame)).toEqual(expectedShades);
  });

  it.each([
    [undefined, 100],
    [null, 100],
    [20, 50],
    [4000, 2000],
    [83.3, 83],
  ])("reads a duration of %p as %i ms", (d, expectedDurationMs) => {
    const { frames } = parseDrawingFile(createJson({ d, p: createValues() }));

    expect(frames[0].durationMs).toBe(expectedDurationMs);
  });

  it("returns every frame of a file with more than 24", () => {
    expect(parseDrawingFile(createDrawingJson(30)).frames).toHaveLength(30);
  });

  it("ignores pretty-printing, CRLF and a byte-order mark", () => {
    const text = createDrawingJson(2);
    const prettyText = JSON.stringify(JSON.parse(text), null, 2).replace(/\n/g, "\r\n");

    expect(parseDrawingFile(`\uFEFF${prettyText}\r\n`)).toEqual(parseDrawingFile(text));
  });

  it("retains meta with its unknown keys", () => {
    const meta = { author: "Ada", postId: "7", license: "CC0" };

    expect(parseDrawingFile(createDrawingJson(1, { meta })).meta).toEqual(meta);
  });

  it.each([
    ["a string", "Ada"],
    ["an author that is not text", { author: 7 }],
    ["too large to store", { thumbnail: "A".repeat(20_000) }],
  ])("drops invalid meta: %s", (_title, meta) => {
    expect(parseDrawingFile(createDrawingJson(1, { meta }))).not.toHaveProperty("meta");
  });

  it.each([
    ["white space", " \n", "emptyFile"],
    ["prose", "3 eggs, 2 apples", "unknownFormat"],
    ["unrelated JSON", '{"name":"Ada"}', "unknownFormat"],
    ["truncated JSON", createDrawingJson().slice(0, 99), "invalidJson"],
    ["a backup", '{"format":"dotling.backup"}', "backupFile"],
    ["a Lottie file", '{"v":"5.7.4","layers":[]}', "lottieFile"],
    ["an empty frame list", createJson(), "noFrames"],
    ["a null frame", createJson(null), "invalidFrameSize"],
    ["488 values", createJson({ p: createValues([], 488) }), "invalidFrameSize"],
    [
      "mixed sizes",
      createJson({ p: createValues() }, { p: createValues([], 137) }),
      "mixedFrameSizes",
    ],
    ["a brightness in quotes", createJson({ p: createValues(["255"]) }), "invalidBrightness"],
  ])("rejects %s with its own error code", (_title, text, code) => {
    expect(() => parseDrawingFile(text)).toThrow(expect.objectContaining({ code }));
  });
});

describe("serializeDrawingFile", () => {
  it.each([
    [25, 1, 489],
    [13, 4, 137],
  ] as const)("writes size %i as v %i with %i values", (size, v, valueCount) => {
    const text = serializeDrawingFile({
      size,
      frames: [decodeFrame(createSolidFrame(2, size, 120))],
    });

    expect(JSON.parse(text)).toEqual({
      v,
      frames: [{ d: 120, p: new Array(valueCount).fill(170) }],
    });
  });
});
