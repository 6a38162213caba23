/** Appends `drawingId`, or removes it when it is already chosen. */
export function toggleDrawingId(drawingIds: readonly string[], drawingId: string): string[] {
  return drawingIds.includes(drawingId)
    ? drawingIds.filter((id) => id !== drawingId)
    : [...drawingIds, drawingId];
}

export function swapDrawingIds(
  drawingIds: readonly string[],
  firstId: string,
  secondId: string,
): string[] {
  return drawingIds.map((id) => {
    if (id === firstId) return secondId;
    return id === secondId ? firstId : id;
  });
}
