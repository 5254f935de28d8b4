import {
  type CostCode,
  costCodeSchema,
  type Employee,
  employeeSchema,
  type Job,
  jobSchema,
  type JobTask,
  taskSchema,
} from "@/src/domain/company";
import { getDocumentPath } from "@/src/domain/documents";
import type { Reason } from "@/src/domain/reason";
import type { LaborColumn, TimesheetContent } from "@/src/domain/timesheet";
import { indexById } from "@/src/utils/collections";

import { readDocument, readDocumentsById } from "../readDocuments";
import type { DocumentReader } from "../types";

/** The reference data that one sheet uses. Tasks and cost codes of another job are absent. */
export interface References {
  job: Job;
  employees: Map<string, Employee>;
  tasks: Map<string, JobTask>;
  costCodes: Map<string, CostCode>;
}

const listTaskUses = (content: TimesheetContent): { id: string; name: string }[] =>
  [
    { id: content.taskId, name: content.taskName },
    ...content.columns.map((column) => ({ id: column.fromTaskId, name: column.taskName })),
  ].flatMap(({ id, name }) => (id === null ? [] : [{ id, name: name ?? "" }]));

/** Returns null if the job does not exist. */
export const readReferences = async (
  reader: DocumentReader,
  companyId: string,
  content: TimesheetContent,
): Promise<References | null> => {
  const employeeIds = content.crew.map((member) => member.employeeId);
  const taskIds = listTaskUses(content).map((use) => use.id);
  const costCodeIds = content.columns.map((column) => column.costCodeId);
  const [job, employees, tasks, costCodes] = await Promise.all([
    readDocument(reader, getDocumentPath(companyId, "jobs", content.jobId), jobSchema),
    readDocumentsById(reader, companyId, "employees", employeeIds, employeeSchema),
    readDocumentsById(reader, companyId, "tasks", taskIds, taskSchema),
    readDocumentsById(reader, companyId, "costCodes", costCodeIds, costCodeSchema),
  ]);
  const filterByJob = <Value extends { jobId: string }>(values: Map<string, Value>): Map<string, Value> =>
    new Map([...values].filter(([, value]) => value.jobId === content.jobId));
  return job && { job, employees, tasks: filterByJob(tasks), costCodes: filterByJob(costCodes) };
};

export const listReferenceRefusals = (content: TimesheetContent, references: References): Reason[] => {
  const listMissing = (
    code: string,
    uses: { id: string; name: string }[],
    values: Map<string, unknown>,
  ): Reason[] => {
    const missingNames = uses.filter((use) => !values.has(use.id)).map((use) => use.name);
    return [...new Set(missingNames)].map((name) => ({ code, params: { name } }));
  };
  const employeeUses = content.crew.map(({ employeeId, name }) => ({ id: employeeId, name }));
  const costCodeUses = content.columns.map(({ costCodeId, costCode }) => ({
    id: costCodeId,
    name: costCode,
  }));
  return [
    ...listMissing("referenceEmployeeMissing", employeeUses, references.employees),
    ...listMissing("referenceTaskMissing", listTaskUses(content), references.tasks),
    ...listMissing("referenceCostCodeMissing", costCodeUses, references.costCodes),
  ];
};

export const listInactiveReferences = (references: References): { id: string; name: string }[] =>
  [
    references.job,
    ...references.employees.values(),
    ...references.tasks.values(),
    ...references.costCodes.values(),
  ]
    .filter((reference) => !reference.active)
    .map(({ id, name }) => ({ id, name }));

const getRequiredValue = <Value>(values: Map<string, Value>, id: string): Value => {
  const value = values.get(id);
  if (!value) throw new Error(`The content refers to id "${id}", which passed validation but is missing`);
  return value;
};

/**
 * Replaces every copied name, number, code and order with the reference data's value. A device therefore
 * cannot put its own values into payroll, and a sheet that was filed before a rename is still accepted.
 * `content` must have passed `validateSubmission` and `listReferenceRefusals`.
 */
export const applyReferenceValues = (
  content: TimesheetContent,
  { job, employees, tasks, costCodes }: References,
  foreman: { id: string; name: string },
): TimesheetContent => {
  const getTaskFields = (taskId: string | null): Pick<LaborColumn, "taskName" | "poNumber" | "workOrder"> => {
    if (taskId === null) return { taskName: null, poNumber: null, workOrder: null };
    const { name, poNumber, workOrder } = getRequiredValue(tasks, taskId);
    return { taskName: name, poNumber, workOrder };
  };
  const columns = content.columns.map((column) => {
    const { code, name, unit } = getRequiredValue(costCodes, column.costCodeId);
    return { ...column, costCode: code, costCodeName: name, unit, ...getTaskFields(column.fromTaskId) };
  });
  const columnsById = indexById(columns);
  const applyOrders = <Item extends { columnId: string }>(item: Item): Item => {
    const { poNumber, workOrder } = getRequiredValue(columnsById, item.columnId);
    return { ...item, poNumber, workOrder };
  };
  // A problem outlives its reporter's removal from the crew, and then keeps the name that it has.
  const applySignerName = <Item extends { signerId: string; signerName: string }>(item: Item): Item => {
    const signer = item.signerId === foreman.id ? foreman : employees.get(item.signerId);
    return { ...item, signerName: signer?.name ?? item.signerName };
  };

  return {
    ...content,
    jobCode: job.code,
    jobName: job.name,
    ...getTaskFields(content.taskId),
    crew: content.crew.map(({ employeeId }) => {
      const { employeeNumber, name, trade } = getRequiredValue(employees, employeeId);
      return { employeeId, employeeNumber, name, trade };
    }),
    columns,
    laborLines: content.laborLines.map(applyOrders),
    extras: content.extras.map(applyOrders),
    signatures: content.signatures.map(applySignerName),
    reportedProblems: content.reportedProblems.map(applySignerName),
  };
};
