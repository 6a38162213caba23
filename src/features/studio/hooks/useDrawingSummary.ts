import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import type { DrawingContent } from "../logic/drawingRecords";

/** The lines below a drawing's name. The size is named only when it is not the phone's own. */
export function useDrawingSummary({ size, frames, meta }: DrawingContent) {
  const { t } = useTranslation();
  const matrixSize = useAtomValue(matrixSizeAtom);
  const frameCountText = t("studio.frameCount", { count: frames.length });
  const author = meta?.author?.trim();

  return {
    summary:
      size === matrixSize ? frameCountText : `${frameCountText} · ${t("studio.size", { size })}`,
    attribution: author ? t("studio.author", { author }) : null,
  };
}
