import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../atoms/deviceAtoms";
import { loadedDrawingsAtom } from "../atoms/drawingAtoms";
import { isBuiltInAnimationId, renderAnimation } from "../core/matrix/animations";
import type { MatrixFrame } from "../models/Matrix";

export interface NamedAnimation {
  name: string;
  frames: readonly MatrixFrame[];
}

/** Resolves a built-in animation or a drawing at the phone's matrix size; null if it is neither. */
export function useAnimation(animationId: string | null): NamedAnimation | null {
  const { t } = useTranslation();
  const drawings = useAtomValue(loadedDrawingsAtom);
  const matrixSize = useAtomValue(matrixSizeAtom);
  const frames = useMemo(
    () => renderAnimation(animationId, drawings, matrixSize),
    [animationId, drawings, matrixSize],
  );

  if (animationId === null || frames === null) return null;
  const name = isBuiltInAnimationId(animationId)
    ? t(`animations.${animationId}`)
    : drawings.get(animationId)?.name;
  return name === undefined ? null : { name, frames };
}
