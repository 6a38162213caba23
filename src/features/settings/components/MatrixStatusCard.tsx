import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { lastBindingAtom } from "../../../atoms/collectionAtoms";
import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { PillButton } from "../../../components/PillButton";
import { useDateTimeFormat } from "../hooks/useDateTimeFormat";
import { useMatrixServiceCheck } from "../hooks/useMatrixServiceCheck";
import { ValueRow } from "./ValueRow";

export function MatrixStatusCard() {
  const { t } = useTranslation();
  const formatDateTime = useDateTimeFormat();
  const { model, mode, matrixSize } = useAtomValue(deviceProfileAtom);
  const lastBinding = useAtomValue(lastBindingAtom);
  const { serviceStatus, repeatCheck } = useMatrixServiceCheck();

  return (
    <Card>
      <ValueRow
        label={t("settings.matrixTest.model")}
        value={`${t(`settings.matrixTest.models.${model}`)} · ${t("settings.matrixSize", { size: matrixSize })}`}
      />
      <ValueRow
        label={t("settings.matrixTest.mode")}
        value={t(`settings.matrixTest.modes.${mode}`)}
      />
      <ValueRow
        label={t("settings.matrixTest.service")}
        value={t(`settings.matrixTest.serviceStatuses.${serviceStatus}`)}
        needsAttention={serviceStatus === "unavailable"}
      />
      <ValueRow
        label={t("settings.matrixTest.lastToy")}
        value={t(
          lastBinding ? `toys.names.${lastBinding.toyId}` : "settings.matrixTest.neverBound",
        )}
        needsAttention={!lastBinding}
      />
      {lastBinding && (
        <ValueRow
          label={t("settings.matrixTest.boundAt")}
          value={formatDateTime(lastBinding.boundAt)}
        />
      )}
      <PillButton
        mode="contained-tonal"
        icon="refresh"
        label={t("settings.matrixTest.checkAgain")}
        loading={serviceStatus === "checking"}
        disabled={serviceStatus === "checking"}
        onPress={repeatCheck}
      />
    </Card>
  );
}
