import { screen } from "@testing-library/react-native";

import { createDrawing, storeDrawings } from "../../../helpers/drawings";
import {
  changeValue,
  performAction,
  pressButton,
  pressByRole,
  pressRow,
  renderApp,
} from "../../../helpers/renderApp";

async function openChargeScreen(options = {}) {
  const device = await renderApp(options);
  await pressRow("Charge");
  return device;
}

it("shows the distance to doneLevel while charging", async () => {
  const device = await openChargeScreen();

  await performAction(() => device.phone.power.updateStatus({ isPlugged: true }));

  expect(screen.getByText("8% to go")).toBeOnTheScreen();
});

it("saves the selected style", async () => {
  const device = await openChargeScreen();

  await pressByRole("radio", "Moon");

  expect(device.getSettings("charge").style).toBe("moon");
});

it("saves the done level", async () => {
  const device = await openChargeScreen();

  await changeValue("Done at", 95);

  expect(device.getSettings("charge").doneLevel).toBe(95);
});

it("saves a drawing as the plug-in animation", async () => {
  const drawing = createDrawing({ name: "Lemon" });
  const device = await openChargeScreen({
    preparePhone: (phone) => storeDrawings(phone, [drawing]),
  });

  await pressRow("Plug-in animation");
  await pressByRole("radio", "Lemon");

  expect(device.getSettings("charge").plugInAnimationId).toBe(drawing.id);
});

it.each([
  ["Plug-in", 60],
  ["Done", 80],
])("plays the %s animation from its chip", async (label, expectedFrameCount) => {
  const device = await openChargeScreen();

  await pressButton(label);

  expect(device.overlays[0].clip.frames).toHaveLength(expectedFrameCount);
});

describe("Send to back", () => {
  it("plays for 10 s", async () => {
    const device = await openChargeScreen();

    await pressButton("Send to back");

    expect(device.phone.matrix.output.layer.endsAtMs - Date.now()).toBe(10_000);
  });

  it("confirms with a snackbar", async () => {
    await openChargeScreen();

    await pressButton("Send to back");

    expect(screen.getByText("Playing on the back for 10 seconds")).toBeOnTheScreen();
  });

  it("is hidden in preview mode", async () => {
    await openChargeScreen({ model: "other" });

    expect(screen.queryByText("Send to back")).toBeNull();
  });
});
