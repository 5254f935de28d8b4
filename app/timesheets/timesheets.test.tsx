import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { outbox } from "@/src/database/schema/outbox";
import { timesheetCopies } from "@/src/database/schema/timesheets";
import { DAY_MS } from "@/src/domain/dates";
import type { Timesheet } from "@/src/domain/timesheet";
import { listTimesheets } from "@/src/services/timesheets";
import {
  buildContent,
  buildExtra,
  buildSignature,
  buildTimesheet,
  TEST_TIME,
} from "@/tests/support/builders";
import { pickDate } from "@/tests/support/fakeViews";
import { APPROVER, FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { renderApp } from "@/tests/support/renderApp";
import { listControlDefects } from "@/tests/support/screenAudit";
import { chooseOption, openTab, pressButton } from "@/tests/support/screenActions";
import { saveDraft, submitSheet, TIMESHEET_ID } from "@/tests/support/syncSetup";
import { createTestServer } from "@/tests/support/testServer";
import { signAndSubmit } from "@/tests/support/wizardFlows";

const APPROVED_SHEET = buildTimesheet({ id: "approved", date: "2027-01-07", status: "approved" });

const renderSheets = (sheets: Timesheet[], options: Parameters<typeof renderApp>[0] = {}) => {
  const server = createTestServer();
  for (const sheet of sheets) server.putDocument("timesheets", sheet);
  return renderApp({ server, ...options });
};

const findRow = (name: RegExp) => screen.findByRole("button", { name });

describe("the list", () => {
  test("offers one New button when it is empty", async () => {
    await renderApp();

    await screen.findByText("No timesheets yet");

    expect(screen.getAllByRole("button", { name: "New" })).toHaveLength(1);
  });

  test("acceptance 11: deleting a draft removes it", async () => {
    await renderApp({ beforeLaunch: (account) => saveDraft(account) });

    await pressButton("Delete the draft for Mon, Jan 11");
    await pressButton("Delete");

    expect(await screen.findByText("No timesheets yet")).toBeOnTheScreen();
  });

  test.each([
    ["pending_approval", "Pending approval"],
    ["sent_back", "Sent back"],
    ["approved", "Approved"],
    ["rejected", "Rejected"],
    ["queued", "Queued"],
  ] as const)("acceptance 11: a %s sheet has no delete option", async (status, label) => {
    await renderSheets(status === "queued" ? [] : [buildTimesheet({ status })], {
      beforeLaunch: async (account, device) => {
        device.network.setIsOnline(false);
        if (status === "queued") await submitSheet(account);
      },
    });
    await findRow(new RegExp(`${label}$`));
    expect(screen.queryByRole("button", { name: /Delete/ })).toBeNull();

    await pressButton(new RegExp(`${label}$`));

    await screen.findByText("Timeline");
    expect(screen.queryByRole("button", { name: /Delete/ })).toBeNull();
  });

  test("distinguishes no match from no sheets", async () => {
    await renderSheets([APPROVED_SHEET]);

    await pressButton("All jobs");
    await chooseOption("Tank 14 Recoat");

    expect(await screen.findByText("No sheets match")).toBeOnTheScreen();
  });

  test("filters by a picked day", async () => {
    await renderSheets([
      APPROVED_SHEET,
      buildTimesheet({ id: "friday", date: "2027-01-08", status: "approved" }),
    ]);
    await findRow(/^Fri, Jan 8/);

    await pressButton("Any date");
    await chooseOption("Pick a day");
    await pickDate("2027-01-07");

    await waitFor(() => expect(screen.queryByRole("button", { name: /^Fri, Jan 8/ })).toBeNull());
    expect(await findRow(/^Thu, Jan 7, .*Approved$/)).toBeOnTheScreen();
  });

  test("pulls on a pull to refresh", async () => {
    const { server, getAccount } = await renderSheets([APPROVED_SHEET]);
    await findRow(/Approved$/);
    await act(() => getAccount().sync.pull());
    server.putDocument("timesheets", buildTimesheet({ id: "new", status: "sent_back" }));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

    expect(await findRow(/Sent back$/)).toBeOnTheScreen();
  });

  test("reads the rows after the first 40 at the end of the list", async () => {
    await renderSheets(
      Array.from({ length: 45 }, (_, index) => buildTimesheet({ id: `sheet-${index}`, status: "approved" })),
    );
    await screen.findByText("Approved · 45");
    const getList = () => screen.UNSAFE_root.find((element) => "onEndReached" in element.props);

    fireEvent(getList(), "endReached");

    // The section's header is an item too.
    await waitFor(() => expect(getList().props.data).toHaveLength(46));
  });

  test("downloads a picked day from before the device's history", async () => {
    const server = createTestServer();
    const oldSheet = buildTimesheet({ id: "old", date: "2026-10-05", status: "approved" });
    server.putDocument("timesheets", oldSheet, TEST_TIME - 98 * DAY_MS);
    server.putDocument("timesheets", APPROVED_SHEET);
    await renderApp({ server });
    await pressButton("Any date");
    await chooseOption("Pick a day");
    await pickDate("2026-10-05");

    await pressButton("Download");

    expect(await findRow(/^Mon, Oct 5, .*Approved$/)).toBeOnTheScreen();
  });

  test("shows an approver the foremen's sheets and no New button", async () => {
    await renderSheets([APPROVED_SHEET], { user: APPROVER });

    await openTab("Timesheets");

    await findRow(/^Sam Ortega, Thu, Jan 7/);
    expect(screen.queryByRole("button", { name: "New" })).toBeNull();
  });

  test("shows the first sheet beside the list on a tablet", async () => {
    await renderSheets([APPROVED_SHEET], { isTablet: true });

    expect(await screen.findByText("Crew · 2 signed")).toBeOnTheScreen();
  });
});

describe("the detail", () => {
  const openSheet = async (sheet: Timesheet) => {
    const app = await renderSheets([sheet]);
    await pressButton(/^Mon, Jan 11, /);
    await screen.findByText("Timeline");
    return app;
  };

  test("translates the reasons of an automatic send-back", async () => {
    const reasons = [{ code: "dayTotalExceeded", params: { name: "Luis Herrera", hours: 26, limit: 24 } }];
    const event = {
      status: "sent_back" as const,
      at: TEST_TIME,
      actorId: null,
      actorName: null,
      comment: null,
      reasons,
    };

    await openSheet(buildTimesheet({ status: "sent_back", statusHistory: [event] }));

    expect(screen.getByText("Sent back by automatic checks")).toBeOnTheScreen();
    expect(screen.getByText(/Luis Herrera.*26/)).toBeOnTheScreen();
  });

  test("shows the statement that a person signed", async () => {
    await openSheet(
      buildTimesheet({ status: "approved", signatures: [buildSignature({ statement: "Son correctas." })] }),
    );

    await pressButton("Luis Herrera, 8 h, Signed");

    expect(await screen.findByText("“Son correctas.”")).toBeOnTheScreen();
  });

  test("gives every control a role, a label and a 48-point target", async () => {
    await openSheet(
      buildTimesheet({
        status: "sent_back",
        extras: [buildExtra()],
        touchedTags: [{ tagId: "tag-1", number: "SC-0101" }],
      }),
    );

    expect(listControlDefects()).toEqual([]);
  });

  test("copies a rejected sheet to a new draft", async () => {
    const app = await openSheet(buildTimesheet({ status: "rejected" }));

    await pressButton("Copy to a new sheet");

    await screen.findByText("Step 1 of 5");
    const { sections } = await listTimesheets(
      app.getAccount(),
      { owner: "mine", jobId: null, dateRange: null },
      40,
    );
    expect(sections).toMatchObject([{ key: "draft", rows: [{ totalHours: 16 }] }, { key: "rejected" }]);
  });

  test("opens another foreman's sheet read-only for a supervisor", async () => {
    await renderSheets([buildTimesheet({ status: "sent_back" })], { user: SUPERVISOR });
    await pressButton("My sheets");
    await chooseOption("All foremen");

    await pressButton(/^Sam Ortega, /);

    await screen.findByText("Timeline");
    expect(screen.queryByRole("button", { name: "Edit and resubmit" })).toBeNull();
  });

  test("says that an open sheet is unavailable after its job is revoked", async () => {
    const app = await renderSheets([APPROVED_SHEET], { user: APPROVER });
    await openTab("Timesheets");
    await pressButton(/^Sam Ortega, /);
    await screen.findByText("Timeline");

    app.server.putDocument("users", { ...APPROVER, jobIds: ["job-2"] });
    await app.synchronize();

    expect(
      await screen.findByText("This sheet isn't available", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test("says why a queued sheet is unsent", async () => {
    await renderApp({
      beforeLaunch: async (account, device) => {
        device.network.setIsOnline(false);
        await submitSheet(account);
      },
    });

    await pressButton(/Queued$/);

    expect(await screen.findByText("It sends by itself when you have signal.")).toBeOnTheScreen();
  });
});

describe("a failed upload", () => {
  const renderRefusedSheet = async () => {
    const server = createTestServer();
    const app = await renderApp({
      server,
      beforeLaunch: async (account, device) => {
        await submitSheet(account);
        server.putDocument("users", { ...FOREMAN, jobIds: ["job-2"] });
        await account.sync.pull();
        device.faults.nextWrites.push("deny");
        await account.sync.sendNow();
      },
    });
    await screen.findByText(/^Not sent\. You no longer have access to this job/);
    return app;
  };

  test("reopens a refused sheet with the cause in view", async () => {
    await renderRefusedSheet();
    await pressButton(/Queued$/);

    await pressButton("Open and fix");

    expect(await screen.findByText(/^You no longer have this job/)).toBeOnTheScreen();
  });

  test("sends a refused sheet after it is moved to another job and signed again", async () => {
    const { server } = await renderRefusedSheet();
    await pressButton(/Queued$/);
    await pressButton("Open and fix");
    await pressButton("Change job");

    await pressButton(/^Job: /);
    await chooseOption(/^Tank 14 Recoat/);
    await pressButton(/^Change (job|and sign again)$/);
    await findRow(/^Job: Tank 14 Recoat/);
    await openTab("Step 3");
    await pressButton("Set everyone to 8 hours");
    await pressButton("Next: Extras");
    await pressButton("Next: Sign");
    await signAndSubmit();

    await waitFor(() =>
      expect(server.getData("timesheets", TIMESHEET_ID)).toMatchObject({
        jobId: "job-2",
        status: "pending_approval",
      }),
    );
  });

  test("sends on Retry after the attempts ran out", async () => {
    await renderApp({
      beforeLaunch: async (account) => {
        await submitSheet(account);
        await account.database.write((db) =>
          db
            .update(outbox)
            .set({ state: "failed", attempts: 10, outcome: "unknown", lastError: { code: "unexpected" } }),
        );
      },
    });
    await pressButton(/Queued$/);

    await pressButton("Retry");

    await waitFor(() => expect(screen.queryByText("Not sent")).toBeNull());
    expect(await screen.findByText("Waiting for an approver")).toBeOnTheScreen();
  });
});

test("offers Retry when a notified sheet cannot be downloaded", async () => {
  const app = await renderApp();
  await app.setIsOnline(false);

  await act(async () => app.device.pushService.emitOpen("not-downloaded"));

  expect(await screen.findByText("This sheet isn't on this device yet")).toBeOnTheScreen();
  expect(await findRow(/^Retry/)).toBeEnabled();
});

describe("a conflict copy", () => {
  const openCopy = async () => {
    const content = buildContent({ date: "2027-01-07", crewCount: 1 });
    const app = await renderSheets([APPROVED_SHEET], {
      beforeLaunch: ({ database }) =>
        database.write((db) =>
          db.insert(timesheetCopies).values({ id: "copy-1", timesheetId: "approved", createdAt: 0, content }),
        ),
    });
    await pressButton(/needs you/);
    await pressButton("Review my copy");
    await screen.findByText("What your copy changes");
    return () => app.getAccount().database.read((db) => db.select().from(timesheetCopies));
  };

  test("lists its differences from the server's sheet", async () => {
    await openCopy();

    expect(screen.getByLabelText("Amara Okoye: was 8 reg, now Removed")).toBeOnTheScreen();
  });

  test("gives every control a role, a label and a 48-point target", async () => {
    await openCopy();

    expect(listControlDefects()).toEqual([]);
  });

  test("becomes a new draft", async () => {
    const listCopies = await openCopy();

    await pressButton("Make a new draft");

    await screen.findByText("Step 1 of 5");
    expect(await listCopies()).toEqual([]);
  });

  test("is discarded after a confirmation", async () => {
    const listCopies = await openCopy();

    await pressButton("Discard");
    await screen.findByText("Discard your copy?");
    await pressButton("Discard");

    await waitFor(async () => expect(await listCopies()).toEqual([]));
  });
});
