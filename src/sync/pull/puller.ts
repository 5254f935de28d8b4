import { z } from "zod";

import type { Sql } from "@/src/database/database";
import { readLocalValue, writeLocalValue } from "@/src/database/localValues";
import { findProfile } from "@/src/database/profile";
import { pullCursors } from "@/src/database/schema/account";
import type { UserProfile } from "@/src/domain/company";
import type { SyncState, SyncStore } from "@/src/stores/syncStore";
import { createCoalescingRunner, runConcurrently } from "@/src/utils/concurrency";

import type { AccountContext } from "../context";
import { convertToReason, isServerError } from "../errors";
import type { ServerClock } from "../serverClock";
import type { PullSource } from "../types";
import { pullProfile, revokeProfile } from "./pullProfile";
import { pullScope } from "./pullScope";

export const SCOPE_CONCURRENCY = 6;
const HAS_REFERENCE_DATA_KEY = "hasReferenceData";
const LAST_PULL_AT_KEY = "lastPullAt";

/** Both methods report a failure in the sync state instead of rejecting. */
export interface Puller {
  pullAll(): Promise<void>;
  /** Pulls only `sources`, and does not count as a complete pull. */
  pullSources(sources: PullSource[]): Promise<void>;
}

export const readPullState = async (
  db: Sql,
): Promise<Pick<SyncState, "hasReferenceData" | "lastPullAt">> => ({
  hasReferenceData: (await readLocalValue(db, HAS_REFERENCE_DATA_KEY, z.boolean())) ?? false,
  lastPullAt: await readLocalValue(db, LAST_PULL_AT_KEY, z.number()),
});

export const createPuller = (
  context: AccountContext,
  store: SyncStore,
  serverClock: ServerClock,
  allSources: PullSource[],
): Puller => {
  const { database, dependencies } = context;
  const requestedSources = new Set<PullSource>();
  let isCompletePullRequested = false;
  let hasCompletedPull = false;

  const pullScopes = async (
    user: UserProfile,
    sources: PullSource[],
    onProgress?: (progress: number) => void,
  ): Promise<void> => {
    const cursors = await database.read((db) => db.select().from(pullCursors));
    const cursorsByKey = new Map(cursors.map((cursor) => [cursor.scopeKey, cursor]));
    const scopePulls = sources.flatMap((source) =>
      source.listScopes(user).map((scope) => ({ source, scope, storedCursor: cursorsByKey.get(scope.key) })),
    );
    let completedCount = 0;
    await runConcurrently(scopePulls, SCOPE_CONCURRENCY, async (scopePull) => {
      await pullScope(context, serverClock, scopePull);
      completedCount += 1;
      onProgress?.(completedCount / scopePulls.length);
    });
  };

  const runCompletePull = async (): Promise<void> => {
    const startedAt = dependencies.clock.getTime();
    const user = await pullProfile(context, allSources);
    store.setState({ authProblem: null });

    const referenceSources = allSources.filter((source) => source.phase === "reference");
    await pullScopes(user, referenceSources, (progress) => store.setState({ progress }));
    if (!store.getState().hasReferenceData) {
      await database.write((db) => writeLocalValue(db, HAS_REFERENCE_DATA_KEY, true));
      store.setState({ hasReferenceData: true });
    }

    const recordSources = allSources.filter((source) => source.phase === "records");
    await pullScopes(user, recordSources);
    await database.write((db) => writeLocalValue(db, LAST_PULL_AT_KEY, startedAt));
    store.setState({ lastPullAt: startedAt, pullError: null });

    if (hasCompletedPull) return;
    hasCompletedPull = true;
    for (const source of allSources) await source.prune?.(context, serverClock.getLowerBound());
  };

  const runPartialPull = async (sources: PullSource[]): Promise<void> => {
    const profile = await database.read(findProfile);
    // Before a complete pull in this process, the server's time is not known.
    if (profile && hasCompletedPull) await pullScopes(profile.user, sources);
    else await runCompletePull();
  };

  const runRequestedPull = createCoalescingRunner(async () => {
    const isComplete = isCompletePullRequested;
    const sources = [...requestedSources];
    isCompletePullRequested = false;
    requestedSources.clear();
    store.setState({ isPulling: true, progress: 0 });
    try {
      await (isComplete ? runCompletePull() : runPartialPull(sources));
    } catch (error) {
      store.setState({ pullError: convertToReason(error, dependencies.logger) });
      if (isServerError(error, ["accountDisabled"])) store.setState({ authProblem: "accountDisabled" });
      if (store.getState().authProblem === "accountDisabled") await revokeProfile(context, allSources);
    } finally {
      store.setState({ isPulling: false });
    }
  });

  return {
    pullAll: () => {
      isCompletePullRequested = true;
      return runRequestedPull();
    },
    pullSources: (sources) => {
      sources.forEach((source) => requestedSources.add(source));
      return runRequestedPull();
    },
  };
};
