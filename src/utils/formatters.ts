import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { Locale } from "@/src/domain/company";
import { HOUR_MS, MINUTE_MS } from "@/src/domain/dates";
import { common as englishCommon } from "@/src/locales/en/common";
import { common as spanishCommon } from "@/src/locales/es/common";

/** US Spanish keeps the decimal point and the 12-hour clock that crews see on their pay slips. */
const LANGUAGE_TAGS: Record<Locale, string> = { en: "en-US", es: "es-US" };
const TIME_TEXTS = { en: englishCommon.time, es: spanishCommon.time };

const DATE_STYLES = {
  /** Mon, Jan 11 */
  short: { weekday: "short", month: "short", day: "numeric" },
  /** Monday, Jan 11 */
  long: { weekday: "long", month: "short", day: "numeric" },
  /** Jan 11 */
  monthDay: { month: "short", day: "numeric" },
  /** Jan 11, 2027 */
  withYear: { year: "numeric", month: "short", day: "numeric" },
  /** Monday */
  weekday: { weekday: "long" },
  /** Mon */
  weekdayShort: { weekday: "short" },
  /** M */
  weekdayNarrow: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: "numeric", minute: "2-digit" };

/** `date` parameters are calendar dates (`YYYY-MM-DD`). `time` and `now` parameters are epoch milliseconds. */
export interface Formatters {
  /** 1,234.25 */
  formatNumber: (value: number) => string;
  /** 96.5 h */
  formatHours: (hours: number) => string;
  formatDate: (date: string, style?: DateStyle) => string;
  /** Jan 4 – 10 */
  formatDateRange: (fromDate: string, toDate: string) => string;
  /** 6:42 AM, in the device's time zone unless `timeZone` is given. */
  formatTime: (time: number, timeZone?: string) => string;
  /** Jan 11, 2027, 6:42 AM */
  formatDateTime: (time: number, timeZone?: string) => string;
  /** Today 6:40 AM, Fri 8:12 AM within a week, and otherwise Jan 2, 8:12 AM. */
  formatRecentTime: (time: number, now: number) => string;
  /** just now, 5 min ago, 3 h ago, yesterday, 3 days ago */
  formatAge: (time: number, now: number) => string;
  /** 2.4 MB */
  formatByteSize: (byteCount: number) => string;
}

export const capitalizeFirstLetter = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

const createFormatters = (locale: Locale): Formatters => {
  const languageTag = LANGUAGE_TAGS[locale];
  const texts = TIME_TEXTS[locale];
  // Constructing an Intl formatter is slow on Hermes, so each is built on first use and then reused.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  let numberFormat: Intl.NumberFormat | undefined;

  const formatInstant = (time: number, options: Intl.DateTimeFormatOptions): string => {
    // A formatter keeps the device's time zone of its construction, so the key includes the current offset.
    const key = JSON.stringify([options, new Date(time).getTimezoneOffset()]);
    const dateFormat = dateFormats.get(key) ?? new Intl.DateTimeFormat(languageTag, options);
    dateFormats.set(key, dateFormat);
    return dateFormat.format(time);
  };

  const formatNumber = (value: number): string => {
    numberFormat ??= new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
    return numberFormat.format(value);
  };

  const formatDate = (date: string, style: DateStyle = "short"): string =>
    formatInstant(Date.parse(`${date}T12:00:00Z`), { ...DATE_STYLES[style], timeZone: "UTC" });

  const formatDateRange = (fromDate: string, toDate: string): string => {
    const style = fromDate.slice(0, 4) === toDate.slice(0, 4) ? "monthDay" : "withYear";
    const [fromText, toText] = [formatDate(fromDate, style), formatDate(toDate, style)];
    if (fromDate === toDate) return fromText;
    if (fromDate.slice(0, 7) !== toDate.slice(0, 7)) return `${fromText} – ${toText}`;
    const [fromDay, toDay] = [Number(fromDate.slice(8)), Number(toDate.slice(8))];
    return locale === "es" ? `${fromDay} – ${toText}` : `${fromText} – ${toDay}`;
  };

  const formatTime = (time: number, timeZone?: string): string =>
    formatInstant(time, { ...TIME_OPTIONS, timeZone });

  const formatRecentTime = (time: number, now: number): string => {
    const dayCount = differenceInCalendarDays(now, time);
    if (dayCount === 0) return `${texts.today} ${formatTime(time)}`;
    if (dayCount === 1) return `${texts.yesterday} ${formatTime(time)}`;
    if (dayCount > 1 && dayCount < 7)
      return `${formatInstant(time, DATE_STYLES.weekdayShort)} ${formatTime(time)}`;
    return `${formatInstant(time, DATE_STYLES.monthDay)}, ${formatTime(time)}`;
  };

  const formatAge = (time: number, now: number): string => {
    const ageMs = now - time;
    const insertCount = (text: string, count: number): string =>
      text.replace("{{count}}", String(Math.floor(count)));
    if (ageMs < MINUTE_MS) return texts.justNow;
    if (ageMs < HOUR_MS) return insertCount(texts.minutesAgo, ageMs / MINUTE_MS);
    const dayCount = differenceInCalendarDays(now, time);
    if (dayCount === 0 || ageMs < 12 * HOUR_MS) return insertCount(texts.hoursAgo, ageMs / HOUR_MS);
    return dayCount === 1 ? texts.daysAgo_one : insertCount(texts.daysAgo_other, dayCount);
  };

  return {
    formatNumber,
    formatHours: (hours) => `${formatNumber(hours)} h`,
    formatDate,
    formatDateRange,
    formatTime,
    formatDateTime: (time, timeZone) =>
      `${formatInstant(time, { ...DATE_STYLES.withYear, timeZone })}, ${formatTime(time, timeZone)}`,
    formatRecentTime,
    formatAge,
    formatByteSize: (byteCount) =>
      byteCount <= 999_000
        ? `${Math.ceil(byteCount / 1000)} KB`
        : `${formatNumber(Math.round(byteCount / 100_000) / 10)} MB`,
  };
};

const FORMATTERS: Record<Locale, Formatters> = { en: createFormatters("en"), es: createFormatters("es") };

export const getFormatters = (locale: Locale): Formatters => FORMATTERS[locale];
