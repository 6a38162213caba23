import { expect } from "@playwright/test";

import { type Preview, test } from "./helpers/preview";

async function readRemainingSeconds(preview: Preview) {
  const [minutes, seconds] = (await preview.app.getByRole("timer").innerText()).split(":");
  return Number(minutes) * 60 + Number(seconds);
}

/** Returns the seconds that remain. */
async function pauseOnSide(preview: Preview) {
  await preview.openApp();
  await preview.pressRow("Sand");
  await preview.pressButton("Start");
  await preview.pressPanelButton("On its side");
  await preview.getText(/^Paused$/).waitFor();
  return readRemainingSeconds(preview);
}

test("acceptance: a flip after 30 s of a 2-minute timer leaves 30 s", async ({ page, preview }) => {
  await page.clock.install({ time: "2026-06-21T10:00:00Z" });
  await preview.openApp();
  await preview.pressRow("Sand");
  await preview.selectOption("2");
  // A paused clock makes the elapsed time independent of the speed of the machine.
  await page.clock.pauseAt("2026-06-21T11:00:00Z");
  await preview.pressButton("Start");
  await preview.pressPanelButton("+30 s");

  await preview.pressPanelButton("Flip");
  await page.clock.runFor(2000);

  await expect(preview.app.getByRole("timer")).toHaveText("0:30");
});

test("acceptance: the time stops while the phone is on its side", async ({ preview }) => {
  const pausedSeconds = await pauseOnSide(preview);

  await preview.pressPanelButton("+5 min");

  expect(await readRemainingSeconds(preview)).toBe(pausedSeconds);
});

test("acceptance: the timer resumes when the phone is upright again", async ({ preview }) => {
  const pausedSeconds = await pauseOnSide(preview);

  await preview.pressPanelButton("Upright");

  await expect(preview.getText(/^Running$/)).toBeVisible();
  await expect.poll(() => readRemainingSeconds(preview)).toBeLessThan(pausedSeconds);
});
