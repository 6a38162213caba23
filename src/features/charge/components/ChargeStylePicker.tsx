import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { OptionGrid } from "../../../components/OptionGrid";
import { useToySettings } from "../../../hooks/useToySettings";
import { CHARGE_STYLES } from "../../../models/toys/ChargeSettings";
import { renderGaugeStill } from "../logic/chargeFrames";

export function ChargeStylePicker({ level }: { level: number }) {
  const { t } = useTranslation();
  const [settings, updateSettings] = useToySettings("charge");
  const size = useAtomValue(matrixSizeAtom);
  const options = useMemo(
    () =>
      CHARGE_STYLES.map((style) => ({
        value: style,
        label: t(`charge.styles.${style}`),
        frames: renderGaugeStill({ style, size, level }, false).frames,
      })),
    [level, size, t],
  );

  return (
    <OptionGrid
      title={t("charge.style")}
      options={options}
      selectedValue={settings.style}
      columnCount={4}
      onSelect={(style) => updateSettings({ style })}
    />
  );
}
