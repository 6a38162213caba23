import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { GalleryContent } from "../components/gallery/GalleryContent";
import { NewDrawingButtons } from "../components/gallery/NewDrawingButtons";
import { ImportButton } from "../components/import/ImportButton";

export function StudioScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("studio.title")} actions={<ImportButton />} />
      <View style={styles.content}>
        <GalleryContent />
        <NewDrawingButtons />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
