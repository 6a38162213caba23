import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../atoms/deviceAtoms";
import { loadedDrawingsAtom } from "../../atoms/drawingAtoms";
import { type NamedAnimation, useAnimation } from "../../hooks/useAnimation";
import { useGridLayout } from "../../hooks/useGridLayout";
import { LoopPreview } from "../matrix/LoopPreview";
import { OptionTile, type OptionTileProps } from "../OptionTile";

export const COLUMN_COUNT = 3;

interface AnimationTileProps extends Pick<
  OptionTileProps,
  "isSelected" | "role" | "position" | "onPress"
> {
  animationId: string | null;
  /** Shown when `animationId` is null. */
  nullOption?: NamedAnimation;
  /** How many tiles fit across the screen. */
  columnCount?: number;
}

export function AnimationTile({
  animationId,
  nullOption,
  columnCount = COLUMN_COUNT,
  ...tileProps
}: AnimationTileProps) {
  const { t } = useTranslation();
  const { tileWidth, previewDiameter } = useGridLayout(columnCount);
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
      {...tileProps}
    >
      <LoopPreview frames={animation.frames} diameter={previewDiameter} />
    </OptionTile>
  );
}
