import type { Company, CostCode, Employee, Job, JobTask, Site, UserProfile } from "@/src/domain/company";
import { sumHours } from "@/src/domain/hoursTotals";
import {
  type CrewMember,
  type HoursSplit,
  type LaborColumn,
  type LaborLine,
  type Timesheet,
  type TimesheetContent,
  type TimesheetExtra,
  timesheetServerFieldsSchema,
  type TimesheetSignature,
} from "@/src/domain/timesheet";

/** Monday 11 January 2027, 14:00 UTC. The date is the same from Honolulu to Tokyo. */
export const TEST_TIME = Date.parse("2027-01-11T14:00:00Z");
export const TEST_DATE = "2027-01-11";
export const COMPANY_ID = "company-1";

const EMPLOYEE_NAMES = [
  "Luis Herrera",
  "Amara Okoye",
  "Tom Nowak",
  "Minh Tran",
  "Ray Castillo",
  "Eli Brandt",
  "Noor Haddad",
  "Cal Dawson",
  "Ines Duarte",
  "Kofi Mensah",
  "Pavel Novak",
  "Yuki Sato",
];

export const buildCompany = (fields: Partial<Company> = {}): Company => ({
  id: COMPANY_ID,
  name: "Gulf Coast Scaffold",
  plan: "standard",
  overtimeRule: "california",
  workweekStartDay: 1,
  allowSelfApproval: false,
  ...fields,
});

export const buildUser = (fields: Partial<UserProfile> = {}): UserProfile => ({
  id: "foreman-1",
  companyId: COMPANY_ID,
  name: "Sam Ortega",
  email: `${fields.id ?? "foreman-1"}@example.com`,
  roles: ["foreman"],
  jobIds: ["job-1", "job-2"],
  siteIds: ["site-1"],
  active: true,
  ...fields,
});

/** `employeeNumber` counts from 1, and the id is `employee-<employeeNumber>`. */
export const buildEmployee = (employeeNumber = 1, fields: Partial<Employee> = {}): Employee => ({
  id: `employee-${employeeNumber}`,
  companyId: COMPANY_ID,
  employeeNumber: String(employeeNumber).padStart(4, "0"),
  name: EMPLOYEE_NAMES[employeeNumber - 1] ?? `Worker ${employeeNumber}`,
  trade: "Scaffolder",
  active: true,
  ...fields,
});

export const buildJob = (fields: Partial<Job> = {}): Job => ({
  id: "job-1",
  companyId: COMPANY_ID,
  code: "J-2207",
  name: "Crude Unit Turnaround",
  siteId: "site-1",
  employeeIds: Array.from({ length: 10 }, (_, index) => `employee-${index + 1}`),
  overtimeRule: null,
  active: true,
  ...fields,
});

export const buildSite = (fields: Partial<Site> = {}): Site => ({
  id: "site-1",
  name: "Bayside Refinery",
  bounds: [-95.01, 29.7, -95, 29.71],
  siteMapImageUrl: null,
  siteMapByteCount: null,
  timeZone: "America/Chicago",
  inspectionSchedule: { kind: "shifts", shiftStartTimes: ["06:00"] },
  active: true,
  ...fields,
});

export const buildTask = (fields: Partial<JobTask> = {}): JobTask => ({
  id: "task-1",
  jobId: "job-1",
  name: "Erect access at E-204",
  poNumber: "PO-4471",
  workOrder: "WO-88213",
  active: true,
  ...fields,
});

export const buildCostCode = (fields: Partial<CostCode> = {}): CostCode => ({
  id: "code-1",
  jobId: "job-1",
  code: "03-110",
  name: "Erect",
  unit: "cu ft",
  active: true,
  ...fields,
});

export const buildCrewMember = (employeeNumber = 1): CrewMember => {
  const employee = buildEmployee(employeeNumber);
  return {
    employeeId: employee.id,
    employeeNumber: employee.employeeNumber,
    name: employee.name,
    trade: employee.trade,
  };
};

export const buildColumn = (fields: Partial<LaborColumn> = {}): LaborColumn => ({
  id: "column-1",
  costCodeId: "code-1",
  costCode: "03-110",
  costCodeName: "Erect",
  unit: "cu ft",
  fromTaskId: null,
  taskName: null,
  poNumber: null,
  workOrder: null,
  ...fields,
});

