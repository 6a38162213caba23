import type { Clip, MatrixFrame, MatrixSize } from "../../models/Matrix";
import { createRaster, type Raster } from "./raster";

/** 40 frames a second. */
export const LIVE_FRAME_DURATION_MS = 25;

/** A still is held until it is replaced, so this duration only has to be positive. */
const STILL_DURATION_MS = 1000;

export function renderFrame(
  size: MatrixSize,
  durationMs: number,
  drawFrame: (raster: Raster) => void,
): MatrixFrame {
  const raster = createRaster(size);
  drawFrame(raster);
  return { levels: raster.levels, durationMs };
}

export function renderFrames(
  size: MatrixSize,
  { frameCount, durationMs }: { frameCount: number; durationMs: number },
  drawFrame: (raster: Raster, frameIndex: number) => void,
): MatrixFrame[] {
  const frames: MatrixFrame[] = [];
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    frames.push(renderFrame(size, durationMs, (raster) => drawFrame(raster, frameIndex)));
  }
  return frames;
}

export function createStillClip(levels: Uint8Array): Clip {
  return { frames: [{ levels, durationMs: STILL_DURATION_MS }], shouldLoop: false, startsAtMs: 0 };
}

export function renderStillClip(size: MatrixSize, drawFrame: (raster: Raster) => void): Clip {
  return createStillClip(renderFrame(size, STILL_DURATION_MS, drawFrame).levels);
}

export function createBlankClip(size: MatrixSize): Clip {
  return createStillClip(createRaster(size).levels);
}

export function createLoopClip(frames: readonly MatrixFrame[], startsAtMs = 0): Clip {
  return { frames, shouldLoop: frames.length > 1, startsAtMs };
}

export function getTotalDurationMs(frames: readonly { durationMs: number }[]): number {
  return frames.reduce((total, frame) => total + frame.durationMs, 0);
}

/** Loops `frames` for exactly `totalDurationMs`, shortening the last frame to fit. */
export function repeatFrames(
  frames: readonly MatrixFrame[],
  totalDurationMs: number,
): MatrixFrame[] {
  const repeatedFrames: MatrixFrame[] = [];
  let remainingMs = totalDurationMs;
  while (remainingMs > 0) {
    const { levels, durationMs } = frames[repeatedFrames.length % frames.length];
    repeatedFrames.push({ levels, durationMs: Math.min(durationMs, remainingMs) });
    remainingMs -= durationMs;
  }
  return repeatedFrames;
}
