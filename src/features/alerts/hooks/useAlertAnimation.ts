import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { renderBuiltInAnimation } from "../../../core/matrix/animations";
import { type NamedAnimation, useAnimation } from "../../../hooks/useAnimation";
import type { ContactAlert, DeviceAlert } from "../../../models/Alert";
import { getDefaultAnimationId } from "../logic/alertOneShots";

/** The animation that an alert plays: its own, or the default when its drawing cannot be read. */
export function useAlertAnimation(alert: ContactAlert | DeviceAlert): NamedAnimation {
  const { t } = useTranslation();
  const size = useAtomValue(matrixSizeAtom);
  const defaultId = getDefaultAnimationId(alert);
  const animation = useAnimation(alert.animationId);
  const ownFrames = animation?.frames;
  const frames = useMemo(
    () => ownFrames ?? renderBuiltInAnimation(defaultId, size),
    [defaultId, ownFrames, size],
  );
  return { name: animation?.name ?? t(`animations.${defaultId}`), frames };
}
