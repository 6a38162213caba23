import { getDrawingKey } from "../../src/atoms/drawingAtoms";
import { drawingReferencesAtom } from "../../src/atoms/drawingReferenceAtoms";
import { assertInvariant } from "./assertInvariant";

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const REFERRING_KEYS = ["toyConfigs", "customBadges", "contactAlerts", "deviceAlerts"];

it("loses no saved drawing", async () => {
  await assertInvariant(2, ({ phone, savedNamesById }) => {
    const storedNames = [...savedNamesById.keys()].map(
      (id) => JSON.parse(phone.storage.entries.get(getDrawingKey(id))).data.name,
    );

    expect(storedNames).toEqual([...savedNamesById.values()]);
  });
});

it("leaves no dangling reference, in memory or in storage", async () => {
  await assertInvariant(3, ({ phone, store, savedNamesById }) => {
    const referencedIds = [
      ...store.get(drawingReferencesAtom).map((reference) => reference.drawingId),
      ...REFERRING_KEYS.flatMap((key) => phone.storage.entries.get(key).match(UUID_PATTERN) ?? []),
    ];

    expect(referencedIds.filter((id) => !savedNamesById.has(id))).toEqual([]);
  });
});
