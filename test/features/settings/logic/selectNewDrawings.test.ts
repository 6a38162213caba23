import { selectNewDrawings } from "../../../../src/features/settings/logic/selectNewDrawings";
import { isDrawingId } from "../../../../src/models/Drawing";
import { DRAWING } from "../../../helpers/backups";
import { createSolidFrame } from "../../../helpers/drawings";

const COPY_SUFFIX = " (backup)";
const EDITED_DRAWING = { ...DRAWING, frames: [createSolidFrame(1)] };

it("adds a drawing that the phone lacks under its own id", () => {
  expect(selectNewDrawings([], [DRAWING], COPY_SUFFIX)).toEqual({
    drawings: [DRAWING],
    copyCount: 0,
  });
});

it.each([
  ["unchanged", DRAWING],
  ["only renamed", { ...DRAWING, name: "Star" }],
])("skips a drawing that is %s on the phone", (_description, currentDrawing) => {
  expect(selectNewDrawings([currentDrawing], [DRAWING], COPY_SUFFIX).drawings).toEqual([]);
});

it.each([
  ["pixels", [createSolidFrame(1)]],
  ["duration", [createSolidFrame(3, 25, 500)]],
  ["frame count", [createSolidFrame(3), createSolidFrame(3)]],
])("adds a copy when the phone's version differs in %s", (_description, frames) => {
  expect(selectNewDrawings([{ ...DRAWING, frames }], [DRAWING], COPY_SUFFIX)).toMatchObject({
    drawings: [{ name: "Sun (backup)", frames: DRAWING.frames }],
    copyCount: 1,
  });
});

it("gives a copy a valid id of its own", () => {
  const [copy] = selectNewDrawings([EDITED_DRAWING], [DRAWING], COPY_SUFFIX).drawings;

  expect(copy.id).not.toBe(DRAWING.id);
  expect(isDrawingId(copy.id)).toBe(true);
});

it("truncates the name of a copy to 40 characters", () => {
  const drawing = { ...DRAWING, name: "🌞".repeat(40) };

  const [copy] = selectNewDrawings([EDITED_DRAWING], [drawing], COPY_SUFFIX).drawings;

  expect(copy.name).toBe(`${"🌞".repeat(31)} (backup)`);
});

it("adds no second copy on a repeated restore", () => {
  const [copy] = selectNewDrawings([EDITED_DRAWING], [DRAWING], COPY_SUFFIX).drawings;

  expect(selectNewDrawings([EDITED_DRAWING, copy], [DRAWING], COPY_SUFFIX).drawings).toEqual([]);
});

it("does not overwrite a copy that was edited after the first restore", () => {
  const [firstCopy] = selectNewDrawings([EDITED_DRAWING], [DRAWING], COPY_SUFFIX).drawings;
  const currentDrawings = [EDITED_DRAWING, { ...firstCopy, frames: [createSolidFrame(2)] }];

  const [secondCopy] = selectNewDrawings(currentDrawings, [DRAWING], COPY_SUFFIX).drawings;

  expect([DRAWING.id, firstCopy.id]).not.toContain(secondCopy.id);
});
