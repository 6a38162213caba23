import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../../components/ConfirmDialog";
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

  return (
    <ConfirmDialog
      title={t("editor.text.title")}
      confirmLabel={t("editor.text.confirm")}
      isConfirmDisabled={result.status !== "valid"}
      onConfirm={submitText}
      onCancel={() => applyReducer(cancelTextEntry)}
    >
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label={t("editor.text.label")}
        defaultValue={input}
        helperText={t("editor.text.hint")}
        errorText={getErrorText()}
        onChangeText={setInput}
        onSubmitEditing={submitText}
      />
    </ConfirmDialog>
  );
}
