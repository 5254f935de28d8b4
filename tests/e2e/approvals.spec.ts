import { drawSignature, openPush, setAirplaneMode, waitForPush } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { getButton, pressButton } from "./support/wizard";

const COMMENT = "Everyone left at eight hours. Please check.";
/** Sam's latest sheet: pending, without flags. */
const CLEAN_SHEET = /^Sam Ortega, .*, 100 h$/;

test("acceptance 4: a sheet sent back with a comment is pushed to its foreman, edited and resubmitted", async ({
  openApp,
}) => {
  test.slow();
  const foreman = await openApp("foreman");
  await pressButton(foreman, "Turn on");
  const approver = await openApp("approver");

  await pressButton(approver, CLEAN_SHEET);
  await approver.getByLabel("Comment", { exact: true }).fill(COMMENT);
  await pressButton(approver, "Request changes");

  const push = await waitForPush(foreman);
  await openPush(foreman, push.timesheetId);
  await expect(foreman.getByText("Sent back by Dana Whitlock")).toBeVisible();
  await expect(foreman.getByText(COMMENT, { exact: true })).toBeVisible();

  await pressButton(foreman, "Edit and resubmit");
  await pressButton(foreman, "Set everyone to 8 hours");
  await pressButton(foreman, "Change and sign again");
  await pressButton(foreman, "Next: Extras");
  await pressButton(foreman, "Next: Sign");
  for (let position = 1; position <= 10; position += 1) {
    await drawSignature(foreman);
    await pressButton(foreman, /^Done · next is/);
  }
  await drawSignature(foreman);
  await pressButton(foreman, "Sign and submit");
  await expect(foreman.getByText("Pending approval · 2")).toBeVisible({ timeout: 60_000 });

  // Reconnecting starts a pull.
  await setAirplaneMode(approver, true);
  await setAirplaneMode(approver, false);
  await pressButton(approver, /^Sam Ortega, .*Resubmitted$/);
  await expect(approver.getByText("Changed since last time")).toBeVisible();
});

test("acceptance 5: Reject stays disabled until a comment is entered", async ({ openApp }) => {
  const page = await openApp("approver");
  await pressButton(page, CLEAN_SHEET);
  const comment = page.getByLabel("Comment", { exact: true });
  await expect(getButton(page, "Reject")).toBeDisabled();

  await comment.fill("   ");
  await expect(getButton(page, "Reject")).toBeDisabled();
  await comment.fill(COMMENT);
  await pressButton(page, "Reject");
  await pressButton(page, "Reject sheet");

  await pressButton(page, "Reviewed");
  await expect(getButton(page, /^Sam Ortega, .*100 h, Rejected$/).first()).toBeVisible();
  await expect(page.getByText(`“${COMMENT}”`)).toBeVisible();
});
