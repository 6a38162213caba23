import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { TEST_PLAYBACK_DURATION_MS } from "../../../engine/Overlays";
import { useEngine } from "../../../hooks/useEngine";
import { useIsScreenActive } from "../../../hooks/useIsScreenActive";
import {
  getGravityAngleDegrees,
  renderGravityArrow,
  renderShadeRamp,
  type TestPattern,
} from "../logic/testPatterns";

/**
 * Plays one test pattern at a time on the matrix, even while its service is unavailable. Playback
 * and the accelerometer subscription end together: on timeout, or when the screen becomes inactive.
 */
export function useTestPatternPlayback() {
  const engine = useEngine();
  const size = useAtomValue(matrixSizeAtom);
  const isScreenActive = useIsScreenActive();
  const [activePattern, setActivePattern] = useState<TestPattern | null>(null);
  const [gravityAngleDegrees, setGravityAngleDegrees] = useState(0);

  if (activePattern && !isScreenActive) setActivePattern(null);

  useEffect(() => {
    if (!activePattern) return undefined;

    const cancelTimer = engine.services.scheduler.startTimer(TEST_PLAYBACK_DURATION_MS, () =>
      setActivePattern(null),
    );
    return () => {
      cancelTimer();
      engine.stopTestPlayback();
    };
  }, [activePattern, engine]);

  useEffect(() => {
    if (activePattern !== "gravityArrow") return undefined;

    const unsubscribe = engine.services.sensors.subscribe((sample) => {
      const angleDegrees = getGravityAngleDegrees(sample);
      if (angleDegrees !== null) setGravityAngleDegrees(angleDegrees);
    });
    return () => {
      unsubscribe();
      setGravityAngleDegrees(0);
    };
  }, [activePattern, engine]);

  useEffect(() => {
    if (!activePattern) return;

    const clip =
      activePattern === "shadeRamp"
        ? renderShadeRamp(size)
        : renderGravityArrow(size, gravityAngleDegrees);
    engine.startTestPlayback({ clip });
  }, [activePattern, engine, gravityAngleDegrees, size]);

  return { activePattern, gravityAngleDegrees, setActivePattern };
}
