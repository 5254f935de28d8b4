import { isDeepStrictEqual } from "node:util";

import type { DocumentReader } from "@/functions/src/types";
import { type ChecklistTemplate, checklistTemplateSchema } from "@/src/domain/checklist";
import { DEFAULT_CHECKLIST_TEMPLATES } from "@/src/domain/defaultChecklists";
import { type CollectionName, getCollectionPath, getDocumentPath } from "@/src/domain/documents";
import { indexById } from "@/src/utils/collections";

import { listDocuments, type DocumentWrite } from "./documents";
import { type ChangeCounts, createChangeCounts } from "./types";

export type ReferenceRecord = { id: string; active: boolean };

export type StoredRecords = Map<string, Record<string, unknown>>;

export interface CollectionPlan {
  writes: DocumentWrite[];
  counts: ChangeCounts;
}

export const readStoredRecords = async (
  reader: DocumentReader,
  companyId: string,
  collection: CollectionName,
): Promise<StoredRecords> => {
  const documents = await listDocuments(reader, getCollectionPath(companyId, collection));
  return new Map(documents.map(({ id, data }) => [id, data]));
};

/** Lists the writes that make a collection match `records`. A stored record that they lack is deactivated. */
export const planCollection = (
  companyId: string,
  collection: CollectionName,
  records: ReferenceRecord[],
  storedRecords: StoredRecords,
): CollectionPlan => {
  const expectedRecords = new Map<string, Record<string, unknown>>([
    ...[...storedRecords].map(([id, stored]) => [id, { ...stored, active: false }] as const),
    ...records.map((record) => [record.id, record] as const),
  ]);

  const plan: CollectionPlan = { writes: [], counts: createChangeCounts() };
  for (const [id, data] of expectedRecords) {
    const stored = storedRecords.get(id);
    if (isDeepStrictEqual(stored, data)) {
      plan.counts.unchanged += 1;
      continue;
    }
    if (!stored) plan.counts.created += 1;
    else if (stored.active && !data.active) plan.counts.deactivated += 1;
    else plan.counts.updated += 1;
    plan.writes.push({ path: getDocumentPath(companyId, collection, id), data });
  }
  return plan;
};

/** Without a checklists file, the stored templates stay, because a competent person may have approved them. */
export const listExpectedTemplates = (
  ownTemplates: ChecklistTemplate[] | null,
  storedRecords: StoredRecords,
): ChecklistTemplate[] => {
  const overrides =
    ownTemplates ?? [...storedRecords.values()].map((data) => checklistTemplateSchema.parse(data));
  const templates = [...DEFAULT_CHECKLIST_TEMPLATES, ...overrides];
  return [...indexById(templates).values()];
};
