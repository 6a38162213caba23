import { test } from "./helpers/preview";
import { loadScenes } from "./helpers/scenes";

const OUTPUT_DIRECTORY = "build/screenshots";
const TRANSITION_DURATION_MS = 450;

/** Approximates Android's font scale: text elements and inputs grow, icons do not. */
const LARGE_TEXT_STYLE = '[dir="auto"]:not([aria-hidden]) { zoom: 1.3; }';

const VARIANTS = [
  { width: 412, height: 915, colorScheme: "light", hasLargeText: false },
  { width: 412, height: 915, colorScheme: "dark", hasLargeText: false },
  { width: 360, height: 640, colorScheme: "dark", hasLargeText: false },
  { width: 360, height: 640, colorScheme: "light", hasLargeText: false },
  { width: 360, height: 640, colorScheme: "light", hasLargeText: true },
  // Shows the content that the others would have to scroll to.
  { width: 360, height: 1400, colorScheme: "light", hasLargeText: true },
] as const;

for (const scene of loadScenes()) {
  test(`captures ${scene.name}`, async ({ page, preview }) => {
    await preview.openApp(scene);
    await scene.openScene(preview);
    await page.mouse.move(0, 0);

    for (const { width, height, colorScheme, hasLargeText } of VARIANTS) {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${scene.name}.${width}x${height}.${hasLargeText ? "large-text" : colorScheme}.png`,
        style: `.edge-tab { visibility: hidden; } ${hasLargeText ? LARGE_TEXT_STYLE : ""}`,
      });
    }
  });
}
