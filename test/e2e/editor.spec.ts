import { expect } from "@playwright/test";

import { listLitPixels } from "../helpers/frames";
import { openEditor, saveNewDrawing } from "./helpers/editor";
import { test } from "./helpers/preview";

/** Longer than the frame strip's drag activation delay. */
const LONG_PRESS_DURATION_MS = 700;

test("acceptance: a drawing with 24 frames gets no 25th", async ({ preview }) => {
  await preview.openApp();
  await openEditor(preview);
  for (let count = 1; count < 24; count++) await preview.pressButton("Add frame");

  await preview.getButton("Add frame").click({ force: true });

  await expect(preview.getButton("Add frame")).toBeDisabled();
  await expect(preview.app.getByRole("radio", { name: /^Frame \d+$/ })).toHaveCount(24);
});

test("acceptance: the horizontal mirror paints row 2, column 11 with column 1", async ({
  preview,
}) => {
  await preview.openApp({ device: "alwaysOn" });
  const editor = await openEditor(preview, { size: 13 });
  await preview.pressButton("Mirror: off");
  await preview.selectOption("Mid");

  await editor.drawStroke("1,2");

  await preview.pressButton("Send to back");
  await expect(preview.matrixStatus).toHaveText("Overlay");
  await expect.poll(() => preview.readMatrixFrame()).toHaveLength(169);
  expect(listLitPixels(await preview.readMatrixFrame())).toEqual([
    { x: 1, y: 2, level: 10 },
    { x: 11, y: 2, level: 10 },
  ]);
});

test("draws a gapless stroke with the pointer", async ({ preview }) => {
  await preview.openApp();
  const editor = await openEditor(preview);

  await editor.drawStroke("10,12 13,12");

  await expect.poll(() => editor.readFullCells()).toBe("10,12 11,12 12,12 13,12");
});

test("draws no joining line when the pointer leaves the canvas and returns", async ({
  preview,
}) => {
  await preview.openApp();
  const editor = await openEditor(preview);

  await editor.drawStroke("10,0 10,-4 14,-4 14,0");

  await expect.poll(() => editor.readFullCells()).toBe("10,0 14,0");
});

test("retains a saved drawing across a reload", async ({ preview }) => {
  await preview.openApp();
  const editor = await openEditor(preview);
  await editor.drawStroke("5,6");
  await saveNewDrawing(preview, "Speck");

  await preview.reloadApp();

  await editor.openDrawing("Speck");
  await expect.poll(() => editor.readFullCells()).toBe("5,6");
});

test("offers a draft after a reload", async ({ preview }) => {
  await preview.openApp();
  const editor = await openEditor(preview);
  await editor.drawStroke("5,6");
  await expect(preview.getButton("Undo")).toBeEnabled();

  await preview.reloadApp();

  await preview.pressRow("Studio");
  await preview.pressButton("Continue");
  await expect.poll(() => editor.readFullCells()).toBe("5,6");
});

test("reorders a frame by dragging it", async ({ page, preview }) => {
  await preview.openApp();
  const editor = await openEditor(preview);
  await preview.pressButton("Add frame");
  await preview.pressButton("Add frame");
  await editor.drawStroke("5,6");
  const target = await editor.getThumbnail(1).boundingBox();

  await editor.getThumbnail(3).hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(editor.getThumbnail(1)).toBeChecked();
  expect(await editor.readFullCells()).toBe("5,6");
});

test("zooms with two fingers and leaves no dot", async ({ preview }) => {
  await preview.openApp();
  const editor = await openEditor(preview);

  await editor.pinchOpen();

  await expect(preview.getButton("Fit to screen")).toBeVisible();
  await expect(preview.getButton("Undo")).toBeDisabled();
  expect(await editor.readFullCells()).toBe("");
});

test("shows every control at 360x640", async ({ page, preview }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await preview.openApp();

  await openEditor(preview);

  const controls = preview.app.getByRole("button").or(preview.app.getByRole("radio"));
  await expect(controls).toHaveCount(21);
  for (const control of await controls.all()) await expect(control).toBeInViewport({ ratio: 0.99 });
});
