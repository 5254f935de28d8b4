import { openPush, restartApp, setAirplaneMode, setControls } from "@/tests/e2e/support/appDriver";
import { capture, TABLET_VARIANTS } from "@/tests/e2e/support/capture";
import { captureOverlay } from "@/tests/e2e/support/captureOverlay";
import { updateUser } from "@/tests/e2e/support/company";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { waitForText, waitForToastEnd } from "@/tests/e2e/support/text";
import { dismissNotificationPrompt, getButton, pressButton } from "@/tests/e2e/support/wizard";

test("captures the list and its filters", async ({ openApp }) => {
  const page = await openApp("foreman");
  await expect(getButton(page, /Sent back$/)).toBeVisible();
  await dismissNotificationPrompt(page);
  await capture(page, "list");

  await captureOverlay(page, "delete-draft", getButton(page, /^Delete the draft/));
  await captureOverlay(page, "job-filter", getButton(page, "All jobs"));
  await captureOverlay(page, "date-filter", getButton(page, "Any date"));

  await pressButton(page, "Any date");
  await pressButton(page, "Today");
  await expect(page.getByText("No sheets match")).toBeVisible();
  await capture(page, "no-match");
});

test("captures the empty list", async ({ openApp }) => {
  const page = await openApp("newForeman");
  await expect(page.getByText("No timesheets yet")).toBeVisible();
  await capture(page, "empty");

  await setAirplaneMode(page, true);
  await expect(getButton(page, "Offline")).toBeVisible();
  await capture(page, "offline");
});

test("captures every foreman's sheets", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await dismissNotificationPrompt(page);
  await captureOverlay(page, "owner-filter", getButton(page, "My sheets"));
  await pressButton(page, "My sheets");
  await pressButton(page, "All foremen");
  await expect(getButton(page, /^Sam Ortega.*Sent back$/)).toBeVisible();
  await capture(page, "all-foremen");
});

test("captures the detail", async ({ openApp }) => {
  const page = await openApp("foreman");
  await pressButton(page, /Sent back$/);
  await expect(getButton(page, "Edit and resubmit")).toBeVisible();
  await capture(page, "detail");

  await pressButton(page, /^Luis Herrera/);
  await getButton(page, /^Tom Nowak/).scrollIntoViewIfNeeded();
  await capture(page, "detail-signer");

  await page.mouse.move(190, 400);
  await page.mouse.wheel(0, 3000);
  await capture(page, "detail-end");
});

test("captures the repeat card before noon", async ({ openApp }) => {
  const page = await openApp("foreman");
  await dismissNotificationPrompt(page);
  await setAirplaneMode(page, true);
  await page.clock.setFixedTime(await page.evaluate(() => new Date().setHours(6, 45)));
  await restartApp(page);
  await expect(getButton(page, "Repeat last sheet: Last night")).toBeVisible();
  await capture(page, "list-morning");
});

test("captures a conflict copy", async ({ openApp }) => {
  const page = await openApp("foreman");
  const otherDevice = await openApp("foreman");
  await setAirplaneMode(page, true);
  await pressButton(page, /Draft$/);
  await pressButton(page, "Set everyone to 12 hours");
  await pressButton(page, "Close");
  await pressButton(otherDevice, /^Delete the draft/);
  await pressButton(otherDevice, "Delete");
  await expect(otherDevice.getByText("Draft deleted")).toBeVisible();
  await expect(getButton(otherDevice, /waiting to send/)).toBeHidden();

  await setAirplaneMode(page, false);
  await pressButton(page, /needs you/);
  await pressButton(page, "Review my copy");
  await expect(getButton(page, "Make a new draft")).toBeVisible();
  await capture(page, "conflict-copy");
  await captureOverlay(page, "discard-copy", getButton(page, /^Discard/));
});

test("captures a notified sheet that is loading, offline or missing", async ({ openApp }) => {
  const page = await openApp("newForeman");
  await waitForText(page, "No timesheets yet");
  await setControls(page, { serverMode: "slow" });
  await openPush(page, "deleted-sheet");
  await expect(page.getByRole("heading", { name: "Timesheet", exact: true })).toBeVisible();
  await capture(page, "detail-loading", ["phone", "tablet-dark"]);

  await waitForText(page, "This sheet isn't available");
  await capture(page, "detail-missing");

  await setAirplaneMode(page, true);
  await openPush(page, "other-sheet");
  await waitForText(page, "This sheet isn't on this device yet");
  await capture(page, "detail-not-downloaded");
});

test("captures the first pull and read errors", async ({ openApp }) => {
  const page = await openApp("foreman", { controls: { serverMode: "slow" } });
  await capture(page, "list-loading", ["phone", "phone-dark", ...TABLET_VARIANTS]);

  await setControls(page, { serverMode: "normal" });
  await dismissNotificationPrompt(page);
  await expect(getButton(page, /Sent back$/)).toBeVisible();
  await setAirplaneMode(page, true);
  await setControls(page, { storageMode: "failing" });
  await pressButton(page, /Sent back$/);
  await expect(getButton(page, "Back")).toBeVisible();
  await expect(getButton(page, "Retry")).toBeVisible();
  await capture(page, "detail-error");

  await pressButton(page, "Back");
  await pressButton(page, "Any date");
  await pressButton(page, "Last week");
  await expect(getButton(page, "Retry")).toBeVisible();
  await capture(page, "list-error");
});

test("captures a refused upload", async ({ company, openApp }) => {
  const page = await openApp("foreman");
  await dismissNotificationPrompt(page);
  await pressButton(page, /Sent back$/);
  await pressButton(page, "Edit and resubmit");
  await page.getByRole("tab", { name: "Step 5: Sign" }).click();
  await setAirplaneMode(page, true);
  await pressButton(page, "Submit");
  await waitForToastEnd(page, "Timesheet submitted");
  await updateUser(company, "foreman", { jobIds: [] });
  await setAirplaneMode(page, false);
  await waitForText(page, /^Not sent\./);
  await capture(page, "list-refused");

  await pressButton(page, /Queued$/);
  await expect(getButton(page, "Open and fix")).toBeVisible();
  await capture(page, "detail-refused");

  await pressButton(page, "Open and fix");
  await waitForText(page, /^You no longer have this job/);
  await capture(page, "fix-refused");
});
