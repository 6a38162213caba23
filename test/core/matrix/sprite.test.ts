import { createRaster } from "../../../src/core/matrix/raster";
import { drawSprite, parseSprite, parseSpriteSheet } from "../../../src/core/matrix/sprite";
import { formatRows } from "../../helpers/frames";

it("draws shades 1, 2 and 3 as levels 5, 10 and 15", () => {
  const raster = createRaster(13);

  drawSprite(raster, parseSprite("123"), 5, 6);

  expect(formatRows(raster.levels)[6]).toBe(".....5af.....");
});

it('leaves a pixel under "." and clears a pixel under "0"', () => {
  const raster = createRaster(13);
  drawSprite(raster, parseSprite("33"), 5, 6);

  drawSprite(raster, parseSprite(".0"), 5, 6);

  expect(formatRows(raster.levels)[6]).toBe(".....f.......");
});

it("clips a sprite to the round mask", () => {
  const raster = createRaster(13);

  drawSprite(raster, parseSprite("333333333333333"), -1, 0);

  expect(formatRows(raster.levels).slice(0, 2)).toEqual(["....fffff....", "............."]);
});

it("splits a sheet into its columns", () => {
  const sprites = parseSpriteSheet(`
    1. 333
    .1 222
  `);

  expect(sprites.map((sprite) => sprite.rows)).toEqual([
    ["1.", ".1"],
    ["333", "222"],
  ]);
});

it("rejects rows of unequal width", () => {
  expect(() => parseSprite("333\n33")).toThrow("Sprite row 1 has width 2; expected 3");
});
