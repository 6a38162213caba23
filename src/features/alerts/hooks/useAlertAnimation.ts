import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { type BuiltInAnimationId, renderBuiltInAnimation } from "../../../core/matrix/animations";
import { type NamedAnimation, useAnimation } from "../../../hooks/useAnimation";

/** The animation that an alert plays: its own, or the default when its drawing cannot be read. */
export function useAlertAnimation(
  animationId: string,
  defaultId: BuiltInAnimationId,
): NamedAnimation {
  const { t } = useTranslation();
  const size = useAtomValue(matrixSizeAtom);
  const animation = useAnimation(animationId);
  const ownFrames = animation?.frames;
  const frames = useMemo(
    () => ownFrames ?? renderBuiltInAnimation(defaultId, size),
    [defaultId, ownFrames, size],
  );
  return { name: animation?.name ?? t(`animations.${defaultId}`), frames };
}
