import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { timesheetDocuments, timesheetEditors } from "@/src/database/schema/timesheets";
import type { Timesheet } from "@/src/domain/timesheet";
import { linkTask } from "@/src/domain/timesheetColumns";
import {
  buildColumn,
  buildContent,
  buildLaborLine,
  buildTask,
  buildTimesheet,
} from "@/tests/support/builders";
import { pickDate } from "@/tests/support/fakeViews";
import { renderApp } from "@/tests/support/renderApp";
import { chooseOption, enterText, openTab, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";
import { createTestServer } from "@/tests/support/testServer";
import {
  buildLastTimesheet,
  countTaps,
  enterNewSheet,
  openHoursGrid,
  repeatAndSubmit,
  signAndSubmit,
} from "@/tests/support/wizardFlows";

import { useEmployeeHours } from "./hours/useEmployeeHours";

// Each row calls this hook once a render, so its calls count the rows' renders.
jest.mock("./hours/useEmployeeHours", () => ({
  useEmployeeHours: jest.fn(jest.requireActual("./hours/useEmployeeHours").useEmployeeHours),
}));

type App = Awaited<ReturnType<typeof renderApp>>;

interface LaunchOptions {
  timesheets?: Timesheet[];
  isTablet?: boolean;
  startTime?: number;
}

const launchApp = ({ timesheets = [buildLastTimesheet(2)], isTablet, startTime }: LaunchOptions = {}) => {
  const server = createTestServer({ startTime });
  timesheets.forEach((timesheet) => server.putDocument("timesheets", timesheet));
  return renderApp({ server, isTablet });
};

const launchAtHoursGrid = async (options?: LaunchOptions) => {
  const app = await launchApp(options);
  await pressButton("New");
  await openHoursGrid();
  return app;
};

/** The sheets on the device, apart from the one that each test starts with. */
const listNewSheets = async (app: App) => {
  const rows = await app.getAccount().database.read(async (db) => db.select().from(timesheetDocuments));
  return rows.map((row) => row.document).filter((sheet) => sheet.id !== "last-sheet");
};

const waitForSheet = (app: App, expected: object) =>
  waitFor(async () => expect(await listNewSheets(app)).toMatchObject([expected]));

const pressKeys = async (...keys: string[]) => {
  for (const key of keys) await pressButton(key);
};

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

const LUIS_REGULAR_CELL = /^Luis Herrera, .*Regular/;
const DRAFT_CARD = /Draft/;

describe("acceptance checks", () => {
  test("acceptance 1: a sheet submitted offline is queued, and pending approval after reconnecting", async () => {
    const app = await launchApp();
    await app.setIsOnline(false);
    await enterNewSheet();
    await signAndSubmit();
    expect(await findButton(/Queued/)).toBeOnTheScreen();
    expect(await screen.findByText(/1 item waiting to send/)).toBeOnTheScreen();

    await app.setIsOnline(true);

    expect(await findButton(/Pending approval/)).toBeOnTheScreen();
  });

  test("acceptance 2: 25 regular hours show an error and keep Next disabled", async () => {
    await launchAtHoursGrid();
    await pressButton("Set everyone to 8 hours");

    await pressButton(LUIS_REGULAR_CELL);
    await pressKeys("2", "5");

    expect(await screen.findByText("Enter 0 to 24 hours")).toBeOnTheScreen();
    expect(await findButton("Next: Extras")).toBeDisabled();
  });

  test("acceptance 3: a linked task's PO shows on step 1 and is carried by its labor", async () => {
    const app = await launchApp();
    await pressButton("New");

    await pressButton("Link a task");
    await chooseOption(/PO-4471/);
    expect(await screen.findByLabelText("Purchase order: PO-4471")).toBeOnTheScreen();
    await openHoursGrid();
    await pressButton("Set everyone to 8 hours");

    const orders = { fromTaskId: "task-1", poNumber: "PO-4471", workOrder: "WO-88213" };
    await waitForSheet(app, { laborLines: [orders, orders] });
  });
});

describe("tap counts", () => {
  test("submits a signed repeat of 10 people in 13 taps", async () => {
    const app = await launchApp({ timesheets: [buildLastTimesheet(10)] });

    const tapCount = await countTaps(repeatAndSubmit);

    expect(tapCount).toBe(13);
    expect((await listNewSheets(app))[0]?.signatures).toHaveLength(11);
  });

  test("reaches the first pad of a new sheet in 8 taps", async () => {
    await launchApp({ timesheets: [buildLastTimesheet(10)] });

    expect(await countTaps(enterNewSheet)).toBe(8);
  });
});

describe("saving", () => {
  test("stores no draft when a new sheet is closed without input", async () => {
    const app = await launchApp();
    await pressButton("New");
    await pressButton("Next: Crew");

    await pressButton("Close");

    expect(await listNewSheets(app)).toEqual([]);
  });

  test("restores the step and invalid cell text after the process is killed", async () => {
    const app = await launchAtHoursGrid();
    await pressButton("Set everyone to 8 hours");
    await pressButton(LUIS_REGULAR_CELL);
    await enterText("Hours", "7.3");
    await waitForSheet(app, { laborLines: [{ employeeId: "employee-2" }] });

    await app.relaunch();
    await pressButton(DRAFT_CARD);

    expect(await findButton("Luis Herrera, Erect, Regular: 7.3")).toBeOnTheScreen();
    expect(screen.getByText("Use quarter hours: .25, .5 or .75")).toBeOnTheScreen();
  });

  test("restores an open extra form after the process is killed", async () => {
    const app = await launchAtHoursGrid();
    await openTab("Step 4");
    await pressButton("Add material");
    await enterText("Description", "Debris netting");
    await waitFor(async () => {
      const editors = await app.getAccount().database.read(async (db) => db.select().from(timesheetEditors));
      expect(editors).toMatchObject([{ state: { extraFields: { description: "Debris netting" } } }]);
    });

    await app.relaunch();
    await pressButton(DRAFT_CARD);

    expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Debris netting");
  });

  test("shows a failed write, and saves on Retry", async () => {
    const app = await launchAtHoursGrid();
    await waitForSheet(app, { columns: [{ costCodeName: "Erect" }] });
    app.device.disk.setIsFull(true);
    await pressButton("Set everyone to 8 hours");
    expect(await screen.findByText("Not saved")).toBeOnTheScreen();
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();

    app.device.disk.setIsFull(false);
    await pressButton("Retry");

    expect(await screen.findByText("Saved")).toBeOnTheScreen();
    await waitForSheet(app, { laborLines: [{ regular: 8 }, { regular: 8 }] });
  });

  test("asks before closing after a failed write", async () => {
    const app = await launchAtHoursGrid();
    app.device.disk.setIsFull(true);
    await pressButton("Set everyone to 8 hours");
    await screen.findByText("Not saved");

    await pressButton("Close");

    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });

  test("locks the wizard when a pull changes the sheet's status", async () => {
    const app = await launchApp({ timesheets: [buildTimesheet({ status: "draft" })] });
    await pressButton(DRAFT_CARD);
    await findButton("Next: Extras");

    app.server.putDocument(
      "timesheets",
      buildTimesheet({ status: "approved", version: 4, mutationId: "other" }),
    );
    await app.synchronize();

    expect(await screen.findByText("This sheet can't be edited")).toBeOnTheScreen();
  });

  test("queues one sheet on a double tap of Submit", async () => {
    const app = await launchApp({ timesheets: [buildTimesheet({ status: "draft" })] });
    await app.setIsOnline(false);
    await pressButton(DRAFT_CARD);
    await openTab("Step 5");
    const submitButton = await findButton("Submit");

    fireEvent.press(submitButton);
    fireEvent.press(submitButton);

    expect(await screen.findByText(/1 item waiting to send/)).toBeOnTheScreen();
    expect(app.device.system.haptics).toEqual(["success"]);
  });
});

describe("job", () => {
  test("keeps Next disabled until a user without sheets picks a job", async () => {
    await launchApp({ timesheets: [] });
    await pressButton("New");
    expect(await findButton("Next: Crew")).toBeDisabled();

    await pressButton(/^Tank 14 Recoat/);

    expect(await findButton("Job: Tank 14 Recoat")).toBeOnTheScreen();
    expect(await findButton("Next: Crew")).toBeEnabled();
  });

  test("clears the PO from the labor when the task is unlinked", async () => {
    const draft = buildTimesheet({
      ...linkTask(buildContent({ crewCount: 1 }), buildTask()),
      status: "draft",
    });
    const app = await launchApp({ timesheets: [draft] });
    await pressButton(DRAFT_CARD);
    await openTab("Step 1");

    await pressButton("Unlink task");

    await waitForSheet(app, { poNumber: null, laborLines: [{ poNumber: null, regular: 8 }] });
  });
});

describe("dates", () => {
  test("keeps the date of a sheet started at 23:50 and submitted at 00:10", async () => {
    const app = await launchApp({ startTime: new Date(2027, 0, 11, 23, 50).getTime() });
    await enterNewSheet();

    app.server.clock.advanceTime(20 * 60_000);
    await signAndSubmit();

    await waitForSheet(app, { date: "2027-01-11" });
  });

  test("stores the picked calendar date", async () => {
    const app = await launchApp({ startTime: new Date(2027, 0, 15, 17, 30).getTime() });
    await pressButton("New");
    expect(await findButton("Today, Jan 15")).toBeSelected();

    await pressButton("Other");
    await pickDate("2027-01-12");

    await waitForSheet(app, { date: "2027-01-12" });
  });
});

describe("crew", () => {
  test("adds an employee who is not on the roster", async () => {
    const app = await launchApp();
    await pressButton("New");
    await pressButton("Next: Crew");

    await pressButton("Someone else");
    await enterText("Search all employees", "yuki");
    fireEvent.press(await screen.findByRole("checkbox", { name: /^Yuki Sato/ }));

    await waitForSheet(app, { crew: [{ name: "Yuki Sato" }] });
  });

  test("selects the whole roster", async () => {
    await launchApp();
    await pressButton("New");
    await pressButton("Next: Crew");

    await pressButton("Select all");

    expect(await screen.findByText("10 people")).toBeOnTheScreen();
  });
});

describe("hours", () => {
  test("splits one person's total and warns above 16 hours", async () => {
    const app = await launchAtHoursGrid();

    await pressButton(/^Luis Herrera, .*enter a total/);
    await pressKeys("1", "6", ".5");

    expect(await screen.findByText("More than 16 hours this day")).toBeOnTheScreen();
    await waitForSheet(app, { laborLines: [{ regular: 8, overtime: 4, doubleTime: 4.5 }] });
  });

  test("applies a typed total to everyone", async () => {
    const app = await launchAtHoursGrid();

    await pressButton("Set everyone");
    await enterText("Hours", "9:30");
    await pressButton("Set all to this total");

    await waitForSheet(app, {
      laborLines: [
        { regular: 8, overtime: 1.5 },
        { regular: 8, overtime: 1.5 },
      ],
    });
  });

  test("moves to the next person's cell", async () => {
    const app = await launchAtHoursGrid();
    await pressButton(LUIS_REGULAR_CELL);

    await pressKeys("Next person", "6");

    await waitForSheet(app, { laborLines: [{ employeeId: "employee-2", regular: 6 }] });
  });

  test("disables Next when another sheet takes a day above 24 hours", async () => {
    const longSheet = buildTimesheet({
      id: "last-sheet",
      status: "approved",
      crewCount: 1,
      hours: { regular: 17 },
    });
    await launchAtHoursGrid({ timesheets: [longSheet] });

    await pressButton("Set everyone to 8 hours");

    expect(await screen.findByText("A day can't have more than 24 hours")).toBeOnTheScreen();
    expect(await findButton("Next: Extras")).toBeDisabled();
  });

  test("stays on the hours step when signing is requested with an invalid entry", async () => {
    await launchAtHoursGrid();
    await pressButton(LUIS_REGULAR_CELL);
    await enterText("Hours", "-1");
    await screen.findByText("Hours can't be negative");

    await openTab("Step 5");

    expect(await screen.findByText("Fix the hours marked in red first.")).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Step 3: Hours" })).toBeSelected();
  });

  test("renders only the edited row of a 60 by 10 grid", async () => {
    const columns = Array.from({ length: 10 }, (_, index) =>
      buildColumn({ id: `column-${index}`, costCodeId: `code-${index}`, costCodeName: `Code ${index}` }),
    );
    const laborLines = Array.from({ length: 600 }, (_, index) =>
      buildLaborLine({
        employeeId: `employee-${Math.floor(index / 10) + 1}`,
        columnId: `column-${index % 10}`,
        regular: 1,
      }),
    );
    const draft = buildTimesheet({ status: "draft", crewCount: 60, columns, laborLines, signatures: [] });
    const app = await launchApp({ timesheets: [draft], isTablet: true });
    await pressButton("Continue");
    fireEvent.press(await screen.findByLabelText("Amara Okoye, Code 3, Regular: 1"));
    const hoursField = await screen.findByLabelText("Hours");
    jest.mocked(useEmployeeHours).mockClear();

    fireEvent.changeText(hoursField, "2");
    await screen.findByLabelText("601 hours");
    await app.synchronize();

    expect(jest.mocked(useEmployeeHours).mock.calls).toEqual([["employee-2"]]);
  });
});

describe("extras", () => {
  test("adds production in the cost code's unit", async () => {
    const app = await launchAtHoursGrid();
    await openTab("Step 4");

    await pressButton("Add production");
    await enterText("Quantity", "1200");
    await pressButton("Save");

    await waitForSheet(app, {
      extras: [{ kind: "production", costCodeId: "code-1", quantity: 1200, unit: "cu ft" }],
    });
  });
});

test("gives every control of the first four steps a role, a label and a 48-point target", async () => {
  await launchAtHoursGrid();
  await pressButton(LUIS_REGULAR_CELL);
  await findButton("Close keypad");
  const defects = listControlDefects();

  for (const [step, readyName] of [
    ["Step 1", "Link a task"],
    ["Step 2", "Select all"],
    ["Step 4", "Add material"],
  ] as const) {
    await openTab(step);
    await findButton(readyName);
    defects.push(...listControlDefects());
  }

  expect(defects).toEqual([]);
});

describe("a sent-back sheet", () => {
  const editLuisHours = async () => {
    const comment = "Luis left at noon.";
    const event = {
      status: "sent_back" as const,
      at: 0,
      actorId: "approver-1",
      actorName: "Dana Whitlock",
      comment,
      reasons: [],
    };
    const app = await launchApp({
      timesheets: [buildTimesheet({ status: "sent_back", statusHistory: [event] })],
    });
    await pressButton(/Sent back/);
    await pressButton("Edit and resubmit");
    await pressButton(LUIS_REGULAR_CELL);
    await pressKeys("5");
    await screen.findByText("Luis Herrera will have to sign again. Your own signature will be cleared.");
    return app;
  };

  test("keeps the hours and shows the comment when the signature warning is cancelled", async () => {
    await editLuisHours();

    await pressButton("Cancel");

    expect(await findButton("Luis Herrera, Erect, Regular: 8")).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText("Hours")).toHaveDisplayValue("8"));
    expect(screen.getByText("Luis left at noon.")).toBeOnTheScreen();
  });

  test("resubmits after only the affected person and the foreman sign again", async () => {
    const app = await editLuisHours();
    await pressButton("Change and sign again");
    await findButton("Luis Herrera, Erect, Regular: 5");
    await pressButton("Next: Extras");
    await pressButton("Next: Sign");

    const padCount = await countTaps(signAndSubmit);

    expect(padCount).toBe(2);
    await waitForSheet(app, { status: "pending_approval", laborLines: [{ regular: 8 }, { regular: 5 }] });
  });
});
