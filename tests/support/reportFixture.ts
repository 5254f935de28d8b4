import Papa from "papaparse";

import type { UserProfile } from "@/src/domain/company";
import type { LaborColumn, Timesheet } from "@/src/domain/timesheet";
import type { ReportFilter } from "@/src/services/reports/scope";

import {
  buildColumn,
  buildCrewMember,
  buildExtra,
  buildLaborLine,
  buildTimesheet,
  TEST_TIME,
} from "./builders";
import { SUPERVISOR } from "./fixtures";
import { createTestDevice } from "./testDevice";
import { createTestServer } from "./testServer";

export const LAST_WEEK: ReportFilter = {
  jobId: null,
  fromDate: "2027-01-04",
  toDate: "2027-01-10",
  isApprovedOnly: false,
};

export const ERECT_WITH_PO = buildColumn({ id: "erect-po", poNumber: "PO-4471", workOrder: "WO-88213" });
export const MODIFY = buildColumn({
  id: "modify",
  costCodeId: "code-2",
  costCode: "03-120",
  costCodeName: "Modify",
});
export const ERECT = buildColumn();
const TANK_ERECT = buildColumn({ id: "tank", costCodeId: "code-3" });

export const APPROVAL = { status: "approved", reviewerName: "Dana Whitlock", reviewedAt: TEST_TIME } as const;
const TANK_JOB = { jobId: "job-2", jobCode: "J-2214", jobName: "Tank 14 Recoat" };
const SECOND_FOREMAN = { foremanId: "foreman-2", foremanName: "Jo Becker" };

const getCharge = ({ id, costCodeId, poNumber, workOrder }: LaborColumn) => ({
  columnId: id,
  costCodeId,
  poNumber,
  workOrder,
});

export const buildLine = (
  employeeNumber: number,
  column: LaborColumn,
  regular: number,
  overtime = 0,
  doubleTime = 0,
) =>
  buildLaborLine({
    employeeId: `employee-${employeeNumber}`,
    ...getCharge(column),
    regular,
    overtime,
    doubleTime,
  });

/**
 * Counted: 18 h on Monday and 22.5 h on Tuesday. Luis (1) has 10 + 13, Amara (2) has 8 and Tom (3) has 9.5.
 * Only "tuesday" (13 h) is not approved. Not counted: a sent-back sheet of 16 h.
 */
export const REPORT_SHEETS: Timesheet[] = [
  buildTimesheet({
    ...APPROVAL,
    id: "monday",
    date: "2027-01-04",
    columns: [ERECT_WITH_PO, MODIFY],
    laborLines: [buildLine(1, ERECT_WITH_PO, 8, 2), buildLine(2, ERECT_WITH_PO, 5), buildLine(2, MODIFY, 3)],
    extras: [
      buildExtra({ ...getCharge(ERECT_WITH_PO), quantity: 1000, unit: "cu ft" }),
      buildExtra({ ...getCharge(ERECT_WITH_PO), quantity: 4, unit: "ea" }),
      buildExtra({
        ...getCharge(MODIFY),
        kind: "equipment",
        description: "Forklift",
        quantity: 2.5,
        unit: "h",
      }),
    ],
  }),
  buildTimesheet({
    id: "tuesday",
    date: "2027-01-05",
    status: "pending_approval",
    crewCount: 1,
    laborLines: [buildLine(1, ERECT, 8, 4, 1)],
    extras: [
      buildExtra({ quantity: 400, unit: "CU FT " }),
      buildExtra({ kind: "material", description: "Planks", quantity: 30, unit: "ea" }),
    ],
  }),
  buildTimesheet({
    ...APPROVAL,
    ...TANK_JOB,
    ...SECOND_FOREMAN,
    id: "tank",
    date: "2027-01-05",
    crew: [buildCrewMember(3)],
    columns: [TANK_ERECT],
    laborLines: [buildLine(3, TANK_ERECT, 8, 1.5)],
  }),
  buildTimesheet({ id: "sent-back", date: "2027-01-06", status: "sent_back" }),
  buildTimesheet({ id: "rejected", date: "2027-01-07", status: "rejected" }),
  buildTimesheet({ id: "draft", date: "2027-01-08", status: "draft" }),
  buildTimesheet({ ...APPROVAL, id: "week-before", date: "2027-01-03" }),
];

export const createReportServer = (sheets = REPORT_SHEETS) => {
  const server = createTestServer({ hasManualTriggers: true });
  sheets.forEach((sheet) => server.putDocument("timesheets", sheet));
  return server;
};

export const setUpReports = async (sheets = REPORT_SHEETS, user: UserProfile = SUPERVISOR) => {
  const server = createReportServer(sheets);
  const device = createTestDevice(server);
  return { server, device, account: await device.signIn(user) };
};

export const listCsvLines = (content: string) => content.replace("\uFEFF", "").split("\r\n");

export const sumCsvColumn = (content: string, columnName: string) =>
  Papa.parse<Record<string, string>>(content, { header: true }).data.reduce(
    (sum, row) => sum + Number(row[columnName]),
    0,
  );
