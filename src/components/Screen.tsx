import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { openModalCountAtom } from "../atoms/modalAtoms";

interface ScreenProps {
  children: ReactNode;
  /** False when the last child, such as a tab bar, covers the bottom inset itself. */
  hasBottomInset?: boolean;
}

/** The themed background, clear of the system bars. */
export function Screen({ children, hasBottomInset = true }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCovered = useAtomValue(openModalCountAtom) > 0;
  return (
    <View
      // Paper's modals confine a screen reader only on iOS.
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      collapsable={false}
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: insets.top },
        hasBottomInset && { paddingBottom: insets.bottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
