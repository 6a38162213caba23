import { useAtomValue } from "jotai";

import { matrixSizeAtom } from "../../atoms/deviceAtoms";
import { useEngine } from "../../hooks/useEngine";
import { useToyClip } from "../../hooks/useToyClip";
import type { ToyId } from "../../models/ToyConfig";
import type { DiscProps } from "./MatrixDisc";
import { MatrixView } from "./MatrixView";

interface ToyPreviewProps extends DiscProps {
  toyId: ToyId;
  /** True on the toy's own screen, where its gestures count. */
  isToyScreen?: boolean;
}

/** The toy as the engine renders it. */
export function ToyPreview({ toyId, isToyScreen = false, ...discProps }: ToyPreviewProps) {
  const clip = useToyClip(toyId, isToyScreen);
  const size = useAtomValue(matrixSizeAtom);
  const isMirrored = useEngine().toys.some((toy) => toy.id === toyId && toy.isMirroredOnScreen);
  return <MatrixView clip={clip} size={size} isMirrored={isMirrored} {...discProps} />;
}
