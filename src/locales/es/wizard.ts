import type { wizard as source } from "../en/wizard";
import type { Translation } from "../translation";

export const wizard: Translation<typeof source> = {};
