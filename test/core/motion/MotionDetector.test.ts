import type { MotionEvent } from "../../../src/core/motion/motionEvents";
import type { Acceleration } from "../../../src/core/platform/types/feeds";
import {
  addOscillation,
  detectEvents,
  DOWN,
  FACE_DOWN,
  FACE_UP,
  holdPhone,
  READING,
  rotatePhone,
  type Segment,
  SIDE,
  UP,
  walkWithPhone,
} from "./traces";

const SEED_COUNT = 20;
const SHAKE = { amplitudeG: 3, frequencyHz: 4 };

function listGestures(events: MotionEvent[]) {
  return events.map(({ type }) => type).filter((type) => type === "flip" || type === "shake");
}

function listPoses(events: MotionEvent[]) {
  return events.flatMap((event) => ("pose" in event ? event.pose : []));
}

function countEvents(events: MotionEvent[], type: MotionEvent["type"]) {
  return events.filter((event) => event.type === type).length;
}

function detectWithEachSeed(trace: Segment[]) {
  return Array.from({ length: SEED_COUNT }, (_, index) => detectEvents(trace, { seed: index + 1 }));
}

function createConstantSegment(acceleration: Partial<Acceleration>, durationMs: number): Segment {
  return { durationMs, getAcceleration: () => ({ x: 0, y: 0, z: 0, ...acceleration }) };
}

describe("gestures", () => {
  it.each<[string, Segment[], string[]]>([
    ["a quick flip", [holdPhone(UP), rotatePhone(UP, DOWN, 250), holdPhone(DOWN)], ["flip"]],
    ["a slow flip through the side", [rotatePhone(UP, DOWN, 6000), holdPhone(DOWN)], ["flip"]],
    ["a flip through face-up", [rotatePhone(UP, [0, 180], 1500), holdPhone(DOWN)], ["flip"]],
    [
      "a flip from a reading angle",
      [holdPhone(READING), rotatePhone(READING, DOWN, 600), holdPhone(DOWN)],
      ["flip"],
    ],
    [
      "a flip after a lift from flat to a reading angle",
      [
        rotatePhone(FACE_UP, READING, 500),
        holdPhone(READING),
        rotatePhone(READING, DOWN, 600),
        holdPhone(DOWN),
      ],
      ["flip"],
    ],
    [
      "a lift to upright from a start with the top edge 25° lower",
      [holdPhone([0, 115]), rotatePhone([0, 115], UP, 600), holdPhone(UP)],
      [],
    ],
    [
      "a flip and its reversal",
      [rotatePhone(UP, DOWN, 400), holdPhone(DOWN), rotatePhone(DOWN, UP, 400), holdPhone(UP)],
      ["flip", "flip"],
    ],
    [
      "a rotation to the side and back",
      [
        rotatePhone(UP, SIDE, 400),
        holdPhone(SIDE, 2000),
        rotatePhone(SIDE, UP, 400),
        holdPhone(UP),
      ],
      [],
    ],
    ["a start upside down", [holdPhone(DOWN)], []],
    [
      "a lift from flat to upside down",
      [holdPhone(FACE_UP), rotatePhone(FACE_UP, [0, 180], 500), holdPhone(DOWN)],
      [],
    ],
    [
      "a shake along x",
      [holdPhone(UP), addOscillation(holdPhone(UP, 3000), "x", SHAKE), holdPhone(UP, 2000)],
      ["shake"],
    ],
    [
      "a shake along y",
      [holdPhone(UP), addOscillation(holdPhone(UP, 3000), "y", SHAKE), holdPhone(UP, 2000)],
      ["shake"],
    ],
    [
      "a shake whose first sample reads upside down",
      [
        createConstantSegment({ y: -10 }, 10),
        addOscillation(holdPhone(UP), "y", SHAKE),
        holdPhone(UP, 2000),
      ],
      ["shake"],
    ],
    [
      "two shakes 1 s apart",
      [
        addOscillation(holdPhone(UP), "x", SHAKE),
        holdPhone(UP),
        addOscillation(holdPhone(UP), "x", SHAKE),
      ],
      ["shake", "shake"],
    ],
    ["walking with the phone upright", [walkWithPhone(UP)], []],
    ["walking with the phone upside down", [walkWithPhone(DOWN)], []],
    ["walking with the phone on its side", [walkWithPhone(SIDE)], []],
    ["walking while reading", [walkWithPhone(READING)], []],
  ])("classifies %s", (_name, trace, expectedGestures) => {
    for (const events of detectWithEachSeed(trace)) {
      expect(listGestures(events)).toEqual(expectedGestures);
    }
  });

  it.each([
    [24.4, []],
    [24.6, ["shake"]],
  ])("applies the 2.5 g threshold to a peak of %d m/s²", (y, expectedGestures) => {
    const events = detectEvents([holdPhone(UP), createConstantSegment({ y }, 40)], { noise: 0 });

    expect(listGestures(events)).toEqual(expectedGestures);
  });
});

