import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { hasAccelerometerAtom, matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { Hint } from "../../../components/Hint";
import { SectionTitle } from "../../../components/SectionTitle";
import { TEST_PLAYBACK_DURATION_MS } from "../../../engine/Overlays";
import { useTestPatternPlayback } from "../hooks/useTestPatternPlayback";
import { renderGravityArrow, renderShadeRamp } from "../logic/testPatterns";
import { TestPatternCard } from "./TestPatternCard";

export function TestPatternSection() {
  const { t } = useTranslation();
  const size = useAtomValue(matrixSizeAtom);
  const hasAccelerometer = useAtomValue(hasAccelerometerAtom);
  const { activePattern, gravityAngleDegrees, setActivePattern } = useTestPatternPlayback();
  const rampClip = useMemo(() => renderShadeRamp(size), [size]);
  // The screen faces away from the matrix, so its arrow is mirrored to point at the ground too.
  const arrowClip = useMemo(
    () => renderGravityArrow(size, -gravityAngleDegrees),
    [gravityAngleDegrees, size],
  );

  return (
    <>
      <SectionTitle>
        {t("settings.matrixTest.patterns", { seconds: TEST_PLAYBACK_DURATION_MS / 1000 })}
      </SectionTitle>
      <TestPatternCard
        pattern="shadeRamp"
        previewClip={rampClip}
        activePattern={activePattern}
        onSelect={setActivePattern}
      />
      {hasAccelerometer ? (
        <TestPatternCard
          pattern="gravityArrow"
          previewClip={arrowClip}
          activePattern={activePattern}
          onSelect={setActivePattern}
        />
      ) : (
        <Hint>{t("settings.matrixTest.noAccelerometer")}</Hint>
      )}
    </>
  );
}
