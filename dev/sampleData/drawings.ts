import { type BuiltInAnimationId, renderBuiltInAnimation } from "../../src/core/matrix/animations";
import { LEVELS_PER_SHADE } from "../../src/core/matrix/sprite";
import { encodeFrame, MAX_FRAME_COUNT, type StoredDrawing } from "../../src/models/Drawing";
import type { MatrixSize } from "../../src/models/Matrix";

interface Sample {
  name: string;
  animationId: BuiltInAnimationId;
  size?: MatrixSize;
  frameCount?: number;
}

const SAMPLES: Sample[] = [
  { name: "Lift-off", animationId: "rocket" },
  { name: "Heartbeat", animationId: "heart" },
  { name: "Saturn", animationId: "planet", frameCount: 1 },
  { name: "Pond", animationId: "ripple" },
  { name: "Tiny heart", animationId: "heart", size: 13, frameCount: 1 },
  { name: "Playlist", animationId: "headphones" },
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
        durationMs,
      }),
    );
  const timestamp = new Date(Date.UTC(2026, 0, 20 - index)).toISOString();
  const id = `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
  return { id, name, size, frames, createdAt: timestamp, updatedAt: timestamp };
}

export const SAMPLE_DRAWINGS = SAMPLES.map(createSampleDrawing);
