import { type PrimitiveAtom, useSetAtom, useStore } from "jotai";
import { createContext, useCallback, useContext, useSyncExternalStore } from "react";

import type { EditorReducer, EditorState } from "../../logic/editor/types";

export const EditorAtomContext = createContext<PrimitiveAtom<EditorState> | null>(null);

function useEditorAtom(): PrimitiveAtom<EditorState> {
  const editorAtom = useContext(EditorAtomContext);
  if (!editorAtom) throw new Error("useEditorAtom requires an EditorAtomContext provider");
  return editorAtom;
}

/** Re-renders only when the result of `selectValue` changes, so it must not create an object. */
export function useEditorValue<Value>(selectValue: (state: EditorState) => Value): Value {
  const store = useStore();
  const editorAtom = useEditorAtom();
  const subscribe = useCallback(
    (listener: () => void) => store.sub(editorAtom, listener),
    [store, editorAtom],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.get(editorAtom)));
}

/** Returns `applyReducer(reducer)`. */
export function useEditorReducer(): (reducer: EditorReducer) => void {
  return useSetAtom(useEditorAtom());
}
