import {
  renderAnalogAnimation,
  renderAnalogStill,
} from "../../../../src/features/clock/logic/analogFace";
import { MATRIX_SIZES, type MatrixSize } from "../../../../src/models/Matrix";
import { countPixelsOutsideMask, formatRows } from "../../../helpers/frames";

function parseTime(time: string) {
  return Date.parse(`2026-06-21T${time}Z`);
}

function renderRows(size: MatrixSize, time: string) {
  return formatRows(renderAnalogStill(size, parseTime(time)).frames[0].levels);
}

it("draws a wide hour hand and a thin minute hand from a hub at size 25", () => {
  expect(renderRows(25, "03:00").slice(9, 15)).toEqual([
    "............f............",
    "............f............",
    "...........afa88885......",
    "aa.........f.ffffff....aa",
    "...........afa88885......",
    ".........................",
  ]);
});

it("draws a bright hour hand and a dimmer minute hand at size 13", () => {
  expect(renderRows(13, "03:00").slice(0, 7)).toEqual([
    "......6......",
    "...3..a..3...",
    "......a......",
    ".3....a....3.",
    "......a......",
    "......a......",
    "6.....ffff..6",
  ]);
});

it("anti-aliases a slanted hand", () => {
  expect(renderRows(25, "06:01")[7]).toBe("............9b...........");
});

it.each([
  ["00:00:00", { x: 12, y: 0 }],
  ["00:00:15", { x: 24, y: 12 }],
  ["00:00:30", { x: 12, y: 24 }],
  ["00:00:45", { x: 0, y: 12 }],
])("at %s has the second dot at %j", (time, { x, y }) => {
  const { frames } = renderAnalogAnimation(25, parseTime(time));

  expect(formatRows(frames[0].levels)[y][x]).toBe("f");
});

it("omits the second dot from the still", () => {
  expect(renderRows(25, "00:00:15")[11][24]).toBe(".");
});

it("changes no pixel by more than one level between frames", () => {
  const { frames } = renderAnalogAnimation(25, parseTime("10:09:20"));

  const levelSteps = frames
    .slice(1)
    .map(({ levels }, frameIndex) =>
      Math.max(...levels.map((level, index) => Math.abs(level - frames[frameIndex].levels[index]))),
    );

  expect(Math.max(...levelSteps)).toBe(1);
});

it("has 100 ms of frames beyond expiresAtMs", () => {
  const { frames, startsAtMs, expiresAtMs } = renderAnalogAnimation(25, parseTime("10:09"));

  expect(startsAtMs + frames.length * 25 - expiresAtMs).toBe(100);
});

it.each(MATRIX_SIZES)("stays inside the mask at size %d", (size) => {
  const outsideCounts = Array.from({ length: 60 }, (_, index) =>
    countPixelsOutsideMask(renderAnalogAnimation(size, index * 781_000).frames[0].levels),
  );

  expect(Math.max(...outsideCounts)).toBe(0);
});
