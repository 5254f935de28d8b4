import { not } from "drizzle-orm";

import { isIn, replaceRows } from "@/src/database/bulk";
import { findProfile, type Profile } from "@/src/database/profile";
import { downloadedDates, profiles, pullCursors } from "@/src/database/schema/account";
import { companySchema, type UserProfile, userSchema } from "@/src/domain/company";
import { getCompanyPath, getDocumentPath } from "@/src/domain/documents";
import { ServerError, type ServerGateway } from "@/src/types/server";

import type { AccountContext, AccountIdentity } from "../context";
import { isServerError } from "../errors";
import { requeueEntriesByError } from "../outboxSchedule";
import type { PullSource } from "../types";
import { recordAccessChange } from "./accessChange";

/** Refusals that a change of the user's name, roles, jobs or sites can lift. */
const ACCESS_REASON_CODES = ["denied", "noJobAccess", "noSiteAccess"];

/** The rules refuse a deactivated user at once, while their token stays valid for up to an hour. */
export const fetchProfile = async (
  server: ServerGateway,
  { companyId, userId }: AccountIdentity,
): Promise<Profile> => {
  const disabledError = new ServerError(
    "accountDisabled",
    `User "${userId}" has no access to "${companyId}"`,
  );
  const [user, company] = await Promise.all([
    server.getDocument(getDocumentPath(companyId, "users", userId)),
    server.getDocument(getCompanyPath(companyId)),
  ]).catch((error: unknown) => {
    throw isServerError(error, ["denied"]) ? disabledError : error;
  });
  if (!user || !company) throw disabledError;
  return { user: userSchema.parse(user.data), company: companySchema.parse(company.data) };
};

const storeProfile = (context: AccountContext, sources: PullSource[], profile: Profile): Promise<void> =>
  context.database.write(async (db) => {
    const stored = await findProfile(db);
    if (JSON.stringify(stored) === JSON.stringify(profile)) return;
    const { user } = profile;
    await replaceRows(db, profiles, [{ userId: context.userId, ...profile }]);
    if (!stored) return;

    await recordAccessChange(db, stored.user, user);
    for (const source of sources) await source.removeInaccessible(db, user);
    const scopes = user.active ? sources.flatMap((source) => source.listScopes(user)) : [];
    const scopeKeys = scopes.map((scope) => scope.key);
    await db.delete(pullCursors).where(not(isIn(pullCursors.scopeKey, scopeKeys)));
    await db.delete(downloadedDates).where(not(isIn(downloadedDates.scopeKey, scopeKeys)));
    await requeueEntriesByError(db, ACCESS_REASON_CODES);
  });

export const pullProfile = async (context: AccountContext, sources: PullSource[]): Promise<UserProfile> => {
  const profile = await fetchProfile(context.dependencies.server, context);
  await storeProfile(context, sources, profile);
  return profile.user;
};

/** Removes what was downloaded for a disabled account. Its own sheets and unsent work stay. */
export const revokeProfile = async (context: AccountContext, sources: PullSource[]): Promise<void> => {
  const stored = await context.database.read(findProfile);
  if (!stored) return;
  await storeProfile(context, sources, {
    ...stored,
    user: { ...stored.user, jobIds: [], siteIds: [], active: false },
  });
};
