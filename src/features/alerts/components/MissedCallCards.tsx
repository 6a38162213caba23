import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import { contactAlertsAtom } from "../../../atoms/collectionAtoms";
import { uses24HourClockAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { IconAction } from "../../../components/IconAction";
import { formatTimeOfDay } from "../../../core/i18n/formatTime";
import { useEngine } from "../../../hooks/useEngine";
import { useModuleValue } from "../../../hooks/useModuleValue";
import type { ContactAlert } from "../../../models/Alert";
import { spacing } from "../../../theme/spacing";
import { callModule, dismissMissedCall } from "../logic/callModule";
import { findCallAlert } from "../logic/callState";

function MissedCallCard({ alert, missedAtMs }: { alert: ContactAlert; missedAtMs: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const engine = useEngine();
  const time = formatTimeOfDay(missedAtMs, useAtomValue(uses24HourClockAtom));
  const isToday = useModuleValue(callModule, (_state, { timeMs }) => isSameDay(missedAtMs, timeMs));

  const label = alert.displayLabel;
  const color = colors.onPrimaryContainer;
  return (
    <Card aria-live="polite" style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <Icon source="phone-missed" size={24} color={color} />
      <View style={styles.text}>
        <Text variant="titleMedium" numberOfLines={3} style={{ color }}>
          {t("common.oneShot.reminder", { label })}
        </Text>
        <Text variant="bodyMedium" style={{ color }}>
          {isToday
            ? t("alerts.missedCall.today", { time })
            : t("alerts.missedCall.earlier", { date: format(missedAtMs, "d MMM"), time })}
        </Text>
      </View>
      <IconAction
        icon="close"
        iconColor={color}
        label={t("alerts.missedCall.dismiss", { label })}
        onPress={() =>
          engine.applyReducer(callModule, (state) => dismissMissedCall(state, alert.id))
        }
      />
    </Card>
  );
}

/** One card for each call that was missed while the app was open. */
export function MissedCallCards() {
  const alerts = useAtomValue(contactAlertsAtom);
  const missedCalls = useModuleValue(callModule, ({ calls }) =>
    calls.filter((call) => call.status === "missed"),
  );
  return missedCalls.map((call) => {
    const alert = findCallAlert(call, alerts);
    return alert && <MissedCallCard key={alert.id} alert={alert} missedAtMs={call.rangAtMs} />;
  });
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
