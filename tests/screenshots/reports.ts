import type { Page } from "@playwright/test";

import { openTab, setAirplaneMode, setControls } from "@/tests/e2e/support/appDriver";
import { capture, DIALOG_VARIANTS, PHONE_VARIANTS, TABLET_VARIANTS } from "@/tests/e2e/support/capture";
import { flagOvertimeMismatch } from "@/tests/e2e/support/company";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { pressPin } from "@/tests/e2e/support/map";
import { openLastWeek, pickOption } from "@/tests/e2e/support/reports";
import { waitForText, waitForToastEnd } from "@/tests/e2e/support/text";
import { getButton, pressButton } from "@/tests/e2e/support/wizard";

const pressFirstRow = (page: Page, name: RegExp) => page.getByRole("button", { name }).first().click();

test("captures the four reports", async ({ openApp }) => {
  const page = await openApp("allRoles");
  await openLastWeek(page);
  await capture(page, "daily");
  await capture(page, "daily", ["landscape"]);
  await pressFirstRow(page, /^Mon \d+, Reg/);
  await page.getByRole("button", { name: /^Luis Herrera, Reg/ }).scrollIntoViewIfNeeded();
  await capture(page, "daily-expanded", ["phone", "spanish"]);
  await pressButton(page, "Production");
  await waitForText(page, "Labor hours");
  await capture(page, "production");
  await pressFirstRow(page, /^110 Erect/);
  await waitForText(page, /^\d+ sheets$/);
  await capture(page, "row-sheets", ["phone"]);
  await pressButton(page, "Close");
  await pressButton(page, "Summary");
  await waitForText(page, "Most hours");
  await capture(page, "summary", PHONE_VARIANTS);
  await pressButton(page, "By PO and work order");
  await waitForText(page, /^PO and WO$/);
  await pressButton(page, "Show more columns");
  await page.getByLabel(/^Total, Labor/).scrollIntoViewIfNeeded();
  await capture(page, "summary-orders", ["phone", ...TABLET_VARIANTS]);
  await pressButton(page, "Crews");
  await pressFirstRow(page, /, \d+ · \d days/);
  await waitForText(page, /^J-\d+ · /);
  await capture(page, "crews");
});

test("captures the report states", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await openLastWeek(page);
  await pickOption(page, /^Job: /, /^J-2207/);
  await pickOption(page, /^Dates: /, "Today");
  await waitForText(page, "No timesheets for these dates");
  await capture(page, "empty", PHONE_VARIANTS);

  await setAirplaneMode(page, true);
  await pickOption(page, /^Dates: /, "Choose dates");
  await pressButton(page, /^To, /);
  await pressFirstRow(page, /^\w+ \d{4}$/);
  await page.getByTestId(/^date-\d+-\d+-10$/).click();
  await waitForText(page, "Swap the dates");
  await capture(page, "range-reversed", PHONE_VARIANTS);
  await pressButton(page, "Swap the dates");
  await pressButton(page, "Show report");
  await waitForText(page, "Some dates aren't on this device");
  await capture(page, "missing-offline", PHONE_VARIANTS);

  await setControls(page, { isAirplaneMode: false, storageMode: "full" });
  await waitForText(page, /^Couldn't download/);
  await capture(page, "missing-failed", ["phone", "narrow"]);

  await setControls(page, { storageMode: "normal", serverMode: "slow" });
  await pressButton(page, "Retry");
  await waitForText(page, /^Downloading/);
  await capture(page, "missing-downloading", ["phone"]);
  await setControls(page, { serverMode: "normal" });
  await waitForText(page, "Total hours");
  await capture(page, "daily-month");

  await setControls(page, { storageMode: "failing" });
  await pressButton(page, "Production");
  await waitForText(page, "Retry");
  await capture(page, "error", ["phone", "phone-dark"]);
});

test("captures the payroll export", async ({ company, openApp }) => {
  await flagOvertimeMismatch(company);
  const page = await openApp("approver");
  await openTab(page, "Reports");
  await waitForText(page, "Updated just now");
  await waitForText(page, "Total hours");
  await capture(page, "daily-with-sent-back", PHONE_VARIANTS);
  await pickOption(page, "Export", "Payroll CSV");
  await waitForText(page, "Approved hours to export");
  await expect(page.getByText(/^Checking for newer/)).toBeHidden();
  await capture(page, "payroll");
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 2000);
  await waitForText(page, /^Days with no sheet/);
  await capture(page, "payroll-gaps", ["phone"]);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, -2000);
  await pressButton(page, /^Export \d+ sheet/);
  await waitForText(page, "Did the file go to payroll?");
  await capture(page, "payroll-confirm", DIALOG_VARIANTS);
  await pressButton(page, "Yes, mark as exported");
  await waitForToastEnd(page, "Marked as exported");
  await setAirplaneMode(page, true);
  await expect(getButton(page, /Last export/)).toBeVisible();
  await capture(page, "payroll-exported-offline", PHONE_VARIANTS);
});

test("captures the label chooser", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await openTab(page, "Map");
  await pressPin(page, "SC-0142");
  await pressButton(page, /label/i);
  await page.getByRole("checkbox").nth(2).click();
  await capture(page, "labels");
  await page.getByRole("searchbox").fill("Zed");
  await waitForText(page, "No tag matches");
  await capture(page, "labels-no-match", ["phone"]);
});
