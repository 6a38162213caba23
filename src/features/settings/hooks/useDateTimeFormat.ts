import { format } from "date-fns/format";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { uses24HourClockAtom } from "../../../atoms/deviceAtoms";
import { formatTimeOfDay } from "../../../core/i18n/formatTime";

/** Returns a function that formats an ISO timestamp in local time, as the phone's clock is set. */
export function useDateTimeFormat(): (timestamp: string) => string {
  const { t } = useTranslation();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  return (timestamp) => {
    const timeMs = Date.parse(timestamp);
    return t("settings.dateTime", {
      date: format(timeMs, "d MMM yyyy"),
      time: formatTimeOfDay(timeMs, uses24HourClock),
    });
  };
}
