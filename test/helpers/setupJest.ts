import { START_TIME_MS } from "./time";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The progress ring library logs this deprecation on each render.
const printWarning = console.warn;
console.warn = (...parts) => {
  if (!String(parts[0]).includes("createAnimatedPropAdapter")) printWarning(...parts);
};

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME_MS });
  jest.spyOn(console, "error").mockImplementation(() => undefined);
});

// The engine catches exceptions and logs them, so an unexpected log has to fail the test.
afterEach(() => {
  const errorLogs = jest.mocked(console.error).mock.calls.splice(0);
  jest.clearAllTimers();
  expect(errorLogs).toEqual([]);
});
