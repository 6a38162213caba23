import { parseDrawingFile } from "../../../../../src/features/studio/logic/drawingFile";
import { decodeFrame } from "../../../../../src/models/Drawing";
import { createSolidFrame } from "../../../../helpers/drawings";
import { createValues } from "../../../../helpers/importFiles";

it.each([",", ", ", ",\r\n", ";", "\t"])(
  "reads one frame whose values each end in %j",
  (separator) => {
    expect(parseDrawingFile(`170${separator}`.repeat(137))).toEqual({
      size: 13,
      frames: [decodeFrame(createSolidFrame(2, 13, 100))],
    });
  },
);

it.each([
  ["a word among the values", createValues([0, 0, "on"]).join(), "invalidBrightness"],
  ["a missing value", createValues([0, 0, ""]).join(), "invalidFrameSize"],
  ["a large table of numbers", "1,2,3\n".repeat(20_000), "unknownFormat"],
])("rejects %s", (_title, text, code) => {
  expect(() => parseDrawingFile(text)).toThrow(expect.objectContaining({ code }));
});
