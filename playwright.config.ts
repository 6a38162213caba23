import { defineConfig } from "@playwright/test";
import which from "which";

const baseURL = `http://127.0.0.1:${process.env.PORT ?? 8090}`;

export default defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 1440, height: 940 },
    timezoneId: "Europe/London",
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM ?? "chromium") },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "captureScreenshots.ts", use: { deviceScaleFactor: 2 } },
    { name: "profile", testMatch: "profileScreens.ts", workers: 1 },
  ],
  webServer: {
    command: "npm run dev",
    url: `${baseURL}/app.js`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
