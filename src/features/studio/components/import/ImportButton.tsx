import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { PillButton } from "../../../../components/PillButton";
import { logError } from "../../../../core/logError";
import { useServices } from "../../../../hooks/useEngine";
import { useSnackbar } from "../../../../hooks/useSnackbar";
import { startImportAtom } from "../../atoms/importAtoms";

export function ImportButton() {
  const { t } = useTranslation();
  const { files } = useServices();
  const showSnackbar = useSnackbar();
  const startImport = useSetAtom(startImportAtom);

  async function pickFile() {
    try {
      const file = await files.pickFile();
      if (file) startImport(file, "picker");
    } catch (error) {
      logError("Picking a file failed", error);
      showSnackbar(t("studio.import.causes.readFailed"));
    }
  }

  return (
    <PillButton
      mode="text"
      icon="file-import-outline"
      label={t("studio.import.title")}
      onPress={pickFile}
    />
  );
}
