import { screen } from "@testing-library/react-native";

import {
  advanceAppTime,
  performAction,
  pressButton,
  pressByRole,
  pressRow,
  renderApp,
} from "../../../helpers/renderApp";
import { HOUR_MS } from "../../../helpers/time";
import { openPetScreen } from "../openPetScreen";
import { encodeFrames, identifyAnimation } from "../petAnimations";

it("shows the mood and the bedtime", async () => {
  await openPetScreen();

  expect(screen.getByText("Mochi is happy")).toBeOnTheScreen();
  expect(screen.getByText("Sleeps at 23:00")).toBeOnTheScreen();
});

it.each([
  [4, "Mochi is bored", "A little attention would help"],
  [13, "Mochi is asleep", "Wakes up at 07:00"],
])("after %i hours reads %p", async (hourCount, expectedStatus, expectedDetail) => {
  const { phone } = await openPetScreen();

  await performAction(() => phone.scheduler.skipTime(hourCount * HOUR_MS));

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
});

it.each([
  ["Pet", "petted"],
  ["Shake", "shaken"],
  ["Peekaboo", "peekaboo"],
])("plays the %s chip's animation in the always-on preview", async (chipLabel, expectedName) => {
  const { engine } = await openPetScreen({ model: "phone4aPro" });
  const onClip = jest.fn();
  await performAction(() => engine.watchToy({ toyId: "pet", isToyScreen: false, onClip }));

  await pressButton(chipLabel);

  const [{ frames }] = onClip.mock.lastCall;
  expect(identifyAnimation(encodeFrames(frames.slice(0, -1)))).toBe(expectedName);
});

it.each([
  ["Mochi is playing", 0],
  ["Mochi is happy", 5000],
])("reads %p %i ms after peekaboo starts", async (expectedStatus, elapsedMs) => {
  const { phone } = await openPetScreen();
  await pressButton("Peekaboo");

  await performAction(() => phone.scheduler.skipTime(elapsedMs));

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it("counts a shake on its own screen", async () => {
  const { phone } = await openPetScreen({ model: "other" });

  phone.sensors.shakePhone();
  await advanceAppTime(600);

  expect(screen.getByText("Wheee, so dizzy!")).toBeOnTheScreen();
});

it("ignores a shake on Home", async () => {
  const { phone } = await renderApp();
  await performAction(() => phone.scheduler.skipTime(4 * HOUR_MS));

  phone.sensors.shakePhone();
  await advanceAppTime(600);

  expect(screen.getByRole("button", { name: "Pet, Mochi is bored" })).toBeOnTheScreen();
});

it("saves the selected species", async () => {
  const device = await openPetScreen();

  await pressByRole("radio", "Axolotl");

  expect(device.getSettings("pet").species).toBe("axolotl");
});

it.each([
  [2, "phone3"],
  [0, "phone4aPro"],
  [0, "other"],
] as const)("lists %i rear-button gestures on %s", async (expectedCount, model) => {
  await openPetScreen({ model });

  expect(screen.queryAllByText(/the button on the back$/)).toHaveLength(expectedCount);
});

it("lists the motion gestures on a phone without a rear button", async () => {
  await openPetScreen({ model: "other" });

  expect(screen.getByText("Give the phone a firm shake")).toBeOnTheScreen();
});

describe("without an accelerometer", () => {
  beforeEach(() =>
    renderApp({ model: "other", preparePhone: (phone) => (phone.sensors.isPresent = false) }),
  );

  it("says so on Home", () => {
    expect(screen.getByText("Mochi is happy · no motion sensor")).toBeOnTheScreen();
  });

  it("shows an explanation in place of the gestures", async () => {
    await pressRow("Pet");

    expect(screen.getByText("No motion sensor")).toBeOnTheScreen();
    expect(screen.queryByText("Ways to play on this phone")).toBeNull();
  });
});
