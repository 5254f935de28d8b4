import fc from "fast-check";

import type { UserProfile } from "@/src/domain/company";
import { ReasonError } from "@/src/domain/reason";
import { listUnsentItems, retryUnsentItem } from "@/src/services/unsentItems";
import { ServerError } from "@/src/types/server";
import { ProcessKilledError } from "@/tests/support/testDisk";

import { checkAgreement, checkSheetTransitions, checkSubmissions, checkTagFailures } from "./invariants";
import { SCAFFOLD_OPERATIONS } from "./scaffoldOperations";
import {
  type Actor,
  type Choose,
  createSimulation,
  type Simulation,
  type SimulationBackend,
} from "./simulation";
import { listTriggerPaths, SYSTEM_OPERATIONS } from "./systemOperations";
import { TIMESHEET_OPERATIONS } from "./timesheetOperations";

const OPERATIONS = { ...TIMESHEET_OPERATIONS, ...SCAFFOLD_OPERATIONS, ...SYSTEM_OPERATIONS };
type OperationName = keyof typeof OPERATIONS;

const DEFAULT_WEIGHT = 2;
const WEIGHTS: Partial<Record<OperationName, number>> = {
  sendAndPull: 14,
  deliverTriggers: 8,
  saveAndSubmitSheet: 6,
  injectWriteFault: 6,
  sendNow: 5,
  reviewSheet: 5,
  inspectTag: 4,
  resolveTagProblem: 4,
  switchAccount: 3,
  changeTag: 3,
  editLastSheet: 1,
  submitLastSheet: 1,
  signInSharedUser: 1,
  reuseCopy: 1,
  expireSession: 1,
  changeClock: 1,
  injectReadFault: 1,
  setMediaMode: 1,
};

/** The actors that perform each operation: 0 and 1 are field users, and 2 is an approver. */
const getActorIndexes = (name: OperationName): number[] => {
  if (name === "reviewSheet") return [2];
  if (name === "signInSharedUser") return [0, 1];
  return name in SYSTEM_OPERATIONS || name === "handleRefusedItem" ? [0, 1, 2] : [0, 1];
};

export interface Step {
  name: OperationName;
  actorIndex: number;
  choices: number[];
}

/** Independent steps rarely line up into these. The faults that earlier steps set up still apply to them. */
const SEQUENCES: Record<string, [name: OperationName, actorIndex: number][]> = {
  timesheetConflict: [
    ["signInSharedUser", 0],
    ["saveSheet", 0],
    ["sendNow", 0],
    ["signInSharedUser", 1],
    ["editLastSheet", 1],
    ["submitLastSheet", 0],
    ["sendNow", 1],
  ],
  resubmission: [
    ["saveAndSubmitSheet", 0],
    ["sendNow", 0],
    ["deliverTriggers", 0],
    ["pullAll", 2],
    ["reviewSheet", 2],
    ["sendNow", 2],
    ["pullAll", 0],
    ["resubmitSheet", 0],
  ],
  competingReviews: [
    ["pullAll", 2],
    ["reviewSheet", 2],
    ["switchAccount", 2],
    ["reviewSheet", 2],
    ["sendNow", 2],
  ],
  tagConflict: [
    ["changeTag", 0],
    ["changeTag", 1],
    ["sendNow", 0],
    ["sendNow", 1],
    ["resolveTagProblem", 1],
  ],
  duplicateTag: [
    ["createNewTag", 0],
    ["createNewTag", 1],
    ["inspectTag", 1],
    ["sendNow", 0],
    ["sendNow", 1],
    ["resolveTagProblem", 1],
  ],
};

const choicesArbitrary = fc.array(fc.nat(839), { minLength: 5, maxLength: 5 });

