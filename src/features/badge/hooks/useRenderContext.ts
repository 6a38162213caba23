import { atom, useAtomValue } from "jotai";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { loadedDrawingsAtom } from "../../../atoms/drawingAtoms";
import type { RenderContext } from "../logic/iconFrames";

const renderContextAtom = atom((get) => ({
  drawings: get(loadedDrawingsAtom),
  matrixSize: get(matrixSizeAtom),
}));

export function useRenderContext(): RenderContext {
  return useAtomValue(renderContextAtom);
}
