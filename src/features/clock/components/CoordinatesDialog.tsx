import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { TextField } from "../../../components/TextField";
import type { Coordinates } from "../../../models/Coordinates";
import { type CoordinateAxis, parseCoordinate } from "../logic/parseCoordinate";

const AXES = ["lat", "lon"] as const;

interface CoordinatesDialogProps {
  initialLocation: Coordinates | null;
  onSubmit: (location: Coordinates) => void;
  onCancel: () => void;
}

/** Saves both values together, so that the "9" of an invalid "95" never becomes the latitude. */
export function CoordinatesDialog({ initialLocation, onSubmit, onCancel }: CoordinatesDialogProps) {
  const { t } = useTranslation();
  const [texts, setTexts] = useState({
    lat: String(initialLocation?.lat ?? ""),
    lon: String(initialLocation?.lon ?? ""),
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const results = {
    lat: parseCoordinate(texts.lat, "lat"),
    lon: parseCoordinate(texts.lon, "lon"),
  };

  function submitLocation() {
    const { lat, lon } = results;
    if ("degrees" in lat && "degrees" in lon) onSubmit({ lat: lat.degrees, lon: lon.degrees });
    else setHasSubmitted(true);
  }

  /** Unfinished text such as "-" is malformed, so only a range error shows before a submit. */
  function getErrorText(axis: CoordinateAxis) {
    const result = results[axis];
    const isErrorVisible = "error" in result && (hasSubmitted || result.error === "outOfRange");
    return isErrorVisible ? t(`clock.coordinates.${axis}.${result.error}`) : undefined;
  }

  return (
    <ConfirmDialog
      title={t("clock.coordinates.title")}
      confirmLabel={t("common.save")}
      onConfirm={submitLocation}
      onCancel={onCancel}
    >
      {AXES.map((axis) => (
        <TextField
          key={axis}
          autoFocus={axis === "lat"}
          selectTextOnFocus
          // "decimal-pad" has no minus key.
          keyboardType="numeric"
          label={t(`clock.coordinates.${axis}.label`)}
          defaultValue={texts[axis]}
          helperText={t(`clock.coordinates.${axis}.helper`)}
          errorText={getErrorText(axis)}
          onChangeText={(text) => setTexts({ ...texts, [axis]: text })}
          onSubmitEditing={axis === "lon" ? submitLocation : undefined}
        />
      ))}
    </ConfirmDialog>
  );
}
