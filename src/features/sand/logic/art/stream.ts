import { getCenter, type Raster } from "../../../../core/matrix/raster";

/** One falling grain and its trail, at half-pixel steps. Only a grain at rest has the full level. */
const STREAM_LEVELS = [6, 13, 9, 4, 1, 1];
const STEPS_PER_PIXEL = 2;

/** The stream stops when gravity is more than 60° off the axis of the hourglass. */
const MIN_AXIAL_GRAVITY = 0.5;

export const STREAM_FRAME_COUNT = STREAM_LEVELS.length;

/** Draws the stream from the neck along gravity, up to the first lit cell: a heap or the glass. */
export function drawStream(
  { size, levels }: Raster,
  { flowDirection, gravityAngle }: { flowDirection: number; gravityAngle: number },
  frameIndex: number,
): void {
  if (flowDirection * Math.cos(gravityAngle) < MIN_AXIAL_GRAVITY) return;

  const center = getCenter(size);
  const columnsPerRow = Math.sin(gravityAngle);
  for (let distance = 0; distance < center.y; distance++) {
    const x = center.x + Math.round(columnsPerRow * Math.max(distance - 1, 0));
    const index = (center.y + flowDirection * distance) * size + x;
    if (levels[index] > 0) return;

    const step = frameIndex + STEPS_PER_PIXEL * (center.y - distance);
    levels[index] = STREAM_LEVELS[step % STREAM_FRAME_COUNT];
  }
}
