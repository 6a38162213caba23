import { screen } from "@testing-library/react-native";

import { writeSampleData } from "../../../../dev/sampleData/writeSampleData";
import { createDrawing, storeDrawings } from "../../../helpers/drawings";
import { changeValue, performAction, pressButton, renderApp } from "../../../helpers/renderApp";

describe("the status banner", () => {
  it.each([
    ["phone3", "Phone (3) · Full support"],
    ["phone4aPro", "Phone (4a) Pro · Always-on only"],
    ["other", "Preview mode"],
  ])('reads, on %s, "%s"', async (model, expectedText) => {
    await renderApp({ model });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("appears before the matrix service has answered", async () => {
    await renderApp({
      preparePhone: ({ matrix }) => {
        matrix.detectProfile = () => new Promise(() => undefined);
      },
    });

    expect(screen.getByText("Phone (3) · Full support")).toBeOnTheScreen();
  });

  it("drops to preview mode when the matrix service fails", async () => {
    const device = await renderApp();

    await performAction(() => device.phone.matrix.setAvailable(false));

    expect(screen.getByText("Preview mode")).toBeOnTheScreen();
  });

  it("recovers when the matrix service returns", async () => {
    const device = await renderApp({ preparePhone: ({ matrix }) => matrix.setAvailable(false) });

    await performAction(() => device.phone.matrix.setAvailable(true));

    expect(screen.getByText("Phone (3) · Full support")).toBeOnTheScreen();
  });
});

describe("the toy picker button", () => {
  it.each([
    ["phone3", "live"],
    ["phone4aPro", "alwaysOn"],
  ])("opens, on %s, the %s picker", async (model, expectedKind) => {
    const device = await renderApp({ model });

    await pressButton("Open toy picker");

    expect(device.screens.openedToyPickers).toEqual([expectedKind]);
  });

  it("leads to the system settings when the phone has no picker", async () => {
    const device = await renderApp();
    device.phone.toyHost.hasToyPicker = false;

    await pressButton("Open toy picker");
    await pressButton("Open settings");

    expect(device.screens.openedSettings).toEqual(["system"]);
  });

  it("is absent in preview mode", async () => {
    await renderApp({ model: "other" });

    expect(screen.queryByText("Open toy picker")).toBeNull();
  });
});

describe("the setup hint", () => {
  it("shows on a fresh install", async () => {
    await renderApp();

    expect(screen.getByText("Put your first toy on the back")).toBeOnTheScreen();
  });

  it("disappears once the system has bound a toy", async () => {
    const device = await renderApp();

    await performAction(() => device.bindToy("charge"));

    expect(screen.queryByText("Put your first toy on the back")).toBeNull();
  });
});

describe("the last bound toy of the always-on model", () => {
  beforeEach(async () => {
    const device = await renderApp({ model: "phone4aPro" });
    await performAction(() => device.bindToy("charge"));
  });

  it("is marked in the list", () => {
    expect(screen.getByText("Charge · In use")).toBeOnTheScreen();
  });

  it("is the toy that the large preview shows", () => {
    expect(screen.getByLabelText("The back of the phone, showing Charge")).toBeOnTheScreen();
  });

  it("is not marked while it is disabled", async () => {
    await changeValue("Charge enabled", false);

    expect(screen.queryByText("Charge · In use")).toBeNull();
  });
});

it("skips a disabled toy when cycling", async () => {
  await renderApp();
  await changeValue("Music enabled", false);

  await pressButton("Next toy");

  expect(screen.getByLabelText("The back of the phone, showing Charge")).toBeOnTheScreen();
});

it("disables a toy's service with its switch", async () => {
  const device = await renderApp();

  await changeValue("Pet enabled", false);

  expect(device.phone.toyHost.getEnabledToyIds()).toEqual([
    "clock",
    "music",
    "charge",
    "sand",
    "badge",
    "canvas",
  ]);
});

it("explains the state in which every toy is off", async () => {
  await renderApp();

  for (const name of ["Clock", "Music", "Charge", "Pet", "Sand", "Badge", "Canvas"]) {
    await changeValue(`${name} enabled`, false);
  }

  expect(screen.getByText("Every toy is off")).toBeOnTheScreen();
});

it("counts the drawings on the Studio shortcut", async () => {
  await renderApp({
    preparePhone: (phone) => storeDrawings(phone, [createDrawing(), createDrawing()]),
  });

  expect(screen.getByRole("button", { name: "Studio, 2 drawings" })).toBeOnTheScreen();
});

it("counts contact and device alerts on the Alerts shortcut", async () => {
  await renderApp({ preparePhone: (phone) => writeSampleData(phone.storage) });

  expect(screen.getByRole("button", { name: "Alerts, 4 active" })).toBeOnTheScreen();
});

it("runs nothing once the app is in the background", async () => {
  const device = await renderApp();

  await performAction(() => device.phone.appVisibility.setVisible(false));

  expect(device.getActiveResources()).toEqual([]);
});
