import { useTranslation } from "react-i18next";

import { ScrollScreen } from "../../../components/ScrollScreen";
import { MatrixStatusCard } from "../components/MatrixStatusCard";
import { TestPatternSection } from "../components/TestPatternSection";
import { TroubleshootingSection } from "../components/TroubleshootingSection";

export function MatrixTestScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t("settings.routes.matrixTest")}>
      <MatrixStatusCard />
      <TestPatternSection />
      <TroubleshootingSection />
    </ScrollScreen>
  );
}
