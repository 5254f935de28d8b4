import { asc, eq } from "drizzle-orm";

import {
  checklistTemplates,
  costCodes,
  employees,
  jobs,
  sites,
  tasks,
} from "@/src/database/schema/reference";
import type { ChecklistTemplate } from "@/src/domain/checklist";
import type { CostCode, Employee, Job, JobTask, Site } from "@/src/domain/company";
import type { Account } from "@/src/sync/account";

// Inactive rows are included, because older records still refer to them.

export const listJobs = ({ database }: Account): Promise<Job[]> =>
  database.read((db) => db.select().from(jobs).orderBy(asc(jobs.name)));

export const listSites = ({ database }: Account): Promise<Site[]> =>
  database.read((db) => db.select().from(sites).orderBy(asc(sites.name)));

export const listEmployees = ({ database }: Account): Promise<Employee[]> =>
  database.read((db) => db.select().from(employees).orderBy(asc(employees.name)));

export const listTasks = ({ database }: Account, jobId: string): Promise<JobTask[]> =>
  database.read((db) => db.select().from(tasks).where(eq(tasks.jobId, jobId)).orderBy(asc(tasks.name)));

export const listCostCodes = ({ database }: Account, jobId: string): Promise<CostCode[]> =>
  database.read((db) =>
    db.select().from(costCodes).where(eq(costCodes.jobId, jobId)).orderBy(asc(costCodes.code)),
  );

export const listChecklistTemplates = ({ database }: Account): Promise<ChecklistTemplate[]> =>
  database.read((db) => db.select().from(checklistTemplates));
