import type { Company, UserProfile } from "@/src/domain/company";

import type { Sql } from "./database";
import { profiles } from "./schema/account";

export interface Profile {
  user: UserProfile;
  company: Company;
}

/** Returns null before the first pull. */
export const findProfile = async (db: Sql): Promise<Profile | null> =>
  (await db.select({ user: profiles.user, company: profiles.company }).from(profiles).get()) ?? null;

export const readProfile = async (db: Sql): Promise<Profile> => {
  const profile = await findProfile(db);
  if (!profile) throw new Error("The profiles table is empty because no pull has completed");
  return profile;
};
