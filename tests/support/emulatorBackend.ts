import { randomUUID } from "node:crypto";

import { inMemoryPersistence } from "firebase/auth";

import { inferEndpoints, getPort, PROJECT_ID } from "@/dev/endpoints";
import { createFirebaseServices } from "@/src/adapters/firebase/createFirebaseServices";

import { createFakeMediaStore } from "./fakeMediaStore";
import type { DeviceBackend } from "./testDevice";

export const SYSTEM_CLOCK = { getTime: () => Date.now(), getMonotonicTime: () => performance.now() };

/** The real Firebase adapters, connected to the emulators with their deployed functions. */
export const connectToEmulators = () => {
  const endpoints = inferEndpoints("firestore", process.env.FIRESTORE_EMULATOR_HOST ?? "");
  return createFirebaseServices({
    options: { projectId: PROJECT_ID, apiKey: "demo-api-key" },
    persistence: inMemoryPersistence,
    appName: randomUUID(),
    emulator: {
      host: endpoints.host,
      authPort: getPort(endpoints, "auth"),
      firestorePort: getPort(endpoints, "firestore"),
      functionsPort: getPort(endpoints, "functions"),
    },
  });
};

export const createEmulatorBackend = (): DeviceBackend => ({
  clock: SYSTEM_CLOCK,
  mediaStore: createFakeMediaStore(),
  connectClient: connectToEmulators,
});
