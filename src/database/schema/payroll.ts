import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The sheets that this device has sent to payroll. A row outlives its sheet, which a report can download again. */
export const exportedTimesheets = sqliteTable("exported_timesheets", {
  timesheetId: text("timesheet_id").primaryKey(),
  exportedAt: integer("exported_at").notNull(),
});
