import { ELLIPSIS } from "../../../../../src/features/pet/logic/art/overlays";
import { renderKeyframes } from "../../../../../src/features/pet/logic/art/renderKeyframes";
import { ghostArt } from "../../../../../src/features/pet/logic/art/species/ghost";
import { robotArt } from "../../../../../src/features/pet/logic/art/species/robot";
import type { Keyframe } from "../../../../../src/features/pet/logic/art/types";
import { formatRows } from "../../../../helpers/frames";

const BLANK_ROW = ".............";
const RESTING_ROWS = [
  ".............",
  ".....fff.....",
  "...afffffa...",
  "...fffffff...",
  "..ff.fff.ff..",
  "..ff.fff.ff..",
  ".afffffffffa.",
  "..ffff.ffff..",
  "..fffffffff..",
  "..fffffffff..",
  "..ff.fff.ff..",
  "...a..a..a...",
  ".............",
];

function renderRows(keyframe: Partial<Keyframe>, art = ghostArt) {
  const [frame] = renderKeyframes(art.figures[13], 13, [{ durationMs: 100, ...keyframe }]);
  return formatRows(frame.levels);
}

it("composes the resting pose from the body and the open eyes", () => {
  expect(renderRows({})).toEqual(RESTING_ROWS);
});

it("replaces the open eyes with an expression", () => {
  expect(renderRows({ eyes: "closed" }).slice(4, 6)).toEqual(["..fffffffff..", "..f..fff..f.."]);
});

it("lights the eyes of a figure with a dark face", () => {
  expect(renderRows({}, robotArt)[5]).toBe(".af.ff.ff.fa.");
});

it("moves both eyes in the direction of the gaze", () => {
  expect(renderRows({ gaze: 1 })[4]).toBe("..fff.fff.f..");
});

it("covers the resting mouth", () => {
  expect(renderRows({ mouth: "flat" })[7]).toBe("..fff...fff..");
});

it("squashes by lowering the upper body onto the feet", () => {
  expect(renderRows({ squash: 1 })).toEqual([
    BLANK_ROW,
    ...RESTING_ROWS.slice(0, 9),
    ...RESTING_ROWS.slice(10),
  ]);
});

it("stretches by repeating the pivot row", () => {
  expect(renderRows({ squash: -1 })).toEqual([
    ...RESTING_ROWS.slice(1, 10),
    ...RESTING_ROWS.slice(9),
  ]);
});

it("leans only the rows above the pivot row", () => {
  expect(renderRows({ lean: 1 }).slice(8, 10)).toEqual(["...fffffffff.", "..fffffffff.."]);
});

it("halves an offset at size 13", () => {
  expect(renderRows({ x: -4 })[1]).toBe("...fff.......");
});

it("clips an offset at the edge without wrapping to the next row", () => {
  expect(renderRows({ x: 12 })[7]).toBe("........ffff.");
});

it("dims the pet but not its overlay", () => {
  const rows = renderRows({ y: 2, brightness: 0.4, overlay: ELLIPSIS, overlayIndex: 2 });

  expect(rows.slice(1, 3)).toEqual(["....f.f.f....", ".....666....."]);
});
