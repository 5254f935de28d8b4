import type { UserProfile } from "@/src/domain/company";

import { splitIntoBatches } from "./documents";
import type { StoredRecords } from "./plan";
import type { AccountService, ImportDependencies } from "./types";

/** `getUsers` takes 100 identifiers, and each user needs two. */
const LOOKUP_BATCH_SIZE = 50;

export interface AccountPlan {
  /** Their email belongs to an account that this company did not issue. */
  foreignUsers: UserProfile[];
  usersWithoutAccount: UserProfile[];
  /** Their own account has another email by now, so a link for the listed one would not reach it. */
  usersWithChangedEmail: UserProfile[];
}

/** An account is this company's only if it has the uid from `getUserId`. Emails and claims prove nothing. */
export const planAccounts = async (auth: AccountService, users: UserProfile[]): Promise<AccountPlan> => {
  const plan: AccountPlan = { foreignUsers: [], usersWithoutAccount: [], usersWithChangedEmail: [] };
  const activeUsers = users.filter((user) => user.active);
  for (const batch of splitIntoBatches(activeUsers, LOOKUP_BATCH_SIZE)) {
    const { users: accounts } = await auth.getUsers(
      batch.flatMap(({ id, email }) => [{ uid: id }, { email }]),
    );
    for (const user of batch) {
      const ownAccount = accounts.find((account) => account.uid === user.id);
      const emailAccount = accounts.find((account) => account.email?.toLowerCase() === user.email);
      if (!ownAccount) (emailAccount ? plan.foreignUsers : plan.usersWithoutAccount).push(user);
      else if (emailAccount?.uid !== user.id) plan.usersWithChangedEmail.push(user);
    }
  }
  return plan;
};

/**
 * Creates the missing accounts and reports a password link for each new user. It runs before the user documents
 * are written, so a repeat of an interrupted run reports a link for every user who still has no document.
 */
export const issueAccounts = async (
  { auth, reportProgress, reportPasswordLink }: ImportDependencies,
  users: UserProfile[],
  { usersWithoutAccount, usersWithChangedEmail }: AccountPlan,
  storedUsers: StoredRecords,
): Promise<void> => {
  const missingAccountIds = new Set(usersWithoutAccount.map((user) => user.id));
  const newUsers = users.filter(
    (user) =>
      user.active &&
      !usersWithChangedEmail.includes(user) &&
      (missingAccountIds.has(user.id) || !storedUsers.has(user.id)),
  );
  for (const [index, { id, email, name }] of newUsers.entries()) {
    if (missingAccountIds.has(id)) await auth.createUser({ uid: id, email, displayName: name });
    reportPasswordLink(email, await auth.generatePasswordResetLink(email));
    reportProgress("accounts", index + 1, newUsers.length);
  }
};
