import { v5 as deriveUuid } from "uuid";

import { isShallowEqual } from "../../../core/isShallowEqual";
import { MAX_DRAWING_NAME_LENGTH, type StoredDrawing } from "../../../models/Drawing";
import { countCharacters, truncateText } from "../../../models/text";

function hasSameFrames(first: StoredDrawing, second: StoredDrawing): boolean {
  return (
    first.frames.length === second.frames.length &&
    first.frames.every((frame, index) => isShallowEqual(frame, second.frames[index]))
  );
}

/**
 * Returns an unused id for `drawing`, or null when its frames are already stored. The id of a copy
 * is derived, not random, so that a repeated restore finds the copy that the first one made.
 */
function findUnusedId(
  drawing: StoredDrawing,
  drawingsById: ReadonlyMap<string, StoredDrawing>,
  candidateId = drawing.id,
): string | null {
  const storedDrawing = drawingsById.get(candidateId);
  if (!storedDrawing) return candidateId;
  if (hasSameFrames(storedDrawing, drawing)) return null;
  return findUnusedId(drawing, drawingsById, deriveUuid(drawing.updatedAt, candidateId));
}

/**
 * Returns the drawings that a restore has to write. None has the id of a current drawing: where the
 * frames differ, the backup's version becomes a copy whose name ends in `copySuffix`.
 */
export function selectNewDrawings(
  currentDrawings: StoredDrawing[],
  backupDrawings: StoredDrawing[],
  copySuffix: string,
): { drawings: StoredDrawing[]; copyCount: number } {
  const drawingsById = new Map(currentDrawings.map((drawing) => [drawing.id, drawing]));
  const maxBaseNameLength = MAX_DRAWING_NAME_LENGTH - countCharacters(copySuffix);
  const drawings: StoredDrawing[] = [];
  let copyCount = 0;

  for (const drawing of backupDrawings) {
    const id = findUnusedId(drawing, drawingsById);
    if (id === null) continue;

    const isCopy = id !== drawing.id;
    const newDrawing = isCopy
      ? { ...drawing, id, name: truncateText(drawing.name, maxBaseNameLength) + copySuffix }
      : drawing;
    if (isCopy) copyCount++;
    drawings.push(newDrawing);
    drawingsById.set(id, newDrawing);
  }
  return { drawings, copyCount };
}
