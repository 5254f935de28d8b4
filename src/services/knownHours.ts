import { and, eq, ne, sql } from "drizzle-orm";

import { isIn } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { jobs } from "@/src/database/schema/reference";
import { laborLines, timesheets } from "@/src/database/schema/timesheets";
import { listWorkweekDates } from "@/src/domain/dates";
import { getTotalHours, ZERO_HOURS } from "@/src/domain/hoursTotals";
import type { KnownHours } from "@/src/domain/overtime";
import type { HoursSplit, TimesheetContent } from "@/src/domain/timesheet";
import type { SplitContext } from "@/src/domain/timesheetHours";
import type { Account } from "@/src/sync/account";

export interface SplitContextQuery {
  /** The sheet being entered, whose own hours are left out. */
  timesheetId: string;
  jobId: string;
  date: string;
  employeeIds: string[];
}

export const createSplitContextQuery = (
  timesheetId: string,
  content: TimesheetContent,
): SplitContextQuery => ({
  timesheetId,
  jobId: content.jobId,
  date: content.date,
  employeeIds: content.crew.map((member) => member.employeeId),
});

/** Counts every other sheet on the device, drafts included, except rejected ones. */
export const readSplitContext = async (db: Sql, query: SplitContextQuery): Promise<SplitContext> => {
  const { company } = await readProfile(db);
  const job = await db.select({ rule: jobs.overtimeRule }).from(jobs).where(eq(jobs.id, query.jobId)).get();
  const weekDates = listWorkweekDates(query.date, company.workweekStartDay);
  const dayTotals = await db
    .select({
      employeeId: laborLines.employeeId,
      date: laborLines.date,
      regular: sql<number>`sum(${laborLines.regular})`,
      overtime: sql<number>`sum(${laborLines.overtime})`,
      doubleTime: sql<number>`sum(${laborLines.doubleTime})`,
    })
    .from(laborLines)
    .innerJoin(timesheets, eq(timesheets.id, laborLines.timesheetId))
    .where(
      and(
        isIn(laborLines.employeeId, query.employeeIds),
        isIn(laborLines.date, weekDates),
        ne(laborLines.timesheetId, query.timesheetId),
        ne(timesheets.status, "rejected"),
      ),
    )
    .groupBy(laborLines.employeeId, laborLines.date);

  const hoursByKey = new Map(
    dayTotals.map(({ employeeId, date, ...hours }) => [`${employeeId}/${date}`, hours]),
  );
  const createKnownHours = (employeeId: string): KnownHours => {
    const getDaySplit = (date: string): HoursSplit => hoursByKey.get(`${employeeId}/${date}`) ?? ZERO_HOURS;
    const getDayHours = (date: string): number => getTotalHours(getDaySplit(date));
    return {
      earlierDailyHours: weekDates.filter((date) => date < query.date).map(getDayHours),
      sameDay: getDaySplit(query.date),
      laterHours: weekDates
        .filter((date) => date > query.date)
        .reduce((sum, date) => sum + getDayHours(date), 0),
    };
  };
  return {
    rule: job?.rule ?? company.overtimeRule,
    knownHoursByEmployeeId: Object.fromEntries(query.employeeIds.map((id) => [id, createKnownHours(id)])),
  };
};

export const getSplitContext = (account: Account, query: SplitContextQuery): Promise<SplitContext> =>
  account.database.read((db) => readSplitContext(db, query));
