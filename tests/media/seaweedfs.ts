import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { AwsClient } from "aws4fetch";

import { startListening } from "@/dev/fakes/fakeServicesServer";
import type { S3Settings } from "@/functions/src/media/s3UrlSigner";

export const STARTUP_TIMEOUT_MS = 120_000;

const CREDENTIALS = {
  accessKeyId: "test-access-key",
  secretAccessKey: "test-secret-key",
  region: "us-east-1",
};
const BUCKET = "putlog";
const PORT_FLAGS = ["s3", "master", "volume", "filer"].flatMap((name) => [
  `${name}.port`,
  `${name}.port.grpc`,
]);

const findFreePorts = async (count: number): Promise<string[]> => {
  const servers = await Promise.all(Array.from({ length: count }, () => startListening(createServer(), 0)));
  await Promise.all(servers.map((server) => server.close()));
  return servers.map(({ url }) => new URL(url).port);
};

/** The S3 port opens before a volume accepts writes, so readiness is a successful write. */
const checkIsWritable = async (endpoint: string): Promise<boolean> => {
  const client = new AwsClient({ ...CREDENTIALS, service: "s3", retries: 0 });
  try {
    await client.fetch(`${endpoint}/${BUCKET}`, { method: "PUT" });
    return (await client.fetch(`${endpoint}/${BUCKET}/ready`, { method: "PUT", body: "ready" })).ok;
  } catch {
    return false;
  }
};

/** Starts SeaweedFS on loopback with an empty private bucket. */
export const startSeaweedfs = async (): Promise<{ settings: S3Settings; stop(): Promise<void> }> => {
  const executable = process.env.WEED_PATH ?? "weed";
  const directory = await mkdtemp(join(tmpdir(), "putlog-seaweedfs-"));
  const configPath = join(directory, "s3.json");
  const credentials = [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }];
  const identity = { name: "test", credentials, actions: ["Admin", "Read", "Write"] };
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));

  const ports = await findFreePorts(PORT_FLAGS.length);
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const flags = [
    `-dir=${directory}`,
    "-ip=127.0.0.1",
    "-ip.bind=127.0.0.1",
    "-master.telemetry=false",
    "-master.volumeSizeLimitMB=64",
    "-volume.max=32",
    "-s3",
    `-s3.config=${configPath}`,
    "-s3.port.iceberg=0",
    `-s3.localSocket=${join(directory, "s3.sock")}`,
    `-filer.localSocket=${join(directory, "filer.sock")}`,
    ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
  ];
  const child = spawn(executable, ["-logtostderr", "server", ...flags], {
    cwd: directory,
    stdio: ["ignore", "ignore", "pipe"],
  });
  let output = "";
  child.stderr.on("data", (chunk) => (output += String(chunk)));
  await once(child, "spawn").catch((cause: unknown) => {
    throw new Error(`Cannot run "${executable}". Put SeaweedFS on PATH or set WEED_PATH.`, { cause });
  });

  const exit = once(child, "exit");
  const stop = async (): Promise<void> => {
    child.kill("SIGKILL");
    await exit;
    await rm(directory, { recursive: true });
  };

  const deadline = Date.now() + STARTUP_TIMEOUT_MS / 2;
  while (!(await checkIsWritable(endpoint))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`SeaweedFS accepted no write at ${endpoint}:\n${output.slice(-2000)}`);
    }
    await sleep(250);
  }
  return { settings: { ...CREDENTIALS, endpoint, bucket: BUCKET }, stop };
};
