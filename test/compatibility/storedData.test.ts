import { collections } from "../../src/atoms/collectionAtoms";
import { draftsAtom, loadDraftsAtom } from "../../src/atoms/draftAtoms";
import {
  getDrawingKey,
  loadAllDrawingsAtom,
  sortedDrawingsAtom,
} from "../../src/atoms/drawingAtoms";
import { ALERT_MODULES } from "../../src/features/alerts/logic/alertModules";
import { parseBackup } from "../../src/features/settings/logic/backupFile";
import { startDevice } from "../helpers/TestDevice";
// Both fixtures are data that users hold. Never edit them: a format change needs a migration.
import backupVersion1 from "./backupVersion1.json";
import storageVersion1 from "./storageVersion1.json";

/** Starts the app on the fixture, and returns what it has loaded by storage key. */
async function loadFixture() {
  const { engine } = await startDevice({
    permissions: ["contacts", "phoneState", "callLog", "bluetooth"],
    preparePhone({ storage }) {
      for (const [key, envelope] of Object.entries(storageVersion1)) {
        storage.entries.set(key, JSON.stringify(envelope));
      }
    },
  });
  const { store } = engine;
  await store.set(loadAllDrawingsAtom);
  await store.set(loadDraftsAtom);

  const statefulModules = [...engine.toys, ...ALERT_MODULES].filter(
    (module) => module.storedStateSchema,
  );
  return Object.fromEntries([
    ["drafts", store.get(draftsAtom)],
    ...Object.values(collections).map(({ key, valueAtom }) => [key, store.get(valueAtom)]),
    ...store.get(sortedDrawingsAtom).map((drawing) => [getDrawingKey(drawing.id), drawing]),
    ...statefulModules.map((module) => [`state/${module.id}`, engine.getState(module)]),
  ]);
}

it.each(Object.keys(storageVersion1))("loads the version 1 value of %s whole", async (key) => {
  const loadedValues = await loadFixture();

  expect(loadedValues[key]).toMatchObject(storageVersion1[key].data);
});

it("has a fixture for every stored collection", async () => {
  const loadedValues = await loadFixture();

  expect(Object.keys(loadedValues).sort()).toEqual(Object.keys(storageVersion1));
});

it("reads a version 1 backup whole", () => {
  expect(parseBackup(JSON.stringify(backupVersion1)).data).toEqual(backupVersion1.data);
});
