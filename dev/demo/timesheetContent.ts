import type { CompanyRecords } from "@/admin/input/records";
import { getStatement } from "@/app/timesheets/wizard/signatures/signingText";
import type { UserProfile } from "@/src/domain/company";
import { MINUTE_MS } from "@/src/domain/dates";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import { NO_KNOWN_HOURS, splitColumnHours } from "@/src/domain/overtime";
import type { LaborColumn, LaborLine, TimesheetContent, TimesheetExtra } from "@/src/domain/timesheet";
import { createColumn, createExtra, createLaborLine } from "@/src/domain/timesheetColumns";
import {
  getForemanSigner,
  listCrewSigners,
  recordProblems,
  recordSignature,
  type SigningInput,
} from "@/src/domain/timesheetSigning";
import { createI18n } from "@/src/locales/createI18n";

import { requireValue } from "./history";
import { buildSignaturePath } from "./signatures";
import type { CrewPlan, SheetVariation } from "./timesheetPlans";

const SQUARE_FEET_PER_HOUR = 18;
const SECOND_COLUMN_HOURS = 3;
const SECOND_COLUMN_CREW_COUNT = 3;

const translateSigning = createI18n("en").getFixedT("en", "signing");

export interface SheetDraft {
  plan: CrewPlan;
  foreman: UserProfile;
  date: string;
  /** 0 is the latest workday. */
  workdayIndex: number;
  variation: SheetVariation;
}

const buildExtras = (
  columns: LaborColumn[],
  laborLines: LaborLine[],
  workdayIndex: number,
): TimesheetExtra[] =>
  columns.flatMap((column, columnIndex) => {
    const hours = getTotalHours(sumHours(laborLines.filter((line) => line.columnId === column.id)));
    const quantity = Math.round((hours * (SQUARE_FEET_PER_HOUR + (workdayIndex % 5))) / 10) * 10;
    const production = createExtra(
      { id: `production-${column.id}`, kind: "production", description: "", quantity, unit: column.unit },
      column,
    );
    if (columnIndex > 0) return [production];
    const other =
      workdayIndex % 2 === 0
        ? createExtra(
            { id: "equipment", kind: "equipment", description: "Telehandler", quantity: 4, unit: "h" },
            column,
          )
        : createExtra(
            { id: "material", kind: "material", description: "Toeboards, 7 ft", quantity: 24, unit: "ea" },
            column,
          );
    return [production, other];
  });

/** Crews work weekdays only, so earlier days never change the overtime split. */
export const buildUnsignedContent = (
  records: CompanyRecords,
  { plan, date, workdayIndex, variation }: SheetDraft,
): TimesheetContent => {
  const job = requireValue(
    records.jobs.find(({ code }) => code === plan.jobCode),
    `job "${plan.jobCode}"`,
  );
  const task = requireValue(
    records.tasks.find(({ name }) => name === plan.taskName),
    `task "${plan.taskName}"`,
  );
  const costCodeNames = ["Erect", workdayIndex % 3 === 2 ? "Dismantle" : "Modify"];
  const columns = records.costCodes
    .filter(({ jobId, name }) => jobId === job.id && costCodeNames.includes(name))
    .map((costCode) => createColumn(`column-${costCode.code}`, costCode, task));
  const crew = records.employees
    .slice(plan.firstEmployeeIndex, plan.firstEmployeeIndex + plan.crewCount)
    .map(({ id, employeeNumber, name, trade }) => ({ employeeId: id, employeeNumber, name, trade }));

  const usualHours = requireValue(plan.dailyHours[workdayIndex % plan.dailyHours.length], "daily hours");
  const laborLines = crew.flatMap(({ employeeId, name }, crewIndex) => {
    const hours = variation.hoursByName?.[name] ?? usualHours;
    const hasSecondColumn = crewIndex >= crew.length - SECOND_COLUMN_CREW_COUNT;
    const columnHours = hasSecondColumn ? [hours - SECOND_COLUMN_HOURS, SECOND_COLUMN_HOURS] : [hours];
    return splitColumnHours(records.company.overtimeRule, NO_KNOWN_HOURS, columnHours).map((split, index) =>
      createLaborLine(employeeId, requireValue(columns[index], `cost code "${costCodeNames[index]}"`), split),
    );
  });

  return {
    jobId: job.id,
    jobCode: job.code,
    jobName: job.name,
    date,
    taskId: task.id,
    taskName: task.name,
    poNumber: task.poNumber,
    workOrder: task.workOrder,
    crew,
    columns,
    laborLines,
    extras: buildExtras(columns, laborLines, workdayIndex),
    signatures: [],
    reportedProblems: [],
    touchedTags: [],
  };
};

export const signContent = (
  content: TimesheetContent,
  { foreman, variation }: SheetDraft,
  submittedAt: number,
): TimesheetContent => {
  const { problem, refusedBy } = variation;
  const reporter = listCrewSigners(content).find(({ name }) => name === problem?.name);
  const reportedContent =
    reporter && problem ? { ...content, ...recordProblems(content, reporter, [problem]) } : content;
  const signers = [...listCrewSigners(reportedContent), getForemanSigner(reportedContent, foreman)];

  return signers.reduce((signedContent, signer, index) => {
    const input: SigningInput = {
      mark:
        signer.name === refusedBy ? { refusalReason: "refused" } : { path: buildSignaturePath(signer.name) },
      statement: getStatement(translateSigning, signer),
      locale: "en",
    };
    const signedAt = submittedAt - (signers.length - index) * MINUTE_MS;
    return { ...signedContent, ...recordSignature(signedContent, signer, input, signedAt) };
  }, reportedContent);
};
