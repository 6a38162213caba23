import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ToyPickerKind } from "../core/platform/types/matrix";
import { useServices } from "../hooks/useEngine";
import { ConfirmDialog } from "./ConfirmDialog";
import { PillButton } from "./PillButton";

interface ToyPickerButtonProps {
  kind: ToyPickerKind;
  label?: string;
  mode?: "contained" | "contained-tonal";
}

/** Opens the system's toy picker, or gives directions when the system has no such screen. */
export function ToyPickerButton({ kind, label, mode }: ToyPickerButtonProps) {
  const { t } = useTranslation();
  const { toyHost } = useServices();
  const [isShowingDirections, setIsShowingDirections] = useState(false);

  async function openToyPicker() {
    if (!(await toyHost.openToyPicker(kind))) setIsShowingDirections(true);
  }

  function openSystemSettings() {
    setIsShowingDirections(false);
    toyHost.openSystemSettings();
  }

  return (
    <>
      <PillButton
        icon="open-in-new"
        mode={mode}
        label={label ?? t("common.toyPicker.open")}
        onPress={openToyPicker}
      />
      {isShowingDirections && (
        <ConfirmDialog
          title={t("common.toyPicker.missingTitle")}
          message={t(`common.toyPicker.${kind}`)}
          confirmLabel={t("common.permission.openSettings")}
          onConfirm={openSystemSettings}
          onCancel={() => setIsShowingDirections(false)}
        />
      )}
    </>
  );
}
