import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { SectionTitle } from "../../../components/SectionTitle";
import { SegmentedChoice } from "../../../components/SegmentedChoice";
import { useEngine } from "../../../hooks/useEngine";
import { useToySettings } from "../../../hooks/useToySettings";
import { startSand } from "../logic/sandActions";
import { isInProgress } from "../logic/sandTimer";
import { sandToy } from "../logic/sandToy";
import { DurationDialog } from "./DurationDialog";

const PRESET_OPTIONS = [1, 2, 5, 10, 25, 60].map((value) => ({ value, label: String(value) }));

/** Presets and an exact value. A change to a timer in progress restarts it, after confirmation. */
export function DurationPicker() {
  const { t } = useTranslation();
  const engine = useEngine();
  const [settings, updateSettings] = useToySettings("sand");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [pendingDurationMin, setPendingDurationMin] = useState<number | null>(null);

  function selectDuration(durationMin: number) {
    setIsDialogOpen(false);
    if (durationMin === settings.durationMin) return;

    if (isInProgress(engine.getState(sandToy).timer)) setPendingDurationMin(durationMin);
    else updateSettings({ durationMin });
  }

  function restartTimer(durationMin: number) {
    setPendingDurationMin(null);
    updateSettings({ durationMin });
    engine.applyReducer(sandToy, startSand);
  }

  return (
    <>
      <SectionTitle>{t("sand.duration.title")}</SectionTitle>
      <SegmentedChoice
        label={t("sand.duration.title")}
        options={PRESET_OPTIONS}
        selectedValue={settings.durationMin}
        onSelect={selectDuration}
      />
      <Card isPadded={false}>
        <ListRow
          title={t("sand.duration.exact")}
          subtitle={t("sand.minutes", { count: settings.durationMin })}
          leading={<IconTile icon="timer-edit-outline" />}
          onPress={() => setIsDialogOpen(true)}
        />
      </Card>
      {isDialogOpen && (
        <DurationDialog
          initialDurationMin={settings.durationMin}
          onSubmit={selectDuration}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
      {pendingDurationMin !== null && (
        <ConfirmDialog
          title={t("sand.restart.title")}
          message={t("sand.restart.message", {
            duration: t("sand.minutes", { count: pendingDurationMin }),
          })}
          confirmLabel={t("sand.restart.confirm")}
          onConfirm={() => restartTimer(pendingDurationMin)}
          onCancel={() => setPendingDurationMin(null)}
        />
      )}
    </>
  );
}
