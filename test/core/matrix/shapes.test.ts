import { createRaster } from "../../../src/core/matrix/raster";
import { drawDisc, drawRing } from "../../../src/core/matrix/shapes";
import { formatRows } from "../../helpers/frames";

it("splits a dot between the two pixels that it straddles", () => {
  const raster = createRaster(13);

  drawDisc(raster, { x: 6.5, y: 6 }, 0.5, 14);

  expect(formatRows(raster.levels)[6]).toBe("......77.....");
});

it("leaves the inside of a ring unlit", () => {
  const raster = createRaster(13);

  drawRing(raster, { x: 6, y: 6 }, 3, 15);

  expect(formatRows(raster.levels)[6]).toBe("...f.....f...");
});
