import { useAtomValue, useSetAtom } from "jotai";
import { useCallback, useEffect, useState } from "react";

import { loadAllDrawingsAtom, sortedDrawingsAtom } from "../atoms/drawingAtoms";

/** Loads every drawing, and returns them with the most recently changed first. */
export function useAllDrawings() {
  const drawings = useAtomValue(sortedDrawingsAtom);
  const loadAllDrawings = useSetAtom(loadAllDrawingsAtom);
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");

  const reloadDrawings = useCallback(async () => {
    setStatus("loading");
    setStatus((await loadAllDrawings()) ? "loaded" : "failed");
  }, [loadAllDrawings]);

  useEffect(() => {
    reloadDrawings();
  }, [reloadDrawings]);

  return { drawings, status, reloadDrawings };
}
