import { expect, type Page, test as base } from "@playwright/test";

import type { DeviceMode } from "../../../src/models/DeviceProfile";

export interface PreviewOptions {
  device?: DeviceMode;
  hasSampleData?: boolean;
  hasAccelerometer?: boolean;
}

/** The browser preview: the app in its iframe, the device panel, and the system's dialogs. */
export class Preview {
  constructor(readonly page: Page) {}

  get app() {
    return this.page.frameLocator("iframe");
  }

  get panel() {
    return this.page.getByRole("complementary", { name: "Device panel" });
  }

  async openApp({
    device = "full",
    hasSampleData = false,
    hasAccelerometer = true,
  }: PreviewOptions = {}) {
    await this.page.goto(
      `/?device=${device}&sample=${Number(hasSampleData)}&accelerometer=${Number(hasAccelerometer)}`,
    );
    await this.waitForHeading("Dotling");
  }

  async reloadApp() {
    await this.page.reload();
    await this.waitForHeading("Dotling");
  }

  async waitForHeading(name: string) {
    await this.app.getByRole("heading", { name, exact: true }).waitFor();
  }

  /** Text on the visible screen. Screens below it in the stack stay in the DOM. */
  getText(text: string | RegExp) {
    return this.app.getByText(text).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.app.getByRole("button", { name, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Presses the list row with this title, whatever its subtitle. */
  async pressRow(title: string) {
    await this.pressButton(new RegExp(`^${title}\\b`));
  }

  async selectOption(name: string | RegExp) {
    await this.app.getByRole("radio", { name, exact: true }).click();
  }

  async pressPanelButton(name: string) {
    await this.panel.getByRole("button", { name, exact: true }).click();
  }

  async setPanelSwitch(name: string, isChecked: boolean) {
    await this.panel.getByRole("switch", { name, exact: true }).setChecked(isChecked);
  }

  async pressSystemButton(name: string) {
    await this.page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
  }

  /** The hex digits on the rear matrix; empty while it is off. */
  async readMatrixFrame() {
    return this.panel.getByRole("img", { name: "Rear matrix" }).getAttribute("data-frame");
  }

  /** Reads "Off", "Overlay" or the name of the bound toy. */
  get matrixStatus() {
    return this.panel.getByRole("region", { name: "The back" }).getByRole("status");
  }
}

/** Every test fails on a console error, an uncaught exception or a request to another host. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page, baseURL }, provideFixture) => {
    const problems: string[] = [];
    page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on("request", (request) => {
      const url = new URL(request.url());
      if (url.protocol !== "data:" && url.origin !== baseURL) {
        problems.push(`Request to ${url.href}`);
      }
    });

    await provideFixture(new Preview(page));

    expect(problems).toEqual([]);
  },
});
