import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { PillButton } from "../../../components/PillButton";
import { SectionTitle } from "../../../components/SectionTitle";
import { ToyPickerButton } from "../../../components/ToyPickerButton";
import { useServices } from "../../../hooks/useEngine";
import { ExplanationCard } from "./ExplanationCard";

const SUPPORT_CASES = ["notAdded", "blank", "forceStopped", "otherApp"] as const;

export function TroubleshootingSection() {
  const { t } = useTranslation();
  const { toyHost } = useServices();
  const pickerKind = useAtomValue(deviceProfileAtom).model === "phone4aPro" ? "alwaysOn" : "live";
  return (
    <>
      <SectionTitle>{t("settings.support.title")}</SectionTitle>
      {SUPPORT_CASES.map((name) => (
        <ExplanationCard
          key={name}
          title={t(`settings.support.${name}.symptom`)}
          message={t(`settings.support.${name}.fix`)}
        >
          {name === "notAdded" && <ToyPickerButton mode="contained-tonal" kind={pickerKind} />}
          {name === "blank" && (
            <PillButton
              mode="contained-tonal"
              icon="open-in-new"
              label={t("settings.openSystemSettings")}
              onPress={() => toyHost.openSystemSettings()}
            />
          )}
        </ExplanationCard>
      ))}
    </>
  );
}
