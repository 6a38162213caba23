import { advanceTime } from "../helpers/time";
import { createToy, getMatrixLevel, startWithToys } from "./helpers";

const createSensorToy = () =>
  createToy("pet", 2, {
    getRequiredFeeds: (_state, context) => (context.canReadSensors ? ["motion"] : []),
  });

it("shows a toy that is bound while the process is dead", async () => {
  const device = await startWithToys([createToy("clock", 1)]);
  await device.killProcess();

  await device.bindToy("clock");

  expect(getMatrixLevel(device)).toBe(1);
});

it.each([
  ["another toy", "pet", 2],
  ["the same toy", "clock", 1],
])(
  "keeps showing %s when the previous unbind arrives after its bind",
  async (_description, toyId, expectedLevel) => {
    const device = await startWithToys([createToy("clock", 1), createToy("pet", 2)]);
    await device.bindToy("clock");

    device.phone.toyHost.sendEvent("toyBound", toyId);
    device.phone.toyHost.sendEvent("toyUnbound", "clock");

    expect(getMatrixLevel(device)).toBe(expectedLevel);
  },
);

it.each([
  ["phone3", true],
  ["phone4aPro", false],
])("treats a bind on %s, before any tick, as isLive %s", async (model, isLive) => {
  const device = await startWithToys([createToy("clock", 1)], { model });

  device.phone.toyHost.sendEvent("toyBound", "clock");

  expect(device.phone.matrix.output.layer).toEqual({ kind: "toy", isLive });
});

it("switches to always-on at the first tick", async () => {
  const device = await startWithToys([createToy("clock", 1)]);
  await device.bindToy("clock");

  device.phone.toyHost.sendEvent("alwaysOnTick");

  expect(device.phone.matrix.output.layer).toEqual({ kind: "toy", isLive: false });
});

it.each([
  [1000, 1],
  [2000, 0],
  [60_500, 1],
])(
  "has, %i ms after an always-on bind, %i sensor subscriptions",
  async (elapsedMs, expectedCount) => {
    const device = await startWithToys([createSensorToy()]);
    await device.bindToy("pet", { isAlwaysOn: true });

    await advanceTime(elapsedMs);

    expect(device.phone.sensors.listenerCount).toBe(expectedCount);
  },
);

it("holds only the matrix between always-on ticks", async () => {
  const device = await startWithToys([createSensorToy()]);
  await device.bindToy("pet", { isAlwaysOn: true });

  await advanceTime(2000);

  expect(device.getActiveResources()).toEqual(["matrix"]);
});

it("releases everything on unbind", async () => {
  const device = await startWithToys([createSensorToy()]);
  await device.bindToy("pet");

  device.phone.toyHost.unbindToy();
  await advanceTime();

  expect(device.getActiveResources()).toEqual([]);
});
