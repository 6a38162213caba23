import { assertInvariant } from "./assertInvariant";

const MAX_OVERLAY_DURATION_MS = 10_000;

it("releases the app channel when each overlay's time limit ends", async () => {
  await assertInvariant(5, ({ phone }) => {
    const layer = phone.matrix.output?.layer;
    if (layer?.kind !== "overlay") return;

    const remainingMs = layer.endsAtMs - phone.scheduler.getTimeMs();
    expect(remainingMs).toBeGreaterThan(0);
    expect(remainingMs).toBeLessThanOrEqual(MAX_OVERLAY_DURATION_MS);
  });
});

it("runs nothing when no toy is bound, playing or visible", async () => {
  await assertInvariant(6, ({ device }, step) => {
    // An alarm that fell due during the wait is still playing its one-shot.
    if (step.name !== "leavePhoneIdle" || device.engine.display.overlays.hasOneShots()) return;

    expect(device.getActiveResources()).toEqual([]);
  });
});
