import { randomUUID } from "node:crypto";

import { SAMPLE_DRAWINGS } from "../../dev/sampleData/drawings";
import { MAX_FRAME_COUNT } from "../../src/models/Drawing";
import { createBackupText } from "../helpers/backups";
import { openEditor } from "./helpers/editor";
import { type Preview, test } from "./helpers/preview";
import { pickBackupFile } from "./helpers/settings";

const CPU_THROTTLING_RATE = 4;
const DRAWING_COUNT = 500;

async function restoreFullDrawings(preview: Preview) {
  const drawings = Array.from({ length: DRAWING_COUNT }, (_, index) => {
    const sample = SAMPLE_DRAWINGS[index % 4];
    const frames = Array.from(
      { length: MAX_FRAME_COUNT },
      (__, frameIndex) => sample.frames[frameIndex % sample.frames.length],
    );
    return {
      ...sample,
      id: randomUUID(),
      name: `Drawing ${index}`,
      frames,
      updatedAt: new Date(Date.UTC(2026, 0, 1, -index)).toISOString(),
    };
  });
  await pickBackupFile(preview, createBackupText({ drawings }));
  await preview.pressButton("Restore");
  await preview.getText("Backup restored").waitFor();
}

/** Prints the main thread's work and the frame times while `performAction` runs. */
async function profileAction(
  preview: Preview,
  label: string,
  performAction: () => Promise<unknown>,
) {
  const { page } = preview;
  const session = await page.context().newCDPSession(page);
  const readMetrics = async () => {
    const { metrics } = await session.send("Performance.getMetrics");
    return Object.fromEntries(metrics.map(({ name, value }) => [name, value * 1000]));
  };
  await session.send("Performance.enable");
  await session.send("Emulation.setCPUThrottlingRate", { rate: CPU_THROTTLING_RATE });
  const recorder = await page.evaluateHandle(() => {
    const timesMs = [];
    requestAnimationFrame(function recordFrame(timeMs) {
      timesMs.push(timeMs);
      requestAnimationFrame(recordFrame);
    });
    return timesMs;
  });

  const before = await readMetrics();
  await performAction();
  const after = await readMetrics();

  const timesMs = await recorder.jsonValue();
  await session.send("Emulation.setCPUThrottlingRate", { rate: 1 });
  const getDeltaMs = (name) => Math.round(after[name] - before[name]);
  const longestFrameMs = Math.max(
    ...timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]),
  );
  const frameRate = (1000 * (timesMs.length - 1)) / (timesMs.at(-1) - timesMs[0]);
  console.log(
    `${label}: ${Math.round(frameRate)} fps, longest frame ${Math.round(longestFrameMs)} ms, ` +
      `script ${getDeltaMs("ScriptDuration")} ms and all tasks ${getDeltaMs("TaskDuration")} ms in ${getDeltaMs("Timestamp")} ms`,
  );
}

/** Locating an element runs on the page's thread, so that happens before the measurement. */
async function profileRowPress(preview: Preview, label: string, title: string) {
  await preview.getButton(new RegExp(`^${title}\\b`)).hover();
  await profileAction(preview, label, async () => {
    await preview.page.mouse.down();
    await preview.page.mouse.up();
    await preview.page.waitForTimeout(2000);
  });
}

test.use({ viewport: { width: 412, height: 915 } });

test("profiles Home", async ({ page, preview }) => {
  await preview.openApp({ device: "preview", hasSampleData: true });

  await profileAction(preview, "Home, eight previews playing", () => page.waitForTimeout(5000));
  await profileRowPress(preview, "Open Charge", "Charge");
  await profileRowPress(preview, "Open the animation picker", "Plug-in animation");
  await profileAction(preview, "Animation picker playing", () => page.waitForTimeout(3000));
  await preview.pressButton("Close");
  await profileRowPress(preview, "Return to Home", "Back");
});

test("profiles the gallery and the editor", async ({ page, preview }) => {
  await preview.openApp({ device: "preview" });
  await restoreFullDrawings(preview);
  await preview.reloadApp();

  await profileRowPress(preview, "Open a gallery of 500 drawings", "Studio");
  await profileAction(preview, "Scroll that gallery", async () => {
    for (let step = 0; step < 100; step++) await page.mouse.wheel(0, 60);
  });

  await preview.pressButton("Back");
  const editor = await openEditor(preview, { name: "Drawing 0" });
  const cells = Array.from(
    { length: 150 },
    (_, index) => `${5 + (index % 15)},${7 + Math.floor(index / 15)}`,
  );
  await profileAction(preview, "Draw in a 24-frame drawing", () =>
    editor.drawStroke(cells.join(" ")),
  );
});
