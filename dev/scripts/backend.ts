import path from "node:path";

import { getPort } from "@/dev/endpoints";
import { startFakeServicesServer } from "@/dev/fakes/fakeServicesServer";

import { type EmulatorOptions, getBackendEnvironment, startEmulators } from "./emulators";
import { watchFunctionsBundle } from "./functionsBundle";
import type { Supervisor } from "./supervisor";

/** Starts the emulators and the fake services, and points this process and its children at them. */
export const startBackend = async (supervisor: Supervisor, options: EmulatorOptions): Promise<void> => {
  Object.assign(process.env, getBackendEnvironment(options.endpoints), { METADATA_SERVER_DETECTION: "none" });

  const fakeServices = await startFakeServicesServer({
    host: options.listenHost,
    port: getPort(options.endpoints, "fakeServices"),
    mediaDirectory: path.join(options.stateDirectory, "media"),
  });
  supervisor.addCleanup(fakeServices.close);

  await watchFunctionsBundle(supervisor);
  await startEmulators(supervisor, options);
};
