import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import type { StackRoutes } from "../../../models/Routes";
import { Editor } from "../components/editor/Editor";
import { EditorAtomContext } from "../hooks/editor/useEditorState";
import { useOpenedDrawing } from "../hooks/editor/useOpenedDrawing";

export function EditorScreen({ route }: NativeStackScreenProps<StackRoutes, "editor">) {
  const openedDrawing = useOpenedDrawing(route.params);
  return (
    <Screen>
      {openedDrawing ? (
        <EditorAtomContext key={openedDrawing.initialDrawing.id} value={openedDrawing.editorAtom}>
          <Editor initialDrawing={openedDrawing.initialDrawing} />
        </EditorAtomContext>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
