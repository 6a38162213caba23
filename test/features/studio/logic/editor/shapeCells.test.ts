import { listCircleCells } from "../../../../../src/features/studio/logic/editor/shapeCells";

const RADII = Array.from({ length: 24 }, (_, index) => index + 1);

it.each(RADII)("gives each cell of a circle of radius %i exactly two neighbours", (radius) => {
  const cells = listCircleCells({ x: 0, y: 0 }, { x: radius, y: 0 });

  const neighborCounts = cells.map((cell) => {
    const neighbors = cells.filter(
      ({ x, y }) => Math.max(Math.abs(x - cell.x), Math.abs(y - cell.y)) === 1,
    );
    return new Set(neighbors.map(({ x, y }) => `${x},${y}`)).size;
  });

  expect(new Set(neighborCounts)).toEqual(new Set([2]));
});
