import { parseTagNumber } from "@/src/domain/tagNumber";
import { renderTagLabelsPdf } from "@/src/exports/tagLabelsPdf";
import { renderTimesheetPdf } from "@/src/exports/timesheetPdf";
import { buildExtra, buildTimesheet } from "@/tests/support/builders";

import { setAirplaneMode, waitForExport } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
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