const stepGroupArbitrary = fc.oneof(
  ...(Object.keys(OPERATIONS) as OperationName[]).map((name) => ({
    weight: WEIGHTS[name] ?? DEFAULT_WEIGHT,
    arbitrary: fc
      .tuple(fc.constantFrom(...getActorIndexes(name)), choicesArbitrary)
      .map(([actorIndex, choices]): Step[] => [{ name, actorIndex, choices }]),
  })),
  // A sequence's steps share their choices, so that two devices choose the same tag number.
  ...Object.values(SEQUENCES).map((sequence) => ({
    weight: DEFAULT_WEIGHT,
    arbitrary: choicesArbitrary.map((choices) =>
      sequence.map(([name, actorIndex]): Step => ({ name, actorIndex, choices })),
    ),
  })),
);

export const createStepsArbitrary = (stepCount: number): fc.Arbitrary<Step[]> =>
  fc
    .noBias(fc.array(fc.noShrink(stepGroupArbitrary), { maxLength: stepCount, size: "max" }))
    .map((groups) => groups.flat().slice(0, stepCount));

const isExpectedError = (error: unknown): boolean =>
  error instanceof Error &&
  (error instanceof ReasonError ||
    error instanceof ServerError ||
    error instanceof ProcessKilledError ||
    isExpectedError(error.cause));

const runStep = async (simulation: Simulation, { name, actorIndex, choices }: Step): Promise<void> => {
  const actor = simulation.actors[actorIndex];
  // Until reference data is in, the app shows only the download's progress.
  if (!(name in SYSTEM_OPERATIONS) && !actor.account.sync.store.getState().hasReferenceData) return;
  let choiceIndex = 0;
  const choose: Choose = (items) => items[choices[choiceIndex++ % choices.length] % items.length];
  const processId = actor.device.disk.getProcessId();
  try {
    await OPERATIONS[name](simulation, actor, choose);
  } catch (error) {
    if (!isExpectedError(error)) throw error;
  }
  if (actor.device.disk.getProcessId() !== processId) actor.account = await actor.device.relaunch();
  await checkSheetTransitions(simulation);
};

const forEachAccount = async (
  simulation: Simulation,
  visitActor: (actor: Actor) => Promise<void>,
): Promise<void> => {
  for (const actor of simulation.actors) {
    for (const user of actor.users) {
      actor.account = await actor.device.signIn(user);
      await visitActor(actor);
    }
  }
};

/** Lost jobs, sites and roles stay lost. Deactivated users return, because only they can check their device. */
const stopFaults = async (simulation: Simulation): Promise<void> => {
  simulation.backend.mediaStore.setMode("normal");
  for (const user of await simulation.listData<UserProfile>("users")) {
    await simulation.putDocument("users", { ...user, active: true });
  }
  for (const { device } of simulation.actors) {
    device.disk.killProcess();
    device.network.setIsOnline(true);
    device.faults.nextWrites.length = 0;
    device.faults.nextReads.length = 0;
    await device.faults.commitDelayedRequests();
    await checkSheetTransitions(simulation);
  }
};

const sendRemainingWork = async (simulation: Simulation): Promise<void> => {
  await forEachAccount(simulation, async ({ account }) => {
    await account.sync.sendNow();
    // Ten refusals by the media store leave a photo failed until the user retries it.
    for (const item of await listUnsentItems(account)) {
      if (item.entity === "photo") await retryUnsentItem(account, item);
    }
    await checkSheetTransitions(simulation);
  });
  for (const path of await listTriggerPaths(simulation)) await simulation.backend.handleWrite(path);
  await checkSheetTransitions(simulation);
};

/** Runs `steps`, stops the faults, lets every account finish, and checks the invariants. */
export const runSimulation = async (backend: SimulationBackend, steps: Step[]): Promise<Simulation> => {
  const simulation = await createSimulation(backend);
  for (const step of steps) await runStep(simulation, step);
  await stopFaults(simulation);
  await sendRemainingWork(simulation);

  await checkTagFailures(simulation);
  await forEachAccount(simulation, async (actor) => {
    await checkSubmissions(simulation, actor);
    await checkAgreement(simulation, actor);
    expect(actor.device.logger.errors.filter(({ cause }) => !isExpectedError(cause))).toEqual([]);
  });
  for (const { device } of simulation.actors) device.disk.files.forEach((database) => database.close());
  return simulation;
};
