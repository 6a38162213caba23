import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../atoms/deviceAtoms";
import { loadedDrawingsAtom } from "../../atoms/drawingAtoms";
import { type NamedAnimation, useAnimation } from "../../hooks/useAnimation";
import { useGridLayout } from "../../hooks/useGridLayout";
import { LoopPreview } from "../matrix/LoopPreview";
import { OptionTile } from "../OptionTile";

export const COLUMN_COUNT = 3;

interface AnimationTileProps {
  animationId: string | null;
  /** Shown when `animationId` is null. */
  nullOption?: NamedAnimation;
  isSelected: boolean;
  onPress: () => void;
}

export function AnimationTile({
  animationId,
  nullOption,
  isSelected,
  onPress,
}: AnimationTileProps) {
  const { t } = useTranslation();
  const { tileWidth, previewDiameter } = useGridLayout(COLUMN_COUNT);
  const matrixSize = useAtomValue(matrixSizeAtom);
  const drawing = useAtomValue(loadedDrawingsAtom).get(animationId ?? "");
  const animation = useAnimation(animationId) ?? nullOption;

  if (!animation) return null;
  return (
    <OptionTile
      label={animation.name}
      caption={
        drawing && drawing.size > matrixSize ? t("common.animationPicker.scaledDown") : undefined
      }
      width={tileWidth}
      isSelected={isSelected}
      onPress={onPress}
    >
      <LoopPreview frames={animation.frames} diameter={previewDiameter} />
    </OptionTile>
  );
}
