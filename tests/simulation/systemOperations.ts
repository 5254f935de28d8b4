import { DAY_MS, HOUR_MS } from "@/src/domain/dates";
import { type CollectionName, getDocumentPath } from "@/src/domain/documents";
import { listUnsentItems, retryUnsentItem } from "@/src/services/unsentItems";
import { COMPANY_ID } from "@/tests/support/builders";
import { FOREMAN } from "@/tests/support/fixtures";
import { sendDueEntries } from "@/tests/support/syncSetup";

import type { Operation, Simulation } from "./simulation";

const TRIGGER_COLLECTIONS: CollectionName[] = ["timesheets", "inspections", "notifications"];

export const listTriggerPaths = async ({ listData }: Simulation): Promise<string[]> => {
  const paths: string[] = [];
  for (const collection of TRIGGER_COLLECTIONS) {
    const records = await listData<{ id: string }>(collection);
    paths.push(...records.map(({ id }) => getDocumentPath(COMPANY_ID, collection, id)));
  }
  return paths;
};

/** Skips, repeats and reorders triggers, including those that have already run. */
const deliverTriggers: Operation = async (simulation, _actor, choose) => {
  const paths = await listTriggerPaths(simulation);
  const recentPaths = TRIGGER_COLLECTIONS.flatMap((name) =>
    paths.filter((path) => path.includes(name)).slice(-3),
  );
  for (const path of choose([recentPaths, [...recentPaths].reverse()])) {
    for (let count = choose([0, 1, 1, 2]); count > 0; count -= 1) await simulation.backend.handleWrite(path);
  }
};

const retryItem: Operation = async (_simulation, { account }, choose) => {
  const item = choose(await listUnsentItems(account));
  if (item) await retryUnsentItem(account, item);
};

const changeAccess: Operation = ({ putDocument }, { users }, choose) => {
  const user = choose(users);
  const change = choose([
    {},
    {},
    {},
    { jobIds: ["job-2"] },
    { siteIds: [] },
    { roles: ["foreman"] },
    { active: false },
  ]);
  return putDocument("users", { ...user, ...change });
};

export const SYSTEM_OPERATIONS = {
  sendDue: (_simulation, { account }) => sendDueEntries(account),
  sendNow: (_simulation, { account }) => account.sync.sendNow(),
  pullAll: (_simulation, { account }) => account.sync.pull(),
  // One of the two can fail first, and the operation must not end while the other still runs.
  sendAndPull: async (_simulation, { account }) => {
    const results = await Promise.allSettled([account.sync.sendNow(), account.sync.pull()]);
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  },
  retryItem,
  deliverTriggers,
  injectWriteFault: async (_simulation, { device }, choose) =>
    device.faults.nextWrites.push(choose(["dropRequest", "dropReply", "dropReply", "delayCommit"] as const)),
  injectReadFault: async (_simulation, { device }) => device.faults.nextReads.push("dropRequest"),
  commitLateRequests: (_simulation, { device }) => device.faults.commitDelayedRequests(),
  setConnectivity: async (_simulation, { device }, choose) =>
    device.network.setIsOnline(choose([true, true, false])),
  scheduleKill: async (_simulation, { device }, choose) =>
    device.disk.killAfterWrites(choose([0, 1, 2, 3, 5, 8, 13, 21])),
  changeClock: async (_simulation, { device }, choose) =>
    device.setClockOffset(choose([0, 3 * HOUR_MS, -3 * HOUR_MS, -DAY_MS, 30 * DAY_MS])),
  switchAccount: async (_simulation, actor, choose) => {
    actor.account = await actor.device.signIn(choose(actor.users));
  },
  signInSharedUser: async (_simulation, actor) => {
    actor.account = await actor.device.signIn(FOREMAN);
  },
  expireSession: async ({ backend }, { account }) => backend.expireSession(account.userId),
  changeAccess,
  setMediaMode: async ({ backend }, _actor, choose) =>
    backend.mediaStore.setMode(choose(["normal", "refusing"] as const)),
} satisfies Record<string, Operation>;
