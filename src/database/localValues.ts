import { eq } from "drizzle-orm";
import type { z } from "zod";

import { replaceRows } from "./bulk";
import type { Sql } from "./database";
import { localValues } from "./schema/account";

/** Returns null if `key` is missing or its value does not match `schema`. */
export const readLocalValue = async <Value>(
  db: Sql,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> => {
  const row = await db.select().from(localValues).where(eq(localValues.key, key)).get();
  return schema.safeParse(row?.value).data ?? null;
};

export const writeLocalValue = (db: Sql, key: string, value: unknown): Promise<void> =>
  replaceRows(db, localValues, [{ key, value }]);

export const deleteLocalValue = async (db: Sql, key: string): Promise<void> => {
  await db.delete(localValues).where(eq(localValues.key, key));
};
