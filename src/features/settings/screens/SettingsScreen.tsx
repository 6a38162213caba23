import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { permissionStatusesAtom } from "../../../atoms/permissionAtoms";
import { Card } from "../../../components/Card";
import { ScrollScreen } from "../../../components/ScrollScreen";
import { SectionTitle } from "../../../components/SectionTitle";
import { useServices } from "../../../hooks/useEngine";
import { MatrixSection } from "../components/MatrixSection";
import { NavigationRow } from "../components/NavigationRow";
import { PreviewSizeSection } from "../components/PreviewSizeSection";
import { ThemeSection } from "../components/ThemeSection";

export function SettingsScreen() {
  const { t } = useTranslation();
  const { systemInfo } = useServices();
  const { model } = useAtomValue(deviceProfileAtom);
  const statuses = Object.values(useAtomValue(permissionStatusesAtom));
  const grantedCount = statuses.filter((status) => status === "granted").length;

  return (
    <ScrollScreen title={t("settings.title")}>
      <ThemeSection />
      {model === "other" ? <PreviewSizeSection /> : <MatrixSection />}
      <SectionTitle>{t("settings.appSection")}</SectionTitle>
      <Card isPadded={false}>
        <NavigationRow
          route="permissions"
          subtitle={t("settings.permissions.summary", {
            grantedCount,
            totalCount: statuses.length,
          })}
        />
        <NavigationRow route="backup" subtitle={t("backup.summary")} />
        <NavigationRow
          route="about"
          subtitle={t("settings.about.version", { version: systemInfo.getAppVersion() })}
        />
      </Card>
    </ScrollScreen>
  );
}
