import type { Account } from "@/src/sync/account";
import { buildTimesheet } from "@/tests/support/builders";
import { APPROVER, SECOND_APPROVER } from "@/tests/support/fixtures";
import { explainReads, setUpPendingSheets, storeSheets } from "@/tests/support/reviewSetup";
import { addDevice, decideSheet, setUpDevice, submitSheet } from "@/tests/support/syncSetup";

import {
  type ApprovalFilter,
  approveTimesheets,
  countPendingApprovals,
  listApprovalResults,
  listApprovals,
  listBulkCandidates,
  listUnsentDecisions,
} from "./approvals";

const PENDING: ApprovalFilter = { view: "pending", jobId: null };

const listIds = async (account: Account, filter = PENDING) =>
  (await listApprovals(account, filter, 40)).sections.map(({ key, rows }) => [
    key,
    ...rows.map(({ id }) => id),
  ]);

const setUpLocalSheets = async () => {
  const { account } = await setUpDevice(APPROVER);
  const status = "pending_approval";
  await storeSheets(account, [
    buildTimesheet({ id: "clean", status, date: "2027-01-08" }),
    buildTimesheet({ id: "tank", status, date: "2027-01-07", jobId: "job-2" }),
    buildTimesheet({
      id: "flagged",
      status,
      date: "2027-01-04",
      flags: [{ kind: "resubmitted", subjects: [] }],
    }),
    buildTimesheet({ id: "own-sheet", status, foremanId: APPROVER.id }),
    buildTimesheet({ id: "first", status: "approved", reviewedAt: 1000 }),
    buildTimesheet({ id: "second", status: "sent_back", reviewedAt: 2000 }),
  ]);
  return account;
};

describe("the lists", () => {
  test("put flagged sheets first and the approver's own sheets last", async () => {
    expect(await listIds(await setUpLocalSheets())).toEqual([
      ["flagged", "flagged"],
      ["unflagged", "clean", "tank"],
      ["own", "own-sheet"],
    ]);
  });

  test("filter by job", async () => {
    expect(await listIds(await setUpLocalSheets(), { ...PENDING, jobId: "job-2" })).toEqual([
      ["unflagged", "tank"],
    ]);
  });

  test("order reviewed sheets by the latest decision", async () => {
    expect(await listIds(await setUpLocalSheets(), { view: "reviewed", jobId: null })).toEqual([
      ["reviewed", "second", "first"],
    ]);
  });

  test("move a sheet with an unsent decision to its own section", async () => {
    const account = await setUpLocalSheets();

    await decideSheet(account, "approved", "clean");

    expect(await listIds(account)).toContainEqual(["unsent", "clean"]);
  });

  test("count neither own sheets nor unsent decisions as pending", async () => {
    const account = await setUpLocalSheets();

    await decideSheet(account, "approved", "clean");

    expect(await countPendingApprovals(account, null)).toBe(2);
  });

  test.each<ApprovalFilter>([PENDING, { ...PENDING, jobId: "job-1" }, { view: "reviewed", jobId: "job-1" }])(
    "neither scan nor sort the table for %j",
    async (filter) => {
      const steps = await explainReads(await setUpLocalSheets(), (account) =>
        listApprovals(account, filter, 40),
      );

      expect(steps).toContainEqual(expect.stringMatching(/^SEARCH timesheets USING INDEX/));
      expect(steps.filter((step) => /SCAN timesheets|TEMP B-TREE/.test(step))).toEqual([]);
    },
  );
});

describe("bulk approval", () => {
  const setUpBulkApproval = async () => {
    const foreman = await setUpPendingSheets({
      monday: { date: "2027-01-04" },
      tuesday: { date: "2027-01-05" },
    });
    const { account } = await addDevice(foreman.server, APPROVER);
    return { foreman, account, candidates: await listBulkCandidates(account, null) };
  };

  const rejectTuesday = async ({ server }: Awaited<ReturnType<typeof setUpPendingSheets>>) => {
    const { account } = await addDevice(server, SECOND_APPROVER);
    await decideSheet(account, "rejected", "tuesday");
    await account.sync.sendNow();
  };

  const listResults = (account: Account) => listApprovalResults(account, ["monday", "tuesday"]);

  test("offers neither flagged sheets nor the approver's own", async () => {
    const candidates = await listBulkCandidates(await setUpLocalSheets(), null);

    expect(candidates.map(({ id }) => id)).toEqual(["tank", "clean"]);
  });

  test("reports each sheet as unsent until the server answers", async () => {
    const { account, candidates } = await setUpBulkApproval();

    await approveTimesheets(account, candidates);

    expect(await listResults(account)).toMatchObject([{ state: "unsent" }, { state: "unsent" }]);
  });

  test("approves the rest when another approver decided one sheet first", async () => {
    const { foreman, account, candidates } = await setUpBulkApproval();
    await approveTimesheets(account, candidates);
    await rejectTuesday(foreman);

    await account.sync.sendNow();

    expect(await listResults(account)).toMatchObject([
      {
        id: "tuesday",
        state: "refused",
        refusal: { code: "alreadyReviewed", params: { name: "Lee Marsh" } },
      },
      { id: "monday", state: "approved" },
    ]);
  });

  test("skips a sheet that was decided during the confirmation", async () => {
    const { foreman, account, candidates } = await setUpBulkApproval();
    await rejectTuesday(foreman);
    await account.sync.pull();

    await approveTimesheets(account, candidates);

    expect(await listUnsentDecisions(account, null)).toMatchObject([{ timesheetId: "monday" }]);
  });

  test("refuses a sheet that gained a flag before the approval arrived", async () => {
    const { foreman, account, candidates } = await setUpBulkApproval();
    await approveTimesheets(account, candidates);
    await submitSheet(foreman.account, { date: "2027-01-05" }, "second-tuesday");
    await foreman.account.sync.sendNow();
    await foreman.server.runTriggers();

    await account.sync.sendNow();

    expect((await listResults(account))[0]).toMatchObject({
      id: "tuesday",
      refusal: { code: "timesheetFlagged" },
    });
  });
});
