import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildTimesheet, type ContentOptions } from "@/tests/support/builders";
import { APPROVER, SECOND_APPROVER } from "@/tests/support/fixtures";
import { renderApp } from "@/tests/support/renderApp";
import { setUpPendingSheets } from "@/tests/support/reviewSetup";
import { listControlDefects } from "@/tests/support/screenAudit";
import { enterText, pressButton } from "@/tests/support/screenActions";
import { addDevice, decideSheet, submitSheet } from "@/tests/support/syncSetup";
import { createTestDevice } from "@/tests/support/testDevice";
import { createTestServer } from "@/tests/support/testServer";
import { signAndSubmit } from "@/tests/support/wizardFlows";

const INJURY = {
  signerId: "employee-1",
  signerName: "Luis Herrera",
  part: "injury",
  note: "Cut my hand",
} as const;
const LONG_DAY: ContentOptions = {
  date: "2027-01-06",
  crewCount: 1,
  hours: { overtime: 4, doubleTime: 5 },
  reportedProblems: [INJURY],
};

const renderApprovals = async (optionsById: Record<string, ContentOptions>, isTablet = false) => {
  const { server } = await setUpPendingSheets(optionsById);
  return renderApp({ server, user: APPROVER, isTablet });
};

const openReview = async (options: ContentOptions = {}) => {
  const app = await renderApprovals({ sheet: options });
  await pressButton(/^Sam Ortega, /);
  await screen.findByLabelText("Comment");
  return app;
};

const getButton = (name: string) => screen.getByRole("button", { name });

