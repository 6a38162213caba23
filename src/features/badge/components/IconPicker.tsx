import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { AnimationPicker } from "../../../components/animationPicker/AnimationPicker";
import { Card } from "../../../components/Card";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { OptionGrid } from "../../../components/OptionGrid";
import { useAnimation } from "../../../hooks/useAnimation";
import { isDrawingId } from "../../../models/Drawing";
import { useRenderContext } from "../hooks/useRenderContext";
import { BADGE_ICON_IDS } from "../logic/art/iconSprites";
import { renderIconStill } from "../logic/iconFrames";

interface IconPickerProps {
  iconId: string;
  onSelect: (iconId: string) => void;
}

/** The built-in icons and the user's drawings. Memoised, since the editor renders on each key. */
export const IconPicker = memo(({ iconId, onSelect }: IconPickerProps) => {
  const { t } = useTranslation();
  const context = useRenderContext();
  const drawing = useAnimation(isDrawingId(iconId) ? iconId : null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useMemo(
    () =>
      BADGE_ICON_IDS.map((id) => ({
        value: id,
        label: t(`badge.icons.${id}`),
        frames: [renderIconStill(id, context)],
      })),
    [context, t],
  );

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <OptionGrid
        title={t("badge.editor.icon")}
        options={options}
        selectedValue={iconId}
        columnCount={4}
        onSelect={onSelect}
      />
      <Card isPadded={false}>
        <ListRow
          title={t("badge.editor.drawing")}
          subtitle={drawing?.name ?? t("badge.editor.drawingHint")}
          needsAttention={drawing !== null}
          leading={
            drawing ? (
              <LoopPreview frames={drawing.frames} diameter={52} />
            ) : (
              <IconTile icon="draw" />
            )
          }
          onPress={openSheet}
        />
      </Card>
      {isSheetOpen && (
        <AnimationPicker
          title={t("badge.editor.drawing")}
          hasBuiltInAnimations={false}
          selectedId={iconId}
          onSelect={(drawingId) => drawingId && onSelect(drawingId)}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
