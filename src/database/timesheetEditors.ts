import { eq } from "drizzle-orm";

import type { TimesheetContent } from "@/src/domain/timesheet";
import { type WizardState, wizardStateSchema } from "@/src/domain/wizardState";

import type { Sql } from "./database";
import { timesheetEditors } from "./schema/timesheets";

export interface EditorRecord {
  /** Null if none is stored, or if another app version stored it in another format. */
  state: WizardState | null;
  workingCopy: TimesheetContent | null;
}

export const readEditor = async (db: Sql, timesheetId: string): Promise<EditorRecord> => {
  const row = await db
    .select()
    .from(timesheetEditors)
    .where(eq(timesheetEditors.timesheetId, timesheetId))
    .get();
  return { state: wizardStateSchema.safeParse(row?.state).data ?? null, workingCopy: row?.content ?? null };
};

/** An omitted `content` leaves the stored working copy as it is. */
export const writeEditor = async (
  db: Sql,
  timesheetId: string,
  values: { state: WizardState; content?: TimesheetContent },
): Promise<void> => {
  await db
    .insert(timesheetEditors)
    .values({ timesheetId, ...values })
    .onConflictDoUpdate({ target: timesheetEditors.timesheetId, set: values });
};
