import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import type { SyncState } from "@/src/stores/syncStore";
import type { Account } from "@/src/sync/account";

import { createQueryClient, invalidateOnCommit } from "./queryCache";

const AccountContext = createContext<Account | null>(null);

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

/** Give it the user id as its `key`, so that no screen or cached query outlives its account. */
export const AccountProvider = ({ account, children }: AccountProviderProps): ReactElement => {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => invalidateOnCommit(account, queryClient), [account, queryClient]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
};

export const useAccount = (): Account => {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount was called outside AccountProvider");
  return account;
};

export const useSyncState = <Selection,>(selector: (state: SyncState) => Selection): Selection =>
  useStore(useAccount().sync.store, selector);
