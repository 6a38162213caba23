import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { SecondaryText } from "../../../components/SecondaryText";
import { renderIllustration } from "../../../core/matrix/illustration";
import { spacing } from "../../../theme/spacing";

interface IllustratedHeaderProps {
  /** Sprite art, one row per line. */
  art: string;
  title: string;
  message: string;
}

export function IllustratedHeader({ art, title, message }: IllustratedHeaderProps) {
  const frames = useMemo(() => renderIllustration(art), [art]);
  return (
    <View style={styles.header}>
      <LoopPreview frames={frames} diameter={152} />
      <Text variant="titleLarge" role="heading" style={styles.title}>
        {title}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.message}>
        {message}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { marginTop: spacing.md, textAlign: "center" },
  message: { textAlign: "center" },
});
