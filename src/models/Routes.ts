import type { MatrixSize } from "./Matrix";
import type { ToyId } from "./ToyConfig";

export type AlertsTabRoutes = {
  contacts: undefined;
  devices: undefined;
};

/** The route of a toy's screen is its `ToyId`. */
export type StackRoutes = Record<ToyId, undefined> & {
  home: undefined;
  /** Without `badgeId` the screen creates a badge. */
  badgeEditor: { badgeId?: string };
  studio: undefined;
  editor:
    | { source: "new"; size: MatrixSize }
    | { source: "drawing"; drawingId: string }
    | { source: "draft" };
  imageImport: undefined;
  alerts: undefined;
  contactPicker: undefined;
  contactAlert: { alertId: string };
  settings: undefined;
  permissions: undefined;
  backup: undefined;
  matrixTest: undefined;
  about: undefined;
  licenses: undefined;
};
