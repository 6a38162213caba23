import { assertInvariant } from "./assertInvariant";

it("raises no exception other than the injected storage errors", async () => {
  await assertInvariant(1, () => {
    const loggedErrors = jest.mocked(console.error).mock.calls.map(([, error]) => error);

    expect(loggedErrors.filter((error) => !error.message.startsWith("Injected"))).toEqual([]);
  });
});
