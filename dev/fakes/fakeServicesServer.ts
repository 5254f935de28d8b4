import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { dirname, join } from "node:path";
import { json, text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import type { PushMessage } from "@/functions/src/types";
import { MEDIA_CONTENT_TYPES, parseMediaKey } from "@/src/domain/media";

import { MEDIA_MODES, type MediaMode } from "./fakeServices";

interface FakeServicesOptions {
  /** 0 selects a free port. */
  port: number;
  /** Defaults to loopback. A physical phone needs an address on the local network. */
  host?: string;
  mediaDirectory: string;
  slowDelayMs?: number;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

interface Reply {
  status: number;
  contentType?: string;
  body?: Uint8Array | string;
}

const MEDIA_PREFIX = "/media/";

const parseMediaMode = (value: string | null): MediaMode | undefined =>
  MEDIA_MODES.find((mode) => mode === value);

const createJsonReply = (value: unknown): Reply => ({
  status: 200,
  contentType: "application/json",
  body: JSON.stringify(value),
});

const handleMedia = async (request: IncomingMessage, mediaDirectory: string, key: string): Promise<Reply> => {
  const media = parseMediaKey(key);
  if (!media) return { status: 400, body: `key "${key}" is not a media key` };
  const filePath = join(mediaDirectory, key);

  if (request.method === "PUT") {
    const partialPath = `${filePath}.${randomUUID()}.partial`;
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(partialPath, request);
    await rename(partialPath, filePath);
    return { status: 200 };
  }
  if (!existsSync(filePath)) return { status: 404 };
  return { status: 200, contentType: MEDIA_CONTENT_TYPES[media.extension], body: await readFile(filePath) };
};

const sendReply = (response: ServerResponse, { status, contentType, body = "" }: Reply): void => {
  response.writeHead(status, {
    "access-control-allow-origin": "*",
    "access-control-allow-methods": "GET, PUT, POST",
    "access-control-allow-headers": "content-type",
    "cache-control": "no-store",
    "content-type": contentType ?? "text/plain",
    "content-length": Buffer.byteLength(body),
  });
  response.end(body);
};

export const startListening = async (
  server: Server,
  port: number,
  host: string = "127.0.0.1",
): Promise<RunningServer> => {
  await new Promise<void>((resolve, reject) => server.once("error", reject).listen(port, host, resolve));
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
};

/**
 * Stands in for the media server and the push gateway.
 *
 * - `GET`, `PUT /media/{key}`: an object in `mediaDirectory`.
 * - `PUT /media-mode`: sets the mode for all clients to the body (`normal`, `slow` or `refusing`).
 * - `POST /pushes`, `GET /pushes`: records messages, and lists all that were recorded.
 * - `POST /push-deliveries?token=`: returns the token's messages that were not delivered before.
 */
export const startFakeServicesServer = ({
  port,
  host,
  mediaDirectory,
  slowDelayMs = 4000,
}: FakeServicesOptions): Promise<RunningServer> => {
  const messages: PushMessage[] = [];
  const deliveredMessages = new Set<PushMessage>();
  let mediaMode: MediaMode = "normal";

  const handleRequest = async (request: IncomingMessage): Promise<Reply> => {
    const { pathname, searchParams } = new URL(request.url ?? "/", "http://127.0.0.1");
    if (request.method === "OPTIONS") return { status: 204 };

    if (pathname.startsWith(MEDIA_PREFIX)) {
      const mode = parseMediaMode(searchParams.get("mode")) ?? mediaMode;
      if (mode === "refusing") return { status: 403 };
      if (mode === "slow") await sleep(slowDelayMs);
      return handleMedia(request, mediaDirectory, pathname.slice(MEDIA_PREFIX.length));
    }

    switch (`${request.method} ${pathname}`) {
      case "GET /ping":
        return { status: 200 };
      case "PUT /media-mode": {
        const mode = parseMediaMode(await text(request));
        if (!mode) return { status: 400, body: `The body must be one of: ${MEDIA_MODES.join(", ")}` };
        mediaMode = mode;
        return { status: 200 };
      }
      case "POST /pushes":
        messages.push(...((await json(request)) as PushMessage[]));
        return { status: 200 };
      case "GET /pushes":
        return createJsonReply(messages);
      case "POST /push-deliveries": {
        const newMessages = messages.filter(
          (message) => message.token === searchParams.get("token") && !deliveredMessages.has(message),
        );
        newMessages.forEach((message) => deliveredMessages.add(message));
        return createJsonReply(newMessages);
      }
      default:
        return { status: 404 };
    }
  };

  const server = createServer((request, response) => {
    void handleRequest(request)
      .catch((error: unknown): Reply => ({ status: 500, body: String(error) }))
      .then((reply) => sendReply(response, reply));
  });
  return startListening(server, port, host);
};