describe("the list", () => {
  test("shows the pending count on the tab", async () => {
    await renderApprovals({ monday: { date: "2027-01-04" }, tuesday: { date: "2027-01-05" } });

    expect(await screen.findByRole("tab", { name: "Approvals, 2 waiting" })).toBeOnTheScreen();
  });

  test("puts a flagged sheet first, with its reasons", async () => {
    await renderApprovals({ clean: { date: "2027-01-08" }, flagged: LONG_DAY });

    const [firstRow] = await screen.findAllByRole("button", { name: /^Sam Ortega, / });

    expect(firstRow).toHaveAccessibleName(
      "Sam Ortega, Wed, Jan 6 · Crude Unit Turnaround, 17 h, Injury reported, 1 over 16 h",
    );
  });

  test("approves the checked sheets after one confirmation, with a result for each", async () => {
    const { server } = await renderApprovals({
      monday: { date: "2027-01-04" },
      tuesday: { date: "2027-01-05" },
      friday: { date: "2027-01-08" },
    });
    await screen.findByRole("button", { name: "Approve 3 sheets · 48 h" });

    fireEvent.press(await screen.findByRole("checkbox", { name: /Fri, Jan 8/ }));
    await pressButton("Approve 2 sheets · 32 h");
    await pressButton("Approve");

    await screen.findByText("2 of 2 approved");
    expect(screen.getAllByRole("button", { name: /Approved$/ })).toHaveLength(2);
    expect(server.getData("timesheets", "friday")).toMatchObject({ status: "pending_approval" });
  });

  test("gives every control of the results a role, a label and a 48-point target", async () => {
    await renderApprovals({ sheet: {} });
    await pressButton(/^Approve 1 sheet/);
    await pressButton("Approve");

    await screen.findByText("1 of 1 approved");

    expect(listControlDefects()).toEqual([]);
  });

  test("says that the server is down instead of looking empty", async () => {
    await renderApp({
      user: APPROVER,
      beforeLaunch: (_account, device) => {
        device.faults.persistent = "dropRequest";
      },
    });

    await screen.findByText(/^The server isn't answering/);
    expect(screen.queryByText("Nothing to approve")).toBeNull();
  });

  test("keeps each sheet's comment when the tablet's selection changes", async () => {
    await renderApprovals({ monday: { date: "2027-01-04" }, tuesday: { date: "2027-01-05" } }, true);
    await pressButton(/^Sam Ortega, Mon/);
    await enterText("Comment", "Check Luis");

    await pressButton(/^Sam Ortega, Tue/);
    await screen.findByDisplayValue("");
    await pressButton(/^Sam Ortega, Mon/);

    expect(await screen.findByDisplayValue("Check Luis")).toBeOnTheScreen();
  });
});

describe("a review", () => {
  test("acceptance 4: a sheet sent back with a comment is pushed to its foreman, edited and resubmitted", async () => {
    const { server } = await setUpPendingSheets({ sheet: {} });
    const foremanDevice = createTestDevice(server);
    foremanDevice.pushService.setPermission("granted");
    const firstRun = await renderApp({ server, device: foremanDevice });
    await waitFor(() => expect(server.listData("pushTokens")).toHaveLength(1));
    firstRun.killApp();

    const approver = await renderApp({ server, user: APPROVER });
    await pressButton(/^Sam Ortega, /);
    await enterText("Comment", "Luis left at noon.");
    await pressButton("Request changes");
    await waitFor(() => expect(server.pushMessages).toMatchObject([{ timesheetId: "sheet" }]));
    approver.killApp();

    foremanDevice.pushService.emitOpen("sheet");
    await renderApp({ server, device: foremanDevice, user: null });
    await screen.findByText("Sent back by Dana Whitlock");
    expect(screen.getByText("Luis left at noon.")).toBeOnTheScreen();

    await pressButton("Edit and resubmit");
    await pressButton("Set everyone to 10 hours");
    await pressButton("Change and sign again");
    await pressButton("Next: Extras");
    await pressButton("Next: Sign");
    await signAndSubmit();
    await waitFor(() =>
      expect(server.getData("timesheets", "sheet")).toMatchObject({
        status: "pending_approval",
        revisionCount: 2,
      }),
    );
  });

  test("acceptance 5: Reject stays disabled until a comment is entered", async () => {
    await openReview();
    expect(getButton("Reject")).toBeDisabled();

    await enterText("Comment", "Wrong job.");

    await waitFor(() => expect(getButton("Reject")).toBeEnabled());
  });

  test("treats a blank comment as none", async () => {
    await openReview();

    await enterText("Comment", " \n ");

    await screen.findByDisplayValue(" \n ");
    expect(getButton("Reject")).toBeDisabled();
    expect(getButton("Request changes")).toBeDisabled();
  });

  test("asks before a typed comment is lost", async () => {
    await openReview();
    await enterText("Comment", "Check Luis");
    await screen.findByDisplayValue("Check Luis");

    await pressButton("Back");

    expect(await screen.findByText("Discard your comment?")).toBeOnTheScreen();
  });

  test("explains each flag for the person concerned", async () => {
    await openReview(LONG_DAY);

    expect(screen.getByText("“Cut my hand”")).toBeOnTheScreen();
    expect(screen.getByText("17 h that day, counting all sheets")).toBeOnTheScreen();
  });

  test("shows what changed since the last revision", async () => {
    const { server, account } = await setUpPendingSheets({ sheet: { crewCount: 1 } });
    const other = await addDevice(server, SECOND_APPROVER);
    await decideSheet(other.account, "sent_back", "sheet");
    await other.account.sync.sendNow();
    await account.sync.pull();
    await submitSheet(account, { crewCount: 1, hours: { regular: 4 } }, "sheet");
    await account.sync.sendNow();
    await server.runTriggers();
    await renderApp({ server, user: APPROVER });

    await pressButton(/Resubmitted/);

    expect(await screen.findByLabelText("Luis Herrera: was 8 reg, now 4 reg")).toBeOnTheScreen();
  });

  test("explains why an approver cannot review their own sheet", async () => {
    const server = createTestServer();
    server.putDocument("timesheets", buildTimesheet({ status: "pending_approval", foremanId: APPROVER.id }));
    await renderApp({ server, user: APPROVER });

    await pressButton(/Another approver has to review it/);

    await screen.findByText("You filed this sheet, so another approver has to review it.");
    expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
  });

  test("shows an offline decision as unsent", async () => {
    const app = await openReview();
    await app.setIsOnline(false);

    await pressButton("Approve");

    expect(await screen.findByRole("button", { name: /Approval not sent yet$/ })).toBeOnTheScreen();
  });

  test("tells the approver that someone else decided first", async () => {
    const app = await openReview();
    await app.setIsOnline(false);
    await pressButton("Approve");
    await screen.findByRole("button", { name: /Approval not sent yet$/ });
    const other = await addDevice(app.server, SECOND_APPROVER);
    await decideSheet(other.account, "rejected", "sheet");
    await other.account.sync.sendNow();

    await app.setIsOnline(true);

    expect(
      await screen.findByText("Lee Marsh already reviewed this sheet. Their decision stands."),
    ).toBeOnTheScreen();
    expect(
      screen.getByText("Your decision on Sam Ortega's Mon, Jan 11 sheet wasn't applied"),
    ).toBeOnTheScreen();
  });

  test("gives every control a role, a label and a 48-point target", async () => {
    await openReview(LONG_DAY);

    expect(listControlDefects()).toEqual([]);
  });
});
