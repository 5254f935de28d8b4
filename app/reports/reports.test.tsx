import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listCalendarDates } from "@/src/domain/dates";
import { buildTimesheet } from "@/tests/support/builders";
import { pressPin } from "@/tests/support/fakeMapView";
import { pickDate } from "@/tests/support/fakeViews";
import { SUPERVISOR } from "@/tests/support/fixtures";
import { renderApp } from "@/tests/support/renderApp";
import {
  APPROVAL,
  createReportServer,
  LAST_WEEK,
  listCsvLines,
  REPORT_SHEETS,
} from "@/tests/support/reportFixture";
import { buildTag, putTag } from "@/tests/support/scaffoldBuilders";
import { chooseOption, openTab, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";
import { createTestServer } from "@/tests/support/testServer";

const TOTAL_ROW = "Total, Reg 32, OT 7.5, DT 1, Total 40.5";

const openReports = async (server = createReportServer()) => {
  const app = await renderApp({ server, user: SUPERVISOR });
  await openTab("Reports");
  await screen.findByLabelText(TOTAL_ROW);
  return app;
};

const pickFromDate = async (date: string) => {
  await pressButton(/^Dates: /);
  await chooseOption("Choose dates");
  await pressButton(/^From, /);
  await screen.findByTestId("date-picker");
  await pickDate(date);
};

const openPayroll = async (server = createReportServer()) => {
  const app = await openReports(server);
  await pressButton("Export");
  await chooseOption("Payroll CSV");
  await screen.findByText("Approved hours to export");
  return app;
};

test("expands a date to its people and opens a person's sheet", async () => {
  await openReports();

  await pressButton(/^Tue 5, /);
  await pressButton("Tom Nowak, Reg 8, OT 1.5, DT 0, Total 9.5");

  expect(await screen.findByRole("button", { name: "Share as PDF" })).toBeOnTheScreen();
});

test("recomputes the totals for approved sheets only", async () => {
  await openReports();

  fireEvent.press(screen.getByRole("switch", { name: "Approved only" }));

  expect(await screen.findByLabelText("Total, Reg 24, OT 3.5, DT 0, Total 27.5")).toBeOnTheScreen();
});

test("names the sent-back hours that the total omits", async () => {
  await openReports();

  expect(screen.getByText("Leaves out 1 sent-back sheet (16 h)")).toBeOnTheScreen();
});

test("shows a production total for each unit", async () => {
  await openReports();

  await pressButton("Production");

  expect(
    await screen.findByLabelText(/^Total, Quantity 1,400 cu ft \+ 4 ea, Hours 40.5$/i),
  ).toBeOnTheScreen();
});

test("groups the summary by PO and work order", async () => {
  await openReports();
  await pressButton("Summary");

  await pressButton("By PO and work order");

  expect(await screen.findByLabelText(/^PO-4471, WO-88213, Labor 15 h/)).toBeOnTheScreen();
});

test("shows the empty state for a range with no sheets", async () => {
  await openReports();

  await pressButton(/^Dates: /);
  await chooseOption("Today");

  expect(await screen.findByText("No timesheets for these dates")).toBeOnTheScreen();
});

test("blocks a reversed range and names the cause", async () => {
  await openReports();

  await pickFromDate("2027-01-11");

  expect(await screen.findByText("The end date is before the start date.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Show report" })).toBeDisabled();
});

test("names missing dates offline and downloads them after reconnecting", async () => {
  const server = createReportServer();
  const oldSheet = buildTimesheet({ ...APPROVAL, id: "old", date: "2026-12-21" });
  server.putDocument("timesheets", oldSheet, Date.parse("2026-12-22T00:00:00Z"));
  const app = await openReports(server);
  await app.setIsOnline(false);

  await pickFromDate("2026-12-20");
  await pressButton("Show report");

  expect(await screen.findByText(/^Missing: Dec 20 – 27\./)).toBeOnTheScreen();
  expect(screen.getByText(/^As of last sync, /)).toBeOnTheScreen();
  expect(screen.queryByText("Total hours")).toBeNull();

  await app.setIsOnline(true);

  expect(await screen.findByLabelText("Total, Reg 64, OT 7.5, DT 1, Total 72.5")).toBeOnTheScreen();
});

