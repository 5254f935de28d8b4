import type { inspections as source } from "../en/inspections";
import type { Translation } from "../translation";

export const inspections: Translation<typeof source> = {};
