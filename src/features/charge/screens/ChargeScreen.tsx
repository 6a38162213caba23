import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { Hint } from "../../../components/Hint";
import { SliderCard } from "../../../components/SliderCard";
import { ToyScreenLayout } from "../../../components/ToyScreenLayout";
import { useEngine } from "../../../hooks/useEngine";
import { useModuleValue } from "../../../hooks/useModuleValue";
import { useToySettings } from "../../../hooks/useToySettings";
import { MAX_DONE_LEVEL, MIN_DONE_LEVEL } from "../../../models/toys/ChargeSettings";
import { BatteryRing } from "../components/BatteryRing";
import { ChargeStylePicker } from "../components/ChargeStylePicker";
import { PlugInAnimationField } from "../components/PlugInAnimationField";
import { previewDone, previewPlugIn } from "../logic/chargeOneShots";
import { getChargePhase } from "../logic/chargeState";
import { chargeToy } from "../logic/chargeToy";

export function ChargeScreen() {
  const { t } = useTranslation();
  const engine = useEngine();
  const { mode } = useAtomValue(deviceProfileAtom);
  const [{ doneLevel }, updateSettings] = useToySettings("charge");
  const { level, phase } = useModuleValue(chargeToy, (state) => ({
    level: state.level ?? 0,
    phase: getChargePhase(state, doneLevel),
  }));

  return (
    <ToyScreenLayout
      toy={chargeToy}
      status={t(`charge.status.${phase}`, { level })}
      detail={t(`charge.detail.${phase}`, { remaining: doneLevel - level })}
      chips={[
        {
          icon: "power-plug-outline",
          label: t("charge.tryPlugIn"),
          onPress: () => engine.applyReducer(chargeToy, previewPlugIn),
        },
        {
          icon: "check",
          label: t("charge.tryDone"),
          onPress: () => engine.applyReducer(chargeToy, previewDone),
        },
      ]}
      renderPreviewFrame={(preview, diameter) => (
        <BatteryRing level={level} innerDiameter={diameter}>
          {preview}
        </BatteryRing>
      )}
    >
      <ChargeStylePicker level={level} />
      <SliderCard
        label={t("charge.doneLevel")}
        value={doneLevel}
        valueText={t("common.percent", { value: doneLevel })}
        minimumValue={MIN_DONE_LEVEL}
        maximumValue={MAX_DONE_LEVEL}
        onValueChange={(value) => updateSettings({ doneLevel: value })}
      />
      <PlugInAnimationField level={level} />
      <Hint>{t(`charge.hint.${mode}`)}</Hint>
    </ToyScreenLayout>
  );
}
