import { useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";

import { snackbarAtom } from "../atoms/snackbarAtoms";
import { useEngine } from "../hooks/useEngine";
import { radius, spacing } from "../theme/spacing";

const MESSAGE_DURATION_MS = 4000;

/** Clears a pinned button or a tab bar. */
const BOTTOM_OFFSET = 76;

/** Shows the latest result, or else a failed save until it has been repeated successfully. */
export function AppSnackbar() {
  const { t } = useTranslation();
  const { storageLoader } = useEngine();
  const [message, setMessage] = useAtom(snackbarAtom);
  const hasSaveError = useAtomValue(storageLoader.hasSaveErrorAtom);

  // The store outlives the Activity, so a remaining message would appear at the next launch.
  useEffect(() => () => setMessage(null), [setMessage]);

  if (!message && !hasSaveError) return null;
  const { text, action } = message ?? {
    text: t("common.saveFailed"),
    action: { label: t("common.retry"), onPress: () => storageLoader.synchronizeStorage() },
  };

  return (
    // A new portal is mounted for each message, so that it lies above any open dialog.
    <Portal key={message?.id}>
      <Snackbar
        visible
        action={action}
        duration={message ? MESSAGE_DURATION_MS : Infinity}
        elevation={0}
        icon="close"
        iconAccessibilityLabel={t("common.hideMessage")}
        onIconPress={message ? () => setMessage(null) : undefined}
        style={styles.snackbar}
        wrapperStyle={styles.wrapper}
        onDismiss={() => setMessage((current) => (current === message ? null : current))}
      >
        {text}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.control },
  wrapper: { bottom: BOTTOM_OFFSET },
});
