import { getRandomValues } from "expo-crypto";
import { v4 as createUuid } from "uuid";

import type { Clock, Logger } from "@/src/types/common";

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};

export const consoleLogger: Logger = {
  reportError: (message, cause) => console.error(message, cause),
};

/** Hermes has no `crypto.getRandomValues`, so uuid gets its random bytes from expo-crypto. */
export const createId = (): string => createUuid({ random: getRandomValues(new Uint8Array(16)) });
