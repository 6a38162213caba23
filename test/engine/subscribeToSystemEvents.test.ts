import { consumeErrorLogs } from "../helpers/errorLogs";
import { advanceTime } from "../helpers/time";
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

it("reduces the events that start the process in their order, after engineStarted", async () => {
  const device = await startWithToys([toy]);
  await device.killProcess();

  device.phone.toyHost.bindToy("clock");
  device.phone.toyHost.unbindToy();
  await advanceTime();

  expect(device.engine.getState(toy).eventTypes).toEqual([
    "engineStarted",
    "toyBound",
    "toyUnbound",
  ]);
});

it("keeps the order of events whose storage retries finish in reverse", async () => {
  const device = await startWithToys([toy], {
    preparePhone: ({ storage }) => (storage.shouldFailRead = (key) => key === "appSettings"),
  });
  consumeErrorLogs();
  const delaysMs = [200, 100];
  device.phone.storage.getMany = () =>
    new Promise((resolve) => setTimeout(resolve, delaysMs.shift(), {}));

  device.phone.toyHost.bindToy("clock");
  device.phone.toyHost.unbindToy();
  await advanceTime(200);

  expect(device.engine.getState(toy).eventTypes).toEqual([
    "engineStarted",
    "toyBound",
    "toyUnbound",
  ]);
});
