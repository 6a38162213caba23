import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { decodedImageAtom } from "../atoms/importAtoms";
import { ImageConverter } from "../components/import/ImageConverter";

export function ImageImportScreen() {
  const { t } = useTranslation();
  const image = useAtomValue(decodedImageAtom);
  return (
    <Screen>
      <ScreenHeader title={t("studio.import.title")} />
      {image && <ImageConverter key={image.requestId} image={image} />}
    </Screen>
  );
}
