import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Account } from "@/src/sync/account";

import { getServiceRecord, trackReads } from "./queryCache";
import { useAccount } from "./useAccount";
import { useIsScreenCovered } from "./useIsScreenCovered";

/** A module-level function that only reads. Its arguments are JSON, and it never resolves with undefined. */
type QueryService<Arguments extends unknown[], Result> = (
  account: Account,
  ...serviceArguments: Arguments
) => Promise<Result>;

interface LocalQueryOptions {
  enabled?: boolean;
  /** Shows the last result while the result for new arguments loads. */
  keepPreviousData?: boolean;
}

export const useLocalQueryWith = <Arguments extends unknown[], Result>(
  options: LocalQueryOptions,
  service: QueryService<Arguments, Result>,
  ...serviceArguments: Arguments
): UseQueryResult<Result> => {
  const account = useAccount();
  const isCovered = useIsScreenCovered();
  const record = getServiceRecord(service);
  return useQuery<Result>({
    queryKey: [record.id, ...serviceArguments],
    queryFn: ({ signal }) => service(trackReads(account, record, signal), ...serviceArguments),
    enabled: options.enabled !== false && !isCovered,
    placeholderData: options.keepPreviousData ? keepPreviousData : undefined,
  });
};

/** Runs `service`, and again after each commit to a table that it has read. A covered screen waits until it shows. */
export const useLocalQuery = <Arguments extends unknown[], Result>(
  service: QueryService<Arguments, Result>,
  ...serviceArguments: Arguments
): UseQueryResult<Result> => useLocalQueryWith({}, service, ...serviceArguments);
