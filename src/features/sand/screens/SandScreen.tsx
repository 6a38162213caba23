import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasAccelerometerAtom } from "../../../atoms/deviceAtoms";
import type { ChipAction } from "../../../components/ActionChips";
import { Card } from "../../../components/Card";
import { ExactAlarmNotice } from "../../../components/ExactAlarmNotice";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { ToggleSwitch } from "../../../components/ToggleSwitch";
import { ToyScreenLayout } from "../../../components/ToyScreenLayout";
import { useEngine } from "../../../hooks/useEngine";
import { useModuleValue } from "../../../hooks/useModuleValue";
import { useToySettings } from "../../../hooks/useToySettings";
import { Countdown } from "../components/Countdown";
import { DurationPicker } from "../components/DurationPicker";
import { GestureHints } from "../components/GestureHints";
import { flipSand, pauseSand, resetSand, resumeSand, startSand } from "../logic/sandActions";
import { sandToy } from "../logic/sandToy";

const ACTIONS = {
  start: { icon: "play-outline", reducer: startSand },
  pause: { icon: "pause", reducer: pauseSand },
  resume: { icon: "play-outline", reducer: resumeSand },
  flip: { icon: "autorenew", reducer: flipSand },
  reset: { icon: "restore", reducer: resetSand },
} as const;

const PRIMARY_ACTION_NAMES = {
  idle: "start",
  running: "pause",
  paused: "resume",
  pausedOnSide: "resume",
  done: "start",
} as const;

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
  const engine = useEngine();
  const hasAccelerometer = useAtomValue(hasAccelerometerAtom);
  const [settings, updateSettings] = useToySettings("sand");
  const status = useModuleValue(sandToy, ({ timer }) => timer.status);

  function createChip(name: keyof typeof ACTIONS): ChipAction {
    const { icon, reducer } = ACTIONS[name];
    return {
      icon,
      label: t(`sand.actions.${name}`),
      onPress: () => engine.applyReducer(sandToy, reducer),
    };
  }

  return (
    <ToyScreenLayout
      toy={sandToy}
      status={t(`sand.status.${status}`)}
      detail={t(`sand.detail.${status}`)}
      chips={[
        createChip(PRIMARY_ACTION_NAMES[status]),
        createChip("flip"),
        { ...createChip("reset"), disabled: status === "idle" },
      ]}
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
      <Card isPadded={false}>
        <ListRow
          title={t("sand.vibrate")}
          leading={<IconTile icon="vibrate" />}
          trailing={
            <ToggleSwitch
              label={t("sand.vibrate")}
              value={settings.shouldVibrate}
              onValueChange={(shouldVibrate) => updateSettings({ shouldVibrate })}
            />
          }
        />
      </Card>
      <ExactAlarmNotice message={t("sand.exactAlarm")} />
      {hasAccelerometer && <GestureHints />}
    </ToyScreenLayout>
  );
}
