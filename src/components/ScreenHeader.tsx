import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useAppNavigation } from "../hooks/useAppNavigation";
import { fontFamilies } from "../theme/fonts";
import { spacing } from "../theme/spacing";
import { IconAction } from "./IconAction";

export interface ScreenHeaderProps {
  /** A short fixed title. The title font does not suit numbers or text that users typed. */
  title: string;
  actions?: ReactNode;
  hasBackButton?: boolean;
}

export function ScreenHeader({ title, actions, hasBackButton = true }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.header, !hasBackButton && styles.indented]}>
      {hasBackButton && (
        <IconAction
          icon="arrow-left"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 64,
    paddingHorizontal: spacing.xs,
  },
  indented: { paddingLeft: spacing.lg },
  title: {
    flex: 1,
    marginLeft: spacing.xs,
    fontFamily: fontFamilies.title,
    fontSize: 30,
    lineHeight: 40,
  },
});
