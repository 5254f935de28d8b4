import { acceptTimesheet } from "@/functions/src/timesheets/acceptTimesheet";
import { reviewTimesheet } from "@/functions/src/timesheets/reviewTimesheet";
import type { DocumentStore } from "@/functions/src/types";
import type { Role } from "@/src/domain/company";
import { getCompanyPath } from "@/src/domain/documents";
import type { ReviewRequest } from "@/src/domain/review";
import { timesheetSchema } from "@/src/domain/timesheet";

import { buildCompany, buildCostCode, buildEmployee, buildJob, buildTask, buildUser } from "./builders";
import { buildSheetUpload, EMPLOYEE_NAMES, type SheetOptions } from "./sheetUploads";

type Data = Record<string, unknown>;

/** The Saturday of the workweek that starts on Monday 2027-01-11. */
export const SCENARIO_TIME = Date.parse("2027-01-16T08:00:00Z");

export const buildEmployeeData = (companyId: string, id: string, name: string) =>
  buildEmployee(1, { id, companyId, name, employeeNumber: `E-${id}`, trade: "Erector" });

const listReferenceDocuments = (companyId: string): Record<string, Data> => {
  const buildMember = (id: string, name: string, role: Role, jobId = "job") =>
    buildUser({ id, companyId, name, roles: [role], jobIds: [jobId], siteIds: ["site"] });
  const users = [
    buildMember("foreman", "Fay Moss", "foreman"),
    buildMember("supervisor", "Sam Ortiz", "supervisor"),
    buildMember("approver", "Abe Lund", "approver"),
    buildMember("second-approver", "Bea Kim", "approver"),
    buildMember("other-job-approver", "Oz Hart", "approver", "other-job"),
  ];
  const employees = Object.entries(EMPLOYEE_NAMES).map(([id, name]) =>
    buildEmployeeData(companyId, id, name),
  );
  return {
    "": buildCompany({ id: companyId, name: "Acme", overtimeRule: "federal" }),
    "jobs/job": buildJob({
      id: "job",
      companyId,
      code: "J-100",
      name: "Refinery turnaround",
      siteId: "site",
      employeeIds: ["ana", "ben"],
    }),
    "tasks/boiler": buildTask({ id: "boiler", jobId: "job", name: "Boiler access", workOrder: "WO-12" }),
    "costCodes/erect": buildCostCode({ id: "erect", jobId: "job", code: "100", unit: "sq ft" }),
    ...Object.fromEntries(users.map((user) => [`users/${user.id}`, user])),
    ...Object.fromEntries(employees.map((employee) => [`employees/${employee.id}`, employee])),
  };
};

/** A small company on any `DocumentStore`, with no trigger. Paths are relative to the company. */
export const createHandlerScenario = async (store: DocumentStore, companyId = "acme") => {
  const getPath = (path: string) => [getCompanyPath(companyId), path].filter(Boolean).join("/");
  const context = { store, clock: { getTime: () => SCENARIO_TIME }, logger: { reportError: jest.fn() } };

  const readDocument = async (path: string) => (await store.getDocuments([getPath(path)]))[0] ?? null;
  const readData = async (path: string) => (await readDocument(path))?.data ?? null;
  const readSheet = async (id = "sheet") => timesheetSchema.parse(await readData(`timesheets/${id}`));
  const setDocuments = (dataByPath: Record<string, Data>) =>
    store.runTransaction(async (transaction) => {
      for (const [path, data] of Object.entries(dataByPath)) {
        transaction.setDocument(getPath(path), { id: getPath(path).split("/").at(-1), ...data });
      }
    });
  const updateDocument = (path: string, data: Data) =>
    store.runTransaction(async (transaction) => transaction.updateDocument(getPath(path), data));

  /** Merges a queued sheet with the next version, as a device does. */
  const uploadSheet = async (options?: SheetOptions) => {
    const sheet = buildSheetUpload(options);
    const current = await readData(`timesheets/${sheet.id}`);
    const version = Number(current?.version ?? 0) + 1;
    await setDocuments({ [`timesheets/${sheet.id}`]: { ...current, ...sheet, version } });
    return sheet.id;
  };
  const acceptSheet = (id = "sheet") => acceptTimesheet(context, companyId, id);
  const submitSheet = async (options?: SheetOptions) => {
    const id = await uploadSheet(options);
    await acceptSheet(id);
    return readSheet(id);
  };
  /** Defaults to approving the first accepted version of the sheet "sheet". */
  const reviewSheet = (fields: Partial<ReviewRequest> = {}, userId = "approver") =>
    reviewTimesheet(
      context,
      { companyId, userId },
      {
        mutationId: "review-1",
        authorId: userId,
        timesheetId: "sheet",
        version: 2,
        decision: "approved",
        comment: "",
        requiresNoFlags: false,
        ...fields,
      },
    );

  await setDocuments(listReferenceDocuments(companyId));
  return {
    companyId,
    context,
    readDocument,
    readData,
    readSheet,
    setDocuments,
    updateDocument,
    uploadSheet,
    acceptSheet,
    submitSheet,
    reviewSheet,
  };
};

export type HandlerScenario = Awaited<ReturnType<typeof createHandlerScenario>>;
