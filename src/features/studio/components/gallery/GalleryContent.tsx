import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "../../../../components/EmptyState";
import { LoadingState } from "../../../../components/LoadingState";
import { renderIllustration } from "../../../../core/matrix/illustration";
import { useAllDrawings } from "../../../../hooks/useAllDrawings";
import { spacing } from "../../../../theme/spacing";
import { PENCIL_ART, READ_ERROR_ART } from "../../logic/galleryArt";
import { DraftNotice } from "../editor/DraftNotice";
import { ImportHint } from "../import/ImportHint";
import { DrawingGrid } from "./DrawingGrid";
import { NEW_DRAWING_BUTTONS_HEIGHT } from "./NewDrawingButtons";

export function GalleryContent() {
  const { t } = useTranslation();
  const { drawings, status, reloadDrawings } = useAllDrawings();
  const art = status === "failed" ? READ_ERROR_ART : PENCIL_ART;
  const illustration = useMemo(() => renderIllustration(art), [art]);

  if (status === "loading") return <LoadingState />;
  if (status === "loaded" && drawings.length > 0) return <DrawingGrid drawings={drawings} />;
  return (
    <View style={styles.container}>
      <View style={styles.margins}>
        <DraftNotice />
      </View>
      {status === "failed" ? (
        <EmptyState
          illustration={illustration}
          title={t("common.animationPicker.loadFailed")}
          message={t("common.animationPicker.loadFailedHint")}
          action={{ label: t("common.retry"), onPress: reloadDrawings }}
        />
      ) : (
        <EmptyState
          illustration={illustration}
          title={t("studio.empty.title")}
          message={t("studio.empty.message")}
        />
      )}
      <View style={styles.margins}>{status === "loaded" && <ImportHint />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingBottom: NEW_DRAWING_BUTTONS_HEIGHT },
  margins: { paddingHorizontal: spacing.lg },
});
