import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";

import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { SecondaryText } from "../../../components/SecondaryText";
import type { ContactAlert } from "../../../models/Alert";
import { spacing } from "../../../theme/spacing";
import { useAlertAnimation } from "../hooks/useAlertAnimation";
import { formatPhoneNumbers } from "../logic/contactAlerts";

const MAX_PREVIEW_DIAMETER = 200;
const PREVIEW_HEIGHT_RATIO = 0.21;

export function ContactAlertHeader({ alert }: { alert: ContactAlert }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { name, frames } = useAlertAnimation(alert);

  return (
    <View style={styles.header}>
      <LoopPreview
        frames={frames}
        diameter={Math.min(Math.round(height * PREVIEW_HEIGHT_RATIO), MAX_PREVIEW_DIAMETER)}
        accessibilityLabel={t("toys.previewLabel", { name })}
      />
      <View style={styles.caption}>
        <Text variant="titleLarge" role="heading" style={styles.text}>
          {alert.displayLabel}
        </Text>
        <SecondaryText style={styles.text}>{formatPhoneNumbers(alert, t)}</SecondaryText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.md, marginBottom: spacing.sm },
  caption: { alignSelf: "stretch" },
  text: { textAlign: "center" },
});
