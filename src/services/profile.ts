import { type Profile, readProfile } from "@/src/database/profile";
import type { Account } from "@/src/sync/account";
import { type AccessChange, deleteAccessChange, readAccessChange } from "@/src/sync/pull/accessChange";

export const getProfile = ({ database }: Account): Promise<Profile> => database.read(readProfile);

export const getAccessChange = ({ database }: Account): Promise<AccessChange | null> =>
  database.read(readAccessChange);

export const dismissAccessChange = ({ database }: Account): Promise<void> =>
  database.write(deleteAccessChange);
