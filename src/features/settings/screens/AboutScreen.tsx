import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { Hint } from "../../../components/Hint";
import { IconTile } from "../../../components/IconTile";
import { IllustratedMessage } from "../../../components/IllustratedMessage";
import { ListRow } from "../../../components/ListRow";
import { ScrollScreen } from "../../../components/ScrollScreen";
import { SectionTitle } from "../../../components/SectionTitle";
import { useServices } from "../../../hooks/useEngine";
import { NavigationRow } from "../components/NavigationRow";
import { PRIVACY_ILLUSTRATION } from "../logic/illustrations";

const PRIVACY_STATEMENTS = [
  { name: "offline", icon: "wifi-off" },
  { name: "collection", icon: "eye-off-outline" },
  { name: "storage", icon: "cellphone-lock" },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { systemInfo } = useServices();
  return (
    <ScrollScreen title={t("settings.about.title")}>
      <IllustratedMessage
        illustration={PRIVACY_ILLUSTRATION}
        title={t("settings.about.headline", { version: systemInfo.getAppVersion() })}
        message={t("settings.about.tagline")}
      />
      <SectionTitle>{t("settings.about.privacy")}</SectionTitle>
      <Card isPadded={false}>
        {PRIVACY_STATEMENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`settings.about.${name}.title`)}
            subtitle={t(`settings.about.${name}.detail`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </Card>
      <SectionTitle>{t("settings.about.credits")}</SectionTitle>
      <Card isPadded={false}>
        <NavigationRow route="licenses" subtitle={t("settings.about.licensesSummary")} />
      </Card>
      <Hint>{t("settings.about.independence")}</Hint>
    </ScrollScreen>
  );
}
