import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState } from "react";

import { listDrawingIdsAtom, loadedDrawingsAtom } from "../../../atoms/drawingAtoms";

/** Counts the stored drawings without reading them. null while unknown. */
export function useDrawingCount(): number | null {
  const listDrawingIds = useSetAtom(listDrawingIdsAtom);
  const loadedDrawings = useAtomValue(loadedDrawingsAtom);
  const [count, setCount] = useState<number | null>(null);

  // Every save and deletion replaces `loadedDrawings`, which triggers a recount.
  useEffect(() => {
    listDrawingIds().then(
      (ids) => setCount(ids.length),
      () => setCount(null),
    );
  }, [listDrawingIds, loadedDrawings]);

  return count;
}
