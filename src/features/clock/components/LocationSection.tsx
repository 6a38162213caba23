import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { PermissionNotice } from "../../../components/PermissionNotice";
import { SectionTitle } from "../../../components/SectionTitle";
import { SegmentedChoice } from "../../../components/SegmentedChoice";
import { sharedContextAtom } from "../../../engine/sharedContextAtom";
import { usePermissions } from "../../../hooks/usePermissions";
import { useToySettings } from "../../../hooks/useToySettings";
import type { Coordinates } from "../../../models/Coordinates";
import { type ClockSettings, LOCATION_SOURCES } from "../../../models/toys/ClockSettings";
import { needsLocationPermission } from "../logic/clockLocation";
import { formatCoordinates } from "../logic/clockText";
import { CoordinatesDialog } from "./CoordinatesDialog";

export function LocationSection({ location }: { location: Coordinates | null }) {
  const { t } = useTranslation();
  const [{ locationSource, manualLocation }, updateSettings] = useToySettings("clock");
  const { requestPermissions } = usePermissions(["location"]);
  const needsPermission = needsLocationPermission(useAtomValue(sharedContextAtom));
  const [isEditing, setIsEditing] = useState(false);
  const isManual = locationSource === "manual";

  function selectSource(source: ClockSettings["locationSource"]) {
    updateSettings({ locationSource: source });
    if (source === "lastKnown") requestPermissions();
    else setIsEditing(manualLocation === null);
  }

  function saveManualLocation(coordinates: Coordinates) {
    updateSettings({ manualLocation: coordinates });
    setIsEditing(false);
  }

  return (
    <>
      <SectionTitle>{t("clock.location.title")}</SectionTitle>
      <SegmentedChoice
        label={t("clock.location.title")}
        options={LOCATION_SOURCES.map((value) => ({
          value,
          label: t(`clock.location.sources.${value}`),
        }))}
        selectedValue={locationSource}
        onSelect={selectSource}
      />
      {needsPermission ? (
        <PermissionNotice
          name="location"
          icon="map-marker-off-outline"
          message={t("clock.location.permission")}
        />
      ) : (
        <Card isPadded={false}>
          <ListRow
            title={location ? formatCoordinates(location, t) : t("clock.setLocation")}
            subtitle={t(`clock.location.${location ? "present" : "absent"}.${locationSource}`)}
            leading={<IconTile icon={isManual ? "map-marker-outline" : "crosshairs-gps"} />}
            onPress={isManual ? () => setIsEditing(true) : undefined}
          />
        </Card>
      )}
      {isEditing && (
        <CoordinatesDialog
          initialLocation={manualLocation}
          onSubmit={saveManualLocation}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
