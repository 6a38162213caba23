import { useTranslation } from "react-i18next";

import type { useAllDrawings } from "../../hooks/useAllDrawings";
import { Hint } from "../Hint";
import { LoadingState } from "../LoadingState";
import { Notice } from "../Notice";
import { ScaleDownHint } from "./ScaleDownHint";

/** What a list of the user's drawings has to say first: loading, failed, empty or scaled down. */
export function DrawingsStatus({
  drawings,
  status,
  reloadDrawings,
}: ReturnType<typeof useAllDrawings>) {
  const { t } = useTranslation();

  if (status === "loading") return <LoadingState />;
  if (status === "failed") {
    return (
      <Notice
        icon="alert-circle-outline"
        title={t("common.animationPicker.loadFailed")}
        message={t("common.animationPicker.loadFailedHint")}
        action={{ label: t("common.retry"), onPress: reloadDrawings }}
      />
    );
  }
  if (drawings.length === 0) {
    return <Hint icon="draw">{t("common.animationPicker.noDrawings")}</Hint>;
  }
  return <ScaleDownHint drawings={drawings} />;
}
