import type { Employee, Job } from "./company";
import { addCalendarDays, getLocalDate } from "./dates";
import type { CrewMember, TimesheetContent, TimesheetExtra } from "./timesheet";
import { createExtra, type ExtraInput } from "./timesheetColumns";

/** A sheet cannot be dated later than tomorrow. */
export const getLatestSheetDate = (now: number): string => addCalendarDays(getLocalDate(now), 1);

type ContentLists = Pick<
  TimesheetContent,
  "crew" | "columns" | "laborLines" | "extras" | "signatures" | "reportedProblems" | "touchedTags"
>;

export const createEmptyLists = (): ContentLists => ({
  crew: [],
  columns: [],
  laborLines: [],
  extras: [],
  signatures: [],
  reportedProblems: [],
  touchedTags: [],
});

/** With a null `job`, the job fields are empty and the content cannot be stored until one is chosen. */
export const createEmptyContent = (job: Job | null, date: string): TimesheetContent => ({
  jobId: job?.id ?? "",
  jobCode: job?.code ?? "",
  jobName: job?.name ?? "",
  date,
  taskId: null,
  taskName: null,
  poNumber: null,
  workOrder: null,
  ...createEmptyLists(),
});

export const hasJob = (content: TimesheetContent): boolean => content.jobId !== "";

export const createCrewMember = (employee: Employee): CrewMember => ({
  employeeId: employee.id,
  employeeNumber: employee.employeeNumber,
  name: employee.name,
  trade: employee.trade,
});

export const addCrewMembers = (content: TimesheetContent, members: CrewMember[]): TimesheetContent => {
  const crewIds = new Set(content.crew.map((member) => member.employeeId));
  const newMembers = members.filter((member) => !crewIds.has(member.employeeId));
  return newMembers.length === 0 ? content : { ...content, crew: [...content.crew, ...newMembers] };
};

/** A reported problem stays, so removing a person cannot erase their report. */
export const removeCrewMembers = (content: TimesheetContent, employeeIds: string[]): TimesheetContent => ({
  ...content,
  crew: content.crew.filter((member) => !employeeIds.includes(member.employeeId)),
  laborLines: content.laborLines.filter((line) => !employeeIds.includes(line.employeeId)),
  signatures: content.signatures.filter(
    (signature) => signature.signerRole === "foreman" || !employeeIds.includes(signature.signerId),
  ),
});

/** Adds the extra, or replaces the one with the same id. It takes its column's cost code and orders. */
export const upsertExtra = (
  content: TimesheetContent,
  input: ExtraInput,
  columnId: string,
): TimesheetContent => {
  const column = content.columns.find(({ id }) => id === columnId);
  if (!column) throw new Error(`columnId "${columnId}" is not a column of the sheet`);
  const newExtra = createExtra(input, column);
  const extras: TimesheetExtra[] = content.extras.some(({ id }) => id === input.id)
    ? content.extras.map((extra) => (extra.id === input.id ? newExtra : extra))
    : [...content.extras, newExtra];
  return { ...content, extras };
};

export const removeExtra = (content: TimesheetContent, extraId: string): TimesheetContent => ({
  ...content,
  extras: content.extras.filter((extra) => extra.id !== extraId),
});

export const addTouchedTag = (
  content: TimesheetContent,
  { tagId, number }: TimesheetContent["touchedTags"][number],
): TimesheetContent => ({
  ...content,
  touchedTags: [...content.touchedTags.filter((tag) => tag.tagId !== tagId), { tagId, number }],
});
