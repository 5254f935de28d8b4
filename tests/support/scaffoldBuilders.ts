import type { ChecklistTemplate } from "@/src/domain/checklist";
import { type Inspection, getInspectionResult, type InspectionItem } from "@/src/domain/inspection";
import { createTag, getTagStatus, type Tag, type TagChangeRequest, type TagFailure } from "@/src/domain/tag";
import { getConfigurationKey } from "@/src/domain/tagDue";
import { getTagNumberIndexId } from "@/src/domain/tagNumber";

import { TEST_TIME } from "./builders";

export const TAG_FIELDS = {
  number: "SC-0042",
  scaffoldType: "frame",
  size: "21 x 5 x 32 ft",
  description: "Crude unit, south face",
  lat: 29.705,
  lng: -95.005,
};

/** The tag has never been inspected, and is therefore due, unless `passAt` is given. */
export const buildTag = ({ passAt, ...fields }: Partial<Tag> & { passAt?: number } = {}): Tag => {
  const tag = { ...createTag({ ...TAG_FIELDS, id: "tag-1", siteId: "site-1", createdAt: 1 }), ...fields };
  const pass = passAt !== undefined && {
    passes: [{ configurationKey: getConfigurationKey(tag), at: passAt }],
    lastInspection: { id: "earlier-pass", at: passAt, result: "pass" as const, inspectorName: "Sam Ortega" },
  };
  return { ...tag, ...pass, status: getTagStatus(tag) };
};

export const buildTagFailure = (fields: Partial<TagFailure> = {}): TagFailure => ({
  id: "failure-1",
  inspectionId: null,
  at: TEST_TIME,
  userName: "Sam Ortega",
  note: "Midrail missing",
  failedItemIds: [],
  failedItems: [],
  ...fields,
});

export const buildTagChangeRequest = (fields: Partial<TagChangeRequest> = {}): TagChangeRequest => ({
  formatVersion: 1,
  mutationId: "mutation-1",
  authorId: "foreman-1",
  tagId: "tag-1",
  siteId: "site-1",
  source: "map",
  at: TEST_TIME,
  change: { kind: "create", fields: TAG_FIELDS },
  ...fields,
});

/** The items are `item-1` to `item-<itemCount>`, with the text "Check 1" and so on, two to a section. */
export const buildChecklistTemplate = (itemCount = 3, scaffoldType = "frame"): ChecklistTemplate => ({
  id: scaffoldType,
  scaffoldType,
  active: true,
  items: Array.from({ length: itemCount }, (_, index) => ({
    id: `item-${index + 1}`,
    section: { en: `Section ${Math.floor(index / 2) + 1}` },
    text: { en: `Check ${index + 1}`, es: `Punto ${index + 1}` },
    hint: { en: "" },
    reference: "",
  })),
});

export const buildInspectionItem = (fields: Partial<InspectionItem> = {}): InspectionItem => ({
  itemId: "item-1",
  section: "Section 1",
  text: "Check 1",
  hint: "",
  answer: "pass",
  isBulkPass: false,
  note: "",
  photoIds: [],
  ...fields,
});

/** A pass of `buildTag()` that the server has not applied yet. */
export const buildInspection = (fields: Partial<Inspection> = {}): Inspection => {
  const items = fields.items ?? [buildInspectionItem()];
  return {
    id: "inspection-1",
    formatVersion: 1,
    mutationId: "inspection-mutation-1",
    siteId: "site-1",
    tagId: "tag-1",
    tagNumber: TAG_FIELDS.number,
    scaffoldType: TAG_FIELDS.scaffoldType,
    size: TAG_FIELDS.size,
    description: TAG_FIELDS.description,
    configurationId: null,
    clearedFailureIds: [],
    inspectorId: "foreman-1",
    inspectorName: "Sam Ortega",
    inspectorPosition: "foreman",
    locale: "en",
    startedAt: TEST_TIME,
    submittedAt: fields.startedAt ?? TEST_TIME,
    lat: TAG_FIELDS.lat,
    lng: TAG_FIELDS.lng,
    accuracyM: 8,
    locationSource: "gps",
    result: getInspectionResult(items),
    items,
    photoIds: items.flatMap((item) => item.photoIds),
    actionTaken: "",
    furtherAction: "",
    signatures: [
      {
        signerRole: "inspector",
        signerId: "foreman-1",
        signerName: "Sam Ortega",
        imageRef: "M0 0L40 20",
        signedAt: TEST_TIME,
      },
    ],
    receivedAt: null,
    tagRevision: null,
    refusal: null,
    ...fields,
  };
};

export const buildFailedInspection = (fields: Partial<Inspection> = {}): Inspection =>
  buildInspection({ items: [buildInspectionItem({ answer: "fail", note: "Midrail missing" })], ...fields });

interface TagServer {
  putDocument(collection: "tags" | "tagNumberIndex", data: { id: string }): unknown;
}

/** Stores the tag and reserves its number. */
export const putTag = (server: TagServer, tag: Tag): Tag => {
  const { id: tagId, siteId, number } = tag;
  const indexEntry = { id: getTagNumberIndexId(siteId, number), siteId, number, tagId };
  server.putDocument("tags", tag);
  server.putDocument("tagNumberIndex", indexEntry);
  return tag;
};
