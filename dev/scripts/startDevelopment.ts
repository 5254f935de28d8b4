import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import { loadDemoCompanies } from "@/dev/demo/loadDemoCompanies";
import { DEMO_LOGINS } from "@/dev/demo/logins";
import { type Endpoints, getPort, getUrl, LOOPBACK_HOST } from "@/dev/endpoints";

import { startBackend } from "./backend";
import { checkPrerequisites, readPortOffset } from "./prerequisites";
import { ROOT_DIRECTORY } from "./processes";
import { runSupervised, type Supervisor } from "./supervisor";

const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, ".local/dev");

const findLanHost = (): string => {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!address) throw new Error("--lan needs a network interface with an IPv4 address, and none was found.");
  return address.address;
};

const startMetro = (
  supervisor: Supervisor,
  project: "phone" | "browser",
  endpoints: Endpoints,
  extraArgs: string[],
): Promise<void> =>
  supervisor.startServer(
    {
      executable: "expo",
      args: [
        "start",
        `dev/${project}`,
        `--port=${getPort(endpoints, project)}`,
        endpoints.host === LOOPBACK_HOST ? "--localhost" : "--lan",
        ...extraArgs,
      ],
      environment: { REACT_NATIVE_PACKAGER_HOSTNAME: endpoints.host },
    },
    /Waiting on/,
    path.join(STATE_DIRECTORY, `${project}.log`),
  );

const printSummary = (endpoints: Endpoints, phoneEndpoints: Endpoints): void => {
  const loginLines = Object.values(DEMO_LOGINS).map(
    ({ label, email, password }) => `  ${label.padEnd(28)}${email.padEnd(24)}${password}`,
  );
  console.log(`
Putlog is running.

  Browser preview             ${getUrl(endpoints, "browser")}
  Phone development build     ${getUrl(phoneEndpoints, "phone")}
  Auth emulator               ${getUrl(endpoints, "auth")}
  Firestore emulator          ${getUrl(endpoints, "firestore")}
  Functions emulator          ${getUrl(endpoints, "functions")}
  Fake media and push         ${getUrl(endpoints, "fakeServices")}

Test logins
${loginLines.join("\n")}

Data and logs are in .local/dev. Press Ctrl-C to save the data and stop.`);
};

void runSupervised(async (supervisor) => {
  const isLanEnabled = parseArgs({ options: { lan: { type: "boolean" } } }).values.lan;
  const endpoints = { host: LOOPBACK_HOST, portOffset: readPortOffset(0) };
  const phoneEndpoints = isLanEnabled ? { ...endpoints, host: findLanHost() } : endpoints;
  await checkPrerequisites(endpoints);

  console.log("Starting the emulators and the bundlers…");
  await Promise.all([
    startBackend(supervisor, {
      endpoints,
      listenHost: isLanEnabled ? "0.0.0.0" : LOOPBACK_HOST,
      stateDirectory: STATE_DIRECTORY,
      isPersistent: true,
    }),
    startMetro(supervisor, "phone", phoneEndpoints, ["--dev-client", "--scheme=putlog"]),
    startMetro(supervisor, "browser", endpoints, []),
  ]);

  console.log("Loading the demo company…");
  await loadDemoCompanies();
  printSummary(endpoints, phoneEndpoints);

  // Only a signal or the failure of a server ends the run.
  await new Promise(() => {});
});
