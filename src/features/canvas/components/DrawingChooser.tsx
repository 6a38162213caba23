import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AnimationPicker } from "../../../components/animationPicker/AnimationPicker";
import { Card } from "../../../components/Card";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { useAllDrawings } from "../../../hooks/useAllDrawings";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useToySettings } from "../../../hooks/useToySettings";
import type { StoredDrawing } from "../../../models/Drawing";
import { useSlideshowControls } from "../hooks/useSlideshowControls";
import { toggleDrawingId } from "../logic/drawingOrder";

/** Opens the picker, or leads to Studio while there is nothing to pick. */
export function DrawingChooser({ playlist }: { playlist: StoredDrawing[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const slideshow = useSlideshowControls();
  const { drawings, status } = useAllDrawings();
  const [{ drawingIds }, updateSettings] = useToySettings("canvas");
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openStudio = () => navigation.navigate("studio");

  function toggleDrawing(drawingId: string | null) {
    if (drawingId === null) return;

    updateSettings({ drawingIds: toggleDrawingId(drawingIds, drawingId) });
    slideshow.showDrawing(0);
  }

  if (status === "loaded" && drawings.length === 0) {
    return (
      <Notice
        icon="draw"
        title={t("canvas.studio.emptyTitle")}
        message={t("canvas.studio.emptyMessage")}
        action={{ label: t("canvas.studio.open"), onPress: openStudio }}
      />
    );
  }
  return (
    <Card isPadded={false}>
      <ListRow
        title={t("canvas.choose")}
        subtitle={t("canvas.chosenCount", { count: playlist.length })}
        leading={<IconTile icon="image-multiple-outline" />}
        onPress={() => setIsPickerOpen(true)}
      />
      {playlist.length === 0 && (
        <ListRow
          title={t("canvas.studio.open")}
          subtitle={t("canvas.studio.detail")}
          leading={<IconTile icon="draw" />}
          onPress={openStudio}
        />
      )}
      {isPickerOpen && (
        <AnimationPicker
          title={t("canvas.choose")}
          hasBuiltInAnimations={false}
          selectedIds={playlist.map((drawing) => drawing.id)}
          onSelect={toggleDrawing}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
