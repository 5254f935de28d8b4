import type { Database } from "@/src/database/database";
import { ReasonError } from "@/src/domain/reason";
import type { SessionStore } from "@/src/stores/sessionStore";
import { type Account, createAccount, openAccountDatabase } from "@/src/sync/account";
import { isServerError } from "@/src/sync/errors";
import { fetchProfile } from "@/src/sync/pull/pullProfile";
import { startScheduler } from "@/src/sync/scheduler";
import type { Unsubscribe } from "@/src/types/common";
import type { ServiceDependencies } from "@/src/types/dependencies";
import { createCoalescingRunner } from "@/src/utils/concurrency";
import { withTimeout } from "@/src/utils/withTimeout";

import { removePushToken } from "./pushTokens";
import { downloadNewSiteMaps } from "./siteMaps";
import {
  deleteStoredSession,
  readStoredSession,
  type StoredSession,
  writeStoredSession,
} from "./storedSession";

const OPTIONAL_STEP_TIMEOUT_MS = 4_000;

export interface SessionService {
  /** Opens the stored session without any request. Does nothing once the session is open. */
  restore(): Promise<void>;
  /** Also renews an expired session. Rejects with a `ServerError` or `ReasonError` and stores nothing. */
  signIn(email: string, password: string): Promise<void>;
  /** Keeps the account's unsent work for its next sign-in. */
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  /** Stops all timers and requests. */
  stop(): void;
}

const startAccount = (account: Account): Unsubscribe => {
  const stopScheduler = startScheduler(account);
  const unsubscribe = account.sync.store.subscribe((state, previous) => {
    if (state.lastPullAt === previous.lastPullAt) return;
    downloadNewSiteMaps(account).catch((error: unknown) =>
      account.dependencies.logger.reportError("Could not download the site maps", error),
    );
  });
  return () => {
    stopScheduler();
    unsubscribe();
    account.disconnect();
  };
};

export const createSessionService = (
  dependencies: ServiceDependencies,
  store: SessionStore,
): SessionService => {
  const { auth, server, secureStore, backgroundScheduler, logger } = dependencies;
  // A database stays open after sign-out, so that a save which is still queued can finish.
  const databasesByUserId = new Map<string, Database>();
  let stopAccount: Unsubscribe | undefined;

  /** For steps that must not block signing in or out. */
  const runOptionalStep = (description: string, step: Promise<void>): Promise<void> =>
    withTimeout(step, OPTIONAL_STEP_TIMEOUT_MS).catch((error: unknown) =>
      logger.reportError(`Could not ${description}`, error),
    );

  const openSession = async (session: StoredSession): Promise<void> => {
    const database =
      databasesByUserId.get(session.userId) ?? (await openAccountDatabase(dependencies, session));
    databasesByUserId.set(session.userId, database);
    const account = await createAccount(dependencies, session, database);
    stopAccount?.();
    stopAccount = startAccount(account);
    store.setState({ status: "signedIn", account, email: session.email }, true);
    void runOptionalStep("schedule the background task", backgroundScheduler.setIsScheduled(true));
  };

  const restore = createCoalescingRunner(async () => {
    if (store.getState().status === "signedIn") return;
    try {
      const session = await readStoredSession(secureStore);
      if (session) await openSession(session);
      else store.setState({ status: "signedOut" }, true);
    } catch (error) {
      logger.reportError("Could not open the stored session", error);
      store.setState({ status: "failed", error }, true);
    }
  });

  /** Firebase signs a disabled user out at launch with no cause, so a refused renewal is the first proof of it. */
  const recordDisabledAccount = (email: string): void => {
    const state = store.getState();
    if (state.status !== "signedIn" || state.email !== email) return;
    state.account.sync.store.setState({ authProblem: "accountDisabled" });
    // The pull fails, and then removes what the account may no longer read.
    void state.account.sync.pull();
  };

  const signIn = async (typedEmail: string, password: string): Promise<void> => {
    const email = typedEmail.trim();
    const { userId, companyId } = await withTimeout(auth.signIn(email, password)).catch((error: unknown) => {
      if (isServerError(error, ["accountDisabled"])) recordDisabledAccount(email);
      throw error;
    });
    try {
      if (companyId === null) throw new ReasonError({ code: "noCompany" });
      const session = { userId, companyId, email };
      await withTimeout(fetchProfile(server, session));
      await writeStoredSession(secureStore, session);
      await openSession(session);
    } catch (error) {
      await runOptionalStep("discard the refused sign-in", auth.signOut());
      throw error;
    }
  };

  const signOut = async (): Promise<void> => {
    const state = store.getState();
    if (state.status === "signedIn")
      await runOptionalStep("remove the push token", removePushToken(state.account));
    await deleteStoredSession(secureStore);
    stopAccount?.();
    await runOptionalStep("discard the tokens", auth.signOut());
    await runOptionalStep("cancel the background task", backgroundScheduler.setIsScheduled(false));
    store.setState({ status: "signedOut" }, true);
  };

  return {
    restore,
    signIn,
    signOut,
    sendPasswordReset: (email) => withTimeout(auth.sendPasswordReset(email.trim())),
    stop: () => stopAccount?.(),
  };
};
