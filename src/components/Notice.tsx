import { StyleSheet, View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { Card } from "./Card";
import { PillButton } from "./PillButton";
import type { Action, IconName } from "./types";

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

/** An accent card for something that needs the user's attention among other content. */
export function Notice({ icon, title, message, action }: NoticeProps) {
  const { colors } = useTheme();
  const textStyle = { color: colors.onPrimaryContainer };
  return (
    <Card style={{ backgroundColor: colors.primaryContainer }}>
      <View style={styles.row}>
        <Icon source={icon} size={24} color={colors.onPrimaryContainer} />
        <View style={styles.text}>
          <Text variant="titleMedium" style={textStyle}>
            {title}
          </Text>
          <Text variant="bodyMedium" style={textStyle}>
            {message}
          </Text>
        </View>
      </View>
      {action && <PillButton {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
  action: { alignSelf: "flex-end" },
});
