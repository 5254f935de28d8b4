import { createPreferencesStore, type PreferencesStore } from "@/src/stores/preferencesStore";
import { createSessionStore, type SessionStore } from "@/src/stores/sessionStore";
import type { ServiceDependencies } from "@/src/types/dependencies";

import { createSessionService, type SessionService } from "./session";

/** The app's state outside React. The screens and the background task share one, and so one sender. */
export interface Runtime {
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  session: SessionService;
  runBackgroundSync(): Promise<void>;
}

export const createRuntime = (dependencies: ServiceDependencies): Runtime => {
  const sessionStore = createSessionStore();
  const session = createSessionService(dependencies, sessionStore);

  const runBackgroundSync = async (): Promise<void> => {
    await session.restore();
    const state = sessionStore.getState();
    if (state.status !== "signedIn") return;
    await state.account.sync.sendNow();
    await state.account.sync.pull();
  };

  return { sessionStore, preferencesStore: createPreferencesStore(dependencies), session, runBackgroundSync };
};
