import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useNativeComponents } from "../../../hooks/useNativeComponents";
import { spacing } from "../../../theme/spacing";
import type { SkyPhase } from "../logic/daylight";
import { DIAL_COLORS, SKY_PALETTES } from "./skyColors";

const HILLS_HEIGHT = 56;
const FAR_HILLS_PATH = "M0 14Q40 -6 90 22T200 34T310 16T400 8V56H0z";
const NEAR_HILLS_PATH = "M0 40Q50 26 120 42T260 44T400 30V56H0z";

/** x and y as percentages of the sky, then the radius in dp. All lie outside the dial. */
const STARS = [
  [7, 10, 1.4],
  [17, 6, 0.9],
  [14, 21, 1],
  [26, 9, 1.2],
  [4, 35, 0.9],
  [9, 52, 1.2],
  [5, 68, 0.8],
  [76, 7, 1],
  [85, 15, 1.6],
  [94, 8, 0.9],
  [92, 31, 1],
  [96, 48, 1.3],
  [91, 65, 0.8],
] as const;

/** A sky with stars and hills behind `children`. */
export function SkyScene({ phase, children }: { phase: SkyPhase; children: ReactNode }) {
  const { Gradient } = useNativeComponents();
  const { gradient, starOpacity, farHills, nearHills } = SKY_PALETTES[phase];
  return (
    <View style={styles.scene}>
      <Gradient colors={gradient} style={styles.sky}>
        <Svg width="100%" height="100%">
          <G fill={DIAL_COLORS.moon} opacity={starOpacity}>
            {STARS.map(([x, y, radius]) => (
              <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} />
            ))}
          </G>
        </Svg>
      </Gradient>
      <View style={styles.hills}>
        <Svg
          width="100%"
          height={HILLS_HEIGHT}
          viewBox={`0 0 400 ${HILLS_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={FAR_HILLS_PATH} fill={farHills} />
          <Path d={NEAR_HILLS_PATH} fill={nearHills} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: "center", paddingTop: spacing.md, paddingBottom: spacing.xl },
  // The sky ends behind the hills, so that pixel rounding cannot show a line of it below them.
  sky: { position: "absolute", top: 0, right: 0, bottom: spacing.xs, left: 0 },
  hills: { position: "absolute", right: 0, bottom: 0, left: 0 },
});
