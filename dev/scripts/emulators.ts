import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { type Endpoints, getAddress, getPort, getUrl, PROJECT_ID } from "@/dev/endpoints";
import baseConfig from "@/firebase.dev.json";

import { ROOT_DIRECTORY } from "./processes";
import type { Supervisor } from "./supervisor";

const EMULATOR_NAMES = ["auth", "firestore", "functions", "eventarc", "tasks", "hub", "logging"] as const;

export interface EmulatorOptions {
  endpoints: Endpoints;
  /** The interface to bind to. It differs from `endpoints.host` when a phone connects over the LAN. */
  listenHost: string;
  /** Holds the logs and, with `isPersistent`, the data. */
  stateDirectory: string;
  isPersistent: boolean;
}

/** The variables through which the Firebase SDKs and the tests find the local servers. */
export const getBackendEnvironment = (endpoints: Endpoints): Record<string, string> => ({
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: getAddress(endpoints, "auth"),
  FIRESTORE_EMULATOR_HOST: getAddress(endpoints, "firestore"),
  FUNCTIONS_EMULATOR_HOST: getAddress(endpoints, "functions"),
  FAKE_SERVICES_URL: getUrl(endpoints, "fakeServices"),
});

/** The CLI takes hosts and ports only from its configuration file, which must be in the project's root. */
const writeConfig = async (endpoints: Endpoints, listenHost: string): Promise<string> => {
  const listeners = Object.fromEntries(
    EMULATOR_NAMES.map((name) => [name, { host: listenHost, port: getPort(endpoints, name) }]),
  );
  const firestore = { ...listeners.firestore, websocketPort: getPort(endpoints, "firestoreWebsocket") };
  const config = { ...baseConfig, emulators: { ...baseConfig.emulators, ...listeners, firestore } };
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${endpoints.portOffset}.local.json`);
  await writeFile(configPath, JSON.stringify(config));
  return configPath;
};

/**
 * Gives the CLI its own temporary and settings directory, so that two sets of emulators do not find each
 * other's hub and no real credentials are in reach. A fresh `motd` entry stops the CLI's request for news.
 */
const createCliDirectory = async (): Promise<string> => {
  const directory = await mkdtemp(path.join(os.tmpdir(), "putlog-"));
  await mkdir(path.join(directory, "configstore"));
  await writeFile(
    path.join(directory, "configstore/firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return directory;
};

export const startEmulators = async (
  supervisor: Supervisor,
  { endpoints, listenHost, stateDirectory, isPersistent }: EmulatorOptions,
): Promise<void> => {
  const configPath = await writeConfig(endpoints, listenHost);
  supervisor.addCleanup(() => rm(configPath, { force: true }));
  const cliDirectory = await createCliDirectory();
  supervisor.addCleanup(() => rm(cliDirectory, { recursive: true, force: true }));

  const logPath = path.join(stateDirectory, "emulators.log");
  const persistenceArgs = ["--import", path.join(stateDirectory, "emulators"), "--export-on-exit"];
  await supervisor.startServer(
    {
      executable: "firebase",
      args: [
        "emulators:start",
        "--only=auth,firestore,functions",
        `--project=${PROJECT_ID}`,
        `--config=${configPath}`,
        ...(isPersistent ? persistenceArgs : []),
      ],
      directory: stateDirectory,
      environment: {
        TMPDIR: cliDirectory,
        XDG_CONFIG_HOME: cliDirectory,
        FAKE_SERVICES_URL: getUrl(endpoints, "fakeServices"),
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      },
    },
    /All emulators ready/,
    logPath,
  );
  // The CLI reports that it is ready even when the functions bundle threw while loading.
  if ((await readFile(logPath, "utf8")).includes("Failed to load function definition")) {
    throw new Error(`The Functions emulator could not load dev/functions. See ${logPath}.`);
  }
};
