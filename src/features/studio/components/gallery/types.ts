import type { StoredDrawing } from "../../../../models/Drawing";

export interface DrawingActionProps {
  drawing: StoredDrawing;
  /** Called when the action is complete or cancelled. */
  onClose: () => void;
}
