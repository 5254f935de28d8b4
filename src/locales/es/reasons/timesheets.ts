import type { timesheetReasons as source } from "../../en/reasons/timesheets";
import type { Translation } from "../../translation";

export const timesheetReasons: Translation<typeof source> = {};
