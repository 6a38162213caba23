import { parseDrawingFile } from "../../../../../src/features/studio/logic/drawingFile";
import { decodeFrame } from "../../../../../src/models/Drawing";
import { createSolidFrame } from "../../../../helpers/drawings";

const arbok = { frames: [{ cells: "1".repeat(625) }, { durationMs: 300, cells: "2".repeat(625) }] };
const bellsprout = { frames: [{ cells: "1".repeat(169) }] };

function createJson(overrides: object = {}) {
  return JSON.stringify({
    format: "glyph.design",
    formatVersion: 1,
    levels: [0, 4095, 1365],
    variants: { arbok, bellsprout },
    ...overrides,
  });
}

it("reads the larger variant through its unsorted levels", () => {
  expect(parseDrawingFile(createJson())).toEqual({
    size: 25,
    frames: [createSolidFrame(3, 25, 120), createSolidFrame(1, 25, 300)].map(decodeFrame),
  });
});

it("returns the variant of the requested size", () => {
  expect(parseDrawingFile(createJson(), 13).size).toBe(13);
});

it("returns the other variant when the requested one is empty", () => {
  const text = createJson({ variants: { arbok: { frames: [] }, bellsprout } });

  expect(parseDrawingFile(text, 25).size).toBe(13);
});

it("uses only the first frame of a static design", () => {
  expect(parseDrawingFile(createJson({ kind: "static" })).frames).toHaveLength(1);
});

it("retains the author as meta", () => {
  expect(parseDrawingFile(createJson({ author: "Ada" })).meta).toEqual({ author: "Ada" });
});

it.each([
  ["a newer version", { formatVersion: 2 }, "unsupportedVersion"],
  ["a design without variants", { variants: {} }, "noFrames"],
  ["a cell outside levels", { levels: [0, 4095] }, "invalidBrightness"],
  ["too few cells", { variants: { arbok: { frames: [{ cells: "11" }] } } }, "invalidFrameSize"],
])("rejects %s", (_title, overrides, code) => {
  expect(() => parseDrawingFile(createJson(overrides))).toThrow(expect.objectContaining({ code }));
});
