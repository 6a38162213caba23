import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { SecondaryText } from "./SecondaryText";

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator accessibilityLabel={t("common.loading")} size={40} />
      <SecondaryText aria-hidden>{t("common.loading")}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
});
