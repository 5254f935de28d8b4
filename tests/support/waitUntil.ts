import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;

/** Jest's test timeout bounds the wait. */
export const waitUntil = async (checkCondition: () => Promise<boolean>) => {
  while (!(await checkCondition())) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
};
