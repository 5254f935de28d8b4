import fc from "fast-check";

import { createRulesBackend } from "@/tests/support/rulesBackend";
import { createTestServer } from "@/tests/support/testServer";

import { createStepsArbitrary, runSimulation } from "./runSimulation";

// A longer search: SIMULATION_SEEDS=1,2,3 SIMULATION_RUN_COUNT=40 npm run test:integration -- tests/simulation
const SEEDS = (process.env.SIMULATION_SEEDS ?? "1,2").split(",").map(Number);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 2);
const MAX_STEP_COUNT = 200;
/** The in-memory server is about this many times faster, so it gets as many more runs. */
const MEMORY_RUN_FACTOR = 5;
const TIMEOUT_MS = RUN_COUNT * 90_000;

test.each(SEEDS)(
  "the invariants hold against the security rules on the emulator, with seed %i",
  (seed) =>
    fc.assert(
      fc.asyncProperty(createStepsArbitrary(MAX_STEP_COUNT), async (steps) => {
        const backend = await createRulesBackend();
        await runSimulation(backend, steps).finally(backend.close);
      }),
      // Shrinking would take minutes here. The same seed shrinks quickly on the in-memory server.
      { seed, numRuns: RUN_COUNT, endOnFailure: true },
    ),
  TIMEOUT_MS,
);

test.each(SEEDS)(
  "the invariants hold against the in-memory server, with seed %i",
  (seed) =>
    fc.assert(
      fc.asyncProperty(createStepsArbitrary(MAX_STEP_COUNT), async (steps) => {
        await runSimulation(createTestServer({ hasManualTriggers: true }), steps);
      }),
      {
        seed,
        numRuns: RUN_COUNT * MEMORY_RUN_FACTOR,
        interruptAfterTimeLimit: TIMEOUT_MS / 2,
        markInterruptAsFailure: true,
      },
    ),
  TIMEOUT_MS,
);
