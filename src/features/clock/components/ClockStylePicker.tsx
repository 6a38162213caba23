import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom, uses24HourClockAtom } from "../../../atoms/deviceAtoms";
import { OptionGrid } from "../../../components/OptionGrid";
import { useToySettings } from "../../../hooks/useToySettings";
import type { Coordinates } from "../../../models/Coordinates";
import { CLOCK_STYLES } from "../../../models/toys/ClockSettings";
import { renderAnalogStill } from "../logic/analogFace";
import { getPlaceholderLocation } from "../logic/clockLocation";
import { renderDayRing } from "../logic/dayRing";

interface ClockStylePickerProps {
  timeMs: number;
  location: Coordinates | null;
}

export function ClockStylePicker({ timeMs, location }: ClockStylePickerProps) {
  const { t } = useTranslation();
  const [settings, updateSettings] = useToySettings("clock");
  const size = useAtomValue(matrixSizeAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const options = useMemo(() => {
    const clips = {
      analog: renderAnalogStill(size, timeMs),
      dayRing: renderDayRing({
        size,
        timeMs,
        uses24HourClock,
        location: location ?? getPlaceholderLocation(timeMs),
      }),
    };
    return CLOCK_STYLES.map((value) => ({
      value,
      label: t(`clock.styles.${value}`),
      frames: clips[value].frames,
    }));
  }, [location, size, t, timeMs, uses24HourClock]);

  return (
    <OptionGrid
      title={t("clock.style")}
      options={options}
      selectedValue={settings.style}
      columnCount={2}
      onSelect={(style) => updateSettings({ style })}
    />
  );
}
