import { useEffect, useState } from "react";

import {
  buildLevelPaths,
  getViewBox,
  LED_STROKE,
  LEVEL_COLORS,
  LIT_LEVELS,
  UNLIT_PATHS,
} from "../../src/components/matrix/levelPaths";
import { createDeviceProfile } from "../../src/models/DeviceProfile";
import type { FakeMatrix } from "../fakes/FakeMatrix";

/** Draws what the fake matrix was sent. `data-frame` exposes the hex digits to browser tests. */
export function RearMatrix({ matrix }: { matrix: FakeMatrix }) {
  const [frame, setFrame] = useState("");

  useEffect(() => {
    let requestId = requestAnimationFrame(function updateFrame() {
      setFrame(matrix.getCurrentFrame() ?? "");
      requestId = requestAnimationFrame(updateFrame);
    });
    return () => cancelAnimationFrame(requestId);
  }, [matrix]);

  const { matrixSize } = createDeviceProfile(matrix.getPhoneModel(), true);
  const paths = buildLevelPaths(frame);
  return (
    <svg
      role="img"
      aria-label="Rear matrix"
      className="matrix"
      viewBox={getViewBox(matrixSize)}
      data-frame={frame}
      {...LED_STROKE}
    >
      <path d={UNLIT_PATHS[matrixSize]} fill={LEVEL_COLORS[0]} stroke={LEVEL_COLORS[0]} />
      <g opacity={0.3 + (0.7 * matrix.brightnessPercent) / 100}>
        {LIT_LEVELS.map((level) => (
          <path
            key={level}
            d={paths[level]}
            fill={LEVEL_COLORS[level]}
            stroke={LEVEL_COLORS[level]}
          />
        ))}
      </g>
    </svg>
  );
}
