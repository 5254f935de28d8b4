import type { Caller } from "@/functions/src/types";
import { userSchema } from "@/src/domain/company";
import type { Clock } from "@/src/types/common";
import { type AuthIdentity, type AuthService, ServerError } from "@/src/types/server";
import type { KeyValueStore } from "@/src/types/storage";

import { COMPANY_ID } from "./builders";
import { TEST_PASSWORD } from "./fixtures";

const AUTH_USER_KEY = "authUserId";

/** Every user document is an account with `TEST_PASSWORD`. */
export const createFakeAuthServer = (clock: Clock, findUserData: (email: string) => Promise<unknown>) => {
  const expiredUserIds = new Set<string>();
  const passwordResetEmails: string[] = [];
  const createIdentity = (userId: string): AuthIdentity => ({
    userId,
    companyId: COMPANY_ID,
    issuedAt: clock.getTime(),
  });

  /** Like Firebase, a client keeps its user in `secureStore`. */
  const connectClient = (secureStore: KeyValueStore, getIsOnline: () => boolean) => {
    let userId: string | null = null;
    const assertIsOnline = (): void => {
      if (!getIsOnline()) throw new ServerError("unreachable", "The device is offline");
    };

    const auth: AuthService = {
      signIn: async (email, password) => {
        assertIsOnline();
        const user = userSchema.safeParse(await findUserData(email.toLowerCase())).data;
        if (!user || password !== TEST_PASSWORD)
          throw new ServerError("invalidCredentials", `Refused "${email}"`);
        if (!user.active) throw new ServerError("accountDisabled", `User "${user.id}" is disabled`);
        expiredUserIds.delete(user.id);
        userId = user.id;
        await secureStore.setItem(AUTH_USER_KEY, user.id);
        return createIdentity(user.id);
      },
      signOut: async () => {
        userId = null;
        await secureStore.removeItem(AUTH_USER_KEY);
      },
      sendPasswordReset: async (email) => {
        assertIsOnline();
        passwordResetEmails.push(email);
      },
      getIdentity: async () => {
        userId = await secureStore.getItem(AUTH_USER_KEY);
        assertIsOnline();
        if (userId === null || expiredUserIds.has(userId))
          throw new ServerError("sessionExpired", "No valid token");
        return createIdentity(userId);
      },
    };
    return { auth, getCaller: (): Caller => ({ userId: userId ?? "signed-out", companyId: COMPANY_ID }) };
  };

  return {
    connectClient,
    passwordResetEmails,
    /** Makes the user's token refreshes fail until they sign in again, as a changed password does. */
    expireSession: (userId: string): void => void expiredUserIds.add(userId),
  };
};
