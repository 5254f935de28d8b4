import { CancelledError, type Query, QueryClient } from "@tanstack/react-query";

import type { Account } from "@/src/sync/account";
import type { Unsubscribe } from "@/src/types/common";

/** What is known about one service function that screens query. */
interface ServiceRecord {
  id: number;
  /** Every identifier in the statements that it has run, which includes every table that it reads. */
  identifiers: Set<string>;
}

const recordsByService = new Map<object, ServiceRecord>();

export const getServiceRecord = (service: object): ServiceRecord => {
  const record = recordsByService.get(service) ?? {
    id: recordsByService.size,
    identifiers: new Set<string>(),
  };
  recordsByService.set(service, record);
  return record;
};

/**
 * Returns `account` with a database that adds the identifiers of each read to `record`. A read that is still
 * queued when `signal` aborts is skipped, so a burst of commits does not delay the next write.
 */
export const trackReads = (account: Account, record: ServiceRecord, signal: AbortSignal): Account => ({
  ...account,
  database: {
    ...account.database,
    read: (work) =>
      account.database.read(
        (db) => (signal.aborted ? Promise.reject(new CancelledError()) : work(db)),
        (statement) => statement.match(/\w+/g)?.forEach((identifier) => record.identifiers.add(identifier)),
      ),
  },
});

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    // The default network mode would pause local reads and writes while the device is offline.
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });

/** The only place that invalidates queries: each commit refetches the queries that read its tables. */
export const invalidateOnCommit = (account: Account, queryClient: QueryClient): Unsubscribe =>
  account.database.onCommit((tableNames) => {
    const staleIds = [...recordsByService.values()]
      .filter((record) => [...tableNames].some((tableName) => record.identifiers.has(tableName)))
      .map((record) => record.id);
    const filters = { predicate: ({ queryKey }: Query) => staleIds.some((id) => id === queryKey[0]) };
    // Invalidation alone would let a query's first fetch finish with rows from before the commit.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });
