import { expect } from "@playwright/test";

import { encodeLevels } from "../../src/core/matrix/encodeClip";
import { renderPetAnimation } from "../../src/features/pet/logic/petFrames";
import { getNameField, openPetScreen, skipHours } from "./helpers/pet";
import { test } from "./helpers/preview";

test.beforeEach(async ({ preview }) => {
  await preview.openApp();
  await openPetScreen(preview);
});

test("a shake makes a bored pet happy", async ({ preview }) => {
  await skipHours(preview, 4);
  await preview.getText("Mochi is bored").waitFor();

  await preview.pressPanelButton("Shake");

  await expect(preview.getText("Mochi is happy")).toBeVisible();
});

test("a touch of the rear button plays the petted animation on the matrix", async ({ preview }) => {
  const expectedFrames = renderPetAnimation("ghost", 25, "petted").map(({ levels }) =>
    encodeLevels(levels),
  );
  await preview.pressButton("Back");
  await preview.pressButton("Open toy picker");
  await preview.pressSystemButton("Pet");

  await preview.pressPanelButton("Touch");

  await expect
    .poll(async () => expectedFrames.includes(await preview.readMatrixFrame()))
    .toBe(true);
});

test("the pet's name survives a reload", async ({ preview }) => {
  await getNameField(preview).fill("Sir Hops");
  await preview.getText("Sir Hops is happy").waitFor();

  await preview.reloadApp();

  await expect(preview.getButton("Pet, Sir Hops is happy")).toBeVisible();
});

test("a bedtime chosen on the dial puts the pet to sleep", async ({ preview }) => {
  await preview.pressRow("Bedtime");
  // The dial receives the pointer in place of its numerals.
  await preview.app.getByText("9", { exact: true }).click({ force: true });

  await preview.pressButton("Save");

  await expect(preview.getText("Mochi is asleep")).toBeVisible();
});
