import { LIVE_FRAME_DURATION_MS, renderFrame, renderFrames } from "../../../../core/matrix/clip";
import type { Raster } from "../../../../core/matrix/raster";
import { drawCenteredSprite } from "../../../../core/matrix/sprite";
import type { MatrixFrame, MatrixSize } from "../../../../models/Matrix";
import { drawHourglass, getHalfRotationAngle } from "./hourglass";
import { HOURGLASS_SPRITES } from "./hourglassSprites";
import { rotateRaster } from "./rotateRaster";

const ROTATION = { frameCount: 28, durationMs: LIVE_FRAME_DURATION_MS };
const HOLD_DURATION_MS = 450;
const BLINK_DURATION_MS = 200;

function renderFlipPrompt(size: MatrixSize, flowDirection: number): MatrixFrame[] {
  function drawDrainedHourglass(raster: Raster, angle: number) {
    const gravityAngle = flowDirection > 0 ? angle : angle + Math.PI;
    drawHourglass(raster, { remainingGrainCount: 0, flowDirection, gravityAngle });
    rotateRaster(raster, angle);
  }

  const arrowFrame = renderFrame(size, HOLD_DURATION_MS, (raster) => {
    drawDrainedHourglass(raster, 0);
    drawCenteredSprite(raster, HOURGLASS_SPRITES[size].arrows);
  });
  const plainFrame = renderFrame(size, BLINK_DURATION_MS, (raster) =>
    drawDrainedHourglass(raster, 0),
  );
  const rotationFrames = renderFrames(size, ROTATION, (raster, index) =>
    drawDrainedHourglass(raster, getHalfRotationAngle(index / ROTATION.frameCount)),
  );
  const flippedFrame = renderFrame(size, HOLD_DURATION_MS, (raster) =>
    drawDrainedHourglass(raster, Math.PI),
  );
  return [
    arrowFrame,
    plainFrame,
    arrowFrame,
    plainFrame,
    ...rotationFrames,
    flippedFrame,
    arrowFrame,
  ];
}

const framesCache: Record<string, readonly MatrixFrame[] | undefined> = {};

/** Arrows blink, then the hourglass rotates. The last frame has the arrows, so it can be held. */
export function getFlipPromptFrames(
  size: MatrixSize,
  flowDirection: number,
): readonly MatrixFrame[] {
  return (framesCache[`${size}/${flowDirection}`] ??= renderFlipPrompt(size, flowDirection));
}
