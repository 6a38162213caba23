import { screen } from "@testing-library/react-native";

import { pressButton, pressRow, renderApp } from "../helpers/renderApp";

describe("on the 13x13 always-on model", () => {
  it("marks Music as unavailable on Home", async () => {
    await renderApp({ model: "phone4aPro" });

    expect(
      screen.getByRole("button", { name: "Music, Not available on this phone" }),
    ).toBeOnTheScreen();
  });

  it("skips Music when the button cycles from Clock", async () => {
    await renderApp({ model: "phone4aPro" });

    await pressButton("Next toy");

    expect(screen.getByLabelText("The back of the phone, showing Charge")).toBeOnTheScreen();
  });

  it("hides Music from the system's toy picker", async () => {
    const device = await renderApp({ model: "phone4aPro" });

    expect(device.phone.toyHost.getEnabledToyIds()).not.toContain("music");
  });

  it("gives the reason on Music's screen", async () => {
    await renderApp({ model: "phone4aPro" });

    await pressRow("Music");

    expect(screen.getByText(/^Music needs the live dots of Phone \(3\)/)).toBeOnTheScreen();
  });

  it("leads from Music's screen back to the toy list", async () => {
    await renderApp({ model: "phone4aPro" });
    await pressRow("Music");

    await pressButton("See the other toys");

    expect(screen.getByText("Toys · 6 of 7 on")).toBeOnTheScreen();
  });
});
