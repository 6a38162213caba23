import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { encodeFrame } from "../../../models/Drawing";
import { computeExposureTable } from "../logic/image/exposure";
import { createGrayFrames } from "../logic/image/grayFrames";
import { analyzeImage } from "../logic/image/imageAnalysis";
import { quantizeFrames } from "../logic/image/quantizeFrames";
import { type ConversionOptions, DEFAULT_CONTRAST, type ImageFrame } from "../logic/image/types";

/** Holds the conversion options and their result. A tone option does not repeat the scaling. */
export function useImageConversion(imageFrames: ImageFrame[]) {
  const matrixSize = useAtomValue(matrixSizeAtom);
  // The middle frame represents an animation, whose first frame can be blank.
  const { image } = imageFrames[Math.floor(imageFrames.length / 2)];
  const { hasTransparentBackground, needsInversion } = useMemo(() => analyzeImage(image), [image]);
  const [options, setOptions] = useState<ConversionOptions>({
    size: matrixSize,
    scaleMode: "fill",
    contrast: DEFAULT_CONTRAST,
    isInverted: needsInversion,
    isDithered: false,
  });

  const grayFrames = useMemo(
    () => createGrayFrames(imageFrames, options.size, options.scaleMode),
    [imageFrames, options.size, options.scaleMode],
  );
  const exposureTable = useMemo(
    () => computeExposureTable(grayFrames, hasTransparentBackground),
    [grayFrames, hasTransparentBackground],
  );
  const frames = useMemo(
    () => quantizeFrames(grayFrames, exposureTable, options).map(encodeFrame),
    [grayFrames, exposureTable, options],
  );

  const updateOptions = (patch: Partial<ConversionOptions>) =>
    setOptions((currentOptions) => ({ ...currentOptions, ...patch }));
  return { frames, options, updateOptions };
}
