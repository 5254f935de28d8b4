import { and, eq, inArray, sql } from "drizzle-orm";

import { isIn, replaceRows } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { INSPECTION_ENTRY_JOIN } from "@/src/database/inspections";
import { findProfile } from "@/src/database/profile";
import { inspections } from "@/src/database/schema/inspections";
import { outbox } from "@/src/database/schema/outbox";
import { serverTags, tagEvents, tags } from "@/src/database/schema/tags";
import { getTagStatus, type Tag, tagChangeRequestSchema, type TagEvent } from "@/src/domain/tag";
import { applyChangeToTag, applyInspectionToTag, type TagUpdate } from "@/src/domain/tagChanges";
import { getPassAt } from "@/src/domain/tagDue";

// The tag that the user sees is the server's tag plus the local changes that it does not reflect yet. The two
// are stored apart, so a pull cannot overwrite unsent work and unsent work cannot hide a pulled failure.

/** The `entryId` of a change that the server has acknowledged. It sorts before every outbox id. */
const ACKNOWLEDGED = 0;

interface LocalChange {
  tagId: string;
  entryId: number;
  /** Returns null if the change does not apply to `tag`. */
  apply(tag: Tag | null): TagUpdate | null;
}

export interface LocalTag {
  tag: Tag;
  hasUnsentChanges: boolean;
  /** The events of the local changes, oldest first. */
  localEvents: (TagEvent & { isUnsent: boolean })[];
}

const listQueuedChanges = async (db: Sql, tagIds: string[]): Promise<LocalChange[]> => {
  const entries = await db
    .select({ id: outbox.id, payload: outbox.payload })
    .from(outbox)
    .where(and(inArray(outbox.entity, ["tag", "tagFailure"]), isIn(outbox.entityId, tagIds)));
  if (entries.length === 0) return [];

  const userName = (await findProfile(db))?.user.name ?? "";
  return entries.flatMap(({ id, payload }): LocalChange[] => {
    // The sender reports an entry whose payload is invalid.
    const request = tagChangeRequestSchema.safeParse(payload).data;
    if (!request) return [];
    // A creation whose reply was lost stays queued after its tag has been pulled, and must not reset that tag.
    const isApplicable = (tag: Tag | null): boolean => (request.change.kind === "create") === (tag === null);
    return [
      {
        tagId: request.tagId,
        entryId: id,
        apply: (tag) => (isApplicable(tag) ? applyChangeToTag(tag, request, userName) : null),
      },
    ];
  });
};

const listUnreflectedInspections = async (db: Sql, tagIds: string[]): Promise<LocalChange[]> => {
  const rows = await db
    .select({ row: inspections, entryId: outbox.id })
    .from(inspections)
    .leftJoin(outbox, INSPECTION_ENTRY_JOIN)
    .where(and(eq(inspections.isReflected, false), isIn(inspections.tagId, tagIds)));
  // A refused pass cleared nothing on the server. A refused failure still describes the scaffold.
  return rows
    .filter(({ row }) => !row.isRefused || row.result === "fail")
    .map(({ row: { document, storedAt }, entryId }) => ({
      tagId: document.tagId,
      entryId: entryId ?? ACKNOWLEDGED,
      apply: (tag) => tag && applyInspectionToTag(tag, document, document.receivedAt ?? storedAt),
    }));
};

const readServerTags = async (db: Sql, tagIds: string[]): Promise<Tag[]> => {
  const rows = await db
    .select({ tag: serverTags.document })
    .from(serverTags)
    .where(isIn(serverTags.id, tagIds));
  return rows.map(({ tag }) => tag);
};

