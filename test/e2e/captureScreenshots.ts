import { test } from "./helpers/preview";
import { loadScenes } from "./helpers/scenes";

const OUTPUT_DIRECTORY = "build/screenshots";
const TRANSITION_DURATION_MS = 450;

const VARIANTS = [
  { width: 412, height: 915, colorScheme: "light" },
  { width: 412, height: 915, colorScheme: "dark" },
  { width: 360, height: 640, colorScheme: "dark" },
  { width: 360, height: 640, colorScheme: "light" },
  // Shows the content that the others would have to scroll to.
  { width: 360, height: 1400, colorScheme: "light" },
] as const;

for (const scene of loadScenes()) {
  test(`captures ${scene.name}`, async ({ page, preview }) => {
    await preview.openApp(scene);
    await scene.openScene(preview);
    await page.mouse.move(0, 0);

    for (const { width, height, colorScheme } of VARIANTS) {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${scene.name}.${width}x${height}.${colorScheme}.png`,
        style: ".edge-tab { visibility: hidden; }",
      });
    }
  });
}
