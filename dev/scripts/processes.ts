import { spawn } from "node:child_process";
import { once } from "node:events";
import { createWriteStream, mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

const START_TIMEOUT_MS = 240_000;
const LOG_TAIL_LINE_COUNT = 30;

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

/** Keeps Expo, the Firebase CLI and firebase-admin from contacting anything but the local servers. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Without it, the Expo CLI downloads the DevTools desktop app and announces itself on the network.
  EXPO_UNSTABLE_HEADLESS: "1",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
};

export interface Command {
  executable: string;
  args: string[];
  directory?: string;
  environment?: Record<string, string>;
}

export interface ServerProcess {
  /** Resolves on the first output that matches `readyPattern`, and rejects on a timeout. */
  ready: Promise<void>;
  /** Rejects with the end of the log if the process exits before `stop` is called. */
  failure: Promise<never>;
  stop(): Promise<void>;
}

const getSpawnOptions = (command: Command): { cwd: string; env: NodeJS.ProcessEnv } => ({
  cwd: command.directory ?? ROOT_DIRECTORY,
  env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...command.environment },
});

const readLogTail = (logPath: string): string =>
  readFileSync(logPath, "utf8").trimEnd().split("\n").slice(-LOG_TAIL_LINE_COUNT).join("\n");

/** Runs a command in the foreground and rejects unless it exits with code 0. */
export const runCommand = async (command: Command): Promise<void> => {
  const child = spawn(command.executable, command.args, { ...getSpawnOptions(command), stdio: "inherit" });
  const [exitCode] = await once(child, "exit");
  if (exitCode !== 0) {
    throw new Error(`"${command.executable} ${command.args.join(" ")}" exited with code ${exitCode}.`);
  }
};

export const startServerProcess = (
  command: Command,
  readyPattern: RegExp,
  logPath: string,
): ServerProcess => {
  mkdirSync(path.dirname(logPath), { recursive: true });
  const log = createWriteStream(logPath);
  // In its own process group, the child gets exactly one SIGINT, from `stop`. A second one would make
  // the Firebase CLI exit without saving its data.
  const child = spawn(command.executable, command.args, {
    ...getSpawnOptions(command),
    detached: true,
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exit = once(child, "exit");
  let isStopping = false;

  const ready = new Promise<void>((resolve, reject) => {
    const message = `${command.executable} was not ready after ${START_TIMEOUT_MS} ms. See ${logPath}.`;
    setTimeout(() => reject(new Error(message)), START_TIMEOUT_MS).unref();
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk: Buffer) => {
        log.write(chunk);
        if (readyPattern.test(chunk.toString())) resolve();
      });
    }
  });

  const failure = new Promise<never>((_resolve, reject) => {
    exit.then(([exitCode]) => {
      if (isStopping) return;
      log.write("\n", () =>
        reject(new Error(`${command.executable} exited with code ${exitCode}:\n${readLogTail(logPath)}`)),
      );
    }, reject);
  });

  const stop = async (): Promise<void> => {
    isStopping = true;
    if (child.kill("SIGINT")) await exit;
  };

  return { ready, failure, stop };
};
