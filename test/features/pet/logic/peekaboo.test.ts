import type { Pose } from "../../../../src/core/motion/motionEvents";
import { advancePeekaboo, IDLE_PEEKABOO } from "../../../../src/features/pet/logic/peekaboo";

function countCompletions(posesByTimeMs: Record<number, Pose>) {
  let state = IDLE_PEEKABOO;
  let completionCount = 0;
  for (const [timeMs, pose] of Object.entries(posesByTimeMs)) {
    const result = advancePeekaboo(state, pose, Number(timeMs));
    state = result.state;
    if (result.isComplete) completionCount++;
  }
  return completionCount;
}

it.each<[string, Record<number, Pose>]>([
  ["2 s face-down, then face-up", { 0: "faceDown", 2000: "faceUp" }],
  ["a slow rotation", { 0: "faceDown", 2000: "tilted", 3000: "up", 7000: "faceUp" }],
  ["a repeated face-down reading", { 0: "faceDown", 1500: "faceDown", 2000: "faceUp" }],
  ["a second face-up", { 0: "faceDown", 2000: "faceUp", 2500: "up", 3000: "faceUp" }],
])("completes once for %s", (_description, posesByTimeMs) => {
  expect(countCompletions(posesByTimeMs)).toBe(1);
});

it.each<[string, Record<number, Pose>]>([
  ["under 2 s face-down", { 0: "faceDown", 1999: "faceUp" }],
  ["a short face-down and a slow rotation", { 0: "faceDown", 1000: "up", 3000: "faceUp" }],
  ["two short face-downs", { 0: "faceDown", 1500: "up", 2000: "faceDown", 3500: "faceUp" }],
  ["a rotation of over 5 s", { 0: "faceDown", 2000: "tilted", 4000: "up", 7001: "faceUp" }],
  ["face-up alone", { 0: "up", 3000: "faceUp" }],
])("does not complete for %s", (_description, posesByTimeMs) => {
  expect(countCompletions(posesByTimeMs)).toBe(0);
});
