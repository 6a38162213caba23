import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { DEFAULT_MUSIC_SETTINGS } from "../../../models/toys/MusicSettings";
import { renderDemoStill } from "../logic/demoFrames";

export function MusicUnsupported() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { frames } = useMemo(() => renderDemoStill(25, DEFAULT_MUSIC_SETTINGS.barCount), []);
  return (
    <Screen>
      <ScreenHeader title={t("toys.names.music")} />
      <EmptyState
        illustration={frames}
        title={t("toys.unavailable")}
        message={t("music.unsupported.message")}
        action={{ label: t("music.unsupported.action"), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
