import { openTab, setAirplaneMode, setControls } from "@/tests/e2e/support/appDriver";
import { capture, TABLET_VARIANTS } from "@/tests/e2e/support/capture";
import { captureOverlay } from "@/tests/e2e/support/captureOverlay";
import { flagOrderChange, updateCompany } from "@/tests/e2e/support/company";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { waitForText } from "@/tests/e2e/support/text";
import { dismissNotificationPrompt, getButton, pressButton } from "@/tests/e2e/support/wizard";

test("captures the lists and a bulk approval", async ({ openApp }) => {
  const page = await openApp("approver");
  await expect(getButton(page, /^Approve \d+ sheets/)).toBeVisible();
  await dismissNotificationPrompt(page);
  await capture(page, "pending");

  await pressButton(page, "Reviewed");
  await expect(getButton(page, /Sent back$/)).toBeVisible();
  await capture(page, "reviewed");

  await pressButton(page, /^Pending/);
  await setAirplaneMode(page, true);
  await captureOverlay(page, "bulk-confirmation", getButton(page, /^Approve \d+ sheets/));
  await pressButton(page, /^Approve \d+ sheets/);
  await pressButton(page, "Approve");
  await expect(getButton(page, /Not sent yet$/).first()).toBeVisible();
  await capture(page, "results-unsent");

  await pressButton(page, "Done");
  await capture(page, "pending-unsent");

  await pressButton(page, "All jobs");
  await pressButton(page, "Flare Stack");
  await pressButton(page, "Reviewed");
  await capture(page, "filtered");
});

test("captures a flagged sheet and a resubmitted sheet", async ({ openApp }) => {
  const page = await openApp("approver");
  await pressButton(page, /Injury reported/);
  await expect(getButton(page, "Reject")).toBeVisible();
  await capture(page, "flagged");

  await pressButton(page, "Back");
  await pressButton(page, /Resubmitted/);
  await page.getByLabel("Comment", { exact: true }).fill("Please check Friday's overtime.");
  await page.getByText("Changed since last time").scrollIntoViewIfNeeded();
  await capture(page, "resubmitted");

  await captureOverlay(page, "reject-confirmation", getButton(page, "Reject"));
  await captureOverlay(page, "discard-comment", getButton(page, "Back"));
});

test("captures the first pull, a changed order and a read error", async ({ company, openApp }) => {
  await flagOrderChange(company);
  const page = await openApp("approver", { controls: { serverMode: "slow" } });
  await capture(page, "loading", ["phone", "phone-dark", ...TABLET_VARIANTS]);

  await setControls(page, { serverMode: "normal" });
  await dismissNotificationPrompt(page);
  await pressButton(page, /PO changed/);
  await waitForText(page, "The office changed the PO or work order");
  await capture(page, "order-changed");

  await pressButton(page, "Back");
  await setAirplaneMode(page, true);
  await setControls(page, { storageMode: "failing" });
  await pressButton(page, "All jobs");
  await pressButton(page, "Flare Stack");
  await expect(getButton(page, "Retry").first()).toBeVisible();
  await capture(page, "list-error");
});

test("captures the split view", async ({ openApp }) => {
  const page = await openApp("approver", { screen: "tablet" });
  await dismissNotificationPrompt(page);
  await pressButton(page, /Injury reported/);
  await expect(getButton(page, "Reject")).toBeVisible();
  await capture(page, "split-view", TABLET_VARIANTS);
});

test("captures a lost race, the empty list and the list without a connection", async ({ openApp }) => {
  const page = await openApp("approver");
  const otherApprover = await openApp("allRoles");
  await dismissNotificationPrompt(page);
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
  await capture(page, "results");

  await pressButton(page, "Done");
  await expect(getButton(page, /Approval not sent yet$/)).toHaveCount(0);
  await capture(page, "refused-decision");

  await pressButton(page, "Dismiss");
  await pressButton(page, "All jobs");
  await pressButton(page, "Flare Stack");
  await expect(page.getByText("Nothing to approve")).toBeVisible();
  await capture(page, "empty");

  await setAirplaneMode(page, true);
  await expect(page.getByText("Can't check for sheets")).toBeVisible();
  await capture(page, "offline");
});

test("captures the approver's own sheet", async ({ company, openApp }) => {
  await updateCompany(company, { allowSelfApproval: false });
  const page = await openApp("allRoles");
  await openTab(page, "Approvals");
  await dismissNotificationPrompt(page);
  await getButton(page, /Another approver has to review it$/).scrollIntoViewIfNeeded();
  await page.mouse.move(190, 400);
  await page.mouse.wheel(0, 3000);
  await capture(page, "own-sheet-row", ["phone", "phone-dark", ...TABLET_VARIANTS]);

  await pressButton(page, /Another approver has to review it$/);
  await waitForText(page, /^You filed this sheet/);
  await capture(page, "own-sheet");
});
