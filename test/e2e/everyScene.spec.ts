import { expect } from "@playwright/test";

import { test } from "./helpers/preview";
import { loadScenes } from "./helpers/scenes";

for (const scene of loadScenes()) {
  test(`opens ${scene.name} without an error or a foreign request`, async ({ preview }) => {
    await preview.openApp(scene);

    await scene.openScene(preview);

    await expect(preview.app.getByRole("heading").first()).toBeVisible();
  });
}
