import { FirebaseError } from "firebase/app";

import { ServerError, type ServerErrorKind } from "@/src/types/server";

/**
 * Codes that prove a refusal. Any other code leaves the outcome unknown. That includes `unauthenticated`,
 * which a failed token refresh also causes, and the codes with which a transaction loses a race.
 */
const KINDS_BY_CODE: Record<string, ServerErrorKind> = {
  "permission-denied": "denied",
  "invalid-argument": "invalid",
  "deadline-exceeded": "timeout",
  "functions/permission-denied": "denied",
  "functions/invalid-argument": "invalid",
  "functions/deadline-exceeded": "timeout",
  "auth/invalid-credential": "invalidCredentials",
  "auth/invalid-email": "invalidCredentials",
  "auth/missing-password": "invalidCredentials",
  "auth/user-not-found": "invalidCredentials",
  "auth/wrong-password": "invalidCredentials",
  "auth/too-many-requests": "rateLimited",
  "auth/user-disabled": "accountDisabled",
  "auth/user-token-expired": "sessionExpired",
  "auth/invalid-user-token": "sessionExpired",
  "auth/invalid-refresh-token": "sessionExpired",
};

const convertError = (error: unknown): ServerError => {
  if (error instanceof ServerError) return error;
  const code = error instanceof FirebaseError ? error.code : "unknown";
  return new ServerError(
    KINDS_BY_CODE[code] ?? "unreachable",
    `Firebase request failed with code "${code}"`,
    {
      cause: error,
    },
  );
};

export const callFirebase = async <Result>(request: () => Promise<Result>): Promise<Result> => {
  try {
    return await request();
  } catch (error) {
    throw convertError(error);
  }
};
