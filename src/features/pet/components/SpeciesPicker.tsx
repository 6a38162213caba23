import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { matrixSizeAtom } from "../../../atoms/deviceAtoms";
import { OptionGrid } from "../../../components/OptionGrid";
import { useToySettings } from "../../../hooks/useToySettings";
import { PET_SPECIES } from "../../../models/toys/PetSettings";
import { renderPetStill } from "../logic/petFrames";

export function SpeciesPicker() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useToySettings("pet");
  const size = useAtomValue(matrixSizeAtom);
  const options = useMemo(
    () =>
      PET_SPECIES.map((species) => ({
        value: species,
        label: t(`pet.species.names.${species}`),
        frames: [renderPetStill(species, size, "happy")],
      })),
    [size, t],
  );

  return (
    <OptionGrid
      title={t("pet.species.title")}
      options={options}
      selectedValue={settings.species}
      columnCount={3}
      onSelect={(species) => updateSettings({ species })}
    />
  );
}
