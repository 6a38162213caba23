import type { StoredDrawing } from "../../../src/models/Drawing";
import { createDrawing, createSolidFrame, storeDrawings } from "../../helpers/drawings";
import { listLitPixels } from "../../helpers/frames";
import { startDevice, type TestDevice, type TestDeviceOptions } from "../../helpers/TestDevice";

/** Solid drawings at levels 5, 10 and 15. */
export const [DIM, MID, FULL] = ["Dim", "Mid", "Full"].map((name, index) =>
  createDrawing({ name, frames: [createSolidFrame(index + 1)] }),
);

interface CanvasDeviceOptions extends TestDeviceOptions {
  storedDrawings?: StoredDrawing[];
  chosenDrawings?: StoredDrawing[];
  secondsPerDrawing?: number;
}

export async function startCanvasDevice({
  storedDrawings = [DIM, MID, FULL],
  chosenDrawings = storedDrawings,
  secondsPerDrawing = 10,
  ...options
}: CanvasDeviceOptions = {}) {
  const device = await startDevice({
    preparePhone: (phone) => storeDrawings(phone, storedDrawings),
    ...options,
  });
  const drawingIds = chosenDrawings.map((drawing) => drawing.id);
  await device.updateSettings("canvas", { drawingIds, secondsPerDrawing });
  await device.restartProcess();
  return device;
}

/** The level of the solid drawing on the matrix. */
export function readMatrixLevel(device: TestDevice) {
  return listLitPixels(device.phone.matrix.getCurrentFrame())[0].level;
}
