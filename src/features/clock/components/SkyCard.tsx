import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { uses24HourClockAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import type { IconName } from "../../../components/types";
import type { Coordinates } from "../../../models/Coordinates";
import { spacing } from "../../../theme/spacing";
import { describeDaylight, formatSunEventTime } from "../logic/clockText";
import { getSkyPhase, getSolarDay, SUN_EVENT_NAMES, type SunEventName } from "../logic/daylight";
import { DIAL_COLORS, SKY_PALETTES } from "./skyColors";
import { SkyScene } from "./SkyScene";
import { SunDial } from "./SunDial";

const EVENT_ICONS: Record<SunEventName, IconName> = {
  sunrise: "weather-sunset-up",
  sunset: "weather-sunset-down",
};

function SunEvent({ name, timeMs }: { name: SunEventName; timeMs: number | null }) {
  const { t } = useTranslation();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const label = t(`clock.sky.${name}`);
  const time =
    timeMs === null ? t("clock.sky.noEvent") : formatSunEventTime(timeMs, uses24HourClock);
  return (
    <View accessible aria-label={`${label}, ${time}`} style={styles.event}>
      <View style={styles.eventName}>
        <Icon source={EVENT_ICONS[name]} size={22} color={DIAL_COLORS.daylight} />
        <Text variant="bodyMedium" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="titleLarge" style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

/** Today's daylight on a 24-hour dial, over the sky as it is now. */
export function SkyCard({ timeMs, location }: { timeMs: number; location: Coordinates }) {
  const { t } = useTranslation();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const phase = getSkyPhase(timeMs, location);
  const { eventTimesMs, daylightDurationMs } = getSolarDay(timeMs, location);
  return (
    <Card isPadded={false} style={{ backgroundColor: SKY_PALETTES[phase].nearHills }}>
      <SkyScene phase={phase}>
        <SunDial
          timeMs={timeMs}
          location={location}
          uses24HourClock={uses24HourClock}
          {...describeDaylight(daylightDurationMs, t)}
        />
      </SkyScene>
      <View style={styles.events}>
        {SUN_EVENT_NAMES.map((name) => (
          <SunEvent key={name} name={name} timeMs={eventTimesMs[name]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  events: { flexDirection: "row", paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  event: { flex: 1, alignItems: "center" },
  eventName: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { color: DIAL_COLORS.secondaryText },
  time: { color: DIAL_COLORS.text },
});
