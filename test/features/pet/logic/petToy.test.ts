import { ATTITUDES } from "../../../../dev/fakes/FakeSensors";
import { startDevice, type TestDevice, type TestDeviceOptions } from "../../../helpers/TestDevice";
import { advanceTime, HOUR_MS, MINUTE_MS, START_TIME_MS } from "../../../helpers/time";
import { identifyAnimation } from "../petAnimations";

async function startBoundPet(options: TestDeviceOptions = {}) {
  const device = await startDevice(options);
  await device.bindToy("pet");
  await advanceTime(100);
  return device;
}

function getAnimationName({ phone }: TestDevice) {
  return identifyAnimation(phone.matrix.output.clip.frames);
}

async function skipTime({ phone }: TestDevice, durationMs: number) {
  phone.scheduler.skipTime(durationMs);
  await advanceTime();
}

async function holdAttitude(
  { phone }: TestDevice,
  name: keyof typeof ATTITUDES,
  durationMs: number,
) {
  phone.sensors.rotatePhone(ATTITUDES[name]);
  await advanceTime(durationMs);
}

async function touchButton({ phone }: TestDevice) {
  phone.toyHost.sendEvent("touchDown");
  await advanceTime();
}

async function holdButton({ phone }: TestDevice) {
  phone.toyHost.sendEvent("longPress");
  await advanceTime();
}

async function shakePhone({ phone }: TestDevice) {
  phone.sensors.shakePhone();
  await advanceTime(600);
}

async function playPeekaboo(device: TestDevice) {
  await holdAttitude(device, "faceDown", 2500);
  await holdAttitude(device, "faceUp", 1000);
}

describe.each([
  ["a touch", touchButton, "petted"],
  ["a long press", holdButton, "trick"],
  ["a shake", shakePhone, "shaken"],
  ["face-down, then face-up", playPeekaboo, "peekaboo"],
])("%s", (_description, performGesture, expectedName) => {
  it(`plays the ${expectedName} animation`, async () => {
    const device = await startBoundPet();

    await performGesture(device);

    expect(getAnimationName(device)).toBe(expectedName);
  });

  it("makes a bored pet happy", async () => {
    const device = await startBoundPet();
    await skipTime(device, 5 * HOUR_MS);

    await performGesture(device);
    await advanceTime(5000);

    expect(getAnimationName(device)).toBe("happy");
  });

  it("wakes a sleeping pet only briefly", async () => {
    const device = await startBoundPet();
    await skipTime(device, 14 * HOUR_MS);

    await performGesture(device);
    await advanceTime(3000);

    const names = device.outputs.map(({ clip }) => identifyAnimation(clip.frames));
    expect(names).toEqual(["happy", "sleeping", "wake", "sleeping"]);
  });
});

describe("mood", () => {
  it.each([
    ["happy", "bored", "14:09:00"],
    ["bored", "sleeping", "23:00:00"],
  ])("changes from %s to %s at %s with no event", async (previousName, nextName, time) => {
    const device = await startBoundPet();
    await skipTime(device, Date.parse(`2026-06-21T${time}Z`) - Date.now() - 1);
    const nameBeforeChange = getAnimationName(device);

    await advanceTime(1);

    expect([nameBeforeChange, getAnimationName(device)]).toEqual([previousName, nextName]);
  });

  it.each([
    ["happy", 3],
    ["bored", 4],
  ])("is %s when the process starts %i hours after a touch", async (expectedName, hourCount) => {
    const device = await startBoundPet();
    await skipTime(device, 2 * HOUR_MS);
    await touchButton(device);
    await device.killProcess();
    await skipTime(device, hourCount * HOUR_MS);

    await device.bindToy("pet");

    expect(getAnimationName(device)).toBe(expectedName);
  });

  it("is unaffected by a touch during sleep", async () => {
    const device = await startBoundPet();
    await skipTime(device, 20 * HOUR_MS);
    await touchButton(device);

    await skipTime(device, HOUR_MS);

    expect(getAnimationName(device)).toBe("bored");
  });

  it("becomes bored 4 hours after the clock was set back", async () => {
    const device = await startBoundPet();
    device.phone.scheduler.shiftClock(-48 * HOUR_MS);
    await advanceTime();

    await skipTime(device, 4 * HOUR_MS);

    expect(getAnimationName(device)).toBe("bored");
  });
});

