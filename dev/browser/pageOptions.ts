import type { DeviceMode, PhoneModel } from "../../src/models/DeviceProfile";

/** The app runs in an iframe; the address bar belongs to the page around it. */
const page = window.parent;

export const MODELS_BY_DEVICE: Record<DeviceMode, PhoneModel> = {
  full: "phone3",
  alwaysOn: "phone4aPro",
  preview: "other",
};

function getParameter(name: string): string | null {
  return new URLSearchParams(page.location.search).get(name);
}

export function hasAccelerometer(): boolean {
  return getParameter("accelerometer") !== "0";
}

export function getDevice(): DeviceMode {
  const device = getParameter("device");
  return device === "alwaysOn" || device === "preview" ? device : "full";
}

/** Reads `?sample=1` and removes it, so that a reload does not overwrite later changes. */
export function consumeSampleFlag(): boolean {
  const url = new URL(page.location.href);
  const hasFlag = url.searchParams.get("sample") === "1";
  url.searchParams.delete("sample");
  page.history.replaceState(null, "", url);
  return hasFlag;
}

export function reloadPage(parameters: { device?: DeviceMode; sample?: "1" } = {}): void {
  page.location.assign(`/?${new URLSearchParams({ device: getDevice(), ...parameters })}`);
}
