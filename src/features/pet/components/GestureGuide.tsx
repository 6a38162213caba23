import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deviceProfileAtom, hasAccelerometerAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { Hint } from "../../../components/Hint";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { SectionTitle } from "../../../components/SectionTitle";
import { GESTURES } from "./gestures";

/** Lists the gestures that this phone can detect. */
export function GestureGuide() {
  const { t } = useTranslation();
  const { mode } = useAtomValue(deviceProfileAtom);
  const hasAccelerometer = useAtomValue(hasAccelerometerAtom);

  const hasSource = { rearButton: mode === "full", accelerometer: hasAccelerometer };
  const gestures = GESTURES.filter(({ source }) => hasSource[source]);
  if (gestures.length === 0) return null;

  return (
    <>
      <SectionTitle>{t("pet.gestures.title")}</SectionTitle>
      <Card isPadded={false}>
        {gestures.map(({ interaction, icon }) => (
          <ListRow
            key={interaction}
            title={t(`pet.gestures.names.${interaction}`)}
            subtitle={t(`pet.gestures.instructions.${interaction}`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </Card>
      <Hint>{t(`pet.gestures.hint.${mode}`)}</Hint>
    </>
  );
}
