import { flipSand, pauseSand } from "../../../../src/features/sand/logic/sandActions";
import { sandToy } from "../../../../src/features/sand/logic/sandToy";
import { countPixelsOutsideMask, formatRows, listLitPixels } from "../../../helpers/frames";
import { startDevice, type TestDevice } from "../../../helpers/TestDevice";
import { advanceTime, MINUTE_MS } from "../../../helpers/time";
import { bindSand, rotatePhone, startRunningTimer } from "../sandDevice";

function listGrains(frame: string) {
  return listLitPixels(frame).filter(({ level }) => level === 15);
}

/** Returns the grain counts before and after the centre of the matrix along `axis`. */
function countGrainsByHalf({ phone }: TestDevice, axis: "x" | "y") {
  const frame = phone.matrix.getCurrentFrame();
  const center = (Math.sqrt(frame.length) - 1) / 2;
  const offsets = listGrains(frame).map((grain) => grain[axis] - center);
  return [
    offsets.filter((offset) => offset < 0).length,
    offsets.filter((offset) => offset > 0).length,
  ];
}

function readPauseSymbolRow(frame: string) {
  return formatRows(frame)[10].slice(18, 23);
}

function listSentFrames(device: TestDevice) {
  return device.outputs.flatMap(({ clip }) => clip.frames);
}

describe("grains", () => {
  it.each([
    ["phone3", 0, [47, 0]],
    ["phone3", 1, [38, 9]],
    ["phone3", 4.9, [1, 46]],
    ["phone4aPro", 1, [12, 3]],
    ["phone4aPro", 4, [3, 12]],
  ] as const)(
    "on %s after %d of 5 minutes are split %j",
    async (model, elapsedMin, expectedCounts) => {
      const device = await bindSand(await startRunningTimer(elapsedMin, { model }));

      expect(countGrainsByHalf(device, "y")).toEqual(expectedCounts);
    },
  );

  it("all lie in the lower bulb while idle", async () => {
    const device = await bindSand(await startDevice());

    expect(countGrainsByHalf(device, "y")).toEqual([0, 47]);
  });

  it("pass the neck at 3 per 18 s", async () => {
    const device = await bindSand(await startRunningTimer(0));

    await advanceTime(18_000);

    expect(countGrainsByHalf(device, "y")).toEqual([44, 3]);
  });

  it("drain towards the lower rows after a flip", async () => {
    const device = await bindSand(await startRunningTimer(1));

    await rotatePhone(device, "down");
    await advanceTime(30_000);

    expect(countGrainsByHalf(device, "y")).toEqual([42, 5]);
  });

  it("keep their count through a full rotation of the phone", async () => {
    const device = await bindSand(await startRunningTimer(2));

    device.phone.sensors.rotatePhone({ roll: 360 }, 4000);
    await advanceTime(5000);

    const counts = listSentFrames(device).map((frame) => listGrains(frame).length);
    expect(new Set(counts)).toEqual(new Set([47]));
  });

  it.each([
    [40, [1, 41]],
    [-40, [41, 1]],
  ])("at a roll of %d° lie %j in the lower and higher columns", async (roll, expectedCounts) => {
    const device = await bindSand(await startRunningTimer(2.5));

    device.phone.sensors.rotatePhone({ roll });
    await advanceTime(2000);

    expect(countGrainsByHalf(device, "x")).toEqual(expectedCounts);
  });
});

describe("live form", () => {
  it.each(["up", "down", "faceDown"] as const)(
    "loops 6 distinct stream frames at 40 fps while %s",
    async (pose) => {
      const device = await bindSand(await startRunningTimer(2));

      await rotatePhone(device, pose);

      const { clip } = device.phone.matrix.output;
      expect(clip).toMatchObject({ shouldLoop: true, durationsMs: [25, 25, 25, 25, 25, 25] });
      expect(new Set(clip.frames).size).toBe(6);
    },
  );

  it.each([10, 12, 30, 200])(
    "renders at most 60 frames a second while turning at %d°/s",
    async (degreesPerSecond) => {
      const device = await bindSand(await startRunningTimer(2));
      const renderClip = jest.spyOn(sandToy, "renderClip");

      device.phone.sensors.rotatePhone({ roll: degreesPerSecond * 20 }, 20_000);
      await advanceTime(20_000);

      const frames = renderClip.mock.results.flatMap(({ value }) => value.frames);
      renderClip.mockRestore();
      expect(frames.length).toBeLessThanOrEqual(1200);
    },
  );

  it("rotates the pause symbol by 90° while paused on its side", async () => {
    const device = await bindSand(await startRunningTimer(1));

    await rotatePhone(device, "side");

    expect(readPauseSymbolRow(device.phone.matrix.getCurrentFrame())).toBe("aaaaa");
  });

  it("draws the pause symbol upright while the pose is not measured", async () => {
    const device = await bindSand(await startRunningTimer(1));
    await rotatePhone(device, "side");
    device.phone.toyHost.unbindToy();
    await advanceTime();

    device.engine.startTestPlayback({ toyId: "sand" });

    expect(readPauseSymbolRow(device.phone.matrix.getCurrentFrame())).toBe("aa.aa");
  });

  it("loops the flip prompt after the alarm has ended", async () => {
    const device = await bindSand(await startRunningTimer(10));

    const { clip } = device.phone.matrix.output;
    expect(clip.shouldLoop).toBe(true);
    expect(formatRows(clip.frames[0])[10]).toBe("fffffff...4...4......ff..");
  });
});

describe("always-on form", () => {
  it("is one still per tick while running", async () => {
    const device = await bindSand(await startRunningTimer(1, { model: "phone4aPro" }));

    await advanceTime(2 * MINUTE_MS);

    expect(device.outputs.map(({ clip }) => clip.frames.length)).toEqual([1, 1, 1]);
  });

  it("replaces the stream with a pause symbol while paused", async () => {
    const device = await bindSand(await startRunningTimer(1, { model: "phone4aPro" }));

    device.engine.applyReducer(sandToy, pauseSand);

    expect(formatRows(device.phone.matrix.getCurrentFrame())[6]).toBe(".....4.4..a.a");
  });

  it("ends on the arrows frame of the flip prompt when done", async () => {
    const device = await bindSand(await startRunningTimer(10, { model: "phone4aPro" }));

    await advanceTime(20_000);

    expect(formatRows(device.phone.matrix.getCurrentFrame())[4]).toBe(".a...aaa.fff.");
  });
});

it.each(["phone3", "phone4aPro"] as const)(
  "lights no cell outside the mask of %s",
  async (model) => {
    const device = await bindSand(await startRunningTimer(0.1, { model }));

    device.engine.applyReducer(sandToy, flipSand);
    await advanceTime(20_000);

    expect(new Set(listSentFrames(device).map(countPixelsOutsideMask))).toEqual(new Set([0]));
  },
);
