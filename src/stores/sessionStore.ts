import { createStore, type StoreApi } from "zustand/vanilla";

import type { Account } from "@/src/sync/account";

export type SessionState =
  | { status: "restoring" }
  | { status: "signedOut" }
  | { status: "signedIn"; account: Account; email: string }
  /** The stored session or its database could not be opened. Nothing was deleted. */
  | { status: "failed"; error: unknown };

export type SessionStore = StoreApi<SessionState>;

export const createSessionStore = (): SessionStore =>
  createStore<SessionState>(() => ({ status: "restoring" }));
