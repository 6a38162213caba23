import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FAB, useTheme } from "react-native-paper";

import { matrixSizeAtom } from "../../../../atoms/deviceAtoms";
import { PillButton } from "../../../../components/PillButton";
import { getNextItem } from "../../../../core/math";
import { useAppNavigation } from "../../../../hooks/useAppNavigation";
import { MATRIX_SIZES, type MatrixSize } from "../../../../models/Matrix";
import { radius, spacing } from "../../../../theme/spacing";

const FAB_HEIGHT = 56;

/** The height, in dp, that content has to leave free for the buttons and their margins. */
export const NEW_DRAWING_BUTTONS_HEIGHT = FAB_HEIGHT + 2 * spacing.lg;

/** The floating button for the phone's matrix size, and a quieter one for the other size. */
export function NewDrawingButtons() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const matrixSize = useAtomValue(matrixSizeAtom);
  const otherSize = getNextItem(MATRIX_SIZES, matrixSize);

  const openEditor = (size: MatrixSize) => navigation.navigate("editor", { source: "new", size });

  return (
    <View style={styles.row}>
      <PillButton
        mode="contained-tonal"
        icon="plus"
        label={t("studio.size", { size: otherSize })}
        accessibilityLabel={t("studio.newOtherSize", { size: otherSize })}
        style={styles.otherSize}
        onPress={() => openEditor(otherSize)}
      />
      <FAB
        mode="flat"
        icon="plus"
        accessibilityLabel={t("studio.new")}
        color={colors.onPrimary}
        style={{ backgroundColor: colors.primary }}
        onPress={() => openEditor(matrixSize)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  otherSize: { borderRadius: radius.control },
});
