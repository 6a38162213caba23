import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { OptionGrid } from "../../../components/OptionGrid";
import { useToySettings } from "../../../hooks/useToySettings";
import { barCountSchema } from "../../../models/toys/MusicSettings";
import { limitBarCount, listBarCounts } from "../logic/barArt";
import { renderDemoStill } from "../logic/demoFrames";

export function BarCountPicker() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useToySettings("music");
  const size = useAtomValue(matrixSizeAtom);
  const options = useMemo(
    () =>
      listBarCounts(size).map((barCount) => ({
        value: String(barCount),
        label: t("music.barCount", { barCount }),
        frames: renderDemoStill(size, barCount).frames,
      })),
    [size, t],
  );

  return (
    <OptionGrid
      title={t("music.bars")}
      options={options}
      selectedValue={String(limitBarCount(settings.barCount, size))}
      columnCount={options.length}
      onSelect={(value) => updateSettings({ barCount: barCountSchema.parse(Number(value)) })}
    />
  );
}
