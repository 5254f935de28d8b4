import { getDocumentPath } from "@/src/domain/documents";
import { hasSiteAccess } from "@/src/domain/permissions";
import type { Reason } from "@/src/domain/reason";
import {
  type Tag,
  type TagChangeRequest,
  tagChangeRequestSchema,
  type TagChangeResponse,
  tagSchema,
} from "@/src/domain/tag";
import { applyChangeToTag } from "@/src/domain/tagChanges";
import { getTagNumberIndexId } from "@/src/domain/tagNumber";
import { getTagChangeRefusal } from "@/src/domain/tagValidation";

import { isMutationProcessed, recordProcessedMutation } from "../processedMutations";
import { readActiveUser } from "../readActiveUser";
import { readDocument } from "../readDocuments";
import type { Caller, DocumentReader, HandlerContext } from "../types";
import { reservationSchema, reserveNumber } from "./reserveNumber";
import { writeTagUpdate } from "./writeTagUpdate";

const createRefusal = (refusal: Reason, tag: Tag | null = null): TagChangeResponse => ({
  refusal,
  tag,
  events: [],
});

const readTag = (reader: DocumentReader, companyId: string, tagId: string): Promise<Tag | null> =>
  readDocument(reader, getDocumentPath(companyId, "tags", tagId), tagSchema);

const readTagByNumber = async (
  reader: DocumentReader,
  companyId: string,
  siteId: string,
  number: string,
): Promise<Tag | null> => {
  const path = getDocumentPath(companyId, "tagNumberIndex", getTagNumberIndexId(siteId, number));
  const indexEntry = await readDocument(reader, path, reservationSchema);
  return indexEntry && readTag(reader, companyId, indexEntry.tagId);
};

/** Returns the response for a request that the stored tags rule out, or null if it can be applied. */
const checkStoredState = async (
  reader: DocumentReader,
  companyId: string,
  { change, siteId }: TagChangeRequest,
  tag: Tag | null,
): Promise<TagChangeResponse | null> => {
  if (change.kind === "create") {
    if (tag) return createRefusal({ code: "tagChangeInvalid" });
    const existing = await readTagByNumber(reader, companyId, siteId, change.fields.number);
    return (
      existing && createRefusal({ code: "tagNumberTaken", params: { number: existing.number } }, existing)
    );
  }
  // Access was checked for the request's site, so a tag of another site must not be found.
  if (tag?.siteId !== siteId) return createRefusal({ code: "tagNotFound" });
  const isStale = change.kind === "edit" && change.version !== tag.version;
  return isStale ? createRefusal({ code: "tagVersionStale" }, tag) : null;
};

export const applyTagChange = async (
  { store, clock }: HandlerContext,
  caller: Caller,
  payload: unknown,
): Promise<TagChangeResponse> => {
  const request = tagChangeRequestSchema.safeParse(payload).data;
  if (request?.authorId !== caller.userId || request.source === "import") {
    return createRefusal({ code: "tagChangeInvalid" });
  }

  return store.runTransaction(async (transaction) => {
    const [user, isReplay, tag] = await Promise.all([
      readActiveUser(transaction, caller),
      isMutationProcessed(transaction, caller, request.mutationId),
      readTag(transaction, caller.companyId, request.tagId),
    ]);
    // A replay is acknowledged even if the author has since lost access, because the change did happen.
    if (isReplay) {
      return { refusal: null, tag: user && tag && hasSiteAccess(user, tag.siteId) ? tag : null, events: [] };
    }
    if (!user) return createRefusal({ code: "noSiteAccess" });
    const refusal = getTagChangeRefusal(user, request.siteId, request.change);
    if (refusal) return createRefusal(refusal);
    const refusedResponse = await checkStoredState(transaction, caller.companyId, request, tag);
    if (refusedResponse) return refusedResponse;

    const update = applyChangeToTag(
      tag,
      { ...request, at: Math.min(request.at, clock.getTime()) },
      user.name,
    );
    writeTagUpdate(transaction, caller.companyId, update);
    if (request.change.kind === "create") reserveNumber(transaction, caller.companyId, update.tag);
    recordProcessedMutation(transaction, caller, request.mutationId);
    return { refusal: null, ...update };
  });
};
