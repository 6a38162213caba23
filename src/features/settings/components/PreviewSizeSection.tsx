import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Hint } from "../../../components/Hint";
import { OptionGrid } from "../../../components/OptionGrid";
import { renderBuiltInAnimation } from "../../../core/matrix/animations";
import { MATRIX_SIZES, matrixSizeSchema } from "../../../models/Matrix";
import { useAppSettings } from "../hooks/useAppSettings";

export function PreviewSizeSection() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useAppSettings();
  const options = useMemo(
    () =>
      MATRIX_SIZES.map((size) => ({
        value: String(size),
        label: t("settings.matrixSize", { size }),
        frames: renderBuiltInAnimation("heart", size),
      })),
    [t],
  );

  return (
    <>
      <OptionGrid
        title={t("settings.previewSize.title")}
        options={options}
        selectedValue={String(settings.previewMatrixSize)}
        columnCount={2}
        onSelect={(size) =>
          updateSettings({ previewMatrixSize: matrixSizeSchema.parse(Number(size)) })
        }
      />
      <Hint>{t("settings.previewSize.hint")}</Hint>
    </>
  );
}
