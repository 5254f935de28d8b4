import { and, desc, eq, gt, inArray, ne, type SQL } from "drizzle-orm";

import { isIn } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { costCodes, employees, jobs, tasks } from "@/src/database/schema/reference";
import { timesheets } from "@/src/database/schema/timesheets";
import { writeEditor } from "@/src/database/timesheetEditors";
import { readTimesheet } from "@/src/database/timesheets";
import type { Employee } from "@/src/domain/company";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import { ReasonError } from "@/src/domain/reason";
import type { CrewMember, Timesheet, TimesheetContent } from "@/src/domain/timesheet";
import { createCrewMember } from "@/src/domain/timesheetEditing";
import { hasSameDayHours, resplitHours } from "@/src/domain/timesheetHours";
import { copyContent, listRepeatDates, repeatContent, type RepeatDate } from "@/src/domain/timesheetRepeat";
import { createWizardState } from "@/src/domain/wizardState";
import type { Account } from "@/src/sync/account";
import { storeDraft } from "@/src/sync/timesheets/commands";

import { createSplitContextQuery, readSplitContext } from "./knownHours";

/** The user's latest sheet with a crew, on a job that is still active. */
const findLatestTimesheet = async (
  db: Sql,
  userId: string,
  ...conditions: SQL[]
): Promise<Timesheet | null> => {
  const row = await db
    .select({ id: timesheets.id })
    .from(timesheets)
    .innerJoin(jobs, eq(jobs.id, timesheets.jobId))
    .where(
      and(
        eq(timesheets.foremanId, userId),
        eq(jobs.active, true),
        gt(timesheets.crewCount, 0),
        ...conditions,
      ),
    )
    .orderBy(desc(timesheets.date), desc(timesheets.createdAt))
    .limit(1)
    .get();
  return row ? readTimesheet(db, row.id) : null;
};

const listCrewEmployees = (db: Sql, crew: CrewMember[]): Promise<Employee[]> =>
  db
    .select()
    .from(employees)
    .where(
      isIn(
        employees.id,
        crew.map((member) => member.employeeId),
      ),
    );

export interface LastCrew {
  date: string;
  /** The people who are still active. */
  crew: CrewMember[];
  omittedNames: string[];
}

/** The crew of the user's latest other sheet on the job, or failing that on any job. */
export const getLastCrew = (account: Account, timesheetId: string, jobId: string): Promise<LastCrew | null> =>
  account.database.read(async (db) => {
    const isOtherSheet = ne(timesheets.id, timesheetId);
    const source =
      (await findLatestTimesheet(db, account.userId, isOtherSheet, eq(timesheets.jobId, jobId))) ??
      (await findLatestTimesheet(db, account.userId, isOtherSheet));
    if (!source) return null;

    const activeEmployees = (await listCrewEmployees(db, source.crew)).filter((employee) => employee.active);
    const lastCrew: LastCrew = { date: source.date, crew: [], omittedNames: [] };
    for (const member of source.crew) {
      const employee = activeEmployees.find(({ id }) => id === member.employeeId);
      if (employee) lastCrew.crew.push(createCrewMember(employee));
      else lastCrew.omittedNames.push(member.name);
    }
    return lastCrew.crew.length > 0 ? lastCrew : null;
  });

export interface RepeatOption extends RepeatDate {
  hasSheetForCrew: boolean;
  /** The user's draft for that date and job with this crew. A second draft would count its hours as already worked. */
  draftId: string | null;
}

export interface RepeatSuggestion {
  timesheetId: string;
  jobCode: string;
  jobName: string;
  date: string;
  crewCount: number;
  totalHours: number;
  options: RepeatOption[];
}

const findCrewDraftId = async (db: Sql, source: Timesheet, date: string): Promise<string | null> => {
  const draft = await findLatestTimesheet(
    db,
    source.foremanId,
    eq(timesheets.status, "draft"),
    eq(timesheets.jobId, source.jobId),
    eq(timesheets.date, date),
  );
  const sourceIds = new Set(source.crew.map((member) => member.employeeId));
  return draft?.crew.some((member) => sourceIds.has(member.employeeId)) ? draft.id : null;
};

/** Describes the user's latest submitted sheet that was not rejected. */
export const getRepeatSuggestion = (account: Account): Promise<RepeatSuggestion | null> =>
  account.database.read(async (db) => {
    const isSubmitted = inArray(timesheets.status, ["queued", "pending_approval", "sent_back", "approved"]);
    const source = await findLatestTimesheet(db, account.userId, isSubmitted);
    if (!source) return null;

    const options: RepeatOption[] = [];
    for (const option of listRepeatDates(account.dependencies.clock.getTime())) {
      const query = createSplitContextQuery("", { ...source, date: option.date });
      options.push({
        ...option,
        hasSheetForCrew: hasSameDayHours(await readSplitContext(db, query)),
        draftId: await findCrewDraftId(db, source, option.date),
      });
    }
    return {
      timesheetId: source.id,
      jobCode: source.jobCode,
      jobName: source.jobName,
      date: source.date,
      crewCount: source.crew.length,
      totalHours: getTotalHours(sumHours(source.laborLines)),
      options,
    };
  });

/** Creates a draft for `date` from the given sheet, split again for that day, and returns its id. */
export const repeatLastTimesheet = (
  account: Account,
  { timesheetId, date }: { timesheetId: string; date: string },
): Promise<string> =>
  account.database.write(async (db) => {
    const source = await readTimesheet(db, timesheetId);
    const job = source && (await db.select().from(jobs).where(eq(jobs.id, source.jobId)).get());
    if (!source || !job?.active) throw new ReasonError({ code: "repeatUnavailable" });

    const { content, omittedNames } = repeatContent(source, date, {
      job,
      employees: await listCrewEmployees(db, source.crew),
      tasks: await db.select().from(tasks).where(eq(tasks.jobId, job.id)),
      costCodes: await db.select().from(costCodes).where(eq(costCodes.jobId, job.id)),
    });
    const draftId = account.dependencies.createId();
    const splitContext = await readSplitContext(db, createSplitContextQuery(draftId, content));
    await storeDraft(account, db, draftId, resplitHours(content, splitContext));
    await writeEditor(db, draftId, {
      state: { ...createWizardState("hours"), repeat: { sourceDate: source.date, omittedNames } },
    });
    return draftId;
  });

/** Creates an unsigned draft from a rejected sheet or a conflict copy, and returns its id. */
export const copyToNewDraft = (account: Account, content: TimesheetContent): Promise<string> =>
  account.database.write(async (db) => {
    const draftId = account.dependencies.createId();
    await storeDraft(account, db, draftId, copyContent(content));
    await writeEditor(db, draftId, { state: createWizardState("job") });
    return draftId;
  });
