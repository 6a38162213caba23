import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { PillButton } from "../../../../components/PillButton";
import { SecondaryText } from "../../../../components/SecondaryText";
import { useAppNavigation } from "../../../../hooks/useAppNavigation";
import { spacing } from "../../../../theme/spacing";
import type { DecodedImage } from "../../atoms/importAtoms";
import { useDrawingWriter } from "../../hooks/useDrawingWriter";
import { useImageConversion } from "../../hooks/useImageConversion";
import { useOpenGallery } from "../../hooks/useOpenGallery";
import { DrawingNameDialog } from "../DrawingNameDialog";
import { DrawingPreview } from "../DrawingPreview";
import { ConversionControls } from "./ConversionControls";

const PREVIEW_HEIGHT_RATIO = 0.29;
const MAX_PREVIEW_DIAMETER = 280;

/** The live preview, which stays in view while the options below it scroll. */
export function ImageConverter({ image }: { image: DecodedImage }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const navigation = useAppNavigation();
  const { addDrawing } = useDrawingWriter();
  const openGallery = useOpenGallery();
  const { frames, options, updateOptions } = useImageConversion(image.frames);
  const [isNameDialogOpen, setIsNameDialogOpen] = useState(false);

  async function saveDrawing(name: string) {
    if (!(await addDrawing({ name, size: options.size, frames }))) return;
    navigation.goBack();
    openGallery();
  }

  return (
    <>
      <View style={styles.preview}>
        <DrawingPreview
          frames={frames}
          diameter={Math.min(Math.round(height * PREVIEW_HEIGHT_RATIO), MAX_PREVIEW_DIAMETER)}
          accessibilityLabel={t("toys.previewLabel", { name: image.name })}
        />
        <SecondaryText>{t("studio.frameCount", { count: frames.length })}</SecondaryText>
      </View>
      <ScrollView contentContainerStyle={styles.controls}>
        <ConversionControls options={options} onChange={updateOptions} />
      </ScrollView>
      <PillButton
        icon="check"
        label={t("studio.import.add")}
        style={styles.addButton}
        onPress={() => setIsNameDialogOpen(true)}
      />
      {isNameDialogOpen && (
        <DrawingNameDialog
          title={t("studio.nameTitle")}
          initialName={image.name}
          onSubmit={saveDrawing}
          onCancel={() => setIsNameDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", gap: spacing.sm, paddingBottom: spacing.sm },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  addButton: { margin: spacing.lg, marginTop: spacing.sm },
});
