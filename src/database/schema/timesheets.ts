import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type {
  ExtraKind,
  Timesheet,
  TimesheetContent,
  TimesheetFlag,
  TimesheetStatus,
} from "@/src/domain/timesheet";

/** The whole record. The next four tables are derived from it for lists and reports. */
export const timesheetDocuments = sqliteTable("timesheet_documents", {
  id: text("id").primaryKey(),
  document: text("document", { mode: "json" }).$type<Timesheet>().notNull(),
});

export const timesheets = sqliteTable(
  "timesheets",
  {
    id: text("id").primaryKey(),
    jobId: text("job_id").notNull(),
    jobCode: text("job_code").notNull(),
    jobName: text("job_name").notNull(),
    date: text("date").notNull(),
    foremanId: text("foreman_id").notNull(),
    foremanName: text("foreman_name").notNull(),
    status: text("status").$type<TimesheetStatus>().notNull(),
    isAccepted: integer("is_accepted", { mode: "boolean" }).notNull(),
    crewCount: integer("crew_count").notNull(),
    totalHours: real("total_hours").notNull(),
    hasFlags: integer("has_flags", { mode: "boolean" }).notNull(),
    flags: text("flags", { mode: "json" }).$type<TimesheetFlag[]>().notNull(),
    /** The latest timeline event, which holds a sent-back sheet's comment or reasons. */
    lastEvent: text("last_event", { mode: "json" }).$type<Timesheet["statusHistory"][number]>(),
    reviewerName: text("reviewer_name"),
    reviewedAt: integer("reviewed_at"),
    createdAt: integer("created_at").notNull(),
    submittedAt: integer("submitted_at"),
    version: integer("version").notNull(),
    /** The server's `updatedAt`, or 0 when this version did not come from a pull. */
    updatedAtMicros: integer("updated_at_micros").notNull(),
  },
  (table) => [
    index("timesheets_by_foreman").on(
      table.foremanId,
      table.status,
      table.date,
      table.createdAt,
      table.jobId,
    ),
    index("timesheets_by_status_date").on(table.status, table.date, table.createdAt),
    index("timesheets_by_job_status").on(table.jobId, table.status, table.date, table.createdAt),
    index("timesheets_by_job_review_time").on(table.jobId, table.reviewedAt),
    index("timesheets_by_status").on(table.status, table.hasFlags, table.date, table.createdAt),
    index("timesheets_by_job").on(table.jobId, table.date),
    index("timesheets_by_date").on(table.date),
    index("timesheets_by_review_time").on(table.reviewedAt),
  ],
);

export const laborLines = sqliteTable(
  "labor_lines",
  {
    timesheetId: text("timesheet_id").notNull(),
    date: text("date").notNull(),
    employeeId: text("employee_id").notNull(),
    employeeNumber: text("employee_number").notNull(),
    employeeName: text("employee_name").notNull(),
    costCodeId: text("cost_code_id").notNull(),
    costCode: text("cost_code").notNull(),
    costCodeName: text("cost_code_name").notNull(),
    poNumber: text("po_number"),
    workOrder: text("work_order"),
    regular: real("regular").notNull(),
    overtime: real("overtime").notNull(),
    doubleTime: real("double_time").notNull(),
  },
  (table) => [
    index("labor_lines_by_timesheet").on(table.timesheetId),
    index("labor_lines_by_employee").on(table.employeeId, table.date),
  ],
);

/** A sheet's labor lines summed over its crew, so a report by day or cost code reads about a tenth of the rows. */
export const laborTotals = sqliteTable(
  "labor_totals",
  {
    timesheetId: text("timesheet_id").notNull(),
    costCodeId: text("cost_code_id").notNull(),
    costCode: text("cost_code").notNull(),
    costCodeName: text("cost_code_name").notNull(),
    poNumber: text("po_number"),
    workOrder: text("work_order"),
    regular: real("regular").notNull(),
    overtime: real("overtime").notNull(),
    doubleTime: real("double_time").notNull(),
  },
  (table) => [index("labor_totals_by_timesheet").on(table.timesheetId)],
);

export const extras = sqliteTable(
  "extras",
  {
    timesheetId: text("timesheet_id").notNull(),
    kind: text("kind").$type<ExtraKind>().notNull(),
    costCodeId: text("cost_code_id").notNull(),
    costCode: text("cost_code").notNull(),
    costCodeName: text("cost_code_name").notNull(),
    poNumber: text("po_number"),
    workOrder: text("work_order"),
    description: text("description").notNull(),
    quantity: real("quantity").notNull(),
    unit: text("unit").notNull(),
  },
  (table) => [index("extras_by_timesheet").on(table.timesheetId)],
);

/** What the wizard needs in order to resume. It never leaves the device. */
export const timesheetEditors = sqliteTable("timesheet_editors", {
  timesheetId: text("timesheet_id").primaryKey(),
  /** The wizard's own state, such as its step and invalid input. The wizard validates it when reading. */
  state: text("state", { mode: "json" }),
  /** The working copy of a sent-back sheet. Null for a draft, whose edits go into the sheet itself. */
  content: text("content", { mode: "json" }).$type<TimesheetContent>(),
});

/** Local edits that lost a conflict with the server, kept until the user reuses or discards them. */
export const timesheetCopies = sqliteTable("timesheet_copies", {
  id: text("id").primaryKey(),
  timesheetId: text("timesheet_id").notNull(),
  createdAt: integer("created_at").notNull(),
  content: text("content", { mode: "json" }).$type<TimesheetContent>().notNull(),
});

/** Drafts deleted on this device, so that a pull which was already under way cannot restore them. */
export const timesheetTombstones = sqliteTable("timesheet_tombstones", {
  id: text("id").primaryKey(),
  version: integer("version").notNull(),
});
