import { openTab, setAirplaneMode } from "@/tests/e2e/support/appDriver";
import { capture, PHONE_VARIANTS, TABLET_VARIANTS } from "@/tests/e2e/support/capture";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { getButton, pressButton } from "@/tests/e2e/support/wizard";

test("captures the lists and a bulk approval", async ({ openApp }) => {
  const page = await openApp("approver");
  await expect(getButton(page, /^Approve \d+ sheets/)).toBeVisible();
  await pressButton(page, "Not now");
  await capture(page, "pending");

  await pressButton(page, "Reviewed");
  await expect(getButton(page, /Sent back$/)).toBeVisible();
  await capture(page, "reviewed", PHONE_VARIANTS);

  await pressButton(page, /^Pending/);
  await setAirplaneMode(page, true);
  await pressButton(page, /^Approve \d+ sheets/);
  await capture(page, "bulk-confirmation", PHONE_VARIANTS);
  await pressButton(page, "Approve");
  await expect(getButton(page, /Not sent yet$/).first()).toBeVisible();
  await capture(page, "results-unsent", PHONE_VARIANTS);

  await pressButton(page, "Done");
  await capture(page, "pending-unsent", PHONE_VARIANTS);

  await pressButton(page, "All jobs");
  await pressButton(page, "Flare Stack");
  await pressButton(page, "Reviewed");
  await capture(page, "filtered", PHONE_VARIANTS);
});

test("captures a flagged sheet and a resubmitted sheet", async ({ openApp }) => {
  const page = await openApp("approver");
  await pressButton(page, /Injury reported/);
  await expect(getButton(page, "Reject")).toBeVisible();
  await capture(page, "flagged", PHONE_VARIANTS);

  await pressButton(page, "Back");
  await pressButton(page, /Resubmitted/);
  await page.getByLabel("Comment", { exact: true }).fill("Please check Friday's overtime.");
  await page.getByText("Changed since last time").scrollIntoViewIfNeeded();
  await capture(page, "resubmitted", PHONE_VARIANTS);
});

test("captures the split view", async ({ openApp }) => {
  const page = await openApp("approver", { screen: "tablet" });
  await pressButton(page, "Not now");
  await pressButton(page, /Injury reported/);
  await expect(getButton(page, "Reject")).toBeVisible();
  await capture(page, "split-view", TABLET_VARIANTS);
});

test("captures a lost race, the empty list and the list without a connection", async ({ openApp }) => {
  const page = await openApp("approver");
  const otherApprover = await openApp("allRoles");
  await pressButton(page, "Not now");
  await expect(getButton(page, /^Approve \d+ sheets/)).toBeVisible();
  await setAirplaneMode(page, true);
  await pressButton(page, /^Approve \d+ sheets/);
  await pressButton(page, "Approve");

  await openTab(otherApprover, "Approvals");
  await pressButton(otherApprover, /^Sam Ortega, .*, 100 h$/);
  await pressButton(otherApprover, "Approve");
  await pressButton(otherApprover, "Reviewed");
  await expect(getButton(otherApprover, /^Sam Ortega, .*Approved$/).first()).toBeVisible();
  await expect(getButton(otherApprover, /waiting to send/)).toBeHidden();
  await setAirplaneMode(page, false);
  await expect(page.getByText("Their decision stands.").filter({ visible: true })).toBeVisible({
    timeout: 60_000,
  });
  await capture(page, "results", PHONE_VARIANTS);

  await pressButton(page, "Done");
  await capture(page, "refused-decision", PHONE_VARIANTS);

  await pressButton(page, "Dismiss");
  await pressButton(page, "All jobs");
  await pressButton(page, "Flare Stack");
  await expect(page.getByText("Nothing to approve")).toBeVisible();
  await capture(page, "empty", PHONE_VARIANTS);

  await setAirplaneMode(page, true);
  await expect(page.getByText("Can't check for sheets")).toBeVisible();
  await capture(page, "offline", PHONE_VARIANTS);
});
