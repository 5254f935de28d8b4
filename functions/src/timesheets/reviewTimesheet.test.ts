import { createMemoryStore } from "@/dev/fakes/memoryStore";
import type { ReviewRequest } from "@/src/domain/review";
import { createHandlerScenario, type HandlerScenario, SCENARIO_TIME } from "@/tests/support/handlerScenario";

import { reviewTimesheet } from "./reviewTimesheet";

let scenario: HandlerScenario;

beforeEach(async () => {
  scenario = await createHandlerScenario(createMemoryStore());
  await scenario.submitSheet();
});

test.each(["approved", "rejected", "sent_back"] as const)(
  "stores and returns the decision %s",
  async (decision) => {
    const response = await scenario.reviewSheet({ decision, comment: " Checked " });

    const sheet = await scenario.readSheet();
    expect(response).toEqual({ refusal: null, timesheet: sheet });
    expect(sheet).toMatchObject({
      status: decision,
      version: 3,
      mutationId: "upload-1",
      reviewerName: "Abe Lund",
      reviewerComment: "Checked",
      reviewedAt: SCENARIO_TIME,
      statusHistory: [{}, {}, { status: decision, actorId: "approver", comment: "Checked" }],
    });
  },
);

test.each<[string, string, Partial<ReviewRequest>]>([
  ["a blank comment on a rejection", "commentRequired", { decision: "rejected", comment: " " }],
  ["a 1,001-character comment", "commentTooLong", { comment: "x".repeat(1001) }],
  ["a stale version", "timesheetChanged", { version: 1 }],
  ["another user's authorId", "reviewInvalid", { authorId: "second-approver" }],
])("refuses %s with %s", async (_, code, fields) => {
  expect((await scenario.reviewSheet(fields)).refusal?.code).toBe(code);
  expect((await scenario.readSheet()).status).toBe("pending_approval");
});

test("refuses a malformed payload", async () => {
  const response = await reviewTimesheet(scenario.context, { companyId: "acme", userId: "approver" }, null);

  expect(response).toEqual({ refusal: { code: "reviewInvalid" }, timesheet: null });
});

test("tells the second approver who decided first", async () => {
  await scenario.reviewSheet({ decision: "sent_back", comment: "Check Ana" });

  expect(await scenario.reviewSheet({}, "second-approver")).toMatchObject({
    refusal: { code: "alreadyReviewed", params: { name: "Abe Lund", status: "sent_back" } },
    timesheet: { status: "sent_back" },
  });
});

test("acknowledges a replay without sending the resubmitted sheet back again", async () => {
  await scenario.reviewSheet({ decision: "sent_back", comment: "Check Ana" });
  await scenario.submitSheet();

  const response = await scenario.reviewSheet({ decision: "sent_back", comment: "Check Ana" });

  expect(response).toMatchObject({ refusal: null, timesheet: { status: "pending_approval", version: 5 } });
});

test("refuses bulk approval of a sheet that has gained a flag", async () => {
  await scenario.submitSheet({ id: "second" });

  expect((await scenario.reviewSheet({ requiresNoFlags: true })).refusal).toEqual({
    code: "timesheetFlagged",
  });
});

describe("access", () => {
  test("refuses a supervisor", async () => {
    expect((await scenario.reviewSheet({}, "supervisor")).refusal).toEqual({ code: "notApprover" });
  });

  test.each([
    [false, { code: "selfApproval" }],
    [true, null],
  ])(
    "with allowSelfApproval %s, the sheet's own foreman gets %j",
    async (allowSelfApproval, expectedRefusal) => {
      await scenario.updateDocument("", { allowSelfApproval });
      await scenario.updateDocument("users/foreman", { roles: ["foreman", "approver"] });

      expect((await scenario.reviewSheet({}, "foreman")).refusal).toEqual(expectedRefusal);
    },
  );

  test.each([
    ["another job's sheet", "other-job-approver", "sheet"],
    ["a draft", "approver", "draft"],
    ["a missing sheet", "approver", "missing"],
  ])("returns no data for %s", async (_, userId, timesheetId) => {
    await scenario.uploadSheet({ id: "draft", status: "draft" });

    const response = await scenario.reviewSheet({ timesheetId }, userId);

    expect(response).toEqual({ refusal: { code: "noJobAccess" }, timesheet: null });
  });

  test("returns no data to a deactivated approver", async () => {
    await scenario.updateDocument("users/approver", { active: false });

    expect(await scenario.reviewSheet()).toEqual({ refusal: { code: "notApprover" }, timesheet: null });
  });

  test("returns no data with a replay after the job is lost", async () => {
    await scenario.reviewSheet();
    await scenario.updateDocument("users/approver", { jobIds: [] });

    expect(await scenario.reviewSheet()).toEqual({ refusal: null, timesheet: null });
  });
});
