import type { CostCode, Employee, Job, JobTask } from "./company";
import { addCalendarDays, getLocalDate } from "./dates";
import { type TimesheetContent, timesheetContentSchema } from "./timesheet";
import { createColumn, mapColumns, setSheetTask } from "./timesheetColumns";
import { createCrewMember, createEmptyContent } from "./timesheetEditing";

export interface RepeatDate {
  kind: "today" | "lastNight";
  date: string;
}

const NOON_HOUR = 12;

/** A night shift that ends in the morning is dated the day on which it started. */
export const listRepeatDates = (now: number): RepeatDate[] => {
  const today: RepeatDate = { kind: "today", date: getLocalDate(now) };
  const lastNight: RepeatDate = { kind: "lastNight", date: addCalendarDays(today.date, -1) };
  return new Date(now).getHours() < NOON_HOUR ? [today, lastNight] : [today];
};

export interface RepeatReferences {
  job: Job;
  employees: Employee[];
  tasks: JobTask[];
  costCodes: CostCode[];
}

export interface RepeatedContent {
  content: TimesheetContent;
  /** The people, cost codes and tasks that were left out because they are no longer active. */
  omittedNames: string[];
}

/** Copies the task, crew, columns and hours with today's names and orders. The hours keep their old split. */
export const repeatContent = (
  source: TimesheetContent,
  date: string,
  { job, employees, tasks, costCodes }: RepeatReferences,
): RepeatedContent => {
  const omittedNames = new Set<string>();
  const findActive = <Item extends { id: string; active: boolean }>(
    items: Item[],
    id: string | null,
    name: string | null,
  ): Item | null => {
    const item = items.find((candidate) => candidate.id === id && candidate.active);
    if (!item && name !== null) omittedNames.add(name);
    return item ?? null;
  };

  const crew = source.crew.flatMap(({ employeeId, name }) => {
    const employee = findActive(employees, employeeId, name);
    return employee ? [createCrewMember(employee)] : [];
  });
  const crewIds = new Set(crew.map((member) => member.employeeId));
  const laborLines = source.laborLines.filter((line) => crewIds.has(line.employeeId));
  const sheet = setSheetTask(
    createEmptyContent(job, date),
    findActive(tasks, source.taskId, source.taskName),
  );

  const content = mapColumns({ ...sheet, crew, columns: source.columns, laborLines }, (column) => {
    const costCode = findActive(costCodes, column.costCodeId, column.costCodeName);
    return (
      costCode && createColumn(column.id, costCode, findActive(tasks, column.fromTaskId, column.taskName))
    );
  });
  return { content, omittedNames: [...omittedNames] };
};

/** Everyone signs a copy again. Reported problems stay, so a rejection cannot erase a report. */
export const copyContent = (source: TimesheetContent): TimesheetContent => ({
  ...timesheetContentSchema.parse(source),
  signatures: [],
});
