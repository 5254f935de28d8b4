import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { Account } from "@/src/sync/account";

import { useAccount } from "./useAccount";

/** The command's commit refetches the affected queries, so callers invalidate nothing. */
export const useCommand = <Result, Input = void>(
  service: (account: Account, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> => {
  const account = useAccount();
  return useMutation({ mutationFn: (input: Input) => service(account, input) });
};
