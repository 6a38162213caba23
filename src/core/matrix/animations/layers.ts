import type { MatrixFrame, MatrixSize } from "../../../models/Matrix";
import { renderFrames } from "../clip";
import { drawSprite, parseSpriteSheet } from "../sprite";

/** A constant, or one value per frame. An array repeats, so its length must divide `frameCount`. */
type Track = number | readonly number[];

interface Layer {
  /** A sprite sheet. */
  art: string;
  left: Track;
  top: Track;
  spriteIndex?: Track;
  /** 0-1. */
  brightness?: Track;
}

/** Each size's layers, from back to front. */
export type Layers = Record<MatrixSize, readonly Layer[]>;

function getTrackValue(track: Track, frameIndex: number): number {
  return typeof track === "number" ? track : track[frameIndex % track.length];
}

/** Returns coordinates that move by `step` per frame and wrap around after `frameCount` frames. */
export function createScrollTrack(start: number, step: number, frameCount: number): number[] {
  const period = Math.abs(step) * frameCount;
  return Array.from({ length: frameCount }, (_, index) => (start + period + step * index) % period);
}

export function renderLayers(
  size: MatrixSize,
  timing: { frameCount: number; durationMs: number },
  layers: Layers,
): MatrixFrame[] {
  const parsedLayers = layers[size].map((layer) => ({
    ...layer,
    sprites: parseSpriteSheet(layer.art),
  }));
  return renderFrames(size, timing, (raster, frameIndex) => {
    for (const { sprites, left, top, spriteIndex = 0, brightness = 1 } of parsedLayers) {
      drawSprite(
        raster,
        sprites[getTrackValue(spriteIndex, frameIndex)],
        getTrackValue(left, frameIndex),
        getTrackValue(top, frameIndex),
        getTrackValue(brightness, frameIndex),
      );
    }
  });
}
