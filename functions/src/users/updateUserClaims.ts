import { isDeepStrictEqual } from "node:util";

import { type Auth, FirebaseAuthError, type UserRecord } from "firebase-admin/auth";

import { type Role, userSchema } from "@/src/domain/company";
import { getDocumentPath } from "@/src/domain/documents";

import { readDocument } from "../readDocuments";
import type { DocumentReader, HandlerContext } from "../types";

type ClaimsContext = HandlerContext & { auth: Auth };

interface Access {
  roles: Role[];
  active: boolean;
}

const readAccess = async (reader: DocumentReader, companyId: string, userId: string): Promise<Access> => {
  const user = await readDocument(reader, getDocumentPath(companyId, "users", userId), userSchema);
  return user?.active ? { roles: user.roles, active: true } : { roles: [], active: false };
};

const findAccount = async (auth: Auth, userId: string): Promise<UserRecord | null> => {
  try {
    return await auth.getUser(userId);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === "auth/user-not-found") return null;
    throw error;
  }
};

const applyAccess = async (
  { auth, logger }: ClaimsContext,
  companyId: string,
  userId: string,
  { roles, active }: Access,
): Promise<void> => {
  const account = await findAccount(auth, userId);
  const claimedCompanyId: unknown = account?.customClaims?.companyId;
  // A retry cannot fix either case, so they are reported and not thrown.
  if (!account || (claimedCompanyId !== undefined && claimedCompanyId !== companyId)) {
    const cause = account ? `its companyId claim is "${String(claimedCompanyId)}"` : "it does not exist";
    logger.reportError(`Account "${userId}" was not updated for companyId "${companyId}"`, new Error(cause));
    return;
  }

  const claims = { ...account.customClaims, companyId, roles };
  if (!isDeepStrictEqual(claims, account.customClaims)) await auth.setCustomUserClaims(userId, claims);
  if (account.disabled === active) await auth.updateUser(userId, { disabled: !active });
  if (!active) await auth.revokeRefreshTokens(userId);
};

/** Makes the Authentication account match the user's document. A missing document counts as inactive. */
export const updateUserClaims = async (
  context: ClaimsContext,
  companyId: string,
  userId: string,
): Promise<void> => {
  // Authentication has no transactions, so a slow delivery could overwrite a newer one. Reading the document
  // again after each write makes the last writer apply the current state.
  let appliedAccess: Access | null = null;
  let access = await readAccess(context.store, companyId, userId);
  while (!isDeepStrictEqual(access, appliedAccess)) {
    await applyAccess(context, companyId, userId, access);
    appliedAccess = access;
    access = await readAccess(context.store, companyId, userId);
  }
};
