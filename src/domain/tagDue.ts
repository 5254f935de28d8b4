import type { Site } from "./company";
import { addCalendarDays, DAY_MS, getUtcDate, HOUR_MS } from "./dates";
import { getTagStatus, type Tag, type TagState, type TagStatus } from "./tag";

/** An inspection counts for a shift if it started no earlier than this before the shift. */
const SHIFT_LEAD_TIME_MS = 2 * HOUR_MS;

/** The `passAt` of a tag that has no pass for its current configuration. It precedes every cutoff. */
export const NO_PASS = 0;

export type DueReason = "neverInspected" | "changed" | "schedule";

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

const getFormatter = (timeZone: string): Intl.DateTimeFormat => {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
};

/** The wall-clock time in `timeZone`, to the minute, encoded as if it were UTC. */
const getWallTime = (time: number, timeZone: string): number => {
  // Hermes on iOS has an incomplete `formatToParts`, so the fields are read from "M/D/YYYY, HH:mm".
  const fields = getFormatter(timeZone).format(time).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // With `hour12: false`, some engines print midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
};

const convertWallTime = (wallTime: number, timeZone: string): number => {
  // The second step corrects an estimate that fell on the other side of a daylight-saving change.
  const estimate = wallTime - (getWallTime(wallTime, timeZone) - wallTime);
  return wallTime - (getWallTime(estimate, timeZone) - estimate);
};

/** A pass that started before the returned time has expired. It is the same for every tag of a site. */
export const getDueCutoff = (site: Pick<Site, "timeZone" | "inspectionSchedule">, now: number): number => {
  const schedule = site.inspectionSchedule;
  if (schedule.kind === "interval") return now - schedule.dayCount * DAY_MS;

  const today = getUtcDate(getWallTime(now, site.timeZone));
  const cutoffs = [-1, 0, 1].flatMap((dayOffset) =>
    schedule.shiftStartTimes.map((startTime) => {
      const wallTime = Date.parse(`${addCalendarDays(today, dayOffset)}T${startTime}:00Z`);
      return convertWallTime(wallTime, site.timeZone) - SHIFT_LEAD_TIME_MS;
    }),
  );
  return Math.max(NO_PASS + 1, ...cutoffs.filter((cutoff) => cutoff <= now));
};

/** Identifies the scaffold as an inspector saw it. A pass counts only while the tag has the same key. */
export const getConfigurationKey = (source: Pick<Tag, "configurationId" | "scaffoldType" | "size">): string =>
  [source.configurationId ?? "", source.scaffoldType, source.size].join("|");

export const getPassAt = (tag: Tag): number => {
  const configurationKey = getConfigurationKey(tag);
  return tag.passes.find((pass) => pass.configurationKey === configurationKey)?.at ?? NO_PASS;
};

export const deriveTagState = (status: TagStatus, passAt: number, dueCutoff: number): TagState =>
  status === "active" && passAt < dueCutoff ? "due" : status;

export const getTagState = (tag: Tag, dueCutoff: number): TagState =>
  deriveTagState(getTagStatus(tag), getPassAt(tag), dueCutoff);

/** Why a tag whose state is `due` needs an inspection. */
export const getDueReason = (passAt: number, lastInspectionAt: number | null): DueReason => {
  if (passAt !== NO_PASS) return "schedule";
  return lastInspectionAt === null ? "neverInspected" : "changed";
};
