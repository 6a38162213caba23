import { renderFrames, renderStillClip } from "../../../core/matrix/clip";
import { getCenter, type Point, type Raster, setPixel } from "../../../core/matrix/raster";
import { drawCenteredSprite, drawSprite, getCenteredOffset } from "../../../core/matrix/sprite";
import { type Clip, type MatrixFrame, type MatrixSize, MAX_LEVEL } from "../../../models/Matrix";
import { CAT_SPRITES, HEART_SPRITES, PENCIL_SPRITES } from "./defaultAnimationSprites";

const FRAME_DURATION_MS = 70;

/** Fractions of the winking phase. */
const WINK = { start: 0.35, end: 0.65 };

/** `progress` is above 0 and reaches 1 on the last frame of the phase. */
type DrawPhase = (raster: Raster, progress: number, outline: Point[]) => void;

/** Returns the cat's outline clockwise, starting at its left edge. */
function getOutlinePoints(size: MatrixSize): Point[] {
  const center = getCenter(size);
  const getAngle = ({ x, y }: Point) => Math.atan2(y - center.y, x - center.x);
  const points: Point[] = [];
  renderDefaultStill(size).frames[0].levels.forEach((level, index) => {
    if (level === MAX_LEVEL) points.push({ x: index % size, y: Math.floor(index / size) });
  });
  return points.sort((first, second) => getAngle(first) - getAngle(second));
}

function drawPoints(raster: Raster, points: Point[]): void {
  for (const { x, y } of points) setPixel(raster, x, y, MAX_LEVEL);
}

function drawPencil(raster: Raster, tip: Point): void {
  const pencil = PENCIL_SPRITES[raster.size];
  drawSprite(raster, pencil, tip.x, tip.y - pencil.height + 1);
}

const drawTracing: DrawPhase = (raster, progress, outline) => {
  const pointCount = Math.ceil(progress * outline.length);
  drawPoints(raster, outline.slice(0, pointCount));
  drawPencil(raster, outline[pointCount - 1]);
};

const drawFilling: DrawPhase = (raster, progress, outline) => {
  const { x, y } = outline[outline.length - 1];
  const distance = Math.round(progress * progress * raster.size * 0.7);
  drawCenteredSprite(raster, CAT_SPRITES[raster.size][0], progress);
  drawPoints(raster, outline);
  drawPencil(raster, { x: x + distance, y: y - distance });
};

const drawWinking: DrawPhase = (raster, progress) => {
  const isWinking = progress > WINK.start && progress < WINK.end;
  drawCenteredSprite(raster, CAT_SPRITES[raster.size][isWinking ? 1 : 0]);
  if (progress <= WINK.start) return;

  const heart = HEART_SPRITES[raster.size];
  const top = raster.size === 25 ? 1 : 0;
  const brightness = Math.min((1 - progress) / (1 - WINK.end), 1);
  drawSprite(raster, heart, getCenteredOffset(raster, heart.width), top, brightness);
};

const drawFading: DrawPhase = (raster, progress) => {
  drawCenteredSprite(raster, CAT_SPRITES[raster.size][0], 1 - 0.85 * progress);
};

const PHASES = [
  { drawPhase: drawTracing, frameCount: 32 },
  { drawPhase: drawFilling, frameCount: 8 },
  { drawPhase: drawWinking, frameCount: 54 },
  { drawPhase: drawFading, frameCount: 5 },
];

export function renderDefaultStill(size: MatrixSize): Clip {
  return renderStillClip(size, (raster) => drawCenteredSprite(raster, CAT_SPRITES[size][0]));
}

/** A pencil draws a cat, which then winks. */
export function renderDefaultAnimation(size: MatrixSize): MatrixFrame[] {
  const outline = getOutlinePoints(size);
  return PHASES.flatMap(({ drawPhase, frameCount }) =>
    renderFrames(size, { frameCount, durationMs: FRAME_DURATION_MS }, (raster, frameIndex) =>
      drawPhase(raster, (frameIndex + 1) / frameCount, outline),
    ),
  );
}
