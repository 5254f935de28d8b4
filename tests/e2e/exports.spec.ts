import { parseTagNumber } from "@/src/domain/tagNumber";
import { renderTagLabelsPdf } from "@/src/exports/tagLabelsPdf";
import { renderTimesheetPdf } from "@/src/exports/timesheetPdf";
import { buildExtra, buildTimesheet } from "@/tests/support/builders";

import { openTab, setAirplaneMode, waitForExport } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { pressPin } from "./support/map";
import { buildPrintContext, decodeQrCodes, printDocument } from "./support/printing";
import { openLastWeek, pickOption } from "./support/reports";
import { getButton, pressButton } from "./support/wizard";

test.use({ historySize: "full" });

test("exports the payroll CSV offline and omits its sheets from the next export", async ({ openApp }) => {
  const page = await openApp("approver");
  await openLastWeek(page);
  await setAirplaneMode(page, true);
  await pickOption(page, "Export", "Payroll CSV");

  await pressButton(page, /^Export \d+ sheets?/);
  await pressButton(page, "Yes, mark as exported");

  expect((await waitForExport(page)).content).toMatch(
    /^\uFEFFdate,employee_number,.*\r\n.*,REG,.*,Dana Whitlock,/,
  );
  await expect(getButton(page, /^Approved since, Last export/)).toBeVisible();
  await expect(getButton(page, "Export")).toBeDisabled();
});

test("printed labels decode to numbers that the scanner accepts", async ({ page }) => {
  const numbers = [
    "#12/B",
    "0042",
    "AÑEXO-7",
    "L".repeat(40),
    ...[1, 2, 3, 4, 5].map((digit) => `SC-000${digit}`),
  ];
  const tags = numbers.map((number) => ({ number, description: "Crude unit, south face" }));
  const html = await renderTagLabelsPdf(buildPrintContext(), "Bayside Refinery", tags);

  const { imagePaths } = await printDocument(page, html, test.info().outputDir, "labels");

  expect(imagePaths).toHaveLength(2);
  expect(decodeQrCodes(imagePaths).map(parseTagNumber).sort()).toEqual(numbers);
});

test("a printed timesheet shows markup and accents as text", async ({ page }) => {
  const description = '<b>Muñoz, José "Pepe"</b>';
  const html = renderTimesheetPdf(
    buildPrintContext(),
    buildTimesheet({ extras: [buildExtra({ description })] }),
  );

  const { text } = await printDocument(page, html, test.info().outputDir, "timesheet");

  expect(text).toContain(description);
});

test("shares a label for the tag on the map and one more", async ({ openApp, page }) => {
  const appPage = await openApp("supervisor");
  await openTab(appPage, "Map");
  await pressPin(appPage, "SC-0142");
  await pressButton(appPage, /label/i);

  await appPage.getByRole("checkbox", { name: /^SC-0101/ }).click();
  await pressButton(appPage, "Share 2 labels");

  const { content } = await waitForExport(appPage);
  const { imagePaths } = await printDocument(page, content, test.info().outputDir, "labels");
  expect(decodeQrCodes(imagePaths).sort()).toEqual(["SC-0101", "SC-0142"]);
});

test("dragging a row slides the value columns and keeps the first column fixed", async ({ openApp }) => {
  const page = await openApp("approver");
  await openLastWeek(page);
  await pressButton(page, "Summary");
  const row = page.getByRole("button", { name: /^110 Erect, / }).first();
  await row.hover();
  const { y, height } = (await row.boundingBox())!;

  await page.mouse.move(350, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 12 });
  await page.mouse.up();

  await expect(row.getByText(/sq ft$/)).toBeInViewport({ ratio: 0.9 });
  await expect(row.getByText("110 Erect")).toBeInViewport();
  await expect(page.getByRole("dialog")).toBeHidden();
});
