// Exports the production app for iOS and Android, and checks what the bundles were built from.
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY, runCommand } from "./processes";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
const ANDROID_TARGET_MB = 8;
const DEVELOPMENT_SOURCE =
  /^\/?(dev|tests|benchmarks|admin)\/|node_modules\/(maplibre-gl|sql\.js|firebase-admin)\//;

// React Native ships the Hermes compiler for Linux only as an x64 binary.
const isBytecodeSupported = process.platform !== "linux" || process.arch === "x64";

const findBundle = (platform: string): string => {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith(".map"));
  if (!fileName) throw new Error(`The export wrote no bundle to ${directory}.`);
  return path.join(directory, fileName);
};

const checkBundle = (platform: string): void => {
  const bundlePath = findBundle(platform);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] };
  // This proves that the paths are relative to the root, as DEVELOPMENT_SOURCE assumes.
  if (!sources.some((source) => /^\/?app\/register-app\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list app/register-app.tsx.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(", ")}`);
  }

  const size = (statSync(bundlePath).size / 1e6).toFixed(2);
  const format = isBytecodeSupported ? "Hermes bytecode" : "JavaScript";
  const target = platform === "android" ? ` (target: ${ANDROID_TARGET_MB} MB of bytecode)` : "";
  console.log(`${platform}: ${size} MB of ${format}${target}, ${sources.length} modules, none from dev/`);
};

const main = async (): Promise<void> => {
  await runCommand({
    executable: "expo",
    args: [
      "export",
      "--platform=ios",
      "--platform=android",
      "--source-maps",
      ...(isBytecodeSupported ? [] : ["--no-bytecode"]),
    ],
  });
  checkBundle("ios");
  checkBundle("android");
};

void main();
