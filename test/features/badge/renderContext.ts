import type { StoredDrawing } from "../../../src/models/Drawing";
import type { MatrixSize } from "../../../src/models/Matrix";

export function createContext(matrixSize: MatrixSize, drawing?: StoredDrawing) {
  return { matrixSize, drawings: new Map(drawing ? [[drawing.id, drawing]] : []) };
}
