import type { CostCode, Job, JobTask } from "./company";
import { addHours, ZERO_HOURS } from "./hoursTotals";
import type { HoursSplit, LaborColumn, LaborLine, TimesheetContent, TimesheetExtra } from "./timesheet";

type TaskFields = Pick<LaborColumn, "fromTaskId" | "taskName" | "poNumber" | "workOrder">;

const getTaskFields = (task: JobTask | null): TaskFields => ({
  fromTaskId: task?.id ?? null,
  taskName: task?.name ?? null,
  poNumber: task?.poNumber ?? null,
  workOrder: task?.workOrder ?? null,
});

export const createColumn = (id: string, costCode: CostCode, task: JobTask | null): LaborColumn => ({
  id,
  costCodeId: costCode.id,
  costCode: costCode.code,
  costCodeName: costCode.name,
  unit: costCode.unit,
  ...getTaskFields(task),
});

export const createLaborLine = (employeeId: string, column: LaborColumn, hours: HoursSplit): LaborLine => ({
  id: `${column.id}_${employeeId}`,
  employeeId,
  columnId: column.id,
  costCodeId: column.costCodeId,
  fromTaskId: column.fromTaskId,
  regular: hours.regular,
  overtime: hours.overtime,
  doubleTime: hours.doubleTime,
  poNumber: column.poNumber,
  workOrder: column.workOrder,
});

export type ExtraInput = Pick<TimesheetExtra, "id" | "kind" | "description" | "quantity" | "unit">;

export const createExtra = (input: ExtraInput, column: LaborColumn): TimesheetExtra => ({
  id: input.id,
  kind: input.kind,
  columnId: column.id,
  costCodeId: column.costCodeId,
  description: input.description,
  quantity: input.quantity,
  unit: input.unit,
  poNumber: column.poNumber,
  workOrder: column.workOrder,
});

export const findColumn = (
  columns: LaborColumn[],
  costCodeId: string,
  fromTaskId: string | null,
): LaborColumn | undefined =>
  columns.find((column) => column.costCodeId === costCodeId && column.fromTaskId === fromTaskId);

/** A column with the same cost code and task is not added twice. */
export const addColumn = (content: TimesheetContent, column: LaborColumn): TimesheetContent =>
  findColumn(content.columns, column.costCodeId, column.fromTaskId)
    ? content
    : { ...content, columns: [...content.columns, column] };

/**
 * Replaces each column, and its lines and extras follow. Null removes a column with its lines and extras.
 * Columns that end up with the same cost code and task are merged, and their hours are added.
 */
export const mapColumns = (
  content: TimesheetContent,
  getReplacement: (column: LaborColumn) => LaborColumn | null,
): TimesheetContent => {
  const columns: LaborColumn[] = [];
  const targetsByColumnId = new Map<string, LaborColumn>();
  for (const column of content.columns) {
    const replacement = getReplacement(column);
    if (!replacement) continue;
    const duplicate = findColumn(columns, replacement.costCodeId, replacement.fromTaskId);
    if (!duplicate) columns.push(replacement);
    targetsByColumnId.set(column.id, duplicate ?? replacement);
  }

  const linesByKey = new Map<string, LaborLine>();
  for (const line of content.laborLines) {
    const target = targetsByColumnId.get(line.columnId);
    if (!target) continue;
    const key = `${line.employeeId}/${target.id}`;
    const hours = addHours(linesByKey.get(key) ?? ZERO_HOURS, line);
    linesByKey.set(key, createLaborLine(line.employeeId, target, hours));
  }

  const extras = content.extras.flatMap((extra) => {
    const target = targetsByColumnId.get(extra.columnId);
    return target ? [createExtra(extra, target)] : [];
  });
  return { ...content, columns, laborLines: [...linesByKey.values()], extras };
};

export const removeColumn = (content: TimesheetContent, columnId: string): TimesheetContent =>
  mapColumns(content, (column) => (column.id === columnId ? null : column));

/** Moves a column's hours and extras to the cost code and task of `replacement`, which has the same id. */
export const replaceColumn = (content: TimesheetContent, replacement: LaborColumn): TimesheetContent =>
  mapColumns(content, (column) => (column.id === replacement.id ? replacement : column));

export const setSheetTask = (content: TimesheetContent, task: JobTask | null): TimesheetContent => {
  const { fromTaskId, ...fields } = getTaskFields(task);
  return { ...content, ...fields, taskId: fromTaskId };
};

/** Null unlinks. Columns that matched the sheet's previous task follow it; another task's columns stay. */
export const linkTask = (content: TimesheetContent, task: JobTask | null): TimesheetContent =>
  mapColumns(setSheetTask(content, task), (column) =>
    column.fromTaskId === content.taskId ? { ...column, ...getTaskFields(task) } : column,
  );

/** Cost codes belong to a job, so a column is kept only if `costCodes` has an active one with its code. */
export const changeJob = (content: TimesheetContent, job: Job, costCodes: CostCode[]): TimesheetContent => {
  if (job.id === content.jobId) return content;
  const movedContent = {
    ...setSheetTask(content, null),
    jobId: job.id,
    jobCode: job.code,
    jobName: job.name,
  };
  return mapColumns(movedContent, (column) => {
    const costCode = costCodes.find(({ code, active }) => active && code === column.costCode);
    return costCode ? createColumn(column.id, costCode, null) : null;
  });
};
