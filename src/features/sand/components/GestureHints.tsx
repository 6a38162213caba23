import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom } from "../../../atoms/deviceAtoms";
import { Hint } from "../../../components/Hint";
import { SectionTitle } from "../../../components/SectionTitle";

export function GestureHints() {
  const { t } = useTranslation();
  const { mode } = useAtomValue(deviceProfileAtom);
  return (
    <>
      <SectionTitle>{t("sand.gestures.title")}</SectionTitle>
      <Hint icon="autorenew">{t("sand.gestures.flip")}</Hint>
      <Hint icon="phone-rotate-landscape">{t("sand.gestures.side")}</Hint>
      <Hint>{t(`sand.gestures.${mode}`)}</Hint>
    </>
  );
}
