import type { approvals as source } from "../en/approvals";
import type { Translation } from "../translation";

export const approvals: Translation<typeof source> = {};
