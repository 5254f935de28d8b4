import { screen, waitFor } from "@testing-library/react-native";

import { editTag } from "@/src/services/tagCommands";
import { listUnsentItems } from "@/src/services/unsentItems";
import type { Account } from "@/src/sync/account";
import { queueReview } from "@/src/sync/reviews";
import { queueSubmission } from "@/src/sync/timesheets/commands";
import { buildContent, buildTimesheet, buildUser } from "@/tests/support/builders";
import { APPROVER } from "@/tests/support/fixtures";
import { renderApp } from "@/tests/support/renderApp";
import { buildTag, putTag } from "@/tests/support/scaffoldBuilders";
import { pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";
import type { TestDevice } from "@/tests/support/testDevice";
import { createTestServer } from "@/tests/support/testServer";

const queueSheet = (account: Account) =>
  account.database.write((db) => queueSubmission(account, db, "timesheet-1", buildContent()));

const queueSheetOffline = async (account: Account, device: TestDevice) => {
  device.network.setIsOnline(false);
  await queueSheet(account);
};

const renderWithFailedSheet = async () => {
  const app = await renderApp();
  app.device.faults.persistent = "dropRequest";
  const account = app.getAccount();
  await queueSheet(account);
  while ((await listUnsentItems(account))[0]?.state !== "failed") await account.sync.sendNow();
  await pressButton(/1 item needs you/);
  return app;
};

const renderWithRefusedDecision = async () => {
  const server = createTestServer();
  server.putDocument("timesheets", buildTimesheet({ status: "pending_approval" }));
  const account = (await renderApp({ server, user: APPROVER })).getAccount();
  const review = { timesheetId: "timesheet-1", version: 7, comment: "", requiresNoFlags: false };
  await account.database.write((db) => queueReview(account, db, { ...review, decision: "approved" }));
  await pressButton(/1 item needs you/);
};

describe("sync banner", () => {
  test("shows the offline state with the count of unsent items", async () => {
    await renderApp({ beforeLaunch: queueSheetOffline });

    expect(await screen.findByRole("button", { name: "Offline · 1 item waiting to send" })).toBeOnTheScreen();
  });

  test("disappears once everything is sent", async () => {
    const app = await renderApp({ beforeLaunch: queueSheetOffline });
    await screen.findByText(/waiting to send/);

    await app.setIsOnline(true);

    await waitFor(() => expect(screen.queryByText(/Offline|waiting to send/)).toBeNull());
  });

  test("reports an unreachable server while the device is online", async () => {
    await renderApp({ beforeLaunch: (_, device) => (device.faults.persistent = "dropRequest") });

    expect(await screen.findByRole("button", { name: "No answer from the server" })).toBeOnTheScreen();
  });
});

describe("unsent items", () => {
  test("says what an offline item waits for", async () => {
    await renderApp({ beforeLaunch: queueSheetOffline });

    await pressButton(/1 item waiting to send/);

    expect(await screen.findByText("Timesheet, Mon, Jan 11")).toBeOnTheScreen();
    expect(screen.getByText("Waiting for signal")).toBeOnTheScreen();
  });

  test("sends on Send now although the last network event said offline", async () => {
    const { device } = await renderApp({ beforeLaunch: queueSheetOffline });
    await pressButton(/1 item waiting to send/);
    await screen.findByText("Waiting for signal");
    device.network.setIsOnline(true, { isEventStale: true });

    await pressButton("Send now");

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  });

  test("shows the attempt count of an item that got no answer", async () => {
    await renderWithFailedSheet();

    expect(await screen.findByText("No answer after 10 tries")).toBeOnTheScreen();
  });

  test("sends a failed item on Retry", async () => {
    const { device } = await renderWithFailedSheet();
    device.faults.persistent = null;

    await pressButton("Retry, Timesheet, Mon, Jan 11");

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  });

  test("opens a refused sheet in the wizard", async () => {
    const app = await renderApp();
    app.server.putDocument("users", buildUser({ jobIds: ["job-2"] }));
    await app.synchronize();
    app.device.faults.nextWrites.push("deny");
    await queueSheet(app.getAccount());
    await pressButton(/1 item needs you/);

    await pressButton(/^Open and fix/);

    expect(await screen.findByText(/Step \d of 5/)).toBeOnTheScreen();
  });

  test("names the foreman of a decision's sheet", async () => {
    await renderWithRefusedDecision();

    expect(await screen.findByText("Decision on Sam Ortega's Mon, Jan 11 sheet")).toBeOnTheScreen();
  });

  test("removes a refused decision on Dismiss", async () => {
    await renderWithRefusedDecision();

    await pressButton(/^Dismiss/);

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  });

  test("opens the copy of an edit that lost to the server's sheet", async () => {
    const app = await renderApp({ beforeLaunch: queueSheetOffline });
    app.server.putDocument(
      "timesheets",
      buildTimesheet({ status: "approved", version: 3, mutationId: "other" }),
    );
    await app.setIsOnline(true);
    await pressButton(/1 item needs you/);

    await pressButton("Review my copy");

    expect(await screen.findByRole("button", { name: "Make a new draft" })).toBeOnTheScreen();
  });

  test("gives each control of a failed item a role, a label and a 48-point target", async () => {
    await renderWithFailedSheet();
    await screen.findByText("No answer after 10 tries");

    expect(listControlDefects()).toEqual([]);
  });

  test("shows both versions of a tag in conflict", async () => {
    const server = createTestServer();
    const tag = putTag(server, buildTag());
    const app = await renderApp({ server });
    await app.setIsOnline(false);
    await editTag(app.getAccount(), { tagId: tag.id, source: "map", fields: { size: "14 × 7 × 20 ft" } });
    putTag(server, { ...tag, size: "14 × 7 × 26 ft", version: tag.version + 1 });
    await app.setIsOnline(true);

    await pressButton(/1 item needs you/);

    expect(await screen.findByText("14 × 7 × 20 ft")).toBeOnTheScreen();
    expect(screen.getByText("14 × 7 × 26 ft")).toBeOnTheScreen();
  });
});
