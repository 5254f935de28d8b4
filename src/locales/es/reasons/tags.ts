import type { tagReasons as source } from "../../en/reasons/tags";
import type { Translation } from "../../translation";

export const tagReasons: Translation<typeof source> = {};
