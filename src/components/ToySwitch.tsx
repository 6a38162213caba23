import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { toyConfigsAtom } from "../atoms/collectionAtoms";
import { sharedContextAtom } from "../engine/sharedContextAtom";
import { getToyAvailability, isToyEnabled } from "../engine/toyAvailability";
import type { Toy } from "../engine/types";
import { setToyEnabled } from "../models/ToyConfig";
import { ToggleSwitch } from "./ToggleSwitch";

export function ToySwitch({ toy }: { toy: Toy }) {
  const { t } = useTranslation();
  const context = useAtomValue(sharedContextAtom);
  const updateConfigs = useSetAtom(toyConfigsAtom);
  return (
    <ToggleSwitch
      label={t("toys.enabledLabel", { name: t(`toys.names.${toy.id}`) })}
      value={isToyEnabled(toy, context)}
      disabled={getToyAvailability(toy, context) !== "available"}
      onValueChange={(isEnabled) =>
        updateConfigs((configs) => setToyEnabled(configs, toy.id, isEnabled))
      }
    />
  );
}
