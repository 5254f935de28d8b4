import {
  type Auth,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from "firebase/auth";

import { type AuthIdentity, type AuthService, ServerError } from "@/src/types/server";

import { callFirebase } from "./errors";

const readIdentity = async (user: User): Promise<AuthIdentity> => {
  const { claims } = await user.getIdTokenResult();
  return {
    userId: user.uid,
    companyId: typeof claims.companyId === "string" ? claims.companyId : null,
    issuedAt: Number(claims.iat) * 1000,
  };
};

export const createAuthService = (auth: Auth): AuthService => ({
  signIn: (email, password) =>
    callFirebase(async () => readIdentity((await signInWithEmailAndPassword(auth, email, password)).user)),

  signOut: () => callFirebase(() => signOut(auth)),

  // An unknown address resolves too, so that the form does not reveal which accounts exist.
  sendPasswordReset: (email) =>
    callFirebase(() => sendPasswordResetEmail(auth, email)).catch((error: unknown) => {
      if (!(error instanceof ServerError && error.kind === "invalidCredentials")) throw error;
    }),

  // Only sync waits for this. On a stalled connection Auth takes a minute to start.
  getIdentity: () =>
    callFirebase(async () => {
      await auth.authStateReady();
      if (!auth.currentUser) throw new ServerError("sessionExpired", "Firebase Auth has no current user");
      return readIdentity(auth.currentUser);
    }),
});
