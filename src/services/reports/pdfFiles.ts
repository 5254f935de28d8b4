import { and, eq } from "drizzle-orm";
import type { i18n } from "i18next";

import { isIn } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { jobs, sites } from "@/src/database/schema/reference";
import { tags } from "@/src/database/schema/tags";
import { readTimesheet } from "@/src/database/timesheets";
import type { Locale } from "@/src/domain/company";
import { getLocalDate } from "@/src/domain/dates";
import { type Reason, ReasonError } from "@/src/domain/reason";
import { renderInspectionPdf } from "@/src/exports/inspectionPdf";
import type { PrintContext } from "@/src/exports/printLayout";
import { renderTagLabelsPdf } from "@/src/exports/tagLabelsPdf";
import { renderTimesheetPdf } from "@/src/exports/timesheetPdf";
import { getInspection } from "@/src/services/inspections";
import type { Account } from "@/src/sync/account";
import type { PhotoSource } from "@/src/types/device";

import { createFileName, type ExportFile } from "./exportFile";
import { loadPrintedPhotos } from "./printedPhotos";

export const TAG_LABEL_MAX_COUNT = 200;

export interface PrintLanguage {
  i18n: i18n;
  locale: Locale;
}

const readPrintContext = async (
  account: Account,
  db: Sql,
  language: PrintLanguage,
  siteId = "",
): Promise<PrintContext & { siteName: string | null }> => {
  const { company } = await readProfile(db);
  const site = await db.select().from(sites).where(eq(sites.id, siteId)).get();
  return {
    ...language,
    companyName: company.name,
    printedAt: account.dependencies.clock.getTime(),
    timeZone: site?.timeZone,
    siteName: site?.name ?? null,
  };
};

export const createTimesheetPdf = (
  account: Account,
  language: PrintLanguage,
  timesheetId: string,
): Promise<ExportFile> =>
  account.database.read(async (db) => {
    const timesheet = await readTimesheet(db, timesheetId);
    if (!timesheet) throw new ReasonError({ code: "exportRecordMissing" });
    const job = await db.select().from(jobs).where(eq(jobs.id, timesheet.jobId)).get();
    const context = await readPrintContext(account, db, language, job?.siteId);
    return {
      fileName: createFileName(
        ["timesheet", timesheet.jobCode, timesheet.date, timesheet.foremanName],
        "pdf",
      ),
      content: renderTimesheetPdf(context, timesheet),
    };
  });

export const createInspectionPdf = async (
  account: Account,
  language: PrintLanguage,
  { inspectionId, photoSource }: { inspectionId: string; photoSource: PhotoSource },
): Promise<ExportFile> => {
  const record = await getInspection(account, inspectionId);
  if (!record) throw new ReasonError({ code: "exportRecordMissing" });
  const { inspection } = record;
  const context = await account.database.read((db) =>
    readPrintContext(account, db, language, inspection.siteId),
  );
  const photosById = await loadPrintedPhotos(account, photoSource, inspection);
  return {
    fileName: createFileName(
      ["inspection", inspection.tagNumber, getLocalDate(inspection.submittedAt)],
      "pdf",
    ),
    content: renderInspectionPdf(context, { ...record, siteName: context.siteName, photosById }),
  };
};

export const getLabelCountRefusal = (labelCount: number): Reason | null =>
  labelCount > TAG_LABEL_MAX_COUNT ? { code: "tooManyLabels", params: { limit: TAG_LABEL_MAX_COUNT } } : null;

export const createTagLabelsPdf = async (
  account: Account,
  language: PrintLanguage,
  { siteId, tagIds }: { siteId: string; tagIds: string[] },
): Promise<ExportFile> => {
  const refusal = getLabelCountRefusal(tagIds.length);
  if (refusal) throw new ReasonError(refusal);
  const { context, labeledTags } = await account.database.read(async (db) => ({
    context: await readPrintContext(account, db, language, siteId),
    labeledTags: await db
      .select({ number: tags.number, description: tags.description })
      .from(tags)
      .where(and(eq(tags.siteId, siteId), isIn(tags.id, tagIds)))
      .orderBy(tags.number),
  }));
  if (labeledTags.length === 0) throw new ReasonError({ code: "exportRecordMissing" });
  const siteName = context.siteName ?? "";
  return {
    fileName: createFileName(["labels", siteName], "pdf"),
    content: await renderTagLabelsPdf(context, siteName, labeledTags),
  };
};
