import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { Hint } from "../../../components/Hint";
import { ToyScreenLayout } from "../../../components/ToyScreenLayout";
import { useEngine } from "../../../hooks/useEngine";
import { useModuleValue } from "../../../hooks/useModuleValue";
import { useToySettings } from "../../../hooks/useToySettings";
import { AlwaysOnCard } from "../components/AlwaysOnCard";
import { CustomBadgeList } from "../components/CustomBadgeList";
import { PresetPicker } from "../components/PresetPicker";
import { getBadgeLabel, getSelectedBadge } from "../logic/badges";
import { badgeToy, selectNextBadge } from "../logic/badgeToy";

export function BadgeScreen() {
  const { t } = useTranslation();
  const engine = useEngine();
  const { mode } = useAtomValue(deviceProfileAtom);
  const [, updateSettings] = useToySettings("badge");
  const badge = useModuleValue(badgeToy, (_state, context) => getSelectedBadge(context));
  const selectBadge = (selectedBadgeId: string) => updateSettings({ selectedBadgeId });

  return (
    <ToyScreenLayout
      toy={badgeToy}
      status={getBadgeLabel(badge, t)}
      detail={t(mode === "preview" ? "badge.previewDetail" : "badge.detail")}
      chips={[
        {
          icon: "skip-next-outline",
          label: t("badge.next"),
          onPress: () => engine.applyReducer(badgeToy, selectNextBadge),
        },
      ]}
    >
      <PresetPicker selectedBadgeId={badge.id} onSelect={selectBadge} />
      <CustomBadgeList selectedBadgeId={badge.id} onSelect={selectBadge} />
      {mode !== "preview" && <AlwaysOnCard />}
      {mode !== "alwaysOn" && <Hint>{t(`badge.hint.${mode}`)}</Hint>}
    </ToyScreenLayout>
  );
}
