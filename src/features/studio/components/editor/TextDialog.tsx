import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppDialog } from "../../../../components/AppDialog";
import { PillButton } from "../../../../components/PillButton";
import { TextField } from "../../../../components/TextField";
import { useEditorReducer, useEditorValue } from "../../hooks/editor/useEditorState";
import { parseText } from "../../logic/editor/text";
import { cancelTextEntry, insertText } from "../../logic/editor/toolReducers";

export function TextDialog() {
  const { t } = useTranslation();
  const applyReducer = useEditorReducer();
  const size = useEditorValue((state) => state.size);
  const [input, setInput] = useState("");
  const result = parseText(input, size);

  function getErrorText() {
    if (result.status === "unsupported") {
      return t("editor.text.unsupported", { character: result.character });
    }
    return result.status === "tooWide" ? t("editor.text.tooWide") : undefined;
  }

  function submitText() {
    if (result.status === "valid") applyReducer((state) => insertText(state, result.text));
  }

  const closeDialog = () => applyReducer(cancelTextEntry);

  return (
    <AppDialog
      title={t("editor.text.title")}
      onDismiss={closeDialog}
      actions={
        <>
          <PillButton mode="text" label={t("common.cancel")} onPress={closeDialog} />
          <PillButton
            mode="text"
            label={t("editor.text.confirm")}
            disabled={result.status !== "valid"}
            onPress={submitText}
          />
        </>
      }
    >
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label={t("editor.text.label")}
        helperText={t("editor.text.hint")}
        errorText={getErrorText()}
        onChangeText={setInput}
        onSubmitEditing={submitText}
      />
    </AppDialog>
  );
}
