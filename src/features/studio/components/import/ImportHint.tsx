import { useTranslation } from "react-i18next";

import { Hint } from "../../../../components/Hint";
import { MAX_FILE_SIZES, MAX_GIF_TOTAL_MEGAPIXELS } from "../../logic/importLimits";

export function ImportHint() {
  const { t } = useTranslation();
  return (
    <Hint icon="file-import-outline">
      {t("studio.import.hint", { ...MAX_FILE_SIZES, megapixels: MAX_GIF_TOTAL_MEGAPIXELS })}
    </Hint>
  );
}