export const buildLaborLine = (fields: Partial<LaborLine> = {}): LaborLine => ({
  id: `${fields.employeeId ?? "employee-1"}_${fields.columnId ?? "column-1"}`,
  employeeId: "employee-1",
  columnId: "column-1",
  costCodeId: "code-1",
  fromTaskId: null,
  regular: 8,
  overtime: 0,
  doubleTime: 0,
  poNumber: null,
  workOrder: null,
  ...fields,
});

export const buildExtra = (fields: Partial<TimesheetExtra> = {}): TimesheetExtra => ({
  id: "extra-1",
  kind: "production",
  columnId: "column-1",
  costCodeId: "code-1",
  description: "Tower at E-204",
  quantity: 1200,
  unit: "cu ft",
  poNumber: null,
  workOrder: null,
  ...fields,
});

export const buildSignature = (fields: Partial<TimesheetSignature> = {}): TimesheetSignature => ({
  signerId: "employee-1",
  signerRole: "crew",
  signerName: "Luis Herrera",
  imageRef: "M20 90L50 30L80 85L120 40L160 80L260 60",
  refused: false,
  refusalReason: null,
  signedAt: TEST_TIME,
  locale: "en",
  statement: "These hours are right, I took my breaks, and I was not hurt today.",
  affirmedParts: ["hours", "breaks", "injury"],
  coveredHours: { regular: 8, overtime: 0, doubleTime: 0 },
  ...fields,
});

export interface ContentOptions extends Partial<TimesheetContent> {
  /** The crew is employees 1 to `crewCount`. Defaults to 2. */
  crewCount?: number;
  /** Each person's hours in the first column. Defaults to 8 regular hours. */
  hours?: Partial<HoursSplit>;
  foremanId?: string;
  foremanName?: string;
}

/** Valid, fully signed content. Lines follow the crew and signatures follow the lines, unless given. */
export const buildContent = (options: ContentOptions = {}): TimesheetContent => {
  const { crewCount = 2, hours, foremanId = "foreman-1", foremanName = "Sam Ortega", ...fields } = options;
  const crew = fields.crew ?? Array.from({ length: crewCount }, (_, index) => buildCrewMember(index + 1));
  const column = fields.columns?.[0] ?? buildColumn();
  const { id: columnId, costCodeId, fromTaskId, poNumber, workOrder } = column;
  const laborLines =
    fields.laborLines ??
    crew.map(({ employeeId }) =>
      buildLaborLine({ employeeId, columnId, costCodeId, fromTaskId, poNumber, workOrder, ...hours }),
    );
  const crewSignatures = crew.map(({ employeeId, name }) =>
    buildSignature({
      signerId: employeeId,
      signerName: name,
      coveredHours: sumHours(laborLines.filter((line) => line.employeeId === employeeId)),
    }),
  );
  const foremanSignature = buildSignature({
    signerId: foremanId,
    signerRole: "foreman",
    signerName: foremanName,
    coveredHours: sumHours(laborLines),
  });
  return {
    jobId: "job-1",
    jobCode: "J-2207",
    jobName: "Crude Unit Turnaround",
    date: TEST_DATE,
    taskId: null,
    taskName: null,
    poNumber: null,
    workOrder: null,
    crew,
    columns: [column],
    laborLines,
    extras: [],
    signatures: [...crewSignatures, foremanSignature],
    reportedProblems: [],
    touchedTags: [],
    ...fields,
  };
};

/** A queued sheet by default. Any status after `queued` counts as accepted. */
export const buildTimesheet = (options: ContentOptions & Partial<Timesheet> = {}): Timesheet => {
  const status = options.status ?? "queued";
  return {
    ...timesheetServerFieldsSchema.parse({}),
    id: "timesheet-1",
    formatVersion: 1,
    foremanId: options.foremanId ?? "foreman-1",
    foremanName: options.foremanName ?? "Sam Ortega",
    status,
    isAccepted: status !== "draft" && status !== "queued",
    isDeleted: false,
    version: 1,
    mutationId: `mutation-${options.id ?? "timesheet-1"}`,
    createdAt: TEST_TIME,
    submittedAt: status === "draft" ? null : TEST_TIME,
    ...buildContent(options),
  };
};
