import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import type { Locale } from "@/src/domain/company";
import type { PrintContext } from "@/src/exports/printLayout";
import { createI18n } from "@/src/locales/createI18n";
import { TEST_TIME } from "@/tests/support/builders";

const MARGIN = "0.5in";

export const buildPrintContext = (locale: Locale = "en"): PrintContext => ({
  i18n: createI18n(locale),
  locale,
  companyName: "Northgate Scaffold",
  printedAt: TEST_TIME,
  timeZone: "America/Los_Angeles",
});

/** Prints `html` as the app's exporter does, and writes `<name>.pdf` and one PNG for each page. */
export const printDocument = async (page: Page, html: string, outputDirectory: string, name: string) => {
  const pdfPath = path.join(outputDirectory, `${name}.pdf`);
  mkdirSync(outputDirectory, { recursive: true });
  await page.setContent(html);
  await page.pdf({
    path: pdfPath,
    format: "Letter",
    margin: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  });
  execFileSync("pdftoppm", ["-png", "-r", "120", pdfPath, path.join(outputDirectory, `${name}.page`)]);
  return {
    text: execFileSync("pdftotext", ["-layout", pdfPath, "-"], { encoding: "utf8" }),
    imagePaths: readdirSync(outputDirectory)
      .filter((fileName) => fileName.startsWith(`${name}.page`))
      .map((fileName) => path.join(outputDirectory, fileName)),
  };
};

export const decodeQrCodes = (imagePaths: string[]) =>
  execFileSync("zbarimg", ["--quiet", "--raw", "--nodbus", "-Sdisable", "-Sqrcode.enable", ...imagePaths], {
    encoding: "utf8",
  })
    .trimEnd()
    .split("\n");
