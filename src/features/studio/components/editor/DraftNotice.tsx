import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { loadDraftsAtom, unclaimedDraftsAtom } from "../../../../atoms/draftAtoms";
import { Card } from "../../../../components/Card";
import { MatrixStill } from "../../../../components/matrix/MatrixStill";
import { PillButton } from "../../../../components/PillButton";
import { renderPosterFrame } from "../../../../core/matrix/drawingFrames";
import { useAppNavigation } from "../../../../hooks/useAppNavigation";
import { spacing } from "../../../../theme/spacing";
import { DiscardDraftDialog } from "./DiscardDraftDialog";

/** Offers the most recent draft that no editor has open. Renders nothing when there is none. */
export function DraftNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const drafts = useAtomValue(unclaimedDraftsAtom);
  const loadDrafts = useSetAtom(loadDraftsAtom);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  useEffect(() => {
    loadDrafts();
  }, [loadDrafts]);

  const draft = drafts.at(0);
  if (!draft) return null;

  const textStyle = { color: colors.onPrimaryContainer };
  const closeDialog = () => setIsDialogOpen(false);
  return (
    <Card style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.summary}>
        <MatrixStill levels={renderPosterFrame(draft, draft.size).levels} diameter={64} />
        <View style={styles.text}>
          <Text variant="titleMedium" style={textStyle}>
            {t("editor.draft.title", { count: drafts.length })}
          </Text>
          <Text variant="bodyMedium" numberOfLines={2} style={textStyle}>
            {draft.name}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <PillButton
          mode="text"
          label={t("editor.discard.confirm")}
          accessibilityLabel={t("editor.draft.discard")}
          textColor={colors.onPrimaryContainer}
          onPress={() => setIsDialogOpen(true)}
        />
        <PillButton
          label={t("editor.draft.continue")}
          onPress={() => navigation.navigate("editor", { source: "draft" })}
        />
      </View>
      {isDialogOpen && (
        <DiscardDraftDialog draft={draft} onConfirm={closeDialog} onCancel={closeDialog} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: "row", justifyContent: "flex-end", gap: spacing.sm },
});
