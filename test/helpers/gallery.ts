import { screen } from "@testing-library/react-native";

import { sortedDrawingsAtom } from "../../src/atoms/drawingAtoms";
import type { StoredDrawing } from "../../src/models/Drawing";
import { storeDrawings } from "./drawings";
import { performAction, pressButton, pressRow, renderApp } from "./renderApp";
import type { TestDevice, TestDeviceOptions } from "./TestDevice";

const MENU_LABEL_PATTERN = /^Options for /;

export async function openGallery(drawings: StoredDrawing[] = [], options: TestDeviceOptions = {}) {
  const device = await renderApp({
    ...options,
    preparePhone(phone) {
      storeDrawings(phone, drawings);
      return options.preparePhone?.(phone);
    },
  });
  await pressRow("Studio");
  return device;
}

/** The names on the rendered cards, in order. */
export function listCardNames() {
  return screen
    .queryAllByLabelText(MENU_LABEL_PATTERN)
    .map((button) => button.props.accessibilityLabel.replace(MENU_LABEL_PATTERN, ""));
}

/** Newest first. */
export function listDrawings(device: TestDevice) {
  return device.engine.store.get(sortedDrawingsAtom);
}

export async function selectMenuItem(drawingName: string, itemLabel: string) {
  await pressButton(`Options for ${drawingName}`);
  await pressButton(itemLabel);
}

export async function importFile(
  { phone }: TestDevice,
  name: string,
  content: string | Uint8Array,
) {
  phone.files.pickedFile = phone.files.createFile(name, content);
  await pressButton("Import");
}

/** "Share to Dotling" in another app. */
export async function receiveFile(
  { phone }: TestDevice,
  name: string,
  content: string | Uint8Array,
) {
  await performAction(() => phone.files.receiveFile(phone.files.createFile(name, content)));
}
