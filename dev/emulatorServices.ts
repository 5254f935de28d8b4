import type { Persistence } from "firebase/auth";

import { createFirebaseServices } from "@/src/adapters/firebase/createFirebaseServices";
import type { Dependencies } from "@/src/types/dependencies";

import { type Endpoints, getPort, PROJECT_ID } from "./endpoints";

/** The real Firebase adapters, connected to the emulators, which accept any API key. */
export const createEmulatorServices = (
  endpoints: Endpoints,
  persistence: Persistence,
): Pick<Dependencies, "auth" | "server"> =>
  createFirebaseServices({
    options: { projectId: PROJECT_ID, apiKey: "demo-api-key" },
    persistence,
    emulator: {
      host: endpoints.host,
      authPort: getPort(endpoints, "auth"),
      firestorePort: getPort(endpoints, "firestore"),
      functionsPort: getPort(endpoints, "functions"),
    },
  });
