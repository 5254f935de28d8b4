import type { i18n } from "i18next";

import type { Locale } from "@/src/domain/company";
import { ReasonError, reasonSchema, type Reason } from "@/src/domain/reason";
import { ServerError } from "@/src/types/server";

import { getFormatters } from "./formatters";

/** SQLite, POSIX and iOS wordings of a full disk. */
const FULL_DISK_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|(not|isn.t) enough space|out of space/i;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const isFullDiskError = (error: unknown): boolean =>
  error instanceof Error && (FULL_DISK_PATTERN.test(error.message) || isFullDiskError(error.cause));

const toReason = (cause: unknown): Reason => {
  if (cause instanceof ReasonError) return cause.reason;
  if (cause instanceof ServerError) return { code: cause.kind };
  if (isFullDiskError(cause)) return { code: "storageFull" };
  return reasonSchema.safeParse(cause).data ?? { code: "unexpected" };
};

/** Translates a `Reason` or a thrown error. An unknown code gives the general message, never the code itself. */
export const getReasonText = (instance: i18n, locale: Locale, cause: unknown): string => {
  const { code, params = {} } = toReason(cause);
  const t = instance.getFixedT(locale, "reasons");
  const values = { ...params };
  if (typeof params.date === "string" && CALENDAR_DATE_PATTERN.test(params.date)) {
    values.date = getFormatters(locale).formatDate(params.date);
  }
  const count = typeof params.count === "number" ? params.count : undefined;
  return t(code, { defaultValue: t("unexpected"), replace: values, count });
};
