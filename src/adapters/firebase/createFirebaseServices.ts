import { type FirebaseOptions, initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore, setLogLevel } from "firebase/firestore/lite";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";

import type { ServiceDependencies } from "@/src/types/dependencies";

import { createAuthService } from "./authService";
import { createServerGateway } from "./serverGateway";

interface FirebaseSettings {
  options: FirebaseOptions;
  /** Where Auth keeps its tokens. */
  persistence: Persistence;
  /** The region of the Cloud Functions. */
  region?: string;
  emulator?: { host: string; authPort: number; firestorePort: number; functionsPort: number };
  /** Distinguishes several clients in one process. */
  appName?: string;
}

export const createFirebaseServices = (
  settings: FirebaseSettings,
): Pick<ServiceDependencies, "auth" | "server"> => {
  const { options, persistence, region, emulator, appName } = settings;
  // At the default level Firestore logs the body of each refused request, which holds pay data.
  setLogLevel("error");
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, region);

  if (emulator) {
    connectAuthEmulator(auth, `http://${emulator.host}:${emulator.authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, emulator.host, emulator.firestorePort);
    connectFunctionsEmulator(functions, emulator.host, emulator.functionsPort);
  }
  return { auth: createAuthService(auth), server: createServerGateway(firestore, functions) };
};
