import { screen } from "@testing-library/react-native";

import { PERMISSION_NAMES } from "../../src/models/Permission";
import { createGrayImage } from "../helpers/importFiles";
import {
  ERROR_PATTERN,
  MATRIX_CONTROL_PATTERN,
  SCREEN_PATHS,
  TOY_PATHS,
} from "../helpers/previewMode";
import { advanceAppTime, pressButton, pressRow, renderApp } from "../helpers/renderApp";
import { pressTab } from "../helpers/tabs";

const SAMPLE_INTERVAL_MS = 100;
const ANIMATION_TIMEOUT_MS = 5000;

function renderUnsupportedPhone() {
  return renderApp({
    model: "other",
    permissions: PERMISSION_NAMES,
    preparePhone: (phone) => phone.power.updateStatus({ isPlugged: true }),
  });
}

function expectNoHardwareMessage() {
  expect(screen.queryByText(ERROR_PATTERN)).toBeNull();
  expect(screen.queryByLabelText(MATRIX_CONTROL_PATTERN)).toBeNull();
}

/** Reanimated exposes the current path data of each brightness level as `jestAnimatedProps`. */
function readPreviewPaths(label: string) {
  return screen
    .getByLabelText(label)
    .findAll((element) => element.props.jestAnimatedProps)
    .map((element) => element.props.jestAnimatedProps.value.d)
    .join();
}

/** Returns true when the preview shows two different lit frames before the timeout. */
async function isPreviewAnimating(label: string) {
  const litFrames = new Set<string>();
  for (let elapsedMs = 0; elapsedMs < ANIMATION_TIMEOUT_MS; elapsedMs += SAMPLE_INTERVAL_MS) {
    await advanceAppTime(SAMPLE_INTERVAL_MS);
    const paths = readPreviewPaths(label);
    if (paths.includes("M")) litFrames.add(paths);
    if (litFrames.size > 1) return true;
  }
  return false;
}

describe("on an unsupported phone", () => {
  // Reanimated unregisters its frame callbacks on a later frame, and restarts its loop only after that.
  afterEach(async () => {
    screen.unmount();
    await advanceAppTime(SAMPLE_INTERVAL_MS);
  });

  it.each(SCREEN_PATHS)(
    "opens $heading without a hardware message",
    async ({ heading, rowTitles }) => {
      await renderUnsupportedPhone();

      for (const rowTitle of rowTitles) await pressRow(rowTitle);

      expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
      expectNoHardwareMessage();
    },
  );

  it("opens the Devices tab without a hardware message", async () => {
    await renderUnsupportedPhone();
    await pressRow("Alerts");

    await pressTab("Devices");

    expect(screen.getByText("Earbuds")).toBeOnTheScreen();
    expectNoHardwareMessage();
  });

  it("opens the picture import without a hardware message", async () => {
    const { files, imageDecoder } = (await renderUnsupportedPhone()).phone;
    const image = createGrayImage(25, 25, (x) => 10 * x);
    files.pickedFile = files.createFile("photo.jpg", Uint8Array.of(0xff, 0xd8, 0xff));
    imageDecoder.imagesByUri.set(files.pickedFile.uri, image);
    await pressRow("Studio");

    await pressButton("Import");

    expect(screen.getByRole("heading", { name: "Import" })).toBeOnTheScreen();
    expectNoHardwareMessage();
  });

  it("animates the preview on Home", async () => {
    await renderUnsupportedPhone();

    expect(await isPreviewAnimating("The back of the phone, showing Clock")).toBe(true);
  });

  it.each(TOY_PATHS)("animates the $name preview on screen only", async ({ name, rowTitles }) => {
    const device = await renderUnsupportedPhone();

    for (const rowTitle of rowTitles) await pressRow(rowTitle);

    expect(await isPreviewAnimating(`${name} preview`)).toBe(true);
    expect(device.outputs).toEqual([]);
  });
});
