import { type Column, not } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { z } from "zod";

import { isIn, replaceRows } from "@/src/database/bulk";
import {
  checklistTemplates,
  costCodes,
  employees,
  jobs,
  sites,
  tasks,
} from "@/src/database/schema/reference";
import { checklistTemplateSchema } from "@/src/domain/checklist";
import {
  costCodeSchema,
  employeeSchema,
  jobSchema,
  siteSchema,
  taskSchema,
  type UserProfile,
} from "@/src/domain/company";
import type { CollectionName } from "@/src/domain/documents";

import { parseDocuments } from "../parseDocuments";
import type { PullScope, PullSource } from "../types";

/** Limits a collection to the documents whose `field` is one of the user's job or site ids. */
interface AccessRule {
  field: "id" | "jobId";
  column: Column;
  listIds(user: UserProfile): string[];
}

const createScope = (collection: CollectionName, field: AccessRule["field"], id: string): PullScope =>
  field === "id"
    ? { key: `${collection}:${id}`, filters: [], documentId: id }
    : { key: `${collection}:${id}`, filters: [{ field, operator: "==", value: id }] };

const createSource = <Table extends SQLiteTable>(
  collection: CollectionName,
  table: Table,
  schema: z.ZodType<Table["$inferSelect"]>,
  access?: AccessRule,
): PullSource => ({
  collection,
  phase: "reference",
  listScopes: (user) =>
    access?.listIds(user).map((id) => createScope(collection, access.field, id)) ?? [
      { key: collection, filters: [] },
    ],
  storePage: (context, db, documents) => replaceRows(db, table, parseDocuments(context, schema, documents)),
  removeInaccessible: async (db, user) => {
    if (access) await db.delete(table).where(not(isIn(access.column, access.listIds(user))));
    else if (!user.active) await db.delete(table);
  },
});

const listJobIds = (user: UserProfile): string[] => user.jobIds;

export const referenceSources: PullSource[] = [
  createSource("employees", employees, employeeSchema),
  createSource("checklistTemplates", checklistTemplates, checklistTemplateSchema),
  createSource("sites", sites, siteSchema, {
    field: "id",
    column: sites.id,
    listIds: (user) => user.siteIds,
  }),
  createSource("jobs", jobs, jobSchema, { field: "id", column: jobs.id, listIds: listJobIds }),
  createSource("tasks", tasks, taskSchema, { field: "jobId", column: tasks.jobId, listIds: listJobIds }),
  createSource("costCodes", costCodes, costCodeSchema, {
    field: "jobId",
    column: costCodes.jobId,
    listIds: listJobIds,
  }),
];
