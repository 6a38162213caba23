import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LoopPreview } from "../../../components/matrix/LoopPreview";
import { type CustomBadge, MAX_BADGE_TEXT_LENGTH } from "../../../models/Badge";
import { spacing } from "../../../theme/spacing";
import { useRenderContext } from "../hooks/useRenderContext";
import { renderIconStill } from "../logic/iconFrames";
import { renderMessageLoop } from "../logic/messageFrames";

/** Small enough to stay in view with the field while the keyboard is open. */
const DIAMETER = 144;

/** Previews text that may still be empty, too long or invalid. */
export function DraftPreview({ text, iconId }: Omit<CustomBadge, "id">) {
  const { t } = useTranslation();
  const context = useRenderContext();
  // Deferred, so that rendering up to 200 frames does not delay the echo of a key.
  const visibleText = useDeferredValue(text.slice(0, MAX_BADGE_TEXT_LENGTH));
  const frames = useMemo(
    () =>
      visibleText === ""
        ? [renderIconStill(iconId, context)]
        : renderMessageLoop({ text: visibleText, iconId }, context),
    [context, iconId, visibleText],
  );

  return (
    <View style={styles.container}>
      <LoopPreview
        frames={frames}
        diameter={DIAMETER}
        accessibilityLabel={t("badge.editor.preview")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", marginBottom: spacing.sm },
});
