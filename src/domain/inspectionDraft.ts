import { type ChecklistItem, getLocalizedText } from "./checklist";
import type { Locale, UserProfile } from "./company";
import {
  type Answer,
  getInspectionResult,
  INSPECTION_FORMAT_VERSION,
  INSPECTION_LIMITS,
  type InspectionItem,
  type InspectionLocation,
  type InspectionSignature,
  type InspectionUpload,
} from "./inspection";
import { isSupervisor } from "./permissions";
import type { Reason } from "./reason";
import type { Coordinates, Tag, TagFailure } from "./tag";
import { truncateText } from "./text";

/** What the inspector enters for one checklist item. */
export interface ItemInput {
  answer: Answer | null;
  note: string;
  isBulkPass: boolean;
  photoIds: string[];
}

export const BLANK_ITEM_INPUT: ItemInput = { answer: null, note: "", isBulkPass: false, photoIds: [] };

export interface DraftItem extends ChecklistItem, ItemInput {
  /** True if one of the tag's open failures names this item. */
  hasFailedBefore: boolean;
}

/** The tag's fields are copied when the inspection starts and do not follow later changes. */
export interface DraftDetails extends Pick<Tag, "siteId" | "scaffoldType" | "size" | "description"> {
  id: string;
  tagId: string;
  tagNumber: string;
  tagPosition: Coordinates;
  configurationId: string | null;
  startedAt: number;
  /** The failures that a pass will clear. */
  previousFailures: TagFailure[];
  location: InspectionLocation | null;
  signatures: InspectionSignature[];
  actionTaken: string;
  furtherAction: string;
}

export interface InspectionDraft extends DraftDetails {
  items: DraftItem[];
}

export const createDraftDetails = (id: string, tag: Tag, startedAt: number): DraftDetails => ({
  id,
  tagId: tag.id,
  siteId: tag.siteId,
  tagNumber: tag.number,
  scaffoldType: tag.scaffoldType,
  size: tag.size,
  description: tag.description,
  tagPosition: { lat: tag.lat, lng: tag.lng },
  configurationId: tag.configurationId,
  startedAt,
  previousFailures: tag.openFailures.slice(0, INSPECTION_LIMITS.clearedFailureCount),
  location: null,
  signatures: [],
  actionTaken: "",
  furtherAction: "",
});

const listUnansweredItemIds = (items: Pick<DraftItem, "id" | "answer">[]): string[] =>
  items.filter((item) => item.answer === null).map((item) => item.id);

/** The items that "Pass the rest" answers. One that failed last time needs its own answer. */
export const listBulkPassItemIds = (
  items: Pick<DraftItem, "id" | "answer" | "hasFailedBefore">[],
): string[] => listUnansweredItemIds(items.filter((item) => !item.hasFailedBefore));

export const areAllItemsNotApplicable = (items: Pick<DraftItem, "answer">[]): boolean =>
  items.every((item) => item.answer === "na");

/** Returns why the draft cannot be submitted, or null if it is complete. */
export const getSubmitRefusal = (draft: InspectionDraft): Reason | null => {
  const count = listUnansweredItemIds(draft.items).length;
  if (count > 0) return { code: "inspectionItemsUnanswered", params: { count } };
  if (!draft.location) return { code: "inspectionLocationRequired" };
  const isSigned = draft.signatures.some(({ signerRole }) => signerRole === "inspector");
  return isSigned ? null : { code: "inspectionSignatureRequired" };
};

const createInspectionItem = (item: DraftItem, locale: Locale): InspectionItem => {
  if (item.answer === null) throw new Error(`Checklist item "${item.id}" has a null answer`);
  return {
    itemId: item.id,
    section: truncateText(getLocalizedText(item.section, locale), INSPECTION_LIMITS.sectionLength),
    text: truncateText(getLocalizedText(item.text, locale), INSPECTION_LIMITS.itemTextLength),
    hint: truncateText(getLocalizedText(item.hint, locale), INSPECTION_LIMITS.hintLength),
    answer: item.answer,
    isBulkPass: item.isBulkPass,
    note: item.note.trim(),
    photoIds: item.photoIds,
  };
};

interface Submission {
  inspector: UserProfile;
  locale: Locale;
  mutationId: string;
  submittedAt: number;
}

/** `draft` must have passed `getSubmitRefusal`. */
export const createInspectionUpload = (
  draft: InspectionDraft,
  { inspector, locale, mutationId, submittedAt }: Submission,
): InspectionUpload => {
  if (!draft.location) throw new Error(`Inspection draft "${draft.id}" has a null location`);
  const result = getInspectionResult(draft.items);
  const isPass = result === "pass";
  return {
    id: draft.id,
    formatVersion: INSPECTION_FORMAT_VERSION,
    mutationId,
    siteId: draft.siteId,
    tagId: draft.tagId,
    tagNumber: draft.tagNumber,
    scaffoldType: draft.scaffoldType,
    size: draft.size,
    description: draft.description,
    configurationId: draft.configurationId,
    clearedFailureIds: isPass ? draft.previousFailures.map(({ id }) => id) : [],
    inspectorId: inspector.id,
    inspectorName: inspector.name,
    inspectorPosition: isSupervisor(inspector) ? "supervisor" : "foreman",
    locale,
    startedAt: draft.startedAt,
    submittedAt,
    ...draft.location,
    result,
    items: draft.items.map((item) => createInspectionItem(item, locale)),
    photoIds: draft.items.flatMap((item) => item.photoIds),
    actionTaken: draft.actionTaken.trim(),
    furtherAction: draft.furtherAction.trim(),
    signatures: draft.signatures,
  };
};
