// Usage: runTests.ts <suite>[,<suite>…] [arguments for Jest or Playwright]
import { rm } from "node:fs/promises";
import path from "node:path";

import { getUrl, LOOPBACK_HOST } from "@/dev/endpoints";

import { startBackend } from "./backend";
import { checkPrerequisites, findChromium, readPortOffset } from "./prerequisites";
import { exportPreview, servePreview } from "./previewExport";
import { type Command, ROOT_DIRECTORY, runCommand } from "./processes";
import { runSupervised } from "./supervisor";

/** Keeps the tests' servers clear of a running `npm run dev`. */
const TEST_PORT_OFFSET = 10_000;
const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, ".local/test");

const JEST_SUITES = ["rules", "integration"];
const PLAYWRIGHT_SUITES = ["e2e", "screenshots"];

const getSuiteCommand = (suite: string, extraArgs: string[]): Command => {
  if (JEST_SUITES.includes(suite)) {
    return { executable: "jest", args: [...extraArgs, "--selectProjects", suite] };
  }
  if (PLAYWRIGHT_SUITES.includes(suite)) {
    return { executable: "playwright", args: ["test", ...extraArgs, `--project=${suite}`] };
  }
  throw new Error(
    `suite must be one of ${[...JEST_SUITES, ...PLAYWRIGHT_SUITES].join(", ")}, not "${suite}".`,
  );
};

void runSupervised(async (supervisor) => {
  const [suiteList = "", ...extraArgs] = process.argv.slice(2);
  const commands = suiteList.split(",").map((suite) => getSuiteCommand(suite, extraArgs));
  const isPreviewNeeded = commands.some(({ executable }) => executable === "playwright");
  const endpoints = { host: LOOPBACK_HOST, portOffset: readPortOffset(TEST_PORT_OFFSET) };

  await checkPrerequisites(endpoints);
  if (isPreviewNeeded) {
    process.env.CHROMIUM_PATH = findChromium();
    process.env.PREVIEW_URL = getUrl(endpoints, "browser");
    await servePreview(supervisor, endpoints);
  }

  console.log("Starting the emulators…");
  await rm(STATE_DIRECTORY, { recursive: true, force: true });
  await Promise.all([
    startBackend(supervisor, {
      endpoints,
      listenHost: LOOPBACK_HOST,
      stateDirectory: STATE_DIRECTORY,
      isPersistent: false,
    }),
    isPreviewNeeded && exportPreview(),
  ]);

  for (const command of commands) await runCommand(command);
});
