import { v4 as createUuid } from "uuid";

import type { FakePhone } from "../../dev/fakes/createFakePhone";
import { getDrawingKey } from "../../src/atoms/drawingAtoms";
import { LED_INDICES } from "../../src/core/matrix/mask";
import { serializeEnvelope } from "../../src/core/storage/envelope";
import { encodeFrame, type StoredDrawing } from "../../src/models/Drawing";
import type { MatrixSize } from "../../src/models/Matrix";

/** A stored frame with every LED in `shade`. */
export function createSolidFrame(shade: number, size: MatrixSize = 25, durationMs = 100) {
  const pixels = new Array(size * size).fill(0);
  for (const index of LED_INDICES[size]) pixels[index] = shade;
  return encodeFrame({ pixels, durationMs });
}

export function createDrawing(overrides: Partial<StoredDrawing> = {}): StoredDrawing {
  return {
    id: createUuid(),
    name: "Sun",
    size: 25,
    frames: [createSolidFrame(3, overrides.size)],
    createdAt: "2026-01-01T00:00:00.000Z",
    updatedAt: "2026-01-01T00:00:00.000Z",
    ...overrides,
  };
}

export function storeDrawings(phone: FakePhone, drawings: StoredDrawing[]) {
  for (const drawing of drawings) {
    phone.storage.entries.set(getDrawingKey(drawing.id), serializeEnvelope(drawing));
  }
}
