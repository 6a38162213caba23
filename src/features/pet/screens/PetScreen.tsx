import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { hasAccelerometerAtom } from "../../../atoms/deviceAtoms";
import { Notice } from "../../../components/Notice";
import { ToyScreenLayout } from "../../../components/ToyScreenLayout";
import { useEngine } from "../../../hooks/useEngine";
import { useModuleValue } from "../../../hooks/useModuleValue";
import { GestureGuide } from "../components/GestureGuide";
import { CHIP_GESTURES } from "../components/gestures";
import { PetNameField } from "../components/PetNameField";
import { SleepWindowSection } from "../components/SleepWindowSection";
import { SpeciesPicker } from "../components/SpeciesPicker";
import { applyInteraction } from "../logic/petReducers";
import { getDetailText, getStatusText } from "../logic/petStatus";
import { petToy } from "../logic/petToy";

export function PetScreen() {
  const { t } = useTranslation();
  const engine = useEngine();
  const hasAccelerometer = useAtomValue(hasAccelerometerAtom);
  const { status, detail } = useModuleValue(petToy, (state, context) => ({
    status: getStatusText(state, context, t),
    detail: getDetailText(state, context, t),
  }));

  const chips = CHIP_GESTURES.map(({ interaction, icon }) => ({
    icon,
    label: t(`pet.gestures.names.${interaction}`),
    onPress: () =>
      engine.applyReducer(petToy, (state, context) => ({
        state: applyInteraction(state, interaction, context),
      })),
  }));

  return (
    <ToyScreenLayout toy={petToy} status={status} detail={detail} chips={chips}>
      {!hasAccelerometer && (
        <Notice
          icon="vibrate-off"
          title={t("pet.noSensor.title")}
          message={t("pet.noSensor.message")}
        />
      )}
      <SpeciesPicker />
      <PetNameField />
      <SleepWindowSection />
      <GestureGuide />
    </ToyScreenLayout>
  );
}
