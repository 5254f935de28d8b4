import { and, count, eq } from "drizzle-orm";

import { replaceRows } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import {
  deleteDraft,
  listDraftItemRows,
  readDraft,
  readDraftDetails,
  updateDraftItems,
  writeDraftDetails,
} from "@/src/database/inspectionDrafts";
import { readInspection } from "@/src/database/inspections";
import { readProfile } from "@/src/database/profile";
import { inspectionDraftItems, inspectionDrafts } from "@/src/database/schema/inspections";
import { checklistTemplates } from "@/src/database/schema/reference";
import type { Locale } from "@/src/domain/company";
import {
  type Answer,
  inspectionLocationSchema,
  type InspectionSignature,
  inspectionSignatureSchema,
  inspectionSchema,
} from "@/src/domain/inspection";
import {
  BLANK_ITEM_INPUT,
  createDraftDetails,
  createInspectionUpload,
  type DraftDetails,
  getSubmitRefusal,
  type InspectionDraft,
  listBulkPassItemIds,
} from "@/src/domain/inspectionDraft";
import { LIMITS } from "@/src/domain/limits";
import { type Reason, ReasonError } from "@/src/domain/reason";
import { getLengthRefusal, getSiteWorkRefusal } from "@/src/domain/tagValidation";
import type { AccountContext } from "@/src/sync/context";
import { deleteOrphanedPhotos } from "@/src/sync/scaffolds/inspectionSource";
import { queueInspection } from "@/src/sync/scaffolds/queueInspection";

import { requireLocalTag } from "./tagCommands";

export interface InspectionDraftListItem extends Pick<
  DraftDetails,
  "id" | "tagId" | "siteId" | "tagNumber" | "startedAt"
> {
  answeredCount: number;
  itemCount: number;
}

interface SignatureInput {
  inspectionId: string;
  signerRole: InspectionSignature["signerRole"];
  /** Required for the second signer. */
  signerName?: string;
  /** Null removes the signature. */
  imageRef: string | null;
}

const throwRefusal = (refusal: Reason | null): void => {
  if (refusal) throw new ReasonError(refusal);
};

const assertNoteLength = (note = ""): void =>
  throwRefusal(getLengthRefusal(note, LIMITS.commentLength, "inspectionNoteTooLong"));

const requireDetails = async (db: Sql, inspectionId: string): Promise<DraftDetails> => {
  const details = await readDraftDetails(db, inspectionId);
  if (!details) throw new ReasonError({ code: "inspectionDraftNotFound" });
  return details;
};

/** A signature covers the answers, so a changed answer needs a new one. */
const clearSignatures = async (db: Sql, details: DraftDetails): Promise<void> => {
  if (details.signatures.length > 0) await writeDraftDetails(db, { ...details, signatures: [] });
};

/** Returns the draft's id, which the inspection keeps. A tag's existing draft is resumed. */
export const startInspection = ({ database, dependencies }: AccountContext, tagId: string): Promise<string> =>
  database.write(async (db) => {
    const tag = await requireLocalTag(db, tagId);
    throwRefusal(getSiteWorkRefusal((await readProfile(db)).user, tag.siteId));
    if (tag.isReleased) throw new ReasonError({ code: "tagReleased", params: { number: tag.number } });
    const existing = await db.select().from(inspectionDrafts).where(eq(inspectionDrafts.tagId, tagId)).get();
    if (existing) return existing.id;

    const template = await db
      .select()
      .from(checklistTemplates)
      .where(and(eq(checklistTemplates.scaffoldType, tag.scaffoldType), eq(checklistTemplates.active, true)))
      .get();
    if (!template) throw new ReasonError({ code: "checklistMissing" });

    const details = createDraftDetails(dependencies.createId(), tag, dependencies.clock.getTime());
    const failedItemIds = new Set(tag.openFailures.flatMap((failure) => failure.failedItemIds));
    await writeDraftDetails(db, details);
    await replaceRows(
      db,
      inspectionDraftItems,
      template.items.map((checklistItem, itemIndex) => ({
        inspectionId: details.id,
        itemId: checklistItem.id,
        itemIndex,
        checklistItem,
        hasFailedBefore: failedItemIds.has(checklistItem.id),
        ...BLANK_ITEM_INPUT,
      })),
    );
    return details.id;
  });

export const getInspectionDraft = (
  { database }: AccountContext,
  id: string,
): Promise<InspectionDraft | null> => database.read((db) => readDraft(db, id));

/** Most recently started first. */
export const listInspectionDrafts = ({ database }: AccountContext): Promise<InspectionDraftListItem[]> =>
  database.read(async (db) => {
    const rows = await db
      .select({
        details: inspectionDrafts.details,
        answeredCount: count(inspectionDraftItems.answer),
        itemCount: count(),
      })
      .from(inspectionDrafts)
      .innerJoin(inspectionDraftItems, eq(inspectionDraftItems.inspectionId, inspectionDrafts.id))
      .groupBy(inspectionDrafts.id);
    return rows
      .map(({ details: { id, tagId, siteId, tagNumber, startedAt }, ...counts }) => ({
        id,
        tagId,
        siteId,
        tagNumber,
        startedAt,
        ...counts,
      }))
      .sort((left, right) => right.startedAt - left.startedAt);
  });

