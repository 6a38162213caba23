import { memo } from "react";

import { buildLevelPaths } from "../../../../components/matrix/levelPaths";
import { MatrixDisc } from "../../../../components/matrix/MatrixDisc";
import { getMatrixSize } from "../../../../core/matrix/mask";
import { ShadePaths } from "./LedPaths";

export const FramePreview = memo(({ pixels, diameter }: { pixels: string; diameter: number }) => (
  <MatrixDisc size={getMatrixSize(pixels.length)} diameter={diameter}>
    <ShadePaths paths={buildLevelPaths(pixels)} />
  </MatrixDisc>
));
