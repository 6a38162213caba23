import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom, uses24HourClockAtom } from "../../../atoms/deviceAtoms";
import { Hint } from "../../../components/Hint";
import { ToyScreenLayout } from "../../../components/ToyScreenLayout";
import { formatTimeOfDay } from "../../../core/i18n/formatTime";
import { useModuleValue } from "../../../hooks/useModuleValue";
import { useToySettings } from "../../../hooks/useToySettings";
import { ClockStylePicker } from "../components/ClockStylePicker";
import { LocationSection } from "../components/LocationSection";
import { SkyCard } from "../components/SkyCard";
import { useLocationRefresh } from "../hooks/useLocationRefresh";
import { getClockLocation } from "../logic/clockLocation";
import { getClockSummary } from "../logic/clockText";
import { clockToy } from "../logic/clockToy";
import { floorToMinute } from "../logic/wallClock";

export function ClockScreen() {
  const { t } = useTranslation();
  const { mode } = useAtomValue(deviceProfileAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const [{ style }] = useToySettings("clock");
  const { minuteMs, location, summary } = useModuleValue(clockToy, (_state, context) => ({
    minuteMs: floorToMinute(context.timeMs),
    location: getClockLocation(context),
    summary: getClockSummary(context, t).text,
  }));
  useLocationRefresh();
  const isDayRing = style === "dayRing";

  return (
    <ToyScreenLayout
      toy={clockToy}
      status={formatTimeOfDay(minuteMs, uses24HourClock)}
      detail={isDayRing && !location ? t("clock.analogFallback", { reason: summary }) : summary}
    >
      <ClockStylePicker timeMs={minuteMs} location={location} />
      {isDayRing && (
        <>
          {location && <SkyCard timeMs={minuteMs} location={location} />}
          <LocationSection location={location} />
          <Hint>{t("clock.ringHint")}</Hint>
        </>
      )}
      {mode === "full" && <Hint icon="gesture-tap-hold">{t("clock.buttonHint")}</Hint>}
    </ToyScreenLayout>
  );
}
