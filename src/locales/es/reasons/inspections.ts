import type { inspectionReasons as source } from "../../en/reasons/inspections";
import type { Translation } from "../../translation";

export const inspectionReasons: Translation<typeof source> = {};
