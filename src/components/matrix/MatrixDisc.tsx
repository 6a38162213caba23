import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { MatrixSize } from "../../models/Matrix";
import { matrixColors } from "../../theme/themes";
import { getViewBox, LED_STROKE, LEVEL_COLORS, UNLIT_PATHS } from "./levelPaths";

export interface DiscProps {
  diameter: number;
  /** Without a label the matrix is decorative, and hidden from TalkBack. */
  accessibilityLabel?: string;
  isMirrored?: boolean;
}

interface MatrixDiscProps extends DiscProps {
  size: MatrixSize;
  /** The SVG paths of the lit LEDs. */
  children: ReactNode;
}

// Android redraws a whole Svg on any change, so the unlit LEDs have their own.
const UnlitLeds = memo(({ size, diameter }: { size: MatrixSize; diameter: number }) => (
  <Svg width={diameter} height={diameter} viewBox={getViewBox(size)}>
    <Path d={UNLIT_PATHS[size]} fill={LEVEL_COLORS[0]} stroke={LEVEL_COLORS[0]} {...LED_STROKE} />
  </Svg>
));

export function MatrixDisc({
  size,
  diameter,
  accessibilityLabel,
  isMirrored,
  children,
}: MatrixDiscProps) {
  const isDecorative = accessibilityLabel === undefined;
  return (
    <View
      accessible={!isDecorative}
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={isDecorative}
      style={[
        styles.disc,
        isMirrored && styles.mirrored,
        { width: diameter, height: diameter, borderRadius: diameter / 2 },
      ]}
    >
      <UnlitLeds size={size} diameter={diameter} />
      <Svg width={diameter} height={diameter} viewBox={getViewBox(size)} style={styles.litLeds}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { backgroundColor: matrixColors.disc, pointerEvents: "none" },
  mirrored: { transform: [{ scaleX: -1 }] },
  litLeds: { position: "absolute" },
});
