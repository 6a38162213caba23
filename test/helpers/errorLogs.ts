/** Returns the messages logged so far and marks them as expected, so they do not fail the test. */
export function consumeErrorLogs() {
  return jest
    .mocked(console.error)
    .mock.calls.splice(0)
    .map(([message]) => message);
}
