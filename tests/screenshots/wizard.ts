import { capture, PHONE_VARIANTS, TABLET_VARIANTS } from "@/tests/e2e/support/capture";
import { expect, test } from "@/tests/e2e/support/fixtures";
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
  await capture(page, "job", PHONE_VARIANTS);
  await linkTask(page, /PO-4471/);
  await expect(page.getByLabel("Purchase order: PO-4471")).toBeVisible();
  await capture(page, "job-task");

  await page.getByRole("tab", { name: "Step 3: Hours" }).click();
  await capture(page, "hours-no-crew", ["phone"]);
  await pressButton(page, "Pick the crew");
  await expect(getButton(page, /^Copy the last crew/)).toBeVisible();
  await capture(page, "crew-empty", PHONE_VARIANTS);
  await pressButton(page, /^Copy the last crew/);
  await capture(page, "crew");
  await page.getByRole("searchbox").fill("Zed");
  await capture(page, "crew-no-match", ["phone", "spanish"]);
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
  await capture(page, "hours-keypad");
  await pressButton(page, "Close keypad");
  await getButton(page, "Set everyone").scrollIntoViewIfNeeded();
  await capture(page, "hours");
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
});

test("captures the extras step", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openNewSheet(page);
  await openHoursGrid(page);
  await pressButton(page, "Set everyone to 8 hours");
  await pressButton(page, "Next: Extras");
  await capture(page, "extras-empty", PHONE_VARIANTS);
  await pressButton(page, "Add equipment");
  await pressButton(page, "Save");
  await expect(page.getByText("Say what equipment or material was used.")).toBeVisible();
  await capture(page, "extras-form-errors", PHONE_VARIANTS);
  await page.getByLabel("Description").fill("Telehandler with a long reach boom and fork carriage");
  await page.getByLabel("Quantity").fill("6.5");
  await page.getByLabel("Unit", { exact: true }).fill("h");
  await pressButton(page, "Save");
  await pressButton(page, "Add production");
  await page.getByLabel("Quantity").fill("1200");
  await pressButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await capture(page, "extras");
});

test("captures a repeated sheet", async ({ openApp }) => {
  const page = await openApp("foreman");
  await expect(getButton(page, /Pending approval/).first()).toBeVisible();
  await pressButton(page, /^Repeat last sheet(: Today)?$/);
  await expect(getButton(page, "Next: Sign")).toBeVisible();
  await capture(page, "repeat");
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
  await capture(page, "clear-signatures", ["phone", "phone-dark", "narrow"]);
});
