import { z } from "zod";

import { isIn } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { deleteLocalValue, readLocalValue, writeLocalValue } from "@/src/database/localValues";
import { jobs } from "@/src/database/schema/reference";
import { ROLES, type UserProfile } from "@/src/domain/company";

const ACCESS_CHANGE_KEY = "accessChange";

const accessChangeSchema = z.object({
  lostJobNames: z.array(z.string()),
  addedRoles: z.array(z.enum(ROLES)),
  removedRoles: z.array(z.enum(ROLES)),
});

/** What the office changed about the user's access, kept until the user dismisses it. */
export type AccessChange = z.infer<typeof accessChangeSchema>;

const subtractList = <Item>(items: Item[], removedItems: Item[]): Item[] =>
  items.filter((item) => !removedItems.includes(item));

export const readAccessChange = (db: Sql): Promise<AccessChange | null> =>
  readLocalValue(db, ACCESS_CHANGE_KEY, accessChangeSchema);

export const deleteAccessChange = (db: Sql): Promise<void> => deleteLocalValue(db, ACCESS_CHANGE_KEY);

/** Call it before the lost jobs are deleted, because it reads their names. */
export const recordAccessChange = async (db: Sql, before: UserProfile, after: UserProfile): Promise<void> => {
  if (!before.active || !after.active) return;
  const lostJobs = await db
    .select({ name: jobs.name })
    .from(jobs)
    .where(isIn(jobs.id, subtractList(before.jobIds, after.jobIds)));
  const change: AccessChange = {
    lostJobNames: lostJobs.map((job) => job.name),
    addedRoles: subtractList(after.roles, before.roles),
    removedRoles: subtractList(before.roles, after.roles),
  };
  if (Object.values(change).some((list) => list.length > 0))
    await writeLocalValue(db, ACCESS_CHANGE_KEY, change);
};
