import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { logError } from "../../../core/logError";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { encodeFrame, MAX_FRAME_COUNT } from "../../../models/Drawing";
import { decodedImageAtom, type ImportRequest } from "../atoms/importAtoms";
import { DrawingFileError } from "../logic/DrawingFileError";
import type { DrawingContent } from "../logic/drawingRecords";
import { getDrawingName } from "../logic/fileNames";
import { type FrameLimitMode, limitFrames } from "../logic/frameLimit";
import type { ParsedGif } from "../logic/gif/parseGif";
import type { ImageFrame } from "../logic/image/types";
import type { ImportSource } from "../logic/importSource";
import { useDrawingWriter } from "./useDrawingWriter";
import { useOpenGallery } from "./useOpenGallery";

type ImportStep =
  | { type: "reading" }
  | { type: "frameLimit"; source: ImportSource }
  | { type: "decoding"; gif: ParsedGif }
  | { type: "confirmation"; drawing: DrawingContent }
  | { type: "saving" }
  | { type: "failed"; error: unknown };

/** The state of one import. A drawing file ends in the gallery; a picture, on the conversion screen. */
export function useImportSteps({ id, file, origin }: ImportRequest, onEnd: () => void) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { addDrawing } = useDrawingWriter();
  const openGallery = useOpenGallery();
  const setDecodedImage = useSetAtom(decodedImageAtom);
  const [step, setStep] = useState<ImportStep>({ type: "reading" });
  const name = getDrawingName(file.name) || t("studio.import.defaultName");

  async function saveDrawing(drawing: DrawingContent) {
    setStep({ type: "saving" });
    if (await addDrawing(drawing)) {
      onEnd();
      openGallery();
    } else {
      setStep({ type: "confirmation", drawing });
    }
  }

  function openConversionScreen(frames: ImageFrame[]) {
    onEnd();
    setDecodedImage({ requestId: id, name, frames });
    navigation.navigate("imageImport");
  }

  function selectFrames(source: ImportSource, mode: FrameLimitMode) {
    if (source.type === "still") {
      openConversionScreen(source.frames);
    } else if (source.type === "gif") {
      setStep({ type: "decoding", gif: { ...source, frames: limitFrames(source.frames, mode) } });
    } else {
      const frames = limitFrames(source.frames, mode).map(encodeFrame);
      const drawing = { name, size: source.size, frames, meta: source.meta };
      if (origin === "otherApp") setStep({ type: "confirmation", drawing });
      else saveDrawing(drawing);
    }
  }

  function acceptSource(source: ImportSource) {
    if (source.frames.length > MAX_FRAME_COUNT) setStep({ type: "frameLimit", source });
    else selectFrames(source, "truncate");
  }

  function showError(error: unknown) {
    if (!(error instanceof DrawingFileError)) logError("Reading a file to import failed", error);
    setStep({ type: "failed", error });
  }

  return { step, acceptSource, selectFrames, openConversionScreen, saveDrawing, showError };
}
