import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { toyConfigsAtom } from "../../../atoms/collectionAtoms";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useSnackbar } from "../../../hooks/useSnackbar";
import { patchToySettings, setToyEnabled, type ToyConfigs } from "../../../models/ToyConfig";

/** Whether the Canvas toy shows a drawing, and the two actions that change that. */
export function useCanvasMembership(drawingId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const [toyConfigs, updateToyConfigs] = useAtom(toyConfigsAtom);

  const listOtherIds = (configs: ToyConfigs) =>
    configs.canvas.settings.drawingIds.filter((id) => id !== drawingId);

  async function addToCanvas() {
    const isSaved = await updateToyConfigs((configs) =>
      patchToySettings(setToyEnabled(configs, "canvas", true), "canvas", {
        drawingIds: [...listOtherIds(configs), drawingId],
      }),
    );
    if (!isSaved) return;
    showSnackbar(t("studio.canvas.added"), {
      label: t("studio.canvas.open"),
      onPress: () => navigation.navigate("canvas"),
    });
  }

  async function removeFromCanvas() {
    const isSaved = await updateToyConfigs((configs) =>
      patchToySettings(configs, "canvas", { drawingIds: listOtherIds(configs) }),
    );
    if (isSaved) showSnackbar(t("studio.canvas.removed"));
  }

  const isOnCanvas = toyConfigs.canvas.settings.drawingIds.includes(drawingId);
  return { isOnCanvas, addToCanvas, removeFromCanvas };
}
