import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../atoms/deviceAtoms";
import type { StoredDrawing } from "../../models/Drawing";
import { Hint } from "../Hint";

/** Renders nothing unless one of `drawings` is larger than the phone's matrix. */
export function ScaleDownHint({ drawings }: { drawings: readonly StoredDrawing[] }) {
  const { t } = useTranslation();
  const matrixSize = useAtomValue(matrixSizeAtom);

  if (!drawings.some((drawing) => drawing.size > matrixSize)) return null;
  return <Hint icon="arrow-collapse">{t("common.animationPicker.scaledDownWarning")}</Hint>;
}
