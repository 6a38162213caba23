import { createLoopClip } from "../../src/core/matrix/clip";
import { startDevice } from "../helpers/TestDevice";

/** Frames that are filled with one level, which identifies their source on the matrix. */
export function createFrames(level, frameCount = 2) {
  return Array.from({ length: frameCount }, () => ({
    levels: new Uint8Array(625).fill(level),
    durationMs: 100,
  }));
}

export function getMatrixLevel(device) {
  const frame = device.phone.matrix.getCurrentFrame();
  return frame && parseInt(frame[312], 16);
}

/** A toy that shows `level` and whose state lists the types of the events that it received. */
export function createToy(id, level, overrides = {}) {
  return {
    id,
    initialState: { eventTypes: [] },
    reduceEvent: (state, event) => ({
      state: { ...state, eventTypes: [...state.eventTypes, event.type] },
    }),
    renderClip: jest.fn(() => createLoopClip(createFrames(level))),
    ...overrides,
  };
}

export function startWithToys(toys, options = {}) {
  return startDevice({ modules: { toys, alerts: [] }, ...options });
}

export function performEffect(device, effect) {
  device.engine.applyReducer(device.engine.toys[0], (state) => ({ state, effects: [effect] }));
}

export function playOneShot(device, kind, level, overrides = {}) {
  performEffect(device, {
    type: "playOneShot",
    kind,
    frames: createFrames(level),
    durationMs: 3000,
    ...overrides,
  });
}
