import { acceptTimesheet } from "@/functions/src/timesheets/acceptTimesheet";
import { reviewTimesheet } from "@/functions/src/timesheets/reviewTimesheet";
import type { DocumentStore } from "@/functions/src/types";
import type { Role } from "@/src/domain/company";
import { getCompanyPath } from "@/src/domain/documents";
import type { ReviewRequest } from "@/src/domain/review";
import { timesheetSchema } from "@/src/domain/timesheet";

import { buildSignedSheet, EMPLOYEE_NAMES, type SheetOptions } from "./signedSheets";

type Data = Record<string, unknown>;

/** The Saturday of the workweek that starts on Monday 2027-01-11. */
export const SCENARIO_TIME = Date.parse("2027-01-16T08:00:00Z");

export const buildEmployeeData = (companyId: string, id: string, name: string) => ({
  id,
  companyId,
  name,
  employeeNumber: `E-${id}`,
  trade: "Erector",
  active: true,
});

const listReferenceDocuments = (companyId: string): Record<string, Data> => {
  const buildUserData = (name: string, role: Role, jobId = "job") => ({
    companyId,
    name,
    email: "user@example.com",
    roles: [role],
    jobIds: [jobId],
    siteIds: ["site"],
    active: true,
  });
  return {
    "users/foreman": buildUserData("Fay Moss", "foreman"),
    "users/supervisor": buildUserData("Sam Ortiz", "supervisor"),
    "users/approver": buildUserData("Abe Lund", "approver"),
    "users/second-approver": buildUserData("Bea Kim", "approver"),
    "users/other-job-approver": buildUserData("Oz Hart", "approver", "other-job"),
    "jobs/job": {
      companyId,
      code: "J-100",
      name: "Refinery turnaround",
      siteId: "site",
      employeeIds: ["ana", "ben"],
      overtimeRule: null,
      active: true,
    },
    "tasks/boiler": {
      jobId: "job",
      name: "Boiler access",
      poNumber: "PO-4471",
      workOrder: "WO-12",
      active: true,
    },
    "costCodes/erect": { jobId: "job", code: "100", name: "Erect", unit: "sq ft", active: true },
    ...Object.fromEntries(
      Object.entries(EMPLOYEE_NAMES).map(([id, name]) => [
        `employees/${id}`,
        buildEmployeeData(companyId, id, name),
      ]),
    ),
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
    const sheet = buildSignedSheet(options);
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

  await setDocuments({
    "": {
      name: "Acme",
      plan: "standard",
      overtimeRule: "federal",
      workweekStartDay: 1,
      allowSelfApproval: false,
    },
    ...listReferenceDocuments(companyId),
  });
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
