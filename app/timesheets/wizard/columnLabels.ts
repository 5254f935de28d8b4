import type { LaborColumn } from "@/src/domain/timesheet";

/** What tells two columns of one cost code apart. */
export const getColumnOrderLabel = (column: LaborColumn): string | null => column.poNumber ?? column.taskName;

/** "Erect · PO-4471" */
export const getColumnLabel = (column: LaborColumn): string =>
  [column.costCodeName, getColumnOrderLabel(column)].filter(Boolean).join(" · ");
