import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../../../atoms/deviceAtoms";
import { ConfirmDialog } from "../../../../components/ConfirmDialog";
import { useServices } from "../../../../hooks/useEngine";
import type { ImportRequest } from "../../atoms/importAtoms";
import { useImportSteps } from "../../hooks/useImportSteps";
import { decodeGif } from "../../logic/gif/decodeGif";
import { readImportSource } from "../../logic/importSource";
import { DrawingOverview } from "../DrawingOverview";
import { TaskDialog } from "../TaskDialog";
import { FrameLimitDialog } from "./FrameLimitDialog";
import { ImportErrorDialog } from "./ImportErrorDialog";

interface ImportFlowProps {
  request: ImportRequest;
  onEnd: () => void;
}

/** Shows the dialog for the current step of an import. */
export function ImportFlow({ request, onEnd }: ImportFlowProps) {
  const { t } = useTranslation();
  const services = useServices();
  const matrixSize = useAtomValue(matrixSizeAtom);
  const { step, ...actions } = useImportSteps(request, onEnd);

  switch (step.type) {
    case "reading":
      return (
        <TaskDialog
          key={step.type}
          title={t("studio.import.reading")}
          runTask={() => readImportSource(services, request.file, matrixSize)}
          onSuccess={actions.acceptSource}
          onFailure={actions.showError}
          onCancel={onEnd}
        />
      );
    case "frameLimit":
      return (
        <FrameLimitDialog
          frameCount={step.source.frames.length}
          onSelect={(mode) => actions.selectFrames(step.source, mode)}
          onCancel={onEnd}
        />
      );
    case "decoding":
      return (
        <TaskDialog
          key={step.type}
          title={t("studio.import.decoding")}
          runTask={(reportProgress) => decodeGif(step.gif, reportProgress)}
          onSuccess={actions.openConversionScreen}
          onFailure={actions.showError}
          onCancel={onEnd}
        />
      );
    case "confirmation":
      return (
        <ConfirmDialog
          title={t("studio.import.confirmationTitle")}
          confirmLabel={t("studio.import.add")}
          onConfirm={() => actions.saveDrawing(step.drawing)}
          onCancel={onEnd}
        >
          <DrawingOverview drawing={step.drawing} />
        </ConfirmDialog>
      );
    case "saving":
      return null;
    case "failed":
      return <ImportErrorDialog error={step.error} onClose={onEnd} />;
  }
}
