import { screen } from "@testing-library/react-native";

import {
  advanceAppTime,
  changeValue,
  performAction,
  pressButton,
  pressByRole,
  pressRow,
  renderApp,
} from "../../../helpers/renderApp";

async function openMusicWithPermission() {
  const device = await renderApp({
    permissions: ["microphone"],
    preparePhone: (phone) => (phone.audio.source = "silence"),
  });
  await pressRow("Music");
  return device;
}

async function openMusicAndDenyPermission() {
  const device = await renderApp();
  device.screens.permissionAnswers.microphone = "denied";
  await pressRow("Music");
  await pressButton("Allow");
  return device;
}

describe("on Home", () => {
  it("labels the preview as a demo", async () => {
    await renderApp({ permissions: ["microphone"] });

    expect(screen.getByRole("button", { name: "Music, 8 bars · demo" })).toBeOnTheScreen();
  });

  it("captures no audio, also after a visit to the toy's screen", async () => {
    const device = await openMusicWithPermission();

    await pressButton("Back");

    expect(device.phone.audio.listenerCount).toBe(0);
  });

  it('reads "Permission needed" after a refusal', async () => {
    await openMusicAndDenyPermission();

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Music, Permission needed" })).toBeOnTheScreen();
  });
});

describe("permission", () => {
  it("is explained before it is requested", async () => {
    const device = await renderApp();

    await pressRow("Music");

    expect(screen.getByText(/“microphone” because.*Nothing is recorded/)).toBeOnTheScreen();
    expect(device.screens.requestedPermissions).toEqual([]);
  });

  it("replaces the demo with real audio once granted", async () => {
    await renderApp();
    await pressRow("Music");

    await pressButton("Allow");
    await advanceAppTime(100);

    expect(screen.getByText("Moving to your music")).toBeOnTheScreen();
  });

  it("disables the toy with an explanation when refused", async () => {
    await openMusicAndDenyPermission();

    expect(screen.getByText(/^Music is off, because/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Music enabled")).toBeDisabled();
  });

  it("enables the toy again when granted in the system settings", async () => {
    const { phone } = await openMusicAndDenyPermission();

    phone.permissions.setGranted("microphone", true);
    await performAction(() => phone.appVisibility.reopenApp());

    expect(screen.getByLabelText("Music enabled")).toBeEnabled();
  });
});

describe("demo", () => {
  it("is labelled while it plays", async () => {
    await openMusicWithPermission();

    await pressButton("Play demo");

    expect(screen.getByText("A sample beat, not your audio")).toBeOnTheScreen();
  });

  it("ends after 8 seconds", async () => {
    const { phone } = await openMusicWithPermission();
    await pressButton("Play demo");

    await performAction(() => phone.scheduler.skipTime(8000));

    expect(screen.getByText("All quiet")).toBeOnTheScreen();
  });

  it("ends when real audio starts", async () => {
    const { phone } = await openMusicWithPermission();
    await pressButton("Play demo");

    phone.audio.source = "music";
    await advanceAppTime(100);

    expect(screen.getByText("Moving to your music")).toBeOnTheScreen();
  });
});

it("saves the bar count", async () => {
  const device = await openMusicWithPermission();

  await pressByRole("radio", "12 bars");

  expect(device.getSettings("music").barCount).toBe(12);
});

it("saves the sensitivity", async () => {
  const device = await openMusicWithPermission();

  await changeValue("Sensitivity", 5);

  expect(device.getSettings("music").sensitivity).toBe(5);
});
