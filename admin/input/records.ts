import type { ChecklistTemplate, LocalizedText } from "@/src/domain/checklist";
import {
  type Company,
  type CostCode,
  type Employee,
  type InspectionSchedule,
  type Job,
  type JobTask,
  ROLES,
  type Site,
  type UserProfile,
} from "@/src/domain/company";
import { getSiteMapKey } from "@/src/domain/media";
import type { TagFields } from "@/src/domain/tag";
import { groupBy } from "@/src/utils/collections";

import { listValues } from "./csvTable";
import { deriveId, getEmployeeId, getJobId, getSiteId, getUserId } from "./keys";
import type { SiteMapFile } from "./siteMaps";
import { ALL_JOBS, type ChecklistRow, type SiteRow, type Tables } from "./tables";

const DEFAULT_SHIFT_START_TIME = "06:00";

export interface TagRecord extends TagFields {
  /** Used only if the site has no tag with this number yet. */
  id: string;
  siteId: string;
}

/** The normalized content of an import directory. */
export interface CompanyRecords {
  company: Company;
  users: UserProfile[];
  sites: Site[];
  jobs: Job[];
  employees: Employee[];
  tasks: JobTask[];
  costCodes: CostCode[];
  /** The company's own templates, or null without a checklists file. */
  checklistTemplates: ChecklistTemplate[] | null;
  tags: TagRecord[];
}

const listDistinctIds = (ids: Iterable<string>): string[] => [...new Set(ids)].sort();

const buildSchedule = ({ shift_starts, inspection_interval_days }: SiteRow): InspectionSchedule =>
  inspection_interval_days === null
    ? { kind: "shifts", shiftStartTimes: shift_starts.length > 0 ? shift_starts : [DEFAULT_SHIFT_START_TIME] }
    : { kind: "interval", dayCount: inspection_interval_days };

const buildSite = (companyId: string, row: SiteRow, siteMap: SiteMapFile | undefined): Site => {
  const id = getSiteId(row.site_code);
  return {
    id,
    name: row.name,
    bounds: [row.min_longitude, row.min_latitude, row.max_longitude, row.max_latitude],
    siteMapImageUrl: siteMap ? getSiteMapKey({ companyId, siteId: id, ...siteMap }) : null,
    siteMapByteCount: siteMap?.byteCount ?? null,
    timeZone: row.time_zone,
    inspectionSchedule: buildSchedule(row),
    active: row.active,
  };
};

const buildJobs = (companyId: string, tables: Tables): Job[] => {
  const rosters = groupBy(listValues(tables.rosters), (row) => getJobId(row.job_code));
  return listValues(tables.jobs).map((row) => {
    const id = getJobId(row.job_code);
    const roster = rosters.get(id) ?? [];
    return {
      id,
      companyId,
      code: row.job_code,
      name: row.name,
      siteId: getSiteId(row.site_code),
      employeeIds: listDistinctIds(roster.map((entry) => getEmployeeId(entry.employee_number))),
      overtimeRule: row.overtime_rule,
      active: row.active,
    };
  });
};

const buildUsers = (companyId: string, tables: Tables, jobs: Job[]): UserProfile[] => {
  const siteIdsByJobId = new Map(jobs.map((job) => [job.id, job.siteId]));
  return listValues(tables.users).map((row) => {
    const jobIds = listDistinctIds(
      row.jobs.includes(ALL_JOBS) ? siteIdsByJobId.keys() : row.jobs.map(getJobId),
    );
    return {
      id: getUserId(companyId, row.email),
      companyId,
      name: row.name,
      email: row.email,
      roles: ROLES.filter((role) => row.roles.includes(role)),
      jobIds,
      siteIds: listDistinctIds(jobIds.flatMap((jobId) => siteIdsByJobId.get(jobId) ?? [])),
      active: row.active,
    };
  });
};

const buildText = (en: string, es: string): LocalizedText => (es ? { en, es } : { en });

const buildTemplates = (rows: ChecklistRow[]): ChecklistTemplate[] =>
  [...groupBy(rows, (row) => row.scaffold_type)].map(([scaffoldType, typeRows]) => ({
    id: scaffoldType,
    scaffoldType,
    items: [...groupBy(typeRows, (row) => row.section).values()].flat().map((row) => ({
      id: row.item_id,
      section: buildText(row.section, row.section_es),
      text: buildText(row.text, row.text_es),
      hint: buildText(row.hint, row.hint_es),
      reference: row.reference,
    })),
    active: true,
  }));

/** `tables` must have passed `checkTables`. */
export const buildRecords = (
  company: Company,
  tables: Tables,
  siteMaps: Map<string, SiteMapFile>,
): CompanyRecords => {
  const jobs = buildJobs(company.id, tables);
  return {
    company,
    users: buildUsers(company.id, tables, jobs),
    sites: listValues(tables.sites).map((row) => buildSite(company.id, row, siteMaps.get(row.map_image))),
    jobs,
    employees: listValues(tables.employees).map((row) => ({
      id: getEmployeeId(row.employee_number),
      companyId: company.id,
      employeeNumber: row.employee_number,
      name: row.name,
      trade: row.trade,
      active: row.active,
    })),
    tasks: listValues(tables.tasks).map(({ job_code, task_code, ...row }) => ({
      id: deriveId({ job_code, task_code }),
      jobId: getJobId(job_code),
      name: row.name,
      poNumber: row.po_number,
      workOrder: row.work_order,
      active: row.active,
    })),
    costCodes: listValues(tables.costCodes).map(({ job_code, cost_code, ...row }) => ({
      id: deriveId({ job_code, cost_code }),
      jobId: getJobId(job_code),
      code: cost_code,
      name: row.name,
      unit: row.unit,
      active: row.active,
    })),
    checklistTemplates: tables.checklists && buildTemplates(listValues(tables.checklists)),
    tags: listValues(tables.tags).map(({ site_code, tag_number, ...row }) => ({
      id: deriveId({ site_code, tag_number }),
      siteId: getSiteId(site_code),
      number: tag_number,
      scaffoldType: row.scaffold_type,
      size: row.size,
      description: row.description,
      lat: row.latitude,
      lng: row.longitude,
    })),
  };
};
