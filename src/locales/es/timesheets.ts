import type { timesheets as source } from "../en/timesheets";
import type { Translation } from "../translation";

export const timesheets: Translation<typeof source> = {};
