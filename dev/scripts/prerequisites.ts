import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

import { DEFAULT_PORTS, type Endpoints, getPort, type ServiceName } from "@/dev/endpoints";

const MIN_NODE_VERSION = "20.19.0";
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

const findExecutable = (names: string[]): string | undefined => {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  return names.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(existsSync);
};

export const findChromium = (): string => {
  const executablePath = process.env.CHROMIUM_PATH || findExecutable(CHROMIUM_NAMES);
  if (!executablePath || !existsSync(executablePath)) {
    throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to Chromium or Google Chrome.");
  }
  return executablePath;
};

const checkIsPortFree = (host: string, port: number): Promise<boolean> =>
  new Promise((resolve) => {
    const server = createServer();
    server.once("error", () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });

const listMissingTools = (): string[] => {
  const problems: string[] = [];
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, "en", { numeric: true }) < 0) {
    problems.push(`Node ${MIN_NODE_VERSION} or later is required, and this is ${process.versions.node}.`);
  }
  if (!findExecutable(["firebase"])) {
    problems.push('The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools@14".');
  }
  // macOS has a java command even when no runtime is installed, so it has to be run.
  if (spawnSync("java", ["-version"]).status !== 0) {
    problems.push("Java was not found. The Firestore emulator needs Java 17 or later on PATH.");
  }
  return problems;
};

const listBusyPorts = async (endpoints: Endpoints): Promise<string[]> => {
  const problems: string[] = [];
  for (const service of Object.keys(DEFAULT_PORTS) as ServiceName[]) {
    const port = getPort(endpoints, service);
    if (!(await checkIsPortFree(endpoints.host, port))) problems.push(`Port ${port} (${service}) is in use.`);
  }
  if (problems.length > 0) problems.push("Stop the other process, or set PORT_OFFSET to shift every port.");
  return problems;
};

/** Throws one error that lists every missing tool and busy port. */
export const checkPrerequisites = async (endpoints: Endpoints): Promise<void> => {
  const problems = [...listMissingTools(), ...(await listBusyPorts(endpoints))];
  if (problems.length > 0) throw new Error(["Cannot start the local servers:", ...problems].join("\n  - "));
};

export const readPortOffset = (defaultOffset: number): number => {
  const text = process.env.PORT_OFFSET;
  if (!text) return defaultOffset;
  if (!/^\d+$/.test(text) || Number(text) > 50_000) {
    throw new Error(`PORT_OFFSET must be an integer from 0 to 50000, received "${text}".`);
  }
  return Number(text);
};
