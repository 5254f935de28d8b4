import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { timesheetEditors } from "@/src/database/schema/timesheets";
import { linkTask } from "@/src/domain/timesheetColumns";
import { buildContent, buildTask, buildTimesheet } from "@/tests/support/builders";
import { pickDate } from "@/tests/support/fakeViews";
import { chooseOption, enterText, openTab, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";
import {
  buildLastTimesheet,
  countTaps,
  enterNewSheet,
  openHoursGrid,
  repeatAndSubmit,
  signAndSubmit,
} from "@/tests/support/wizardFlows";
import {
  DRAFT_CARD,
  findButton,
  launchApp,
  launchAtHoursGrid,
  listNewSheets,
  LUIS_REGULAR_CELL,
  pressKeys,
  waitForSheet,
} from "@/tests/support/wizardScenario";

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

test("continues the day's draft instead of repeating the sheet a second time", async () => {
  const app = await launchApp();
  await pressButton(/^Repeat last sheet(: Today)?$/);
  await findButton("Next: Sign");
  await pressButton("Close");

  await pressButton("Continue today's draft");

  await findButton("Next: Sign");
  expect(await listNewSheets(app)).toHaveLength(1);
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

  test("says that the sheet is gone when another device deletes it", async () => {
    const app = await launchApp({ timesheets: [buildTimesheet({ status: "draft" })] });
    await pressButton(DRAFT_CARD);
    await findButton("Next: Extras");

    app.server.putDocument(
      "timesheets",
      buildTimesheet({ status: "draft", isDeleted: true, version: 4, mutationId: "other" }),
    );
    await app.synchronize();

    expect(await screen.findByText("This sheet is gone")).toBeOnTheScreen();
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
  test("hides the header's cards during a search", async () => {
    await launchApp();
    await pressButton("New");
    await pressButton("Next: Crew");
    await findButton(/^Copy the last crew/);

    await enterText("Search the roster", "luis");

    await waitFor(() => expect(screen.queryByRole("button", { name: /^Copy the last crew/ })).toBeNull());
  });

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
