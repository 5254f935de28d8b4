import type { Account, AccountService } from "@/admin/server/types";

export const createFakeAccountService = (
  accounts: Account[] = [],
): AccountService & { accounts: Account[] } => ({
  accounts,
  getUsers: async (identifiers) => ({
    users: accounts.filter((account) =>
      identifiers.some((identifier) =>
        "uid" in identifier ? identifier.uid === account.uid : identifier.email === account.email,
      ),
    ),
  }),
  createUser: async ({ uid, email }) => {
    if (accounts.some((account) => account.uid === uid || account.email === email)) {
      throw new Error(`An account with uid "${uid}" or email "${email}" exists`);
    }
    accounts.push({ uid, email });
  },
  generatePasswordResetLink: async (email) => `https://example.com/reset?email=${email}`,
});
