import type { Sql } from "@/src/database/database";
import type { OutboxEntry } from "@/src/database/schema/outbox";
import { TAG_FORMAT_VERSION, type TagChangeRequest, tagChangeRequestSchema } from "@/src/domain/tag";

import type { AccountContext } from "../context";
import { appendEntry, listEntries } from "../outbox";
import { refreshTags } from "./localTags";

export interface TagEntry extends OutboxEntry {
  request: TagChangeRequest;
}

/** A tag's creation and edits share the entity `tag`, so they are sent in order. */
export const listTagEntries = async (
  db: Sql,
  entity: "tag" | "tagFailure",
  tagId: string,
): Promise<TagEntry[]> =>
  (await listEntries(db, entity, tagId)).flatMap((entry) => {
    const request = tagChangeRequestSchema.safeParse(entry.payload).data;
    return request ? [{ ...entry, request }] : [];
  });

/** A failure or an inspection waits for this entry only, so an edit in conflict never delays it. */
export const findCreationEntryId = async (db: Sql, tagId: string): Promise<number | null> =>
  (await listTagEntries(db, "tag", tagId)).find(({ request }) => request.change.kind === "create")?.id ??
  null;

export const queueTagChange = async (
  context: AccountContext,
  db: Sql,
  tagNumber: string,
  input: Pick<TagChangeRequest, "tagId" | "siteId" | "source" | "change">,
): Promise<void> => {
  const request: TagChangeRequest = {
    formatVersion: TAG_FORMAT_VERSION,
    mutationId: context.dependencies.createId(),
    authorId: context.userId,
    at: context.dependencies.clock.getTime(),
    ...input,
  };
  const isFailure = request.change.kind === "fail";
  await appendEntry(context, db, {
    entity: isFailure ? "tagFailure" : "tag",
    entityId: request.tagId,
    mutationId: request.mutationId,
    label: tagNumber,
    payload: request,
    dependsOnEntryId: isFailure ? await findCreationEntryId(db, request.tagId) : null,
  });
  await refreshTags(db, [request.tagId]);
};
