import type { signing as source } from "../en/signing";
import type { Translation } from "../translation";

export const signing: Translation<typeof source> = {};
