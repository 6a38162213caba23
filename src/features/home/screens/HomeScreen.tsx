import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconAction } from "../../../components/IconAction";
import { ScrollScreen } from "../../../components/ScrollScreen";
import { SectionTitle } from "../../../components/SectionTitle";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useEngine } from "../../../hooks/useEngine";
import { DeviceCard } from "../components/DeviceCard";
import { Shortcuts } from "../components/Shortcuts";
import { ToyRow } from "../components/ToyRow";
import { useEnabledToys } from "../hooks/useEnabledToys";

interface HomeScreenProps {
  /** Cards from other features, shown first. */
  notices: ReactNode;
}

export function HomeScreen({ notices }: HomeScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { toys } = useEngine();
  const enabledCount = useEnabledToys().length;

  return (
    <ScrollScreen
      title={t("common.appName")}
      hasBackButton={false}
      actions={
        <IconAction
          icon="cog-outline"
          label={t("home.settings")}
          onPress={() => navigation.navigate("settings")}
        />
      }
    >
      {notices}
      <DeviceCard />
      <Shortcuts />
      <SectionTitle>{t("home.toyCount", { enabledCount, totalCount: toys.length })}</SectionTitle>
      {toys.map((toy) => (
        <ToyRow key={toy.id} toy={toy} />
      ))}
    </ScrollScreen>
  );
}
