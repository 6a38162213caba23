import { memo } from "react";
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import { Path } from "react-native-svg";

import type { EncodedClip, MatrixSize } from "../../models/Matrix";
import { buildLevelPaths, LED_STROKE, LEVEL_COLORS, LIT_LEVELS } from "./levelPaths";
import { type DiscProps, MatrixDisc } from "./MatrixDisc";
import { useCurrentFrame } from "./useCurrentFrame";

/** Below this diameter, in dp, a preview runs at 12 fps and merges neighbouring levels. */
const SMALL_DIAMETER = 120;

/** Each entry of `levelRanges` costs one animated SVG path, which is drawn at `level`. */
const FULL_QUALITY = {
  frameIntervalMs: 1,
  levelRanges: LIT_LEVELS.map((level) => ({ level, minLevel: level, maxLevel: level })),
};

const SMALL_QUALITY = {
  frameIntervalMs: 1000 / 12,
  levelRanges: [
    { level: 2, minLevel: 1, maxLevel: 3 },
    { level: 5, minLevel: 4, maxLevel: 7 },
    { level: 10, minLevel: 8, maxLevel: 12 },
    { level: 15, minLevel: 13, maxLevel: 15 },
  ],
};

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LevelPathProps {
  level: number;
  minLevel: number;
  maxLevel: number;
  paths: DerivedValue<string[]>;
}

// Memoised, because MatrixView renders again whenever its screen gains or loses the focus.
const LevelPath = memo(({ level, minLevel, maxLevel, paths }: LevelPathProps) => {
  const animatedProps = useAnimatedProps(() => ({
    d: paths
      .get()
      .slice(minLevel, maxLevel + 1)
      .join(""),
  }));
  const color = LEVEL_COLORS[level];
  return <AnimatedPath animatedProps={animatedProps} fill={color} stroke={color} {...LED_STROKE} />;
});

interface MatrixViewProps extends DiscProps {
  clip: DerivedValue<EncodedClip | null>;
  size: MatrixSize;
  /** True when the user pressed play, which overrides reduced motion. */
  isUserInitiated?: boolean;
}

/** Plays a clip by switching path data on the UI thread, without React renders. */
export const MatrixView = memo(
  ({ clip, isUserInitiated = false, ...discProps }: MatrixViewProps) => {
    const quality = discProps.diameter < SMALL_DIAMETER ? SMALL_QUALITY : FULL_QUALITY;
    const frame = useCurrentFrame(clip, quality.frameIntervalMs, isUserInitiated);
    const paths = useDerivedValue(() => buildLevelPaths(frame.get()));
    return (
      <MatrixDisc {...discProps}>
        {quality.levelRanges.map((range) => (
          <LevelPath key={range.level} paths={paths} {...range} />
        ))}
      </MatrixDisc>
    );
  },
);
