import { memo, useMemo } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { createLoopClip } from "../../core/matrix/clip";
import { encodeClip } from "../../core/matrix/encodeClip";
import { getMatrixSize } from "../../core/matrix/mask";
import type { EncodedClip, MatrixFrame } from "../../models/Matrix";
import type { DiscProps } from "./MatrixDisc";
import { MatrixStill } from "./MatrixStill";
import { MatrixView } from "./MatrixView";

interface LoopPreviewProps extends DiscProps {
  /** Memoise this array: a new one is encoded and copied to the UI thread. */
  frames: readonly MatrixFrame[];
  /** True when the user pressed play, which overrides reduced motion. */
  isUserInitiated?: boolean;
}

function AnimatedLoop({ frames, ...discProps }: LoopPreviewProps) {
  const encodedClip = useMemo(() => encodeClip(createLoopClip(frames, Date.now())), [frames]);
  const clip = useDerivedValue<EncodedClip | null>(() => encodedClip);
  return <MatrixView clip={clip} size={getMatrixSize(frames[0].levels.length)} {...discProps} />;
}

/** Loops fixed frames, from the first. */
export const LoopPreview = memo(({ frames, ...discProps }: LoopPreviewProps) =>
  frames.length === 1 ? (
    <MatrixStill levels={frames[0].levels} {...discProps} />
  ) : (
    <AnimatedLoop frames={frames} {...discProps} />
  ),
);
