import { START_TIME_MS } from "./time";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

/** Reanimated's notices about how the progress ring and the sortable list libraries call it. */
const LIBRARY_WARNING_PATTERN =
  /createAnimatedPropAdapter|Dependencies should only be used on the web|animatedRef is not initialized/;

const printWarning = console.warn;
console.warn = (...parts) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(parts[0]))) printWarning(...parts);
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
