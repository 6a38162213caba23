import { StyleSheet } from "react-native";

import { spacing } from "../theme/spacing";
import { SecondaryText } from "./SecondaryText";

export function SectionTitle({ children }: { children: string }) {
  return (
    <SecondaryText role="heading" style={styles.title}>
      {children}
    </SecondaryText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
});
