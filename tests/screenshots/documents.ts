import path from "node:path";

import type { Page } from "@playwright/test";

import { renderTagLabelsPdf } from "@/src/exports/tagLabelsPdf";
import { renderTimesheetPdf } from "@/src/exports/timesheetPdf";
import { openTab, waitForExport } from "@/tests/e2e/support/appDriver";
import { test } from "@/tests/e2e/support/fixtures";
import { buildPrintContext, printDocument } from "@/tests/e2e/support/printing";
import { pressButton } from "@/tests/e2e/support/wizard";
import { buildExtra, buildTimesheet } from "@/tests/support/builders";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots/documents");

const printExport = async (appPage: Page, printPage: Page, name: string) =>
  printDocument(printPage, (await waitForExport(appPage)).content, OUTPUT_DIRECTORY, name);

test("prints a timesheet", async ({ openApp, page }) => {
  const appPage = await openApp("foreman");
  await appPage
    .getByRole("button", { name: /Sent back/ })
    .first()
    .click();
  await pressButton(appPage, "Share as PDF");
  await printExport(appPage, page, "timesheet");
});

test("prints a long timesheet in Spanish", async ({ page }) => {
  const timesheet = buildTimesheet({
    crewCount: 45,
    jobName: "Crude Unit Turnaround and Vacuum Tower Internals Replacement, Phase 2, North Battery Limit",
    extras: [buildExtra({ description: "W".repeat(300) })],
    reportedProblems: [
      {
        signerId: "employee-2",
        signerName: "Amara Okoye",
        part: "injury",
        note: "Pinched a finger at the coupler.",
      },
    ],
  });
  await printDocument(
    page,
    renderTimesheetPdf(buildPrintContext("es"), timesheet),
    OUTPUT_DIRECTORY,
    "timesheet-long",
  );
});

test("prints an inspection", async ({ openApp, page }) => {
  const appPage = await openApp("foreman");
  await openTab(appPage, "Inspections");
  await appPage
    .getByRole("button", { name: /SC-0142.*Failed/ })
    .last()
    .click();
  await pressButton(appPage, "Share as PDF");
  await printExport(appPage, page, "inspection");
});

test("prints labels", async ({ page }) => {
  const tags = Array.from({ length: 7 }, (_, index) => ({
    number: `SC-010${index}`,
    description: "Crude unit, south face",
  }));
  tags.push({ number: "TURNAROUND-27-0042", description: "Vacuum tower, north side, ".repeat(8) });
  const content = await renderTagLabelsPdf(buildPrintContext(), "Bayside Refinery", tags);
  await printDocument(page, content, OUTPUT_DIRECTORY, "labels");
});
