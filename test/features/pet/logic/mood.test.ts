import { getMood, getNextMoodCheckMs } from "../../../../src/features/pet/logic/mood";
import { INITIAL_PET_STATE, type PetState } from "../../../../src/features/pet/logic/petState";

const SLEEP_WINDOW = { sleepStart: "23:00", sleepEnd: "07:00" };

function parseTime(time: string) {
  return Date.parse(`2026-06-21T${time}Z`);
}

function createState(lastInteractionTime: string): PetState {
  return { ...INITIAL_PET_STATE, lastInteractionAtMs: parseTime(lastInteractionTime) };
}

it.each([
  ["happy", "13:59:59", "10:00"],
  ["bored", "14:00:00", "10:00"],
  ["sleeping", "23:00:00", "10:00"],
  ["sleeping", "23:00:00", "22:59"],
  ["happy", "09:00:00", "18:00"],
])("is %s at %s with the last interaction at %s", (expectedMood, time, lastInteractionTime) => {
  expect(getMood(createState(lastInteractionTime), SLEEP_WINDOW, parseTime(time))).toBe(
    expectedMood,
  );
});

it("is happy before any interaction", () => {
  expect(getMood(INITIAL_PET_STATE, SLEEP_WINDOW, parseTime("12:00"))).toBe("happy");
});

it.each([
  ["playing", "12:00:03", "peekaboo"],
  ["happy", "12:00:04", "peekaboo"],
  ["happy", "12:00:03", "petted"],
] as const)("is %s at %s with a %s reaction that ends at 12:00:04", (expectedMood, time, name) => {
  const reaction = { name, startsAtMs: parseTime("12:00"), endsAtMs: parseTime("12:00:04") };

  expect(getMood({ ...createState("12:00"), reaction }, SLEEP_WINDOW, parseTime(time))).toBe(
    expectedMood,
  );
});

it.each([
  ["the inactivity timeout while happy", "14:10", "14:20:30"],
  ["the next hour once bored", "14:20:30", "15:00"],
])("schedules the next mood check for %s", (_description, time, expectedTime) => {
  expect(getNextMoodCheckMs(createState("10:20:30"), SLEEP_WINDOW, parseTime(time))).toBe(
    parseTime(expectedTime),
  );
});
