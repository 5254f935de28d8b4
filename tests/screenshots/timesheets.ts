import {
  drawSignature,
  openPush,
  restartApp,
  setAirplaneMode,
  setControls,
} from "@/tests/e2e/support/appDriver";
import { capture, DIALOG_VARIANTS, PHONE_VARIANTS, TABLET_VARIANTS } from "@/tests/e2e/support/capture";
import { updateUser } from "@/tests/e2e/support/company";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { waitForText, waitForToastEnd } from "@/tests/e2e/support/text";
import { dismissNotificationPrompt, getButton, pressButton } from "@/tests/e2e/support/wizard";

test("captures the list and its filters", async ({ openApp }) => {
  const page = await openApp("foreman");
  await expect(getButton(page, /Sent back$/)).toBeVisible();
  await dismissNotificationPrompt(page);
  await capture(page, "list");

  await pressButton(page, /^Delete the draft/);
  await capture(page, "delete-draft", DIALOG_VARIANTS);
  await pressButton(page, "Cancel");

  await pressButton(page, "Any date");
  await waitForText(page, "Pick a day");
  await capture(page, "date-filter", ["phone", "narrow"]);

  // A picker keeps the theme in which it was opened.
  await pressButton(page, "Cancel");
  await expect(getButton(page, "Cancel")).toBeHidden();
  await page.emulateMedia({ colorScheme: "dark" });
  await pressButton(page, "Any date");
  await waitForText(page, "Pick a day");
  await capture(page, "date-filter", ["phone-dark"]);
  await pressButton(page, "Today");
  await expect(page.getByText("No sheets match")).toBeVisible();
  await capture(page, "no-match");
});

test("captures the empty list", async ({ openApp }) => {
  const page = await openApp("newForeman");
  await expect(page.getByText("No timesheets yet")).toBeVisible();
  await capture(page, "empty");
});

test("captures every foreman's sheets", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await dismissNotificationPrompt(page);
  await pressButton(page, "My sheets");
  await pressButton(page, "All foremen");
  await expect(getButton(page, /^Sam Ortega.*Sent back$/)).toBeVisible();
  await capture(page, "all-foremen", ["phone", "spanish", ...TABLET_VARIANTS]);
});

test("captures the detail", async ({ openApp }) => {
  const page = await openApp("foreman");
  await pressButton(page, /Sent back$/);
  await expect(getButton(page, "Edit and resubmit")).toBeVisible();
  await capture(page, "detail");

  await pressButton(page, /^Luis Herrera/);
  await getButton(page, /^Tom Nowak/).scrollIntoViewIfNeeded();
  await capture(page, "detail-signer", PHONE_VARIANTS);

  await page.mouse.move(190, 400);
  await page.mouse.wheel(0, 3000);
  await capture(page, "detail-end", PHONE_VARIANTS);
});

test("captures signing and the queued sheet", async ({ openApp }) => {
  const page = await openApp("foreman");
  await expect(getButton(page, /Sent back$/)).toBeVisible();
  await setAirplaneMode(page, true);
  await pressButton(page, /^Repeat last sheet(: Today)?$/);
  await pressButton(page, "Next: Sign");
  await drawSignature(page);
  await capture(page, "pad", [...PHONE_VARIANTS, ...TABLET_VARIANTS, "landscape"]);

  await pressButton(page, "Report a problem");
  await page.getByRole("checkbox", { name: "I was hurt" }).click();
  await page.getByLabel("What happened? (optional)").fill("Pinched my left thumb in a coupler.");
  await capture(page, "report-problem", PHONE_VARIANTS);
  await pressButton(page, "Save report");
  await pressButton(page, "Español");
  await capture(page, "pad-signer-language", ["phone", "narrow"]);
  await pressButton(page, /^Listo/);

  await pressButton(page, "Refused to sign");
  await capture(page, "refusal", ["phone"]);
  await pressButton(page, "Not present");
  await expect(page.getByText("3 of 11 · pass the phone")).toBeVisible();
  await pressButton(page, "Close");
  await capture(page, "signers");

  await pressButton(page, /^Pass to/);
  for (let position = 3; position <= 10; position += 1) {
    await drawSignature(page);
    await pressButton(page, /^Done · next is/);
  }
  await drawSignature(page);
  await capture(page, "pad-foreman");

  await pressButton(page, "Sign and submit");
  await waitForToastEnd(page, "Timesheet submitted");
  await pressButton(page, /Queued$/);
  await expect(page.getByText("It sends by itself when you have signal.")).toBeVisible();
  await capture(page, "detail-queued", PHONE_VARIANTS);
});

test("captures the repeat card before noon", async ({ openApp }) => {
  const page = await openApp("foreman");
  await dismissNotificationPrompt(page);
  await setAirplaneMode(page, true);
  await page.clock.setFixedTime(await page.evaluate(() => new Date().setHours(6, 45)));
  await restartApp(page);
  await expect(getButton(page, "Repeat last sheet: Last night")).toBeVisible();
  await capture(page, "list-morning", PHONE_VARIANTS);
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
});

test("captures a notified sheet that is loading, offline or missing", async ({ openApp }) => {
  const page = await openApp("newForeman");
  await waitForText(page, "No timesheets yet");
  await setControls(page, { serverMode: "slow" });
  await openPush(page, "deleted-sheet");
  await expect(page.getByRole("heading", { name: "Timesheet", exact: true })).toBeVisible();
  await capture(page, "detail-loading", ["phone"]);

  await waitForText(page, "This sheet isn't available");
  await capture(page, "detail-missing", PHONE_VARIANTS);

  await setAirplaneMode(page, true);
  await openPush(page, "other-sheet");
  await waitForText(page, "This sheet isn't on this device yet");
  await capture(page, "detail-not-downloaded", PHONE_VARIANTS);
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
  await capture(page, "detail-refused", PHONE_VARIANTS);

  await pressButton(page, "Open and fix");
  await waitForText(page, /^You no longer have this job/);
  await capture(page, "fix-refused", PHONE_VARIANTS);
});
