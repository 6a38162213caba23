import { deleteDrawingAtom } from "../../../../src/atoms/drawingAtoms";
import { i18n } from "../../../../src/core/i18n";
import { canvasToy } from "../../../../src/features/canvas/logic/canvasToy";
import { createDrawing, createSolidFrame } from "../../../helpers/drawings";
import { listLitPixels } from "../../../helpers/frames";
import type { TestDevice } from "../../../helpers/TestDevice";
import { advanceTime, HOUR_MS, MINUTE_MS } from "../../../helpers/time";
import { DIM, FULL, MID, readMatrixLevel, startCanvasDevice } from "../canvasDevice";

async function sampleLevels(device: TestDevice, intervalMs: number, sampleCount: number) {
  const levels = [];
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    levels.push(readMatrixLevel(device));
    await advanceTime(intervalMs);
  }
  return levels;
}

async function bindCanvas(options?: Parameters<typeof startCanvasDevice>[0]) {
  const device = await startCanvasDevice(options);
  await device.bindToy("canvas");
  return device;
}

describe("live", () => {
  it.each([2, 10, 60])("shows the drawings in order for %i s each", async (secondsPerDrawing) => {
    const device = await bindCanvas({ chosenDrawings: [FULL, DIM, MID], secondsPerDrawing });

    expect(await sampleLevels(device, secondsPerDrawing * 500, 8)).toEqual([
      15, 15, 5, 5, 10, 10, 15, 15,
    ]);
  });

  it.each([2, 10])("loops an animation within a slide of %i s", async (secondsPerDrawing) => {
    const animation = createDrawing({ frames: [createSolidFrame(1), createSolidFrame(3)] });
    const device = await bindCanvas({ storedDrawings: [animation, MID], secondsPerDrawing });

    expect(await sampleLevels(device, 100, 4)).toEqual([5, 15, 5, 15]);
  });

  it("sends 10 clips a minute at 2 s per drawing", async () => {
    const device = await bindCanvas({ secondsPerDrawing: 2 });

    await advanceTime(MINUTE_MS - 1);

    expect(device.outputs).toHaveLength(10);
  });

  it("runs no timer for a single drawing", async () => {
    const device = await bindCanvas({ chosenDrawings: [MID] });

    expect(device.getActiveResources()).not.toContain("timer");
  });

  it("gives the next drawing its full time after a long press", async () => {
    const device = await bindCanvas();
    await advanceTime(7000);

    device.phone.toyHost.sendEvent("longPress");

    expect(await sampleLevels(device, 5000, 3)).toEqual([10, 10, 15]);
  });

  it("continues in a new process where the last binding ended", async () => {
    const device = await bindCanvas();
    await advanceTime(15_000);
    device.phone.toyHost.unbindToy();
    await device.killProcess();
    await advanceTime(HOUR_MS + 7000);

    await device.bindToy("canvas");

    expect(await sampleLevels(device, 5000, 2)).toEqual([10, 15]);
  });

  it("keeps advancing after the clock is set back", async () => {
    const device = await bindCanvas();

    device.phone.scheduler.shiftClock(-HOUR_MS);

    expect(await sampleLevels(device, 10_000, 2)).toEqual([5, 10]);
  });

  it("skips a drawing that cannot be read", async () => {
    const device = await bindCanvas({ chosenDrawings: [DIM, createDrawing(), FULL] });

    expect(await sampleLevels(device, 10_000, 3)).toEqual([5, 15, 5]);
  });

  it("falls back to the default animation when its only drawing is deleted", async () => {
    const device = await bindCanvas({ chosenDrawings: [MID] });

    await device.engine.store.set(deleteDrawingAtom, MID.id);

    expect(device.phone.matrix.output.clip.frames).toHaveLength(99);
  });

  it("ignores a long press while no drawing is chosen", async () => {
    const device = await bindCanvas({ chosenDrawings: [] });

    device.phone.toyHost.sendEvent("longPress");

    expect(device.outputs).toHaveLength(1);
  });
});

describe("always-on", () => {
  it("advances one drawing a tick", async () => {
    const device = await bindCanvas({ model: "phone4aPro" });

    expect(await sampleLevels(device, 30_000, 7)).toEqual([5, 5, 10, 10, 15, 15, 5]);
  });

  it("shows the fullest frame of an animation as a scaled-down still", async () => {
    const animation = createDrawing({ frames: [createSolidFrame(0), createSolidFrame(3)] });

    const device = await bindCanvas({ model: "phone4aPro", storedDrawings: [animation] });

    const { frames } = device.phone.matrix.output.clip;
    expect(frames.map((frame) => listLitPixels(frame).length)).toEqual([137]);
  });

  it("continues with the same drawing when Phone (3) binds it again", async () => {
    const device = await startCanvasDevice();
    await device.bindToy("canvas", { isAlwaysOn: true });
    await advanceTime(MINUTE_MS + 15_000);

    await device.bindToy("canvas");

    expect(readMatrixLevel(device)).toBe(10);
  });
});

it.each([
  ["No drawings chosen", "phone3", []],
  ["Mid", "phone3", [MID]],
  ["2 drawings · 10 s each", "phone3", [DIM, MID]],
  ["2 drawings · one a minute", "phone4aPro", [DIM, MID]],
] as const)("has the summary %j on %s", async (expectedText, model, drawings) => {
  const { engine } = await startCanvasDevice({ model, chosenDrawings: [...drawings] });

  const summary = canvasToy.getSummary(
    engine.getState(canvasToy),
    engine.getContext("canvas"),
    i18n.t,
  );

  expect(summary.text).toBe(expectedText);
});
