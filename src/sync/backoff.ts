import { MINUTE_MS } from "@/src/domain/dates";

export const MAX_ATTEMPT_COUNT = 10;
export const MAX_BACKOFF_MS = 10 * MINUTE_MS;
const INITIAL_BACKOFFS_MS = [5_000, 30_000, 2 * MINUTE_MS];

/** The wait after the given number of failed attempts, which is at least 1. */
export const getBackoffMs = (attemptCount: number): number =>
  INITIAL_BACKOFFS_MS[attemptCount - 1] ?? MAX_BACKOFF_MS;
