import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { sharedContextAtom } from "../../../engine/sharedContextAtom";
import type { StoredDrawing } from "../../../models/Drawing";
import { getPlaylist } from "../logic/slideshow";

export function usePlaylist(): StoredDrawing[] {
  const context = useAtomValue(sharedContextAtom);
  return useMemo(() => getPlaylist(context), [context]);
}
