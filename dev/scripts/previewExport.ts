import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";

import { type Endpoints, getPort } from "@/dev/endpoints";

import { ROOT_DIRECTORY, runCommand } from "./processes";
import type { Supervisor } from "./supervisor";

const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/browser");
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist");

const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html",
  ".js": "text/javascript",
  ".wasm": "application/wasm",
};

export const exportPreview = (): Promise<void> =>
  runCommand({
    executable: "expo",
    args: ["export", "--platform=web", "--no-minify"],
    directory: PROJECT_DIRECTORY,
  });

/** Serves the export on the browser port, from which the page derives the emulators' ports. */
export const servePreview = async (supervisor: Supervisor, endpoints: Endpoints): Promise<void> => {
  const server = createServer((request, response) => {
    // URL parsing removes dot segments, so the path stays inside the output directory.
    const { pathname } = new URL(request.url ?? "/", "http://localhost");
    const filePath = path.join(OUTPUT_DIRECTORY, pathname === "/" ? "index.html" : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
    readFile(filePath).then(
      (body) => response.writeHead(200, { "content-type": contentType }).end(body),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(getPort(endpoints, "browser"), endpoints.host), "listening");
  supervisor.addCleanup(async () => server.close().closeAllConnections());
};
