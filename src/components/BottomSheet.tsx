import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Modal, Text, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, spacing } from "../theme/spacing";
import { IconAction } from "./IconAction";
import { ScreenPortal } from "./ScreenPortal";

interface BottomSheetProps {
  title: string;
  /** Use a scroll view or a list for content that can overflow. */
  children: ReactNode;
  onDismiss: () => void;
}

/** A modal sheet that is open while it is mounted. Its content renders outside the navigator. */
export function BottomSheet({ title, children, onDismiss }: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScreenPortal>
      <Modal
        visible
        style={styles.wrapper}
        contentContainerStyle={[
          styles.sheet,
          { backgroundColor: colors.background, paddingBottom: insets.bottom },
        ]}
        onDismiss={onDismiss}
      >
        <View style={styles.header}>
          <Text variant="titleLarge" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <IconAction icon="close" label={t("common.close")} onPress={onDismiss} />
        </View>
        {children}
      </Modal>
    </ScreenPortal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: "flex-end", marginBottom: 0 },
  sheet: {
    maxHeight: "88%",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
  },
  title: { flex: 1 },
});
