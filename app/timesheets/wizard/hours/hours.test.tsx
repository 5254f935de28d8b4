import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildColumn, buildLaborLine, buildTimesheet } from "@/tests/support/builders";
import { chooseOption, enterText, openTab, pressButton } from "@/tests/support/screenActions";
import { countTaps, signAndSubmit } from "@/tests/support/wizardFlows";
import {
  DRAFT_CARD,
  findButton,
  launchApp,
  launchAtHoursGrid,
  LUIS_REGULAR_CELL,
  pressKeys,
  waitForSheet,
} from "@/tests/support/wizardScenario";

import { useEmployeeHours } from "./useEmployeeHours";

// Each row calls this hook once a render, so its calls count the rows' renders.
jest.mock("./useEmployeeHours", () => ({
  useEmployeeHours: jest.fn(jest.requireActual("./useEmployeeHours").useEmployeeHours),
}));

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

  test("offers the rule's split when a typed pay type departs from it", async () => {
    const app = await launchAtHoursGrid();
    await pressButton(LUIS_REGULAR_CELL);
    await enterText("Hours", "10");

    await pressButton("Use the overtime rule for Luis Herrera: 8 reg, 2 OT");

    await waitForSheet(app, { laborLines: [{ regular: 8, overtime: 2 }] });
  });

  test("splits the remaining hours again when a column is removed", async () => {
    const columns = [
      buildColumn(),
      buildColumn({ id: "column-2", costCodeId: "code-2", costCodeName: "Modify" }),
    ];
    const laborLines = [
      buildLaborLine({ regular: 8 }),
      buildLaborLine({ columnId: "column-2", costCodeId: "code-2", regular: 0, overtime: 2 }),
    ];
    const draft = buildTimesheet({ status: "draft", crewCount: 1, columns, laborLines, signatures: [] });
    const app = await launchApp({ timesheets: [draft] });
    await pressButton(DRAFT_CARD);

    await pressButton("Erect, options");
    await chooseOption("Remove from the sheet");
    await pressButton("Remove");

    await waitForSheet(app, { laborLines: [{ columnId: "column-2", regular: 2, overtime: 0 }] });
  });

  test("announces the error of the cell being edited", async () => {
    await launchAtHoursGrid();
    await pressButton(LUIS_REGULAR_CELL);

    await enterText("Hours", "7.3");

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        "Use quarter hours: .25, .5 or .75",
      ),
    );
  });

  test("reads nothing for the covered list after a keystroke", async () => {
    const app = await launchAtHoursGrid();
    await pressButton(LUIS_REGULAR_CELL);
    await waitForSheet(app, { columns: [{ costCodeName: "Erect" }] });
    const [file] = app.device.disk.files.values();
    const prepare = jest.spyOn(file!, "prepare");

    await pressKeys("6");
    await waitForSheet(app, { laborLines: [{ regular: 6 }] });

    const listStatements = () => prepare.mock.calls.map(([statement]) => statement);
    await waitFor(() =>
      expect(listStatements()).toContainEqual(expect.stringContaining('from "labor_lines" inner join')),
    );
    // The sync engine checks for queued sheets on its own schedule.
    const syncStatementPattern = /^select "id" from "timesheets" .* from "outbox"/;
    const sheetReads = listStatements().filter((statement) => /^select .* from "timesheets"/.test(statement));
    expect(sheetReads.filter((statement) => !syncStatementPattern.test(statement))).toEqual([]);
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
