import { renderFrame } from "../../../../core/matrix/clip";
import { createRaster, type Raster, setPixel } from "../../../../core/matrix/raster";
import { drawSprite } from "../../../../core/matrix/sprite";
import type { MatrixFrame, MatrixSize } from "../../../../models/Matrix";
import type { Figure, Keyframe, PlacedSheet } from "./types";

/** A larger squash would hide the lower body. */
const MAX_SQUASH: Record<MatrixSize, number> = { 25: 3, 13: 1 };
const MOUTH_INDICES = { open: 0, flat: 1 };

/** Rounds away from zero, so that a one-pixel movement remains visible at size 13. */
function scaleDistance(size: MatrixSize, distance = 0): number {
  return size === 25 ? distance : Math.sign(distance) * Math.ceil(Math.abs(distance) / 2);
}

function drawSheet(raster: Raster, { sprites, left, top }: PlacedSheet, spriteIndex = 0): void {
  drawSprite(raster, sprites[spriteIndex], left, top);
}

function drawFace(raster: Raster, { eyes, mouth }: Figure, keyframe: Keyframe): void {
  if (keyframe.mouth) drawSheet(raster, mouth, MOUTH_INDICES[keyframe.mouth]);

  const [leftEye, rightEye] = keyframe.eyes ? eyes.expressions[keyframe.eyes] : eyes.open;
  const gaze = scaleDistance(raster.size, keyframe.gaze);
  const rightEyeLeft = raster.size - eyes.left - rightEye.width;
  const brightness = eyes.isLit ? 1 : 0;
  drawSprite(raster, leftEye, eyes.left + gaze, eyes.top, brightness);
  drawSprite(raster, rightEye, rightEyeLeft + gaze, eyes.top, brightness);
}

/** Copies `levels` to `raster` with the keyframe's offsets, squash, lean and brightness. */
function drawTransformed(
  raster: Raster,
  levels: Uint8Array,
  pivotRow: number,
  keyframe: Keyframe,
): void {
  const { size } = raster;
  const { brightness = 1 } = keyframe;
  const offsetX = scaleDistance(size, keyframe.x);
  const offsetY = scaleDistance(size, keyframe.y);
  const squash = Math.min(scaleDistance(size, keyframe.squash), MAX_SQUASH[size]);
  const lean = scaleDistance(size, keyframe.lean);

  for (let row = 0; row < size; row++) {
    const isUpperBody = row - squash < pivotRow;
    // A stretch opens a gap above `pivotRow`, which is filled by repeating that row.
    const sourceRow = isUpperBody ? row - squash : Math.max(row, pivotRow);
    if (sourceRow < 0) continue;

    const rowStart = sourceRow * size;
    const rowOffsetX = isUpperBody ? offsetX + lean : offsetX;
    for (let column = 0; column < size; column++) {
      const level = levels[rowStart + column];
      if (level > 0) setPixel(raster, column + rowOffsetX, row + offsetY, level * brightness);
    }
  }
}

export function renderKeyframes(
  figure: Figure,
  size: MatrixSize,
  keyframes: readonly Keyframe[],
): MatrixFrame[] {
  const [restingBody, raisedBody] = figure.body.sprites.map((_, spriteIndex) => {
    const raster = createRaster(size);
    drawSheet(raster, figure.body, spriteIndex);
    return raster.levels;
  });

  return keyframes.map((keyframe) =>
    renderFrame(size, keyframe.durationMs, (raster) => {
      const levels = (keyframe.hasRaisedLimbs ? raisedBody : restingBody).slice();
      drawFace({ size, levels }, figure, keyframe);
      drawTransformed(raster, levels, figure.pivotRow, keyframe);
      if (keyframe.overlay) drawSheet(raster, keyframe.overlay[size], keyframe.overlayIndex);
    }),
  );
}
