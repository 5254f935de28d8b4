import { getJobId } from "@/admin/input/keys";
import { setAirplaneMode, setControls } from "@/tests/e2e/support/appDriver";
import { capture, DIALOG_VARIANTS, PHONE_VARIANTS, TABLET_VARIANTS } from "@/tests/e2e/support/capture";
import { captureOverlay } from "@/tests/e2e/support/captureOverlay";
import { deactivateCostCode, updateUser } from "@/tests/e2e/support/company";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { waitForText, waitForToastEnd } from "@/tests/e2e/support/text";
import {
  getButton,
  linkTask,
  openHoursGrid,
  openNewSheet,
  pressButton,
  pressKeys,
} from "@/tests/e2e/support/wizard";

test("captures the job and crew steps", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openNewSheet(page);
  await expect(getButton(page, "Link a task")).toBeVisible();
  await capture(page, "job");
  await captureOverlay(page, "job-picker", getButton(page, /^Job: /));
  await captureOverlay(page, "task-picker", getButton(page, "Link a task"));
  await captureOverlay(page, "date-picker", getButton(page, "Other"));
  await linkTask(page, /PO-4471/);
  await expect(page.getByLabel("Purchase order: PO-4471")).toBeVisible();
  await capture(page, "job-task");

  await page.getByRole("tab", { name: "Step 3: Hours" }).click();
  await capture(page, "hours-no-crew");
  await pressButton(page, "Pick the crew");
  await expect(getButton(page, /^Copy the last crew/)).toBeVisible();
  await capture(page, "crew-empty");
  await pressButton(page, /^Copy the last crew/);
  await capture(page, "crew");
  await page.getByRole("searchbox").fill("Zed");
  await capture(page, "crew-no-match");
  await pressButton(page, "Next: Hours");
  await expect(getButton(page, /^Erect, /)).toBeVisible();
  await capture(page, "hours-first-code");
});

test("captures the hours step", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openNewSheet(page);
  await linkTask(page, /PO-4471/);
  await openHoursGrid(page);
  await pressButton(page, "Set everyone to 10 hours");
  await pressButton(page, "Add code");
  await expect(getButton(page, /^Modify, /)).toBeVisible();
  await capture(page, "hours-add-code");
  await pressButton(page, /^Modify, /);
  await pressButton(page, /^Erect · \d/);
  await pressButton(page, /^Amara Okoye, .*enter a total/);
  await pressKeys(page, "1", "7");
  await capture(page, "hours-total");
  await pressButton(page, "Close keypad");
  await pressButton(page, /^Tom Nowak, Erect · PO-4471, Regular/);
  await pressKeys(page, "2", "5");
  await capture(page, "hours-keypad", [...PHONE_VARIANTS, ...TABLET_VARIANTS, "landscape"]);
  await pressButton(page, "Close keypad");
  await getButton(page, "Set everyone").scrollIntoViewIfNeeded();
  await capture(page, "hours");

  await pressButton(page, /^Luis Herrera, Erect · PO-4471, Double/);
  await pressKeys(page, "2", "Close keypad");
  await expect(getButton(page, /^Use the overtime rule for Luis/)).toBeVisible();
  await capture(page, "hours-correction");
});

test("captures the prompts that guard entered hours", async ({ company, openApp }) => {
  await deactivateCostCode(company, getJobId("J-2214"), "Erect");
  const page = await openApp("foreman");
  await openNewSheet(page);
  await openHoursGrid(page);
  await pressButton(page, "Set everyone to 10 hours");
  const menuButton = getButton(page, /^Erect.*, options$/);
  await captureOverlay(page, "hours-column-menu", menuButton);
  await captureOverlay(page, "remove-column", menuButton, () =>
    pressButton(page, /^(Remove from the sheet|Quitar de la hoja)$/),
  );

  await page.getByRole("tab", { name: "Step 2: Crew" }).click();
  await captureOverlay(page, "remove-person", page.getByRole("checkbox", { name: /^Amara Okoye/ }));

  await page.getByRole("tab", { name: "Step 1: Job" }).click();
  await captureOverlay(page, "change-job", getButton(page, /^Job: /), () => pressButton(page, /^Tank 14/));
});

