import { Overlays } from "../../src/engine/Overlays";
import { callModule } from "../../src/features/alerts/logic/callModule";
import { sandToy } from "../../src/features/sand/logic/sandToy";
import { assertInvariant } from "./assertInvariant";

/** The cause of these one-shots is an alarm, so each needs an alarm that is set anew. */
const ALARM_MODULES = { sandDone: sandToy, reminder: callModule };

function allowScheduledOneShots({ device: { engine }, allowedOneShots }) {
  for (const [kind, module] of Object.entries(ALARM_MODULES)) {
    const context = engine.getContext(module.id);
    if (module.getNextAlarmMs(engine.getState(module), context) > context.timeMs) {
      allowedOneShots.add(kind);
    }
  }
}

it("plays no one-shot twice for one cause", async () => {
  const startOneShot = jest.spyOn(Overlays.prototype, "startOneShot");

  await assertInvariant(4, (simulation) => {
    const playedKinds = startOneShot.mock.calls.map(([effect]) => effect.kind);
    startOneShot.mockClear();
    const repeatedKinds = playedKinds.filter((kind) => !simulation.allowedOneShots.delete(kind));
    allowScheduledOneShots(simulation);

    expect(repeatedKinds).toEqual([]);
  });
});
