import { SAMPLE_DRAWINGS } from "../../dev/sampleData/drawings";
import { writeSampleData } from "../../dev/sampleData/writeSampleData";
import { PERMISSION_NAMES } from "../../src/models/Permission";
import { startDevice, type TestDevice } from "../helpers/TestDevice";

/** A device under random steps, with a record of what those steps allow and require. */
class Simulation {
  /** The name of each drawing whose save succeeded and that has not been deleted, by id. */
  readonly savedNamesById = new Map(SAMPLE_DRAWINGS.map(({ id, name }) => [id, name]));
  /** The one-shot kinds whose cause has occurred since they last played. */
  readonly allowedOneShots = new Set<string>();
  createdDrawingCount = 0;
  private unwatchFunctions = [];

  constructor(readonly device: TestDevice) {}

  get phone() {
    return this.device.phone;
  }

  get store() {
    return this.device.engine.store;
  }

  /** Returns the id of an existing drawing, or undefined when there is none. */
  selectDrawingId(index: number) {
    return [...this.savedNamesById.keys()][index % this.savedNamesById.size];
  }

  /** Shows previews of `toyIds`: Home for several, a toy's screen for one, the app closed for none. */
  showToys(toyIds) {
    this.unwatchFunctions.forEach((unwatchToy) => unwatchToy());
    this.phone.appVisibility.setVisible(toyIds.length > 0);
    this.unwatchFunctions = toyIds.map((toyId) =>
      this.device.engine.watchToy({
        toyId,
        isToyScreen: toyIds.length === 1,
        onClip: () => undefined,
      }),
    );
  }
}

export async function startSimulation(model) {
  const device = await startDevice({
    model,
    permissions: PERMISSION_NAMES,
    preparePhone: (phone) => writeSampleData(phone.storage),
  });
  return new Simulation(device);
}
