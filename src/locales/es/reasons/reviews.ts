import type { reviewReasons as source } from "../../en/reasons/reviews";
import type { Translation } from "../../translation";

export const reviewReasons: Translation<typeof source> = {};
