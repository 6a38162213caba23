import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CircularProgressBase } from "react-native-circular-progress-indicator";
import { useTheme } from "react-native-paper";

const STROKE_WIDTH = 6;
const RING_GAP = 6;

const ProgressRing = memo(({ level, radius }: { level: number; radius: number }) => {
  const { colors } = useTheme();
  return (
    <CircularProgressBase
      value={level}
      radius={radius}
      activeStrokeColor={colors.primary}
      activeStrokeWidth={STROKE_WIDTH}
      inActiveStrokeColor={colors.outlineVariant}
      inActiveStrokeWidth={STROKE_WIDTH}
    />
  );
});

interface BatteryRingProps {
  level: number;
  innerDiameter: number;
  children: ReactNode;
}

export function BatteryRing({ level, innerDiameter, children }: BatteryRingProps) {
  return (
    <View style={styles.container}>
      {/* The library keeps the circumference of its first radius, so a new radius remounts it. */}
      <ProgressRing
        key={innerDiameter}
        level={level}
        radius={innerDiameter / 2 + RING_GAP + STROKE_WIDTH}
      />
      {/* The library centres its own children with a style that React Native 0.86 has removed. */}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  content: { position: "absolute" },
});
