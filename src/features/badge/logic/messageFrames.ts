import { renderFrame } from "../../../core/matrix/clip";
import { drawText, measureText } from "../../../core/matrix/font";
import { createRaster, type Raster } from "../../../core/matrix/raster";
import { drawSprite, getCenteredOffset } from "../../../core/matrix/sprite";
import type { CustomBadge } from "../../../models/Badge";
import type { MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { BADGE_FONT, BADGE_FONT_HEIGHT } from "./art/badgeFont";
import { SMALL_ICONS } from "./art/iconSprites";
import { getIconSprite, type RenderContext, renderIconFrames, renderIconStill } from "./iconFrames";

type Message = Omit<CustomBadge, "id">;

/** The rows of the text. `width` is the LED count of the narrowest of them. */
interface TextArea {
  top: number;
  width: number;
}

const STACKED_ICON_TOP = 2;
const STACKED_TEXT_AREA: TextArea = { top: 13, width: 21 };

/** The time per column. Size 13 shows fewer letters at once, so it scrolls more slowly. */
const SCROLL_STEP_MS: Record<MatrixSize, number> = { 25: 70, 13: 90 };
const SCROLL_PAUSE_MS = 500;
const STATIC_TEXT_DURATION_MS = 3000;

/** Returns a pass of the text in two parts: up to the pause on its first letters, and from there. */
function renderTextPass(text: string, background: Raster, area: TextArea) {
  const { size } = background;
  const textWidth = measureText(BADGE_FONT, text);
  const pauseLeft = getCenteredOffset(background, Math.min(textWidth, area.width));

  function renderTextFrame(left: number, durationMs: number) {
    return renderFrame(size, durationMs, (raster) => {
      raster.levels.set(background.levels);
      drawText(raster, BADGE_FONT, text, left, area.top);
    });
  }

  function renderScrollFrames(firstLeft: number, lastLeft: number) {
    const frames: MatrixFrame[] = [];
    for (let left = firstLeft; left >= lastLeft; left--) {
      frames.push(renderTextFrame(left, SCROLL_STEP_MS[size]));
    }
    return frames;
  }

  if (textWidth <= area.width) {
    return { entryFrames: [], mainFrames: [renderTextFrame(pauseLeft, STATIC_TEXT_DURATION_MS)] };
  }
  return {
    entryFrames: renderScrollFrames(size - 1, pauseLeft + 1),
    mainFrames: [
      renderTextFrame(pauseLeft, SCROLL_PAUSE_MS),
      ...renderScrollFrames(pauseLeft - 1, 1 - textWidth),
    ],
  };
}

/** True when the icon and the text fit on the matrix together. Otherwise they alternate. */
function isStacked({ iconId }: Message, { drawings, matrixSize }: RenderContext): boolean {
  return matrixSize === 25 && !drawings.has(iconId);
}

function renderMessagePass(message: Message, context: RenderContext) {
  const background = createRaster(context.matrixSize);
  if (!isStacked(message, context)) {
    const top = getCenteredOffset(background, BADGE_FONT_HEIGHT);
    // The outer rows of centred text lack one LED at each end, at both sizes.
    return renderTextPass(message.text, background, { top, width: background.size - 2 });
  }

  const icon = getIconSprite(message.iconId, SMALL_ICONS);
  drawSprite(background, icon, getCenteredOffset(background, icon.width), STACKED_ICON_TOP);
  return renderTextPass(message.text, background, STACKED_TEXT_AREA);
}

/** The live form. It starts on the first letters, so that the message is readable at once. */
export function renderMessageLoop(message: Message, context: RenderContext): MatrixFrame[] {
  const { entryFrames, mainFrames } = renderMessagePass(message, context);
  const iconFrames = isStacked(message, context) ? [] : renderIconFrames(message.iconId, context);
  return [...mainFrames, ...iconFrames, ...entryFrames];
}

/** The always-on form. It starts on the icon, which leaves time to detect that the phone was lifted. */
export function renderMessageOnce(message: Message, context: RenderContext): MatrixFrame[] {
  const { entryFrames, mainFrames } = renderMessagePass(message, context);
  const iconFrame = renderIconStill(message.iconId, context);
  return [iconFrame, ...entryFrames, ...mainFrames, iconFrame];
}