describe("poses", () => {
  it.each<[string, Segment[], string[]]>([
    ["0.9 s on the side", [holdPhone(UP), holdPhone(SIDE, 900), holdPhone(UP)], ["up"]],
    ["1.3 s on the side", [holdPhone(UP), holdPhone(SIDE, 1300)], ["up", "side"]],
    ["1.3 s on the other side", [holdPhone(UP), holdPhone([-90, 0], 1300)], ["up", "side"]],
    ["a start with 0.9 s on the side", [holdPhone(SIDE, 900)], ["tilted"]],
    ["a start with 1.1 s on the side", [holdPhone(SIDE, 1100)], ["tilted", "side"]],
    [
      "an upright start whose first sample reads -2 g along y",
      [createConstantSegment({ y: -19.6 }, 10), holdPhone(UP)],
      ["tilted", "up"],
    ],
    [
      "a rotation from face-down to face-up",
      [holdPhone(FACE_DOWN), rotatePhone(FACE_DOWN, FACE_UP, 300), holdPhone(FACE_UP)],
      ["faceDown", "faceUp"],
    ],
    [
      "noise around the face-down threshold",
      [holdPhone(FACE_DOWN), holdPhone([0, -55], 10_000)],
      ["faceDown"],
    ],
    ["noise around the side threshold", [holdPhone(UP), holdPhone([46, 0], 10_000)], ["up"]],
    [
      "a shake while face-down",
      [
        holdPhone(FACE_DOWN),
        addOscillation(holdPhone(FACE_DOWN), "z", SHAKE),
        holdPhone(FACE_DOWN),
      ],
      ["faceDown"],
    ],
  ])("classifies %s", (_name, trace, expectedPoses) => {
    for (const events of detectWithEachSeed(trace)) {
      expect(listPoses(events)).toEqual(expectedPoses);
    }
  });

  it.each([
    [-7.9, "tilted"],
    [-8.1, "faceDown"],
  ])("classifies z = %d m/s² as %s", (z, expectedPose) => {
    const events = detectEvents([createConstantSegment({ z }, 1000)], { noise: 0 });

    expect(listPoses(events)).toEqual([expectedPose]);
  });
});

describe("pickUp", () => {
  it.each<[string, Segment[], number]>([
    [
      "a lift from face-down",
      [holdPhone(FACE_DOWN), rotatePhone(FACE_DOWN, UP, 800), holdPhone(UP)],
      1,
    ],
    ["a lift from face-up", [holdPhone(FACE_UP), rotatePhone(FACE_UP, UP, 800), holdPhone(UP)], 1],
    ["laying the phone down", [rotatePhone(UP, FACE_DOWN, 800), holdPhone(FACE_DOWN)], 0],
    [
      "vibration on a desk",
      [
        holdPhone(FACE_DOWN),
        addOscillation(holdPhone(FACE_DOWN, 5000), "z", { amplitudeG: 0.5, frequencyHz: 17 }),
      ],
      0,
    ],
  ])("counts the events of %s", (_name, trace, expectedCount) => {
    for (const events of detectWithEachSeed(trace)) {
      expect(countEvents(events, "pickUp")).toBe(expectedCount);
    }
  });
});

describe("gravityChanged", () => {
  it("is emitted once for a phone at rest", () => {
    const events = detectEvents([holdPhone(UP, 10_000)], { noise: 0.2 });

    expect(countEvents(events, "gravityChanged")).toBe(1);
  });

  it("is emitted at most 5 times a second during continuous rotation", () => {
    const events = detectEvents([rotatePhone(UP, [1800, 0], 10_000)]);

    expect(countEvents(events, "gravityChanged")).toBeLessThanOrEqual(50);
  });
});
