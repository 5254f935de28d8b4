import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ChecklistItem } from "@/src/domain/checklist";
import type { InspectionSchedule, OvertimeRule, Site } from "@/src/domain/company";

export const jobs = sqliteTable("jobs", {
  id: text("id").primaryKey(),
  companyId: text("company_id").notNull(),
  code: text("code").notNull(),
  name: text("name").notNull(),
  siteId: text("site_id").notNull(),
  employeeIds: text("employee_ids", { mode: "json" }).$type<string[]>().notNull(),
  overtimeRule: text("overtime_rule").$type<OvertimeRule>(),
  active: integer("active", { mode: "boolean" }).notNull(),
});

export const sites = sqliteTable("sites", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  bounds: text("bounds", { mode: "json" }).$type<Site["bounds"]>().notNull(),
  siteMapImageUrl: text("site_map_image_url"),
  siteMapByteCount: integer("site_map_byte_count"),
  timeZone: text("time_zone").notNull(),
  inspectionSchedule: text("inspection_schedule", { mode: "json" }).$type<InspectionSchedule>().notNull(),
  active: integer("active", { mode: "boolean" }).notNull(),
});

export const employees = sqliteTable("employees", {
  id: text("id").primaryKey(),
  companyId: text("company_id").notNull(),
  employeeNumber: text("employee_number").notNull(),
  name: text("name").notNull(),
  trade: text("trade").notNull(),
  active: integer("active", { mode: "boolean" }).notNull(),
});

export const tasks = sqliteTable(
  "tasks",
  {
    id: text("id").primaryKey(),
    jobId: text("job_id").notNull(),
    name: text("name").notNull(),
    poNumber: text("po_number"),
    workOrder: text("work_order"),
    active: integer("active", { mode: "boolean" }).notNull(),
  },
  (table) => [index("tasks_by_job").on(table.jobId)],
);

export const costCodes = sqliteTable(
  "cost_codes",
  {
    id: text("id").primaryKey(),
    jobId: text("job_id").notNull(),
    code: text("code").notNull(),
    name: text("name").notNull(),
    unit: text("unit").notNull(),
    active: integer("active", { mode: "boolean" }).notNull(),
  },
  (table) => [index("cost_codes_by_job").on(table.jobId)],
);

export const checklistTemplates = sqliteTable("checklist_templates", {
  id: text("id").primaryKey(),
  scaffoldType: text("scaffold_type").notNull(),
  items: text("items", { mode: "json" }).$type<ChecklistItem[]>().notNull(),
  active: integer("active", { mode: "boolean" }).notNull(),
});
