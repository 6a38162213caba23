import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { SectionTitle } from "../../../components/SectionTitle";
import { SegmentedChoice } from "../../../components/SegmentedChoice";
import { THEME_PREFERENCES } from "../../../models/AppSettings";
import { useAppSettings } from "../hooks/useAppSettings";

export function ThemeSection() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useAppSettings();
  return (
    <>
      <SectionTitle>{t("settings.theme.title")}</SectionTitle>
      <Card>
        <SegmentedChoice
          label={t("settings.theme.title")}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          selectedValue={settings.theme}
          onSelect={(theme) => updateSettings({ theme })}
        />
      </Card>
    </>
  );
}
