import {
  type HoursSplit,
  type LaborColumn,
  type TimesheetUpload,
  timesheetUploadSchema,
} from "@/src/domain/timesheet";

import { buildColumn, buildLaborLine, buildTimesheet } from "./builders";

/** The employees of the handler scenario, by id. Any other id is its own name. */
export const EMPLOYEE_NAMES: Record<string, string> = { ana: "Ana Ruiz", ben: "Ben Cole", cy: "Cy Park" };

export const ERECT_COLUMN = buildColumn({
  costCodeId: "erect",
  costCode: "100",
  fromTaskId: "boiler",
  taskName: "Boiler access",
  poNumber: "PO-4471",
  workOrder: "WO-12",
});

export interface SheetOptions extends Partial<TimesheetUpload> {
  /** By employee id. A number is regular hours. */
  hours?: Record<string, number | Partial<HoursSplit>>;
  column?: Partial<LaborColumn>;
}

/** The upload of a queued sheet with one column, signed by everyone, for the handler scenario's company. */
export const buildSheetUpload = (options: SheetOptions = {}): TimesheetUpload => {
  const { hours = { ana: 8 }, column: columnFields, ...fields } = options;
  const column = { ...ERECT_COLUMN, ...columnFields };
  const { costCodeId, fromTaskId, taskName, poNumber, workOrder } = column;
  const timesheet = buildTimesheet({
    foremanId: "foreman",
    foremanName: "Fay Moss",
    jobId: "job",
    jobCode: "J-100",
    jobName: "Refinery turnaround",
    taskId: fromTaskId,
    taskName,
    poNumber,
    workOrder,
    crew: Object.keys(hours).map((employeeId) => ({
      employeeId,
      employeeNumber: `E-${employeeId}`,
      name: EMPLOYEE_NAMES[employeeId] ?? employeeId,
      trade: "Erector",
    })),
    columns: [column],
    laborLines: Object.entries(hours).map(([employeeId, split]) =>
      buildLaborLine({
        employeeId,
        costCodeId,
        fromTaskId,
        poNumber,
        workOrder,
        ...(typeof split === "number" ? { regular: split } : { regular: 0, ...split }),
      }),
    ),
    ...fields,
  });
  return timesheetUploadSchema.parse({
    ...timesheet,
    id: "sheet",
    mutationId: "upload-1",
    submittedAt: 2000,
    ...fields,
  });
};
