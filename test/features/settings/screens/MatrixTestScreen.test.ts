import { screen } from "@testing-library/react-native";

import type { FakePhone } from "../../../../dev/fakes/createFakePhone";
import { ATTITUDES } from "../../../../dev/fakes/FakeSensors";
import { encodeClip } from "../../../../src/core/matrix/encodeClip";
import {
  renderGravityArrow,
  renderShadeRamp,
} from "../../../../src/features/settings/logic/testPatterns";
import { advanceAppTime, performAction, pressButton } from "../../../helpers/renderApp";
import { renderSettingsRow } from "../../../helpers/settings";
import type { TestDeviceOptions } from "../../../helpers/TestDevice";

const UNAVAILABLE_MATRIX: TestDeviceOptions = {
  preparePhone: (phone) => phone.matrix.setAvailable(false),
};

function renderMatrixTest(options?: TestDeviceOptions) {
  return renderSettingsRow("Test the back", options);
}

describe("status", () => {
  it("shows the detected model and mode", async () => {
    await renderMatrixTest({ model: "phone4aPro" });

    expect(screen.getByLabelText("Phone: Phone (4a) Pro · 13×13")).toBeOnTheScreen();
    expect(screen.getByLabelText("Mode: Always-on only")).toBeOnTheScreen();
  });

  it("shows when a toy was last bound", async () => {
    const { phone } = await renderMatrixTest();

    await performAction(() => phone.toyHost.bindToy("charge"));

    expect(screen.getByLabelText("Last toy: Charge")).toBeOnTheScreen();
    expect(screen.getByLabelText("Shown: 21 Jun 2026, 10:09")).toBeOnTheScreen();
  });

  it("reports that the service is still unavailable", async () => {
    await renderMatrixTest(UNAVAILABLE_MATRIX);

    await pressButton("Check again");

    expect(screen.getByText("No answer. Try the fixes below.")).toBeOnTheScreen();
  });

  it("detects that the service is available again", async () => {
    const { phone } = await renderMatrixTest(UNAVAILABLE_MATRIX);
    phone.matrix.isAvailable = true;

    await pressButton("Check again");

    expect(screen.getByLabelText("Glyph service: Answered")).toBeOnTheScreen();
  });
});

describe("shade ramp", () => {
  it("is sent even while the service is unavailable", async () => {
    const device = await renderMatrixTest(UNAVAILABLE_MATRIX);

    await pressButton("Send to back: Shades");

    expect(device.overlays).toMatchObject([{ clip: encodeClip(renderShadeRamp(25)) }]);
  });

  it("replaces the gravity arrow and releases the accelerometer", async () => {
    const { phone } = await renderMatrixTest({ model: "phone4aPro" });
    await pressButton("Send to back: Gravity arrow");

    await pressButton("Send to back: Shades");

    expect(phone.matrix.output.clip).toEqual(encodeClip(renderShadeRamp(13)));
    expect(phone.sensors.listenerCount).toBe(0);
  });
});

describe("gravity arrow", () => {
  async function playArrowOnSide() {
    const { phone } = await renderMatrixTest();
    await pressButton("Send to back: Gravity arrow");
    phone.sensors.rotatePhone(ATTITUDES.side);
    await advanceAppTime(500);
    return phone;
  }

  it("follows the accelerometer", async () => {
    const phone = await playArrowOnSide();

    expect(phone.matrix.output.clip).toEqual(encodeClip(renderGravityArrow(25, 90)));
  });

  it("retains its direction while the phone lies flat", async () => {
    const phone = await playArrowOnSide();

    phone.sensors.rotatePhone({ ...ATTITUDES.faceDown, roll: 0 }, 0);
    await advanceAppTime(100);

    expect(phone.matrix.output.clip).toEqual(encodeClip(renderGravityArrow(25, 90)));
  });

  it.each<[string, (phone: FakePhone) => Promise<void>]>([
    ["on Stop", () => pressButton("Stop: Gravity arrow")],
    ["on leaving the screen", () => pressButton("Back")],
    ["in the background", (phone) => performAction(() => phone.appVisibility.setVisible(false))],
    ["10 s after it started", (phone) => performAction(() => phone.scheduler.skipTime(9500))],
  ])("releases the matrix and the accelerometer %s", async (_description, endPlayback) => {
    const phone = await playArrowOnSide();

    await endPlayback(phone);

    expect(phone.matrix.output).toBeNull();
    expect(phone.sensors.listenerCount).toBe(0);
  });

  it("is replaced by an explanation on a phone without an accelerometer", async () => {
    await renderMatrixTest({ preparePhone: (phone) => (phone.sensors.isPresent = false) });

    expect(screen.queryByText("Gravity arrow")).toBeNull();
    expect(screen.getByText(/needs a motion sensor/)).toBeOnTheScreen();
  });
});

describe("fixes", () => {
  it.each([
    ["phone3", "live"],
    ["phone4aPro", "alwaysOn"],
  ] as const)("on %s opens the %s toy picker", async (model, expectedKind) => {
    const { screens } = await renderMatrixTest({ ...UNAVAILABLE_MATRIX, model });

    await pressButton("Open toy picker");

    expect(screens.openedToyPickers).toEqual([expectedKind]);
  });

  it("opens the system settings", async () => {
    const { screens } = await renderMatrixTest();

    await pressButton("Open system settings");

    expect(screens.openedSettings).toEqual(["system"]);
  });
});
