import { StyleSheet, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { radius } from "../theme/spacing";
import type { IconName } from "./types";

export function IconTile({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Icon source={icon} size={24} color={colors.onPrimaryContainer} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
});
