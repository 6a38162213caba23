import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { Hint } from "../../../components/Hint";
import type { MatrixSize } from "../../../models/Matrix";

/** Renders nothing unless `size` exceeds the phone's matrix size. */
export function ScaleDownHint({ size }: { size: MatrixSize }) {
  const { t } = useTranslation();
  const matrixSize = useAtomValue(matrixSizeAtom);

  if (size <= matrixSize) return null;
  return <Hint icon="arrow-collapse">{t("common.animationPicker.scaledDownWarning")}</Hint>;
}
