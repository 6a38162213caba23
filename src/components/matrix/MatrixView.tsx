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

/** A preview below this diameter, in dp, runs at 12 fps. */
const SMALL_DIAMETER = 120;
const SMALL_FRAME_INTERVAL_MS = 1000 / 12;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LevelPathProps {
  level: number;
  paths: DerivedValue<string[]>;
}

function LevelPath({ level, paths }: LevelPathProps) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[level] }));
  const color = LEVEL_COLORS[level];
  return <AnimatedPath animatedProps={animatedProps} fill={color} stroke={color} {...LED_STROKE} />;
}

interface MatrixViewProps extends DiscProps {
  clip: DerivedValue<EncodedClip | null>;
  size: MatrixSize;
  /** The levels that `clip` can contain. Each costs one SVG path. */
  levels?: readonly number[];
  /** True when the user pressed play, which overrides reduced motion. */
  isUserInitiated?: boolean;
}

/** Plays a clip by switching path data on the UI thread, without React renders. */
export const MatrixView = memo(
  ({ clip, levels = LIT_LEVELS, isUserInitiated = false, ...discProps }: MatrixViewProps) => {
    const intervalMs = discProps.diameter < SMALL_DIAMETER ? SMALL_FRAME_INTERVAL_MS : 1;
    const frame = useCurrentFrame(clip, intervalMs, isUserInitiated);
    const paths = useDerivedValue(() => buildLevelPaths(frame.get()));
    return (
      <MatrixDisc {...discProps}>
        {levels.map((level) => (
          <LevelPath key={level} level={level} paths={paths} />
        ))}
      </MatrixDisc>
    );
  },
);
