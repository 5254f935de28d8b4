import { createStore, type StoreApi } from "zustand/vanilla";

import type { Reason } from "@/src/domain/reason";

export interface SyncState {
  /** What the system reports. It can be stale, and says nothing about the server. */
  isOnline: boolean;
  /** False from a request that got no answer until the next one that does. */
  isServerReachable: boolean;
  /** While set, nothing is sent and no attempts are used. */
  authProblem: "sessionExpired" | "accountDisabled" | null;
  /** True once jobs, employees and the other reference data have been downloaded for this account. */
  hasReferenceData: boolean;
  isPulling: boolean;
  /** When the last complete pull started, by the device's clock. */
  lastPullAt: number | null;
  pullError: Reason | null;
  /** The fraction of the running pull's reference phase that has completed. */
  progress: number;
  sendingEntryIds: number[];
}

export type SyncStore = StoreApi<SyncState>;

export const createSyncStore = (stored: Pick<SyncState, "hasReferenceData" | "lastPullAt">): SyncStore =>
  createStore<SyncState>(() => ({
    isOnline: true,
    isServerReachable: true,
    authProblem: null,
    isPulling: false,
    pullError: null,
    progress: 0,
    sendingEntryIds: [],
    ...stored,
  }));
