import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import type { ChipAction } from "../../../components/ActionChips";
import { Hint } from "../../../components/Hint";
import { PermissionNotice } from "../../../components/PermissionNotice";
import { SliderCard } from "../../../components/SliderCard";
import { ToyScreenLayout } from "../../../components/ToyScreenLayout";
import { useEngine } from "../../../hooks/useEngine";
import { useModuleValue } from "../../../hooks/useModuleValue";
import { usePermissions } from "../../../hooks/usePermissions";
import { useToySettings } from "../../../hooks/useToySettings";
import { MAX_SENSITIVITY, MIN_SENSITIVITY } from "../../../models/toys/MusicSettings";
import { BarCountPicker } from "../components/BarCountPicker";
import { MusicUnsupported } from "../components/MusicUnsupported";
import { getScreenPhase, startDemo } from "../logic/musicState";
import { musicToy } from "../logic/musicToy";

export function MusicScreen() {
  const { t } = useTranslation();
  const engine = useEngine();
  const { mode, musicSupported } = useAtomValue(deviceProfileAtom);
  const { status } = usePermissions(["microphone"]);
  const [{ sensitivity }, updateSettings] = useToySettings("music");
  const phase = useModuleValue(musicToy, getScreenPhase);

  if (!musicSupported) return <MusicUnsupported />;

  const demoChip: ChipAction = {
    icon: "play",
    label: t("music.playDemo"),
    disabled: phase !== "silence",
    onPress: () => engine.applyReducer(musicToy, startDemo),
  };
  return (
    <ToyScreenLayout
      toy={musicToy}
      status={t(`music.status.${phase}`)}
      detail={t(`music.detail.${phase}`)}
      chips={status === "granted" ? [demoChip] : undefined}
    >
      <PermissionNotice
        name="microphone"
        icon="microphone-outline"
        message={t(`music.permission.${status === "notRequested" ? "notRequested" : "refused"}`)}
      />
      <BarCountPicker />
      <SliderCard
        label={t("music.sensitivity")}
        value={sensitivity}
        valueText={t("music.sensitivityValue", { value: sensitivity, maximum: MAX_SENSITIVITY })}
        minimumValue={MIN_SENSITIVITY}
        maximumValue={MAX_SENSITIVITY}
        onValueChange={(value) => updateSettings({ sensitivity: value })}
      />
      <Hint>{t(mode === "full" ? "music.hint.full" : "music.hint.preview")}</Hint>
    </ToyScreenLayout>
  );
}
