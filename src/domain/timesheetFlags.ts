import type { JobTask, OvertimeRule } from "./company";
import { LONG_DAY_HOURS } from "./hours";
import { areHoursEqual, getTotalHours, sumHours, ZERO_HOURS } from "./hoursTotals";
import { splitWeekHours } from "./overtime";
import {
  FLAG_KINDS,
  type FlagKind,
  type HoursSplit,
  type StatementPart,
  type TimesheetContent,
  type TimesheetFlag,
} from "./timesheet";

type FlagSubject = TimesheetFlag["subjects"][number];

/** What the server knows about a submission at its acceptance. */
export interface SubmissionFacts {
  rosterEmployeeIds: string[];
  /** The inactive employees, job, tasks and cost codes that the sheet uses. */
  inactiveSubjects: FlagSubject[];
  /** The result of `listChangedOrders`. */
  changedOrderSubjects: FlagSubject[];
  isResubmission: boolean;
}

/** One person's workweek: for each day in order, their hours on each pending or approved sheet. */
export type WorkweekHours = HoursSplit[][];

export interface WorkweekFacts {
  rule: OvertimeRule;
  /** The index of the sheet's date in the workweek. */
  dayIndex: number;
  /** The people to recheck. Everyone else keeps the flags that they have. */
  workweeksByEmployeeId: Map<string, WorkweekHours>;
}

/** The kinds that depend on other sheets, and so can change after acceptance. */
const WORKWEEK_FLAG_KINDS: FlagKind[] = ["longDay", "multipleSheets", "overtimeMismatch"];

const sortFlags = (flags: TimesheetFlag[]): TimesheetFlag[] =>
  FLAG_KINDS.flatMap((kind) => flags.filter((flag) => flag.kind === kind));

const hasSubjects = (flag: TimesheetFlag): boolean => flag.subjects.length > 0;

const formatOrders = ({ poNumber, workOrder }: Pick<TimesheetContent, "poNumber" | "workOrder">): string =>
  [poNumber, workOrder].filter(Boolean).join(" · ");

/** The tasks whose PO or work order differs from the copy that the foreman submitted. */
export const listChangedOrders = (submitted: TimesheetContent, tasks: JobTask[]): FlagSubject[] => {
  const copies = [{ ...submitted, fromTaskId: submitted.taskId }, ...submitted.columns];
  return tasks.flatMap((task) => {
    const after = formatOrders(task);
    const outdated = copies.find((copy) => copy.fromTaskId === task.id && formatOrders(copy) !== after);
    return outdated ? [{ id: task.id, name: task.name, before: formatOrders(outdated), after }] : [];
  });
};

/** The flags that depend only on the sheet and its references. */
export const listSubmissionFlags = (content: TimesheetContent, facts: SubmissionFacts): TimesheetFlag[] => {
  const listReporters = (part: StatementPart): FlagSubject[] =>
    content.reportedProblems
      .filter((problem) => problem.part === part)
      .map((problem) => ({ id: problem.signerId, name: problem.signerName }));
  const rosterEmployeeIds = new Set(facts.rosterEmployeeIds);
  const offRosterSubjects = content.crew
    .filter((member) => !rosterEmployeeIds.has(member.employeeId))
    .map((member) => ({ id: member.employeeId, name: member.name }));
  const refusalSubjects = content.signatures
    .filter((signature) => signature.refused)
    .map((signature) => ({ id: signature.signerId, name: signature.signerName }));

  const candidateFlags: TimesheetFlag[] = [
    { kind: "injury", subjects: listReporters("injury") },
    { kind: "wrongHours", subjects: listReporters("hours") },
    { kind: "missedBreak", subjects: listReporters("breaks") },
    { kind: "offRoster", subjects: offRosterSubjects },
    { kind: "inactive", subjects: facts.inactiveSubjects },
    { kind: "orderChanged", subjects: facts.changedOrderSubjects },
    { kind: "refusal", subjects: refusalSubjects },
  ];
  const flags = candidateFlags.filter(hasSubjects);
  return facts.isResubmission ? [...flags, { kind: "resubmitted", subjects: [] }] : flags;
};

const getWorkweekSubjects = (
  person: FlagSubject,
  workweek: WorkweekHours,
  { rule, dayIndex }: WorkweekFacts,
): Partial<Record<FlagKind, FlagSubject>> => {
  const sheetHours = workweek[dayIndex] ?? [];
  const actual = sumHours(sheetHours);
  const dayHours = getTotalHours(actual);
  const dailyHours = workweek.map((day) => getTotalHours(sumHours(day)));
  const expected = splitWeekHours(rule, dailyHours)[dayIndex] ?? ZERO_HOURS;
  return {
    longDay: dayHours > LONG_DAY_HOURS ? { ...person, dayHours } : undefined,
    multipleSheets: sheetHours.length > 1 ? { ...person, dayHours } : undefined,
    overtimeMismatch: areHoursEqual(actual, expected) ? undefined : { ...person, actual, expected },
  };
};

/** Returns the sheet's complete flags, with the kinds that depend on other sheets recomputed. */
export const recheckWorkweekFlags = (
  timesheet: Pick<TimesheetContent, "crew" | "laborLines"> & { flags: TimesheetFlag[] },
  facts: WorkweekFacts,
): TimesheetFlag[] => {
  const workedEmployeeIds = new Set(
    timesheet.laborLines.filter((line) => getTotalHours(line) > 0).map((line) => line.employeeId),
  );
  const workedCrew = timesheet.crew.filter((member) => workedEmployeeIds.has(member.employeeId));

  const workweekFlags = WORKWEEK_FLAG_KINDS.map((kind) => {
    const currentSubjects = timesheet.flags.find((flag) => flag.kind === kind)?.subjects ?? [];
    const subjects = workedCrew.map(({ employeeId, name }) => {
      const workweek = facts.workweeksByEmployeeId.get(employeeId);
      return workweek
        ? getWorkweekSubjects({ id: employeeId, name }, workweek, facts)[kind]
        : currentSubjects.find((subject) => subject.id === employeeId);
    });
    return { kind, subjects: subjects.filter((subject) => subject !== undefined) };
  });
  const submissionFlags = timesheet.flags.filter((flag) => !WORKWEEK_FLAG_KINDS.includes(flag.kind));
  return sortFlags([...submissionFlags, ...workweekFlags.filter(hasSubjects)]);
};
