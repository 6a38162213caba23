import type { Preview } from "./preview";

export async function pressSectionButton(preview: Preview, section: string, name: string) {
  await preview.panel
    .getByRole("region", { name: section, exact: true })
    .getByRole("button", { name, exact: true })
    .first()
    .click();
}

export async function grantContactPermissions(preview: Preview) {
  for (const name of ["Contacts", "Phone", "Call logs"]) await preview.setPanelSwitch(name, true);
}

export async function openDevicesTab(preview: Preview) {
  await preview.pressRow("Alerts");
  await preview.app.getByRole("tab", { name: "Devices" }).click();
}

export async function openContactPicker(preview: Preview) {
  await preview.pressRow("Alerts");
  await preview.pressButton("Add contact");
}

export async function searchContacts(preview: Preview, query: string) {
  await preview.app.getByPlaceholder("Name or number").fill(query);
}
