import { pauseSand } from "../../../../src/features/sand/logic/sandActions";
import { sandToy } from "../../../../src/features/sand/logic/sandToy";
import { startDevice } from "../../../helpers/TestDevice";
import { advanceTime, MINUTE_MS } from "../../../helpers/time";
import { bindSand, readTimer, rotatePhone, startRunningTimer } from "../sandDevice";

describe("live", () => {
  it("starts an idle timer on a flip", async () => {
    const device = await bindSand(await startDevice());

    await rotatePhone(device, "down");

    expect(readTimer(device)).toEqual({ status: "running", remainingMin: 5 });
  });

  it.each([
    [["down"], "running", 1],
    [["down", "up"], "running", 4],
    [["side"], "pausedOnSide", 4],
    [["side", "faceUp"], "pausedOnSide", 4],
    [["side", "up"], "running", 4],
    [["side", "down"], "running", 1],
    [["faceDown"], "running", 4],
    [["faceUp", "up"], "running", 4],
  ] as const)(
    "after the poses %j with 4 of 5 minutes left, is %s with %d left",
    async (poses, status, remainingMin) => {
      const device = await bindSand(await startRunningTimer(1));

      for (const pose of poses) await rotatePhone(device, pose);

      expect(readTimer(device)).toEqual({ status, remainingMin });
    },
  );

  it("keeps a chip's pause when the phone goes from its side to upright", async () => {
    const device = await bindSand(await startRunningTimer(1));
    device.engine.applyReducer(sandToy, pauseSand);

    await rotatePhone(device, "side");
    await rotatePhone(device, "up");

    expect(readTimer(device).status).toBe("paused");
  });

  it("ignores a shake", async () => {
    const device = await bindSand(await startRunningTimer(1));

    device.phone.sensors.shakePhone();
    await advanceTime(3000);

    expect(readTimer(device)).toEqual({ status: "running", remainingMin: 4 });
  });

  it("restarts a finished timer on a flip", async () => {
    const device = await bindSand(await startRunningTimer(6));

    await rotatePhone(device, "down");

    expect(readTimer(device)).toEqual({ status: "running", remainingMin: 5 });
  });
});

it.each(["phone3", "phone4aPro"] as const)(
  "does not count the first sample of a binding as a flip on %s",
  async (model) => {
    const device = await bindSand(await startRunningTimer(1, { model }));
    device.phone.toyHost.unbindToy();
    await rotatePhone(device, "down");

    await bindSand(device);

    expect(readTimer(device)).toEqual({ status: "running", remainingMin: 4 });
  },
);

describe("always-on", () => {
  it.each([
    [["up"], "running", 4],
    [["down"], "running", 1],
    [["faceDown", "down"], "running", 2],
    [["side", "side"], "pausedOnSide", 4],
    [["side", "up"], "running", 4],
  ] as const)(
    "after the poses %j on successive ticks, is %s with %d minutes left",
    async (poses, status, remainingMin) => {
      const device = await bindSand(await startRunningTimer(0, { model: "phone4aPro" }));

      for (const pose of poses) {
        await rotatePhone(device, pose);
        await advanceTime(MINUTE_MS);
      }

      expect(readTimer(device)).toEqual({ status, remainingMin });
    },
  );

  it("counts a flip during the sampling window of a tick once", async () => {
    const device = await startRunningTimer(1, { model: "phone4aPro" });
    await device.bindToy("sand");

    await rotatePhone(device, "down");

    expect(readTimer(device)).toEqual({ status: "running", remainingMin: 1 });
  });
});
