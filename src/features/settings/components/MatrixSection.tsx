import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { SectionTitle } from "../../../components/SectionTitle";
import { SliderCard } from "../../../components/SliderCard";
import { MIN_BRIGHTNESS_PERCENT } from "../../../models/AppSettings";
import { useAppSettings } from "../hooks/useAppSettings";
import { NavigationRow } from "./NavigationRow";

/** For the models that have a matrix, whether or not its service is available. */
export function MatrixSection() {
  const { t } = useTranslation();
  const { mode } = useAtomValue(deviceProfileAtom);
  const [settings, updateSettings] = useAppSettings();
  return (
    <>
      <SectionTitle>{t("settings.matrixSection")}</SectionTitle>
      {mode !== "preview" && (
        <SliderCard
          label={t("settings.brightness")}
          value={settings.brightnessPercent}
          valueText={t("common.percent", { value: settings.brightnessPercent })}
          minimumValue={MIN_BRIGHTNESS_PERCENT}
          maximumValue={100}
          step={5}
          onValueChange={(brightnessPercent) => updateSettings({ brightnessPercent })}
        />
      )}
      <Card isPadded={false}>
        <NavigationRow route="matrixTest" subtitle={t("settings.matrixTest.summary")} />
      </Card>
    </>
  );
}
