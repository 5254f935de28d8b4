import type { push as source } from "../en/push";
import type { Translation } from "../translation";

export const push: Translation<typeof source> = {};
