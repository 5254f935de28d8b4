import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import functionsManifest from "@/functions/package.json";

const ROOT_DIRECTORY = path.join(__dirname, "../..");

const PRINT_ENDPOINTS_SCRIPT = `
  const entries = Object.entries(require("./index.js")).map(([name, value]) => [name, value.__endpoint]);
  console.log(JSON.stringify(Object.fromEntries(entries)));`;

interface Endpoint {
  eventTrigger?: { retry: boolean };
  secretEnvironmentVariables?: { key: string }[];
}

let outputDirectory: string;
let inputPaths: string[];
let endpoints: Record<string, Endpoint>;

// The bundle is loaded outside the repository, beside only the dependencies that its manifest declares.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "putlog-functions-"));
  const metafilePath = path.join(outputDirectory, "meta.json");
  const buildArgs = [`--outfile=${path.join(outputDirectory, "index.js")}`, `--metafile=${metafilePath}`];
  execFileSync("npm", ["run", "build:functions", "--", ...buildArgs], { cwd: ROOT_DIRECTORY, stdio: "pipe" });
  inputPaths = Object.keys(JSON.parse(readFileSync(metafilePath, "utf8")).inputs);

  mkdirSync(path.join(outputDirectory, "node_modules"));
  for (const name of Object.keys(functionsManifest.dependencies)) {
    symlinkSync(
      path.join(ROOT_DIRECTORY, "node_modules", name),
      path.join(outputDirectory, "node_modules", name),
    );
  }
  const output = execFileSync(process.execPath, ["--eval", PRINT_ENDPOINTS_SCRIPT], {
    cwd: outputDirectory,
    env: { NODE_ENV: "production", GCLOUD_PROJECT: "demo-putlog", METADATA_SERVER_DETECTION: "none" },
    encoding: "utf8",
  });
  endpoints = JSON.parse(output);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

const listNames = (isIncluded: (endpoint: Endpoint) => unknown) =>
  Object.entries(endpoints)
    .filter(([, endpoint]) => isIncluded(endpoint))
    .map(([name]) => name)
    .sort();

test("contains only server code, shared rules and text, and two libraries", () => {
  const expectedPattern =
    /^(functions\/src|src\/(domain|locales|types|utils)|node_modules\/(zod|aws4fetch))\//;

  expect(inputPaths).toContain("functions/src/index.ts");
  expect(inputPaths.filter((inputPath) => !expectedPattern.test(inputPath))).toEqual([]);
});

test("exports the three callables", () => {
  expect(listNames((endpoint) => endpoint.callableTrigger)).toEqual([
    "applyTagChange",
    "createMediaUrl",
    "reviewTimesheet",
  ]);
});

test("exports the four triggers with retry enabled", () => {
  expect(listNames((endpoint) => endpoint.eventTrigger?.retry)).toEqual([
    "acceptTimesheet",
    "applyInspection",
    "sendNotification",
    "updateUserClaims",
  ]);
});

test("exports the schedule for records that got no trigger", () => {
  expect(listNames((endpoint) => endpoint.scheduleTrigger)).toEqual(["processMissedRecords"]);
});

test("binds secrets only to the functions that use them", () => {
  expect(listNames((endpoint) => endpoint.secretEnvironmentVariables?.length)).toEqual([
    "createMediaUrl",
    "sendNotification",
  ]);
});
