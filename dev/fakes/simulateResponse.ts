export type ResponseMode = "instant" | "slow" | "failing";

const SLOW_RESPONSE_DELAY_MS = 20_000;

/** Resolves at once, resolves late or rejects, as a read from a system provider can. */
export async function simulateResponse(mode: ResponseMode): Promise<void> {
  if (mode === "failing") throw new Error('The response mode is "failing"');
  if (mode === "slow") {
    await new Promise<void>((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
  }
}
