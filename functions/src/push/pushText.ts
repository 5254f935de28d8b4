import type { Locale } from "@/src/domain/company";
import { calendarDateSchema, getUtcMidnight } from "@/src/domain/dates";
import { push as englishText } from "@/src/locales/en/push";
import { push as spanishText } from "@/src/locales/es/push";

const TEXT_BY_LOCALE = { en: englishText, es: spanishText };

export const NOTIFIED_STATUSES = ["pending_approval", "sent_back", "rejected"] as const;

interface PushSubject {
  status: (typeof NOTIFIED_STATUSES)[number];
  jobCode: string;
  date: string;
}

const formatDate = (date: string, locale: Locale): string =>
  calendarDateSchema.safeParse(date).success
    ? new Intl.DateTimeFormat(locale, { month: "short", day: "numeric", timeZone: "UTC" }).format(
        getUtcMidnight(date),
      )
    : date;

/** The text holds no person's name and no comment, since the phone may have changed hands. */
export const getPushText = (subject: PushSubject, locale: Locale): { title: string; body: string } => {
  const { title, body } = TEXT_BY_LOCALE[locale][subject.status];
  const values: Record<string, string> = { jobCode: subject.jobCode, date: formatDate(subject.date, locale) };
  return { title, body: body.replace(/\{\{(\w+)\}\}/g, (_, name: string) => values[name] ?? "") };
};
