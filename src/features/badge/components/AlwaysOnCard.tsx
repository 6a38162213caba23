import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { SecondaryText } from "../../../components/SecondaryText";
import { SectionTitle } from "../../../components/SectionTitle";
import { ToyPickerButton } from "../../../components/ToyPickerButton";

export function AlwaysOnCard() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t("badge.alwaysOn.title")}</SectionTitle>
      <Card>
        <SecondaryText>{t("badge.alwaysOn.message")}</SecondaryText>
        <ToyPickerButton
          kind="alwaysOn"
          mode="contained-tonal"
          label={t("badge.alwaysOn.openPicker")}
        />
      </Card>
    </>
  );
}