test("shares the shown report as CSV while offline", async () => {
  const app = await openReports();
  await app.setIsOnline(false);

  await pressButton("Export");
  await chooseOption("This report as CSV");

  await waitFor(() => expect(app.device.documentExporter.documents).toHaveLength(1));
  expect(listCsvLines(app.device.documentExporter.documents[0]!.content)).toEqual([
    "date,regular_hours,overtime_hours,double_time_hours,total_hours",
    "2027-01-04,16,2,0,18",
    "2027-01-05,16,5.5,1,22.5",
  ]);
});

test("offers only a late approval after a confirmed payroll export", async () => {
  const app = await openPayroll();
  await pressButton("Export 2 sheets · 27.5 h");
  await pressButton("Yes, mark as exported");
  await screen.findByText("No sheet has been approved since then.");

  app.server.putDocument("timesheets", { ...REPORT_SHEETS[1]!, ...APPROVAL, version: 2 });
  await app.synchronize();

  expect(await screen.findByRole("button", { name: "Export 1 sheet · 13 h" })).toBeEnabled();
});

test("offers the same sheets after a payroll file was not sent", async () => {
  await openPayroll();

  await pressButton("Export 2 sheets · 27.5 h");
  await pressButton("Not yet");

  expect(
    await screen.findByRole("button", { name: "Export 2 sheets · 27.5 h", disabled: false }),
  ).toBeOnTheScreen();
});

test("lists an approved sheet's overtime mismatch before the other payroll checks", async () => {
  const server = createReportServer();
  const actual = { regular: 8, overtime: 2, doubleTime: 0 };
  const subjects = [
    { id: "employee-1", name: "Luis Herrera", actual, expected: { ...actual, regular: 0, overtime: 10 } },
  ];
  server.putDocument("timesheets", { ...REPORT_SHEETS[0]!, flags: [{ kind: "overtimeMismatch", subjects }] });

  await openPayroll(server);

  expect(
    await screen.findByText("Luis Herrera: entered 8 reg, 2 OT. The rule gives 10 OT."),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Overtime to check|Not approved, left out)/)[0]).toHaveTextContent(
    /^Overtime/,
  );
});

test("counts the jobs that a payroll export of all jobs covers", async () => {
  await openPayroll();

  expect(await screen.findByText("Covers only your 2 jobs.")).toBeOnTheScreen();
});

test("withdraws the notice that there is nothing to check while offline", async () => {
  const dates = listCalendarDates(LAST_WEEK.fromDate, LAST_WEEK.toDate);
  const server = createReportServer(dates.map((date) => buildTimesheet({ ...APPROVAL, id: date, date })));
  const app = await renderApp({ server, user: SUPERVISOR });
  await openTab("Reports");
  await pressButton("Export");
  await chooseOption("Payroll CSV");
  await screen.findByText(/^Nothing to check/);

  await app.setIsOnline(false);

  await waitFor(() => expect(screen.queryByText(/^Nothing to check/)).toBeNull());
});

test("gives each control of the date range sheet a role, a label and a full target", async () => {
  await openReports();

  await pickFromDate("2027-01-11");
  await screen.findByRole("button", { name: "Swap the dates" });

  expect(listControlDefects()).toEqual([]);
});

test.each(["Production", "Summary", "Crews"])(
  "gives each control of the %s report a role, a label and a full target",
  async (reportName) => {
    await openReports();

    await pressButton(reportName);
    await screen.findByLabelText(/^Total, /);

    expect(listControlDefects()).toEqual([]);
  },
);

test("gives each control of the label chooser a role, a label and a full target", async () => {
  const server = createTestServer();
  const tag = putTag(server, buildTag());
  await renderApp({ server, user: SUPERVISOR });
  await openTab("Map");
  await pressPin(tag.number);

  await pressButton("Print label");
  await screen.findByRole("checkbox", { checked: true });

  expect(listControlDefects()).toEqual([]);
});

test("gives each payroll control a role, a label and a full target", async () => {
  await openPayroll();

  expect(listControlDefects()).toEqual([]);
});
