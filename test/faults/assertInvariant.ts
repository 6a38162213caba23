import fc from "fast-check";

import { consumeErrorLogs } from "../helpers/errorLogs";
import { START_TIME_MS } from "../helpers/time";
import { setTimeZone } from "../helpers/timeZone";
import { startSimulation } from "./Simulation";
import { performStep, stepArbitrary } from "./steps";

const RUN_COUNT = 50;
const STEPS_PER_RUN = 200;

/** Runs 10,000 seeded random steps and calls `checkInvariant(simulation, step)` after each. */
export async function assertInvariant(seed, checkInvariant) {
  const modelArbitrary = fc.constantFrom("phone3", "phone4aPro");
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: STEPS_PER_RUN,
    maxLength: STEPS_PER_RUN,
  });

  const property = fc.asyncProperty(modelArbitrary, stepsArbitrary, async (model, steps) => {
    jest.clearAllTimers();
    jest.setSystemTime(START_TIME_MS);
    setTimeZone("UTC");
    const simulation = await startSimulation(model);
    for (const [index, step] of steps.entries()) {
      await performStep(simulation, step);
      try {
        await checkInvariant(simulation, step);
      } catch (cause) {
        throw new Error(`The invariant fails after steps[${index}], ${JSON.stringify(step)}`, {
          cause,
        });
      } finally {
        consumeErrorLogs();
      }
    }
  });

  await fc.assert(property, { seed, numRuns: RUN_COUNT, endOnFailure: true, unbiased: true });
}
