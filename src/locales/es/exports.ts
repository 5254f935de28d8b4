import type { exportTexts as source } from "../en/exports";
import type { Translation } from "../translation";

export const exportTexts: Translation<typeof source> = {};