describe("live form", () => {
  it("starts the idle loop when a reaction ends", async () => {
    const device = await startBoundPet();
    await touchButton(device);

    await advanceTime(5000);

    expect(device.outputs.slice(1).map(({ clip }) => clip.startsAtMs - START_TIME_MS)).toEqual([
      100, 2820,
    ]);
  });

  it("ends a reaction when the clock is set back", async () => {
    const device = await startBoundPet();
    await touchButton(device);

    device.phone.scheduler.shiftClock(-HOUR_MS);
    await advanceTime();

    expect(getAnimationName(device)).toBe("happy");
  });

  it("sends no new clip for movement that is not a gesture", async () => {
    const device = await startBoundPet();

    await holdAttitude(device, "faceDown", 1500);
    await holdAttitude(device, "faceUp", 5000);

    expect(device.outputs).toHaveLength(1);
  });

  it("does not continue peekaboo across bindings", async () => {
    const device = await startBoundPet();
    await holdAttitude(device, "faceDown", 3000);
    device.phone.toyHost.unbindToy();
    await holdAttitude(device, "faceUp", 1000);

    await device.bindToy("pet", { isAlwaysOn: true });
    await advanceTime(500);

    expect(getAnimationName(device)).toBe("happy still");
  });

  it("releases every resource on unbind", async () => {
    const device = await startBoundPet();
    await touchButton(device);

    device.phone.toyHost.unbindToy();
    await advanceTime();

    expect(device.getActiveResources()).toEqual([]);
  });
});

describe("always-on form", () => {
  it.each([
    ["happy still", 1],
    ["bored still", 4],
    ["sleeping still", 14],
  ])("shows the %s on a tick after %i hours", async (expectedName, hourCount) => {
    const device = await startBoundPet({ model: "phone4aPro" });

    await skipTime(device, hourCount * HOUR_MS);
    await advanceTime(MINUTE_MS);

    expect(getAnimationName(device)).toBe(expectedName);
  });

  it("plays a reaction once and ends on the still", async () => {
    const device = await startBoundPet({ model: "phone4aPro" });

    await shakePhone(device);

    const { frames, shouldLoop } = device.phone.matrix.output.clip;
    expect([frames.slice(0, -1), frames.slice(-1)].map(identifyAnimation)).toEqual([
      "shaken",
      "happy still",
    ]);
    expect(shouldLoop).toBe(false);
  });

  it("counts face-down on one tick and face-up on the next as peekaboo", async () => {
    const device = await startBoundPet({ model: "phone4aPro" });
    await advanceTime(2000);

    await holdAttitude(device, "faceDown", MINUTE_MS);
    await holdAttitude(device, "faceUp", MINUTE_MS);

    expect(identifyAnimation(device.phone.matrix.output.clip.frames.slice(0, -1))).toBe("peekaboo");
  });

  it("releases the sensor between ticks", async () => {
    const device = await startBoundPet({ model: "phone4aPro" });

    await advanceTime(2000);

    expect(device.phone.sensors.listenerCount).toBe(0);
  });
});

describe("without an accelerometer", () => {
  const options: TestDeviceOptions = { preparePhone: (phone) => (phone.sensors.isPresent = false) };

  it("shows a still", async () => {
    expect(getAnimationName(await startBoundPet(options))).toBe("happy still");
  });

  it("does not subscribe to the sensor", async () => {
    const device = await startBoundPet(options);

    expect(device.phone.sensors.listenerCount).toBe(0);
  });

  it("reacts to a touch", async () => {
    const device = await startBoundPet(options);

    await touchButton(device);

    expect(getAnimationName(device)).toBe("petted");
  });
});
