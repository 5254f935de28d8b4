import { not } from "drizzle-orm";

import { isIn, replaceRows } from "@/src/database/bulk";
import { findProfile, type Profile } from "@/src/database/profile";
import { downloadedDates, profiles, pullCursors } from "@/src/database/schema/account";
import { companySchema, type UserProfile, userSchema } from "@/src/domain/company";
import { getCompanyPath, getDocumentPath } from "@/src/domain/documents";
import { ServerError, type ServerGateway } from "@/src/types/server";

import type { AccountContext, AccountIdentity } from "../context";
import { requeueEntriesByError } from "../outboxSchedule";
import type { PullSource } from "../types";
import { recordAccessChange } from "./accessChange";

/** Refusals that a change of the user's name, roles, jobs or sites can lift. */
const ACCESS_REASON_CODES = [
  "denied",
  "noJobAccess",
  "noSiteAccess",
  "inspectionRefused",
  "photoRefused",
  "tagRoleRequired",
  "tagMoveNeedsSupervisor",
  "tagReleaseNeedsSupervisor",
];

/**
 * Only the user's own document proves a deactivation, and it is all that a deactivated user can read. A denied
 * request proves nothing, because a faulty deployment of the rules also causes it.
 */
export const fetchProfile = async (
  server: ServerGateway,
  { companyId, userId }: AccountIdentity,
): Promise<Profile> => {
  const [userResult, companyResult] = await Promise.allSettled([
    server.getDocument(getDocumentPath(companyId, "users", userId)),
    server.getDocument(getCompanyPath(companyId)),
  ]);
  if (userResult.status === "rejected") throw userResult.reason;
  const user = userResult.value && userSchema.parse(userResult.value.data);
  if (!user?.active) {
    throw new ServerError("accountDisabled", `User "${userId}" has no access to "${companyId}"`);
  }
  if (companyResult.status === "rejected") throw companyResult.reason;
  return { user, company: companySchema.parse(companyResult.value?.data) };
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
