import { memo } from "react";
import { Path } from "react-native-svg";

import { encodeLevels } from "../../core/matrix/encodeClip";
import { getMatrixSize } from "../../core/matrix/mask";
import { buildLevelPaths, LED_STROKE, LEVEL_COLORS, LIT_LEVELS } from "./levelPaths";
import { type DiscProps, MatrixDisc } from "./MatrixDisc";

interface MatrixStillProps extends DiscProps {
  levels: Uint8Array;
}

/** One frame, with no animation cost. */
export const MatrixStill = memo(({ levels, ...discProps }: MatrixStillProps) => {
  const paths = buildLevelPaths(encodeLevels(levels));
  return (
    <MatrixDisc size={getMatrixSize(levels.length)} {...discProps}>
      {LIT_LEVELS.filter((level) => paths[level] !== "").map((level) => (
        <Path
          key={level}
          d={paths[level]}
          fill={LEVEL_COLORS[level]}
          stroke={LEVEL_COLORS[level]}
          {...LED_STROKE}
        />
      ))}
    </MatrixDisc>
  );
});
