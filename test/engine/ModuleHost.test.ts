import { z } from "zod";

import { consumeErrorLogs } from "../helpers/errorLogs";
import { advanceTime, HOUR_MS, MINUTE_MS, START_TIME_MS } from "../helpers/time";
import { createToy, getMatrixLevel, startWithToys } from "./helpers";

function throwError() {
  throw new Error("Injected module error");
}

describe("stored state", () => {
  const toy = createToy("sand", 1, {
    initialState: { eventTypes: [], alarmMs: null, tilt: 0 },
    storedStateSchema: z.object({ alarmMs: z.number().nullable() }),
    getNextAlarmMs: (state) => state.alarmMs,
  });

  async function startWithState(patch) {
    const device = await startWithToys([toy]);
    device.engine.applyReducer(toy, (state) => ({ state: { ...state, ...patch } }));
    await advanceTime();
    return device;
  }

  const countAlarms = (device) =>
    device.engine.getState(toy).eventTypes.filter((type) => type === "alarm").length;

  it("restores only the stored fields after a restart", async () => {
    const device = await startWithState({ alarmMs: START_TIME_MS + HOUR_MS, tilt: 3 });

    await device.restartProcess();

    expect(device.engine.getState(toy)).toMatchObject({
      alarmMs: START_TIME_MS + HOUR_MS,
      tilt: 0,
    });
  });

  it("writes nothing when only other fields change", async () => {
    const device = await startWithState({ tilt: 3 });

    expect(device.phone.storage.entries.size).toBe(0);
  });

  it("delivers an alarm that fires while the process is dead", async () => {
    const device = await startWithState({ alarmMs: START_TIME_MS + MINUTE_MS });
    await device.killProcess();

    await advanceTime(MINUTE_MS);

    expect(countAlarms(device)).toBe(1);
  });

  it("delivers an alarm once although the module does not advance it", async () => {
    const device = await startWithState({ alarmMs: START_TIME_MS + MINUTE_MS });

    await advanceTime(HOUR_MS);

    expect(countAlarms(device)).toBe(1);
  });

  it("sets the alarm again after a reboot", async () => {
    const device = await startWithState({ alarmMs: START_TIME_MS + MINUTE_MS });

    await device.rebootPhone();

    expect(device.phone.scheduler.alarmTimeMs).toBe(START_TIME_MS + MINUTE_MS);
  });

  it("leaves the alarm set when its state cannot be read", async () => {
    const device = await startWithState({ alarmMs: START_TIME_MS + MINUTE_MS });
    device.phone.storage.shouldFailRead = () => true;

    await device.restartProcess();
    consumeErrorLogs();

    expect(device.phone.scheduler.alarmTimeMs).toBe(START_TIME_MS + MINUTE_MS);
  });
});

describe("a module that throws", () => {
  it("shows a blank frame in place of its clip", async () => {
    const device = await startWithToys([createToy("clock", 1, { renderClip: throwError })]);

    await device.bindToy("clock");
    consumeErrorLogs();

    expect(getMatrixLevel(device)).toBe(0);
  });

  it("is logged with the method's name", async () => {
    const device = await startWithToys([createToy("clock", 1, { renderClip: throwError })]);

    await device.bindToy("clock");

    expect(consumeErrorLogs()).toEqual(['renderClip of module "clock" threw']);
  });

  it.each(["reduceEvent", "getRequiredFeeds", "getNextAlarmMs"])(
    "in %s leaves the other toys working",
    async (methodName) => {
      const device = await startWithToys([
        createToy("clock", 1, { [methodName]: throwError }),
        createToy("pet", 2),
      ]);

      await device.bindToy("pet");
      consumeErrorLogs();

      expect(getMatrixLevel(device)).toBe(2);
    },
  );
});
