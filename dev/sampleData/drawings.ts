import { clamp } from "../../src/core/math";
import { type BuiltInAnimationId, renderBuiltInAnimation } from "../../src/core/matrix/animations";
import { LEVELS_PER_SHADE } from "../../src/core/matrix/sprite";
import {
  encodeFrame,
  MAX_FRAME_COUNT,
  MAX_FRAME_DURATION_MS,
  MIN_FRAME_DURATION_MS,
  type StoredDrawing,
} from "../../src/models/Drawing";
import type { MatrixSize } from "../../src/models/Matrix";

interface Sample {
  name: string;
  animationId: BuiltInAnimationId;
  size?: MatrixSize;
  frameCount?: number;
}

const SAMPLES: Sample[] = [
  { name: "Heartbeat", animationId: "heart" },
  { name: "Pond", animationId: "ripple" },
  { name: "Tiny heart", animationId: "heart", size: 13, frameCount: 1 },
];

function createSampleDrawing(
  { name, animationId, size = 25, frameCount = MAX_FRAME_COUNT }: Sample,
  index: number,
): StoredDrawing {
  const frames = renderBuiltInAnimation(animationId, size)
    .slice(0, frameCount)
    .map(({ levels, durationMs }) =>
      encodeFrame({
        pixels: Array.from(levels, (level) => Math.round(level / LEVELS_PER_SHADE)),
        durationMs: clamp(durationMs, MIN_FRAME_DURATION_MS, MAX_FRAME_DURATION_MS),
      }),
    );
  const timestamp = new Date(Date.UTC(2026, 0, 20 - index)).toISOString();
  const id = `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
  return { id, name, size, frames, createdAt: timestamp, updatedAt: timestamp };
}

export const SAMPLE_DRAWINGS = SAMPLES.map(createSampleDrawing);
