import type { Page } from "@playwright/test";

import { openTab, setAirplaneMode } from "@/tests/e2e/support/appDriver";
import { capture, DIALOG_VARIANTS, PHONE_VARIANTS } from "@/tests/e2e/support/capture";
import { updateUser } from "@/tests/e2e/support/company";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { waitForText } from "@/tests/e2e/support/text";
import { dismissNotificationPrompt, getButton, pressButton } from "@/tests/e2e/support/wizard";

const waitForToastEnd = (page: Page) => expect(page.getByText(/^SC-\d+ saved$/)).not.toBeInViewport();

const editTagSize = async (page: Page, tagNumber: string, size: string) => {
  await openTab(page, "Map");
  await page.getByRole("searchbox", { name: "Find a tag" }).fill(tagNumber);
  await getButton(page, new RegExp(`^${tagNumber},`)).click();
  await getButton(page, "Edit").click();
  await page.getByLabel("Size", { exact: true }).fill(size);
  await getButton(page, "Save").click();
  await expect(page.getByText(`To ${size}`)).toBeAttached();
  await getButton(page, "Close").click();
  await openTab(page, "Timesheets");
};

test("captures unsent items", async ({ openApp }) => {
  const [page, otherPage] = [await openApp("foreman"), await openApp("secondForeman")];
  await expect(page.getByText(/Sent back/).first()).toBeVisible();
  await openTab(page, "Map");
  await expect(getButton(page, /^All \d\d/)).toBeVisible();
  await setAirplaneMode(page, true);
  await editTagSize(page, "SC-0117", "14 × 7 × 20 ft");
  await capture(page, "toast", ["phone"]);
  await waitForToastEnd(page);
  await capture(page, "banner");

  await editTagSize(otherPage, "SC-0117", "14 × 7 × 26 ft");
  await expect(getButton(otherPage, /waiting to send/)).toBeHidden();
  await setAirplaneMode(page, false);
  await expect(getButton(page, "1 item needs you")).toBeVisible();
  await setAirplaneMode(page, true);
  await editTagSize(page, "SC-0120", "21 × 5 × 32 ft");
  await editTagSize(page, "SC-0098", "7 × 5 × 13 ft");
  await getButton(page, /1 item needs you/).click();
  await expect(getButton(page, "Keep mine")).toBeVisible();
  await waitForToastEnd(page);
  await capture(page, "unsent-items");

  await getButton(page, "Back").click();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture(page, "sign-out-unsent", DIALOG_VARIANTS);
});

test("captures an item that got no answer", async ({ openApp }) => {
  const page = await openApp("foreman");
  await page.route(/applyTagChange/, (route) => route.abort());
  await editTagSize(page, "SC-0117", "14 × 7 × 20 ft");
  await getButton(page, /1 item waiting to send/).click();
  await waitForToastEnd(page);
  await capture(page, "backoff", ["phone"]);

  // Each press uses one attempt.
  while (await page.getByText("No answer after 10 tries").isHidden()) {
    await getButton(page, "Send now").click();
    await expect(getButton(page, "Send now")).toBeDisabled();
    await expect(getButton(page, "Send now")).toBeEnabled();
  }
  // A change of language starts a sync, which queues the item again.
  await capture(page, "no-answer", ["phone", "phone-dark", "narrow"]);
});

test("captures a kept copy and a refused sheet", async ({ company, openApp }) => {
  const [page, otherPage] = [await openApp("foreman"), await openApp("foreman")];
  await dismissNotificationPrompt(page);
  await setAirplaneMode(page, true);
  await pressButton(page, /Draft$/);
  await pressButton(page, "Set everyone to 12 hours");
  await pressButton(page, "Close");
  await pressButton(otherPage, /^Delete the draft/);
  await pressButton(otherPage, "Delete");
  await waitForText(otherPage, "Draft deleted");
  await expect(getButton(otherPage, /waiting to send/)).toBeHidden();
  await setAirplaneMode(page, false);
  await expect(getButton(page, "1 item needs you")).toBeVisible();

  await pressButton(page, /Sent back$/);
  await pressButton(page, "Edit and resubmit");
  await page.getByRole("tab", { name: "Step 5: Sign" }).click();
  await setAirplaneMode(page, true);
  await pressButton(page, "Submit");
  await updateUser(company, "foreman", { jobIds: [] });
  await setAirplaneMode(page, false);
  await pressButton(page, "2 items need you");
  await expect(getButton(page, /^Open and fix/)).toBeVisible();
  await expect(page.getByText("Timesheet submitted")).not.toBeInViewport();
  await capture(page, "copy-and-refused-sheet");
});

test("captures refused decisions", async ({ company, openApp }) => {
  const page = await openApp("approver");
  await expect(getButton(page, /^Approve \d+ sheets/)).toBeVisible();
  await setAirplaneMode(page, true);
  await pressButton(page, /^Approve \d+ sheets/);
  await pressButton(page, "Approve");
  await pressButton(page, "Done");
  await pressButton(page, /waiting to send/);
  await updateUser(company, "approver", { roles: ["supervisor"] });
  await setAirplaneMode(page, false);
  await expect(getButton(page, /^Dismiss/).first()).toBeVisible();
  await expect(page.getByText(/^Sending/)).toHaveCount(0);
  await capture(page, "refused-decisions", PHONE_VARIANTS);
});
