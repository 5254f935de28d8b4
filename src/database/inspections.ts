import { and, eq, type SQL, sql } from "drizzle-orm";

import { getInspectionResult, type Inspection } from "@/src/domain/inspection";

import type { Sql } from "./database";
import { inspections } from "./schema/inspections";
import { outbox } from "./schema/outbox";

export type InspectionRow = typeof inspections.$inferSelect;

/** Joins an inspection to its outbox entry, which exists until the upload is acknowledged. */
export const INSPECTION_ENTRY_JOIN: SQL = sql`${and(eq(outbox.entity, "inspection"), eq(outbox.entityId, inspections.id))}`;

export const createInspectionRow = (
  inspection: Inspection,
  userId: string,
  storedAt: number,
): InspectionRow => ({
  id: inspection.id,
  siteId: inspection.siteId,
  tagId: inspection.tagId,
  tagNumber: inspection.tagNumber,
  scaffoldType: inspection.scaffoldType,
  description: inspection.description,
  inspectorId: inspection.inspectorId,
  inspectorName: inspection.inspectorName,
  isOwn: inspection.inspectorId === userId,
  result: getInspectionResult(inspection.items),
  failedItemCount: inspection.items.filter(({ answer }) => answer === "fail").length,
  submittedAt: inspection.submittedAt,
  tagRevision: inspection.tagRevision,
  isReflected: false,
  isRefused: inspection.refusal !== null,
  storedAt,
  document: inspection,
});

export const readInspection = async (db: Sql, id: string): Promise<Inspection | null> => {
  const row = await db
    .select({ document: inspections.document })
    .from(inspections)
    .where(eq(inspections.id, id))
    .get();
  return row?.document ?? null;
};
