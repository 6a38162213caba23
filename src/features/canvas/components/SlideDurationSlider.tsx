import { useTranslation } from "react-i18next";

import { SliderCard } from "../../../components/SliderCard";
import { useToySettings } from "../../../hooks/useToySettings";
import {
  MAX_SECONDS_PER_DRAWING,
  MIN_SECONDS_PER_DRAWING,
} from "../../../models/toys/CanvasSettings";
import { useSlideshowControls } from "../hooks/useSlideshowControls";

export function SlideDurationSlider() {
  const { t } = useTranslation();
  const slideshow = useSlideshowControls();
  const [{ secondsPerDrawing }, updateSettings] = useToySettings("canvas");

  function changeDuration(seconds: number) {
    // Without the restart, the elapsed time divided by the new duration would select another drawing.
    slideshow.restartSlide();
    updateSettings({ secondsPerDrawing: seconds });
  }

  return (
    <SliderCard
      label={t("canvas.secondsPerDrawing")}
      value={secondsPerDrawing}
      valueText={t("canvas.seconds", { seconds: secondsPerDrawing })}
      minimumValue={MIN_SECONDS_PER_DRAWING}
      maximumValue={MAX_SECONDS_PER_DRAWING}
      onValueChange={changeDuration}
    />
  );
}
