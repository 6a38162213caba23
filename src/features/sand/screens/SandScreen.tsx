import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasAccelerometerAtom } from "../../../atoms/deviceAtoms";
import { ExactAlarmNotice } from "../../../components/ExactAlarmNotice";
import { Notice } from "../../../components/Notice";
import { ToyScreenLayout } from "../../../components/ToyScreenLayout";
import { useModuleValue } from "../../../hooks/useModuleValue";
import { Countdown } from "../components/Countdown";
import { DurationPicker } from "../components/DurationPicker";
import { GestureHints } from "../components/GestureHints";
import { VibrationCard } from "../components/VibrationCard";
import { useSandChips } from "../hooks/useSandChips";
import { sandToy } from "../logic/sandToy";

function renderPreviewWithCountdown(preview: ReactNode) {
  return (
    <>
      {preview}
      <Countdown />
    </>
  );
}

export function SandScreen() {
  const { t } = useTranslation();
  const hasAccelerometer = useAtomValue(hasAccelerometerAtom);
  const status = useModuleValue(sandToy, ({ timer }) => timer.status);
  const chips = useSandChips(status);

  return (
    <ToyScreenLayout
      toy={sandToy}
      status={t(`sand.status.${status}`)}
      detail={hasAccelerometer ? t(`sand.detail.${status}`) : undefined}
      chips={chips}
      renderPreviewFrame={renderPreviewWithCountdown}
    >
      {!hasAccelerometer && (
        <Notice
          icon="motion-sensor-off"
          title={t("sand.noSensor.title")}
          message={t("sand.noSensor.message")}
        />
      )}
      <DurationPicker />
      <VibrationCard />
      <ExactAlarmNotice message={t("sand.exactAlarm")} />
      {hasAccelerometer && <GestureHints />}
    </ToyScreenLayout>
  );
}
