import type { FakePhone } from "../../../../dev/fakes/createFakePhone";
import { requestPermissionAtom } from "../../../../src/atoms/permissionAtoms";
import { encodeClip } from "../../../../src/core/matrix/encodeClip";
import { musicToy } from "../../../../src/features/music/logic/musicToy";
import { renderPermissionHint } from "../../../../src/features/music/logic/permissionHint";
import type { Clip } from "../../../../src/models/Matrix";
import { formatRows } from "../../../helpers/frames";
import { startDevice, type TestDevice, type TestDeviceOptions } from "../../../helpers/TestDevice";
import { advanceTime, HOUR_MS } from "../../../helpers/time";

const RESTING_ROWS = [".66.66.66.66.66.66.66.66."];

const SILENCE_KINDS: [string, (phone: FakePhone) => unknown][] = [
  ["zeros", (phone) => (phone.audio.source = "silence")],
  ["no emission", (phone) => (phone.audio.isSuspended = true)],
];

function startMusic(options: TestDeviceOptions = {}) {
  return startDevice({
    modules: { toys: [musicToy], alerts: [] },
    permissions: ["microphone"],
    preparePhone: (phone) => (phone.audio.source = "music"),
    ...options,
  });
}

async function bindMusic({ isAlwaysOn = false } = {}) {
  const device = await startMusic();
  await device.bindToy("music", { isAlwaysOn });
  await advanceTime(2000);
  return device;
}

function getLitRows({ phone }: TestDevice) {
  return formatRows(phone.matrix.getCurrentFrame()).filter((row) => /[^.]/.test(row));
}

/** Returns the duration of each frame that is sent to the matrix in the next second. */
async function recordFrameDurations(device: TestDevice) {
  const sentCount = device.outputs.length;
  await advanceTime(1000);
  return device.outputs.slice(sentCount).flatMap(({ clip }) => clip.durationsMs);
}

function watchPreview({ engine }: TestDevice, { isToyScreen }: { isToyScreen: boolean }) {
  const clips: Clip[] = [];
  engine.watchToy({ toyId: "music", isToyScreen, onClip: (clip) => clips.push(clip) });
  return clips;
}

describe("live", () => {
  it("sends 40 frames of 25 ms a second under continuous audio", async () => {
    const device = await bindMusic();

    expect(await recordFrameDurations(device)).toEqual(new Array(40).fill(25));
  });

  it("applies a new bar count while audio plays", async () => {
    const device = await bindMusic();

    await device.updateSettings("music", { barCount: 4 });
    await advanceTime(100);

    expect(formatRows(device.phone.matrix.getCurrentFrame())[12]).toBe(".fffff.fffff.fffff.fffff.");
  });

  describe.each(SILENCE_KINDS)("after silence as %s", (_description, stopAudio) => {
    it("lets the bars fall at 40 fps", async () => {
      const device = await bindMusic();

      stopAudio(device.phone);

      expect((await recordFrameDurations(device)).length).toBeGreaterThanOrEqual(38);
    });

    it("settles to a line", async () => {
      const device = await bindMusic();

      stopAudio(device.phone);
      await advanceTime(1100);

      expect(getLitRows(device)).toEqual(RESTING_ROWS);
    });

    it("stops rendering", async () => {
      const device = await bindMusic();
      stopAudio(device.phone);
      await advanceTime(1100);
      const clips = watchPreview(device, { isToyScreen: true });

      await advanceTime(5000);

      expect(clips).toHaveLength(1);
    });
  });

  it("settles although the wall clock was set back", async () => {
    const device = await bindMusic();
    device.phone.audio.isSuspended = true;

    device.phone.scheduler.shiftClock(-HOUR_MS);
    await advanceTime(1100);

    expect(getLitRows(device)).toEqual(RESTING_ROWS);
  });
});

describe("always-on", () => {
  it("keeps animating beyond the sampling window, with 60 frames a second", async () => {
    const device = await bindMusic({ isAlwaysOn: true });

    await advanceTime(20_000);

    expect(await recordFrameDurations(device)).toHaveLength(60);
  });

  describe.each(SILENCE_KINDS)("with silence as %s", (_description, stopAudio) => {
    it("releases the feed after the sampling window", async () => {
      const device = await startMusic({ preparePhone: stopAudio });
      await device.bindToy("music", { isAlwaysOn: true });

      await advanceTime(1500);

      expect(device.getActiveResources()).toEqual(["matrix"]);
    });

    it("settles to a line after the sound ends", async () => {
      const device = await bindMusic({ isAlwaysOn: true });

      stopAudio(device.phone);
      await advanceTime(1100);

      expect(getLitRows(device)).toEqual(RESTING_ROWS);
    });

    it("releases the feed within 8 s after the sound ends", async () => {
      const device = await bindMusic({ isAlwaysOn: true });

      stopAudio(device.phone);
      await advanceTime(8000);

      expect(device.getActiveResources()).toEqual(["matrix"]);
    });
  });

  it("keeps the feed through a 2 s gap between tracks", async () => {
    const device = await bindMusic({ isAlwaysOn: true });

    device.phone.audio.source = "silence";
    await advanceTime(2000);

    expect(device.getActiveResources()).toContain("audio");
  });

  it("starts to animate at the first tick with sound", async () => {
    const device = await startMusic({ preparePhone: (phone) => (phone.audio.source = "silence") });
    await device.bindToy("music", { isAlwaysOn: true });
    await advanceTime(30_000);

    device.phone.audio.source = "music";
    await advanceTime(32_000);

    expect(await recordFrameDurations(device)).toHaveLength(60);
  });
});

it.each([false, true])(
  "holds no resource or alarm after an unbind with isAlwaysOn %s",
  async (isAlwaysOn) => {
    const device = await bindMusic({ isAlwaysOn });

    device.phone.toyHost.unbindToy();
    await advanceTime();

    expect([device.getActiveResources(), device.phone.scheduler.alarmTimeMs]).toEqual([[], null]);
  },
);

describe("permission", () => {
  it("does not subscribe to the feed without it", async () => {
    const device = await startMusic({ permissions: [] });

    await device.bindToy("music");

    expect(device.phone.audio.listenerCount).toBe(0);
  });

  it("shows a hint on the matrix before it is requested", async () => {
    const device = await startMusic({ permissions: [] });

    await device.bindToy("music");

    expect(device.phone.matrix.output.clip).toEqual(encodeClip(renderPermissionHint(25)));
  });

  it.each(["denied", "blocked"] as const)("leaves the toy picker once it is %s", async (answer) => {
    const device = await startMusic({ permissions: [] });
    device.screens.permissionAnswers.microphone = answer;

    await device.engine.store.set(requestPermissionAtom, "microphone");

    expect(device.phone.toyHost.getEnabledToyIds()).not.toContain("music");
  });
});

describe("preview", () => {
  it("is one demo loop outside the toy's screen, even while the matrix shows audio", async () => {
    const device = await bindMusic();
    const clips = watchPreview(device, { isToyScreen: false });

    await advanceTime(1000);

    expect(clips.map((clip) => clip.shouldLoop)).toEqual([true]);
  });

  it("shares its frames with the matrix on the toy's screen", async () => {
    const device = await bindMusic();
    const clips = watchPreview(device, { isToyScreen: true });

    await advanceTime(100);

    const { engine } = device;
    expect(clips.at(-1)).toBe(
      musicToy.renderClip(engine.getState(musicToy), engine.getContext("music")),
    );
  });
});