const applyLocalChanges = async (db: Sql, tagIds: string[], baseTags: Tag[]): Promise<LocalTag[]> => {
  const localTagsById = new Map<string, LocalTag>(
    baseTags.map((tag) => [tag.id, { tag, hasUnsentChanges: false, localEvents: [] }]),
  );
  const changes = [
    ...(await listQueuedChanges(db, tagIds)),
    ...(await listUnreflectedInspections(db, tagIds)),
  ];
  for (const change of changes.sort((left, right) => left.entryId - right.entryId)) {
    const current = localTagsById.get(change.tagId);
    const update = change.apply(current?.tag ?? null);
    if (!update) continue;
    const isUnsent = change.entryId !== ACKNOWLEDGED;
    localTagsById.set(change.tagId, {
      tag: update.tag,
      hasUnsentChanges: isUnsent,
      localEvents: [
        ...(current?.localEvents ?? []),
        ...update.events.map((event) => ({ ...event, isUnsent })),
      ],
    });
  }
  return [...localTagsById.values()];
};

const createTagRow = ({ tag, hasUnsentChanges }: LocalTag): typeof tags.$inferSelect => ({
  id: tag.id,
  siteId: tag.siteId,
  number: tag.number,
  scaffoldType: tag.scaffoldType,
  size: tag.size,
  description: tag.description,
  searchText: `${tag.number}\n${tag.description}`.toUpperCase(),
  lat: tag.lat,
  lng: tag.lng,
  status: getTagStatus(tag),
  passAt: getPassAt(tag),
  lastInspectionAt: tag.lastInspection?.at ?? null,
  hasUnsentChanges,
});

const writeTagRows = async (db: Sql, tagIds: string[], baseTags: Tag[]): Promise<LocalTag[]> => {
  await db
    .update(inspections)
    .set({ isReflected: true })
    .where(
      and(
        eq(inspections.isReflected, false),
        isIn(inspections.tagId, tagIds),
        sql`${inspections.tagRevision} <= (select ${serverTags.revision} from ${serverTags} where ${serverTags.id} = ${inspections.tagId})`,
      ),
    );
  const localTags = await applyLocalChanges(db, tagIds, baseTags);
  await replaceRows(db, tags, localTags.map(createTagRow));
  return localTags;
};

export const readServerTag = async (db: Sql, tagId: string): Promise<Tag | null> =>
  (await readServerTags(db, [tagId]))[0] ?? null;

export const readLocalTag = async (db: Sql, tagId: string): Promise<LocalTag | null> =>
  (await applyLocalChanges(db, [tagId], await readServerTags(db, [tagId])))[0] ?? null;

/** Rebuilds the rows of `tags`. Call it in every transaction that changes a tag's entries or inspections. */
export const refreshTags = async (db: Sql, tagIds: string[]): Promise<void> => {
  if (tagIds.length === 0) return;
  const localTags = await writeTagRows(db, tagIds, await readServerTags(db, tagIds));
  const existingIds = new Set(localTags.map(({ tag }) => tag.id));
  const removedIds = tagIds.filter((id) => !existingIds.has(id));
  if (removedIds.length > 0) await db.delete(tags).where(isIn(tags.id, removedIds));
};

/** Ignores a copy older than the stored one, because a pulled page can arrive after a callable's reply. */
export const storeServerTags = async (db: Sql, receivedTags: Tag[]): Promise<void> => {
  const storedRows = await db
    .select({ id: serverTags.id, revision: serverTags.revision })
    .from(serverTags)
    .where(
      isIn(
        serverTags.id,
        receivedTags.map(({ id }) => id),
      ),
    );
  const revisionsById = new Map(storedRows.map(({ id, revision }) => [id, revision]));
  const newTags = receivedTags.filter(({ id, revision }) => revision >= (revisionsById.get(id) ?? 0));
  if (newTags.length === 0) return;

  await replaceRows(
    db,
    serverTags,
    newTags.map((tag) => ({ id: tag.id, siteId: tag.siteId, revision: tag.revision, document: tag })),
  );
  await writeTagRows(
    db,
    newTags.map(({ id }) => id),
    newTags,
  );
};

export const storeTagEvents = (db: Sql, events: TagEvent[]): Promise<void> =>
  replaceRows(
    db,
    tagEvents,
    events.map((event) => ({ ...event, document: event })),
  );
