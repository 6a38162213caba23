import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { AnimationField } from "../../../components/animationPicker/AnimationField";
import { useToySettings } from "../../../hooks/useToySettings";
import { renderGaugeAnimation } from "../logic/chargeFrames";

export function PlugInAnimationField({ level }: { level: number }) {
  const { t } = useTranslation();
  const [{ style, plugInAnimationId }, updateSettings] = useToySettings("charge");
  const size = useAtomValue(matrixSizeAtom);
  const defaultFrames = useMemo(
    () => renderGaugeAnimation({ style, size, level }, "plugIn"),
    [level, size, style],
  );

  return (
    <AnimationField
      title={t("charge.plugInAnimation")}
      selectedId={plugInAnimationId}
      nullOption={{ name: t("common.animationPicker.default"), frames: defaultFrames }}
      onSelect={(animationId) => updateSettings({ plugInAnimationId: animationId })}
    />
  );
}