test("captures a grid wider than a tablet", async ({ openApp }) => {
  const page = await openApp("foreman", { screen: "portraitTablet" });
  await openNewSheet(page);
  await openHoursGrid(page);
  for (const name of [/^Modify, /, /^Dismantle, /, /^Material handling, /]) {
    await pressButton(page, "Add code");
    await page.getByRole("dialog").getByRole("button", { name }).click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await pressButton(page, /^Amara Okoye, Material handling, Double/);
  await pressKeys(page, "1", "0", ".25");
  await capture(page, "hours-scrolled", TABLET_VARIANTS);

  await pressButton(page, "Close keypad");
  await pressButton(page, "Set everyone");
  await expect(getButton(page, "Cancel")).toBeInViewport();
  await capture(page, "hours-column-picker", ["tablet"]);
});

test("captures the extras step", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openNewSheet(page);
  await openHoursGrid(page);
  await pressButton(page, "Set everyone to 8 hours");
  await pressButton(page, "Next: Extras");
  await capture(page, "extras-empty");
  await pressButton(page, "Add equipment");
  await pressButton(page, "Save");
  await expect(page.getByText("Say what equipment or material was used.")).toBeVisible();
  await capture(page, "extras-form-errors");
  await page.getByLabel("Description").fill("Telehandler with a long reach boom and fork carriage");
  await page.getByLabel("Quantity").fill("6.5");
  await page.getByLabel("Unit", { exact: true }).fill("h");
  await captureOverlay(
    page,
    "discard-extra",
    page.getByRole("dialog").getByRole("button", { name: "Close" }),
  );
  await pressButton(page, "Save");
  await pressButton(page, "Add production");
  await page.getByLabel("Quantity").fill("1200");
  await pressButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await capture(page, "extras");

  await pressButton(page, /^Telehandler/);
  await capture(page, "extras-edit");
  await captureOverlay(page, "remove-extra", getButton(page, "Remove"));
});

test("captures a repeated sheet and a failed save", async ({ openApp }) => {
  const page = await openApp("foreman");
  await expect(getButton(page, /Pending approval/).first()).toBeVisible();
  await pressButton(page, /^Repeat last sheet(: Today)?$/);
  await expect(getButton(page, "Next: Sign")).toBeVisible();
  await capture(page, "repeat");

  await setControls(page, { storageMode: "full" });
  await pressButton(page, "Set everyone to 8 hours");
  await waitForText(page, "Your last changes aren't saved");
  await capture(page, "save-failed");

  await pressButton(page, "Next: Sign");
  await expect(getButton(page, "Refused to sign")).toBeVisible();
  await capture(page, "save-failed-pad");

  await pressButton(page, "Close");
  await expect(getButton(page, "Pass to Luis")).toBeVisible();
  await captureOverlay(page, "save-failed-leave", getButton(page, "Close"));

  await setControls(page, { storageMode: "normal" });
  await pressButton(page, "Retry");
  await waitForText(page, /^Saved$/);
  await pressButton(page, "Close");
  await expect(getButton(page, "Continue today's draft")).toBeVisible();
  await capture(page, "repeat-draft");
});

test("captures a sent-back sheet", async ({ openApp }) => {
  const page = await openApp("foreman");
  await pressButton(page, /Sent back/);
  await pressButton(page, "Edit and resubmit");
  await expect(getButton(page, "Next: Extras")).toBeVisible();
  await capture(page, "sent-back");
  await pressButton(page, /^Luis Herrera, .*enter a total/);
  await pressKeys(page, "5");
  await expect(page.getByText("This change clears signatures")).toBeVisible();
  await capture(page, "clear-signatures", [...DIALOG_VARIANTS, ...TABLET_VARIANTS]);

  await pressButton(page, "Cancel");
  await setControls(page, { languageTags: ["es-US"] });
  await pressKeys(page, "5");
  await expect(getButton(page, "Cancelar")).toBeVisible();
  await capture(page, "clear-signatures", ["spanish"]);
});

test("captures the first job choice", async ({ company, openApp }) => {
  await updateUser(company, "newForeman", { jobIds: ["J-2207", "J-2214"].map(getJobId) });
  const page = await openApp("newForeman");
  await waitForText(page, "No timesheets yet");
  await pressButton(page, "New");
  await expect(getButton(page, /^Tank 14 Recoat/)).toBeVisible();
  await capture(page, "job-choice");

  await pressButton(page, "Close");
  await setControls(page, { storageMode: "failing" });
  await pressButton(page, "New");
  await expect(getButton(page, "Close")).toBeVisible();
  await expect(getButton(page, "Retry")).toBeVisible();
  await capture(page, "read-error");
});

test("captures a sheet that another device submitted or deleted", async ({ openApp }) => {
  const page = await openApp("foreman");
  const otherDevice = await openApp("foreman");
  const pullChanges = async () => {
    await expect(getButton(otherDevice, /waiting to send|Sending/)).toBeHidden();
    await setAirplaneMode(page, true);
    await setAirplaneMode(page, false);
    await waitForToastEnd(
      page,
      "This sheet was changed on another device. Any edit that wasn't sent is kept as a copy.",
    );
  };

  for (const device of [page, otherDevice]) {
    await pressButton(device, /Sent back$/);
    await pressButton(device, "Edit and resubmit");
  }
  await otherDevice.getByRole("tab", { name: "Step 5: Sign" }).click();
  await pressButton(otherDevice, "Submit");
  await expect(getButton(otherDevice, /Pending approval$/)).toHaveCount(3);
  await pullChanges();
  await capture(page, "locked");

  await pressButton(page, "View the sheet");
  await pressButton(page, "Back");
  await pressButton(page, /Draft$/);
  await expect(getButton(page, "Next: Extras")).toBeVisible();
  await pressButton(otherDevice, /^Delete the draft/);
  await pressButton(otherDevice, "Delete");
  await waitForToastEnd(otherDevice, "Draft deleted");
  await pullChanges();
  await capture(page, "missing");
});