export const saveDraftItem = (
  { database }: AccountContext,
  {
    inspectionId,
    itemId,
    answer,
    note,
  }: { inspectionId: string; itemId: string; answer?: Answer | null; note?: string },
): Promise<void> =>
  database.write(async (db) => {
    assertNoteLength(note);
    const details = await requireDetails(db, inspectionId);
    const [item] = await listDraftItemRows(db, inspectionId, [itemId]);
    if (!item) throw new Error(`Inspection draft "${inspectionId}" has no item with itemId "${itemId}"`);
    const isAnswerChanged = answer !== undefined && answer !== item.answer;
    await updateDraftItems(db, inspectionId, [itemId], {
      note: note ?? item.note,
      ...(isAnswerChanged && { answer, isBulkPass: false }),
    });
    if (isAnswerChanged) await clearSignatures(db, details);
  });

/** `itemIds` are one section's items. Returns the ids of those that it passed. */
export const passRemainingItems = (
  { database }: AccountContext,
  { inspectionId, itemIds }: { inspectionId: string; itemIds: string[] },
): Promise<string[]> =>
  database.write(async (db) => {
    const details = await requireDetails(db, inspectionId);
    const rows = await listDraftItemRows(db, inspectionId, itemIds);
    const passedIds = listBulkPassItemIds(rows.map((row) => ({ ...row, id: row.itemId })));
    await updateDraftItems(db, inspectionId, passedIds, { answer: "pass", isBulkPass: true });
    if (passedIds.length > 0) await clearSignatures(db, details);
    return passedIds;
  });

export const saveDraftDetails = (
  { database }: AccountContext,
  input: { inspectionId: string } & Partial<Pick<DraftDetails, "location" | "actionTaken" | "furtherAction">>,
): Promise<void> =>
  database.write(async (db) => {
    const details = await requireDetails(db, input.inspectionId);
    const {
      location = details.location,
      actionTaken = details.actionTaken,
      furtherAction = details.furtherAction,
    } = input;
    assertNoteLength(actionTaken);
    assertNoteLength(furtherAction);
    const parsedLocation = inspectionLocationSchema.nullable().safeParse(location);
    if (!parsedLocation.success) throw new ReasonError({ code: "coordinatesInvalid" });
    await writeDraftDetails(db, { ...details, location: parsedLocation.data, actionTaken, furtherAction });
  });

export const saveDraftSignature = (
  { database, dependencies }: AccountContext,
  { inspectionId, signerRole, signerName = "", imageRef }: SignatureInput,
): Promise<void> =>
  database.write(async (db) => {
    const details = await requireDetails(db, inspectionId);
    const others = details.signatures.filter((signature) => signature.signerRole !== signerRole);
    if (imageRef === null) return writeDraftDetails(db, { ...details, signatures: others });

    const { user } = await readProfile(db);
    const isInspector = signerRole === "inspector";
    const name = isInspector ? user.name : signerName.trim();
    if (name === "") throw new ReasonError({ code: "inspectionSignerNameRequired" });
    throwRefusal(getLengthRefusal(name, LIMITS.nameLength, "inspectionSignerNameTooLong"));
    const signature = inspectionSignatureSchema.safeParse({
      signerRole,
      signerId: isInspector ? user.id : null,
      signerName: name,
      imageRef,
      signedAt: dependencies.clock.getTime(),
    }).data;
    if (!signature) throw new ReasonError({ code: "inspectionSignatureInvalid" });
    const signatures = isInspector ? [signature, ...others] : [...others, signature];
    return writeDraftDetails(db, { ...details, signatures });
  });

export const deleteInspectionDraft = async (account: AccountContext, id: string): Promise<void> => {
  await account.database.write((db) => deleteDraft(db, id));
  await deleteOrphanedPhotos(account);
};

/** A second call does nothing. The inspection is kept even if its tag was released after it started. */
export const submitInspection = (
  account: AccountContext,
  { inspectionId, locale }: { inspectionId: string; locale: Locale },
): Promise<void> =>
  account.database.write(async (db) => {
    if (await readInspection(db, inspectionId)) return;
    const draft = await readDraft(db, inspectionId);
    if (!draft) throw new ReasonError({ code: "inspectionDraftNotFound" });
    const { user } = await readProfile(db);
    throwRefusal(getSiteWorkRefusal(user, draft.siteId) ?? getSubmitRefusal(draft));

    const { clock, createId } = account.dependencies;
    const submission = { inspector: user, locale, mutationId: createId(), submittedAt: clock.getTime() };
    const inspection = inspectionSchema.safeParse(createInspectionUpload(draft, submission)).data;
    if (!inspection) throw new ReasonError({ code: "inspectionInvalid" });
    await queueInspection(account, db, inspection);
    await deleteDraft(db, inspectionId);
  });
