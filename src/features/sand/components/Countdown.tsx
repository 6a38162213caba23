import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { useModuleValue } from "../../../hooks/useModuleValue";
import { spacing } from "../../../theme/spacing";
import { formatCountdown } from "../logic/duration";
import { getDurationMs } from "../logic/sandState";
import { getRemainingMs } from "../logic/sandTimer";
import { sandToy } from "../logic/sandToy";

/** The time left. It is a separate component so that the screen does not render every second. */
export function Countdown() {
  const { t } = useTranslation();
  const time = useModuleValue(sandToy, ({ timer }, context) =>
    formatCountdown(
      timer.status === "idle" ? getDurationMs(context) : getRemainingMs(timer, context.timeMs),
    ),
  );

  return (
    <Text
      role="timer"
      aria-label={t("sand.summary.running", { time })}
      variant="displaySmall"
      style={styles.time}
    >
      {time}
    </Text>
  );
}

const styles = StyleSheet.create({
  time: { marginBottom: -spacing.md, fontVariant: ["tabular-nums"] },
});
