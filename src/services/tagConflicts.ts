import { eq } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { deleteDraft } from "@/src/database/inspectionDrafts";
import { inspectionDrafts, inspections } from "@/src/database/schema/inspections";
import { type Reason, ReasonError } from "@/src/domain/reason";
import type { Tag } from "@/src/domain/tag";
import { type EditableTagField, listChangedFields } from "@/src/domain/tagChanges";
import { normalizeTagNumber } from "@/src/domain/tagNumber";
import { getTagNumberRefusal } from "@/src/domain/tagValidation";
import type { AccountContext } from "@/src/sync/context";
import { removeEntry, REQUEUED_FIELDS, updateEntry } from "@/src/sync/outbox";
import { readLocalTag, readServerTag, refreshTags } from "@/src/sync/scaffolds/localTags";
import { listTagEntries, type TagEntry } from "@/src/sync/scaffolds/tagEntries";
import { redirectTagReferences } from "@/src/sync/scaffolds/tagReferences";

import { assertNumberIsFree } from "./tagCommands";

/** `mine` is the tag with all of this device's unsent changes, so one choice settles all of its edits. */
export type TagProblem =
  | { kind: "stale"; mine: Tag; theirs: Tag; fields: EditableTagField[] }
  | { kind: "duplicate"; mine: Tag; existing: Tag }
  | { kind: "refused"; reason: Reason; entryId: number };

const RESENT_FIELDS = {
  ...REQUEUED_FIELDS,
  outcome: "unattempted",
  lastError: null,
  serverData: null,
} as const;

const listAllEntries = async (db: Sql, tagId: string): Promise<TagEntry[]> => [
  ...(await listTagEntries(db, "tag", tagId)),
  ...(await listTagEntries(db, "tagFailure", tagId)),
];

const readProblem = async (db: Sql, tagId: string): Promise<TagProblem | null> => {
  const entry = (await listAllEntries(db, tagId)).find(
    ({ state, outcome }) => state !== "pending" && outcome === "refused",
  );
  if (!entry?.lastError) return null;
  if (entry.state === "failed") return { kind: "refused", reason: entry.lastError, entryId: entry.id };

  const mine = (await readLocalTag(db, tagId))?.tag;
  const theirs = await readServerTag(db, String(entry.serverData));
  // The server's tag is removed from the device when the user loses its site.
  if (!mine || !theirs) return { kind: "refused", reason: { code: "noSiteAccess" }, entryId: entry.id };
  return entry.request.change.kind === "create"
    ? { kind: "duplicate", mine, existing: theirs }
    : { kind: "stale", mine, theirs, fields: listChangedFields(theirs, mine) };
};

const removeEntries = async (db: Sql, entries: TagEntry[]): Promise<void> => {
  for (const entry of entries) await removeEntry(db, entry.id);
};

/** Each edit gets a new mutation id, so a pass that predates the rebase does not cover a size or type in it. */
const rebaseEdits = async (
  { dependencies }: AccountContext,
  db: Sql,
  edits: TagEntry[],
  baseVersion: number,
): Promise<void> => {
  for (const [index, { id, request }] of edits.entries()) {
    const mutationId = dependencies.createId();
    const payload = { ...request, mutationId, change: { ...request.change, version: baseVersion + index } };
    await updateEntry(db, id, { ...RESENT_FIELDS, mutationId, payload });
  }
};

export const getTagProblem = ({ database }: AccountContext, tagId: string): Promise<TagProblem | null> =>
  database.read((db) => readProblem(db, tagId));

// The commands below do nothing once the problem is gone, so a double tap is harmless.

/** Sends this device's edits again, on top of the server's version. Fields that they do not change stay. */
export const keepMyTagVersion = (account: AccountContext, tagId: string): Promise<void> =>
  account.database.write(async (db) => {
    const problem = await readProblem(db, tagId);
    if (problem?.kind !== "stale") return;
    await rebaseEdits(account, db, await listTagEntries(db, "tag", tagId), problem.theirs.version);
    await refreshTags(db, [tagId]);
  });

/** Drops this device's edits. Its failures and inspections are not edits, and stay. */
export const keepServerTagVersion = ({ database }: AccountContext, tagId: string): Promise<void> =>
  database.write(async (db) => {
    if ((await readProblem(db, tagId))?.kind !== "stale") return;
    await removeEntries(db, await listTagEntries(db, "tag", tagId));
    await refreshTags(db, [tagId]);
  });

/** Drops this device's tag and moves its records to the tag that has the number. Returns that tag's id. */
export const mergeIntoExistingTag = (account: AccountContext, tagId: string): Promise<string> =>
  account.database.write(async (db) => {
    const problem = await readProblem(db, tagId);
    if (problem?.kind !== "duplicate") return tagId;
    const { id, number } = problem.existing;
    await removeEntries(db, await listTagEntries(db, "tag", tagId));
    await redirectTagReferences(account, db, tagId, { tagId: id, number });
    await refreshTags(db, [tagId, id]);
    return id;
  });

export const renumberTag = (
  account: AccountContext,
  input: { tagId: string; number: string },
): Promise<void> =>
  account.database.write(async (db) => {
    const { tagId } = input;
    const problem = await readProblem(db, tagId);
    if (problem?.kind !== "duplicate") return;
    const refusal = getTagNumberRefusal(input.number);
    if (refusal) throw new ReasonError(refusal);
    const number = normalizeTagNumber(input.number);
    await assertNumberIsFree(db, { ...problem.mine, number });

    for (const { id, request } of await listTagEntries(db, "tag", tagId)) {
      const { change } = request;
      const renumbered =
        change.kind === "create" ? { ...change, fields: { ...change.fields, number } } : change;
      await updateEntry(db, id, {
        ...RESENT_FIELDS,
        label: number,
        payload: { ...request, change: renumbered },
      });
    }
    await redirectTagReferences(account, db, tagId, { tagId, number });
    await refreshTags(db, [tagId]);
  });

const discardCreation = async (db: Sql, tagId: string): Promise<void> => {
  const inspection = await db
    .select({ id: inspections.id })
    .from(inspections)
    .where(eq(inspections.tagId, tagId))
    .get();
  if (inspection) throw new ReasonError({ code: "tagHasUnsentInspections" });
  await removeEntries(db, await listAllEntries(db, tagId));
  for (const { id } of await db.select().from(inspectionDrafts).where(eq(inspectionDrafts.tagId, tagId))) {
    await deleteDraft(db, id);
  }
};

/** Discards the change that the server refused. Later edits of the tag are still sent. */
export const discardRefusedTagChange = (account: AccountContext, tagId: string): Promise<void> =>
  account.database.write(async (db) => {
    const problem = await readProblem(db, tagId);
    if (problem?.kind !== "refused") return;
    const change = (await listAllEntries(db, tagId)).find(({ id }) => id === problem.entryId)?.request.change;
    await removeEntry(db, problem.entryId);
    if (change?.kind === "create") await discardCreation(db, tagId);
    if (change?.kind === "edit")
      await rebaseEdits(account, db, await listTagEntries(db, "tag", tagId), change.version);
    await refreshTags(db, [tagId]);
  });
