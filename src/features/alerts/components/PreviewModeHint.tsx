import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { Hint } from "../../../components/Hint";
import { spacing } from "../../../theme/spacing";

export function PreviewModeHint() {
  const { t } = useTranslation();
  const { mode } = useAtomValue(deviceProfileAtom);

  if (mode !== "preview") return null;
  return (
    <View style={styles.container}>
      <Hint icon="cellphone">{t("alerts.previewHint")}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
});
