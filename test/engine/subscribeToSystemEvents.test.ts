import { createToy, startWithToys } from "./helpers";

const toy = createToy("clock", 1);

it("does not report a background start as opening the app", async () => {
  const device = await startWithToys([toy]);

  expect(device.engine.getState(toy).eventTypes).toEqual(["engineStarted"]);
});

it("reports a launch that starts in the foreground as opening the app", async () => {
  const device = await startWithToys([toy], {
    preparePhone: (phone) => phone.appVisibility.setVisible(true),
  });

  expect(device.engine.getState(toy).eventTypes).toEqual(["engineStarted", "appOpened"]);
});

it("delivers a button event only to its toy", async () => {
  const device = await startWithToys([toy, createToy("pet", 2)]);
  await device.bindToy("pet");

  device.phone.toyHost.sendEvent("longPress");

  expect(device.engine.getState(toy).eventTypes).toEqual(["engineStarted"]);
});
