import type { LaborColumn } from "@/src/domain/timesheet";
import { joinParts } from "@/src/utils/joinParts";

/** What tells two columns of one cost code apart. */
export const getColumnOrderLabel = (column: LaborColumn): string | null => column.poNumber ?? column.taskName;

/** "Erect · PO-4471" */
export const getColumnLabel = (column: LaborColumn): string =>
  joinParts([column.costCodeName, getColumnOrderLabel(column)]);

/** Names the order only if another of `columns` has the same cost code. */
export const getShortColumnLabel = (column: LaborColumn, columns: LaborColumn[]): string =>
  columns.some((other) => other.costCodeId === column.costCodeId && other.id !== column.id)
    ? getColumnLabel(column)
    : column.costCodeName;
