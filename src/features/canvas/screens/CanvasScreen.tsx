import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import type { ChipAction } from "../../../components/ActionChips";
import { Hint } from "../../../components/Hint";
import { ToyScreenLayout } from "../../../components/ToyScreenLayout";
import { useModuleValue } from "../../../hooks/useModuleValue";
import { DrawingChooser } from "../components/DrawingChooser";
import { PlaylistEditor } from "../components/PlaylistEditor";
import { SlideDurationSlider } from "../components/SlideDurationSlider";
import { usePlaylist } from "../hooks/usePlaylist";
import { useSlideshowControls } from "../hooks/useSlideshowControls";
import { canvasToy } from "../logic/canvasToy";
import { getCurrentSlide, getPreviewContext } from "../logic/slideshow";

export function CanvasScreen() {
  const { t } = useTranslation();
  const slideshow = useSlideshowControls();
  const { mode } = useAtomValue(deviceProfileAtom);
  const playlist = usePlaylist();
  const drawingIndex = useModuleValue(
    canvasToy,
    (state, context) => getCurrentSlide(state, getPreviewContext(context)).drawingIndex,
  );

  const drawingCount = playlist.length;
  const chips: ChipAction[] = [
    {
      icon: "skip-previous",
      label: t("canvas.previous"),
      onPress: () => slideshow.skipDrawings(-1),
    },
    { icon: "skip-next", label: t("canvas.next"), onPress: () => slideshow.skipDrawings(1) },
  ];

  return (
    <ToyScreenLayout
      toy={canvasToy}
      status={playlist.at(drawingIndex)?.name ?? t("canvas.noneChosen")}
      detail={
        drawingCount === 0
          ? t("canvas.defaultDetail")
          : t("canvas.position", { position: drawingIndex + 1, drawingCount })
      }
      chips={drawingCount > 1 ? chips : undefined}
    >
      {drawingCount > 0 && <PlaylistEditor playlist={playlist} />}
      <DrawingChooser playlist={playlist} />
      {drawingCount > 1 && mode !== "alwaysOn" && <SlideDurationSlider />}
      {drawingCount > 0 && mode !== "preview" && <Hint>{t(`canvas.hint.${mode}`)}</Hint>}
    </ToyScreenLayout>
  );
}
