import { getNextItem } from "../../../../core/math";
import { commitFrame } from "./history";
import { createTextLayer, getActiveLayer, renderLayer } from "./layer";
import {
  type Brush,
  type EditorState,
  type Layer,
  MIRROR_MODES,
  type Shade,
  type Tool,
} from "./types";

function commitLayer(state: EditorState, layer: Layer): EditorState {
  return commitFrame(state, { pixels: renderLayer(layer, state.brush) }, layer);
}

/** Text that is still draggable follows the brush. */
function patchBrush(state: EditorState, patch: Partial<Brush>): EditorState {
  const nextState = { ...state, brush: { ...state.brush, ...patch } };
  const layer = getActiveLayer(state);
  return layer ? commitLayer(nextState, layer) : nextState;
}

export function selectTool(state: EditorState, tool: Tool): EditorState {
  // The text tool becomes the selected one in `insertText`, so that cancelling changes nothing.
  return tool === "text" ? { ...state, isEnteringText: true } : { ...state, tool };
}

/** The eraser and the move tool have no shade, so selecting one switches to the pen. */
export function selectShade(state: EditorState, shade: Shade): EditorState {
  const tool = state.tool === "eraser" || state.tool === "move" ? "pen" : state.tool;
  return patchBrush({ ...state, tool }, { shade });
}

export function cycleMirrorMode(state: EditorState): EditorState {
  return patchBrush(state, { mirrorMode: getNextItem(MIRROR_MODES, state.brush.mirrorMode) });
}

export function cancelTextEntry(state: EditorState): EditorState {
  return { ...state, isEnteringText: false };
}

/** Paints `text` in the centre of the frame, from where it can be dragged. */
export function insertText(state: EditorState, text: string): EditorState {
  return commitLayer({ ...cancelTextEntry(state), tool: "text" }, createTextLayer(state, text));
}

export function toggleOnionSkin(state: EditorState): EditorState {
  return { ...state, isOnionSkinEnabled: !state.isOnionSkinEnabled };
}

export function togglePlayback(state: EditorState): EditorState {
  return { ...state, isPlaying: !state.isPlaying };
}
