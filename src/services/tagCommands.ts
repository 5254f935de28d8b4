import { and, eq, ne } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { tags } from "@/src/database/schema/tags";
import { ReasonError } from "@/src/domain/reason";
import type { Tag, TagChange, TagEdit, TagFields, TagSource } from "@/src/domain/tag";
import { reduceEdit } from "@/src/domain/tagChanges";
import { normalizeTagNumber } from "@/src/domain/tagNumber";
import { getTagChangeRefusal } from "@/src/domain/tagValidation";
import type { AccountContext } from "@/src/sync/context";
import { readLocalTag } from "@/src/sync/scaffolds/localTags";
import { queueTagChange } from "@/src/sync/scaffolds/tagEntries";

type TagIdentity = Pick<Tag, "id" | "siteId" | "number">;

export const requireLocalTag = async (db: Sql, tagId: string): Promise<Tag> => {
  const localTag = await readLocalTag(db, tagId);
  if (!localTag) throw new ReasonError({ code: "tagNotFound" });
  return localTag.tag;
};

/** The server checks again, because another device may hold the same number unsent. */
export const assertNumberIsFree = async (db: Sql, { id, siteId, number }: TagIdentity): Promise<void> => {
  const other = await db
    .select({ id: tags.id })
    .from(tags)
    .where(and(eq(tags.siteId, siteId), eq(tags.number, number), ne(tags.id, id)))
    .get();
  if (other) throw new ReasonError({ code: "tagNumberTaken", params: { number } });
};

const submitChange = async (
  account: AccountContext,
  db: Sql,
  tag: TagIdentity,
  source: TagSource,
  change: TagChange,
): Promise<void> => {
  const refusal = getTagChangeRefusal((await readProfile(db)).user, tag.siteId, change);
  if (refusal) throw new ReasonError(refusal);
  if (change.kind === "create") await assertNumberIsFree(db, tag);
  await queueTagChange(account, db, tag.number, { tagId: tag.id, siteId: tag.siteId, source, change });
};

/** Returns the new tag's id. */
export const addTag = (
  account: AccountContext,
  { siteId, source, fields }: { siteId: string; source: TagSource; fields: TagFields },
): Promise<string> =>
  account.database.write(async (db) => {
    const id = account.dependencies.createId();
    const number = normalizeTagNumber(fields.number);
    await submitChange(account, db, { id, siteId, number }, source, {
      kind: "create",
      fields: { ...fields, number },
    });
    return id;
  });

/** Also moves, releases and restores. Returns false if no field differs from the tag's. */
export const editTag = (
  account: AccountContext,
  { tagId, source, fields }: { tagId: string; source: TagSource; fields: TagEdit },
): Promise<boolean> =>
  account.database.write(async (db) => {
    const tag = await requireLocalTag(db, tagId);
    const changedFields = reduceEdit(tag, fields);
    if (Object.keys(changedFields).length === 0) return false;
    await submitChange(account, db, tag, source, {
      kind: "edit",
      version: tag.version,
      fields: changedFields,
    });
    return true;
  });

export const markTagFailed = (
  account: AccountContext,
  { tagId, source, note }: { tagId: string; source: TagSource; note: string },
): Promise<void> =>
  account.database.write(async (db) => {
    await submitChange(account, db, await requireLocalTag(db, tagId), source, { kind: "fail", note });
  });
