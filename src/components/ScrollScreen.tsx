import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { Screen } from "./Screen";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

interface ScrollScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
}

export function ScrollScreen({
  children,
  footer,
  scrollViewRef,
  ...headerProps
}: ScrollScreenProps) {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
