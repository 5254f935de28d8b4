import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { json } from "node:stream/consumers";

import { startListening, type RunningServer } from "@/dev/fakes/fakeServicesServer";

import type { PushMessage } from "../types";
import { createGorushPushSender, type GorushSettings } from "./gorushPushSender";

let server: RunningServer;
let requests: { request: IncomingMessage; notifications: unknown[] }[];
let respond: (response: ServerResponse) => void;

/** `errors` holds the error text by notification index. gorush masks the token in each log entry. */
const respondWithErrors = (errors: Record<number, string>) => {
  const logs = Object.entries(errors).map(([index, error]) => ({
    notif_id: index,
    type: "failed-push",
    platform: "ios",
    token: "*******",
    message: "Open it to see why.",
    error,
  }));
  respond = (response) => response.end(JSON.stringify({ success: "ok", counts: 1, logs }));
};

beforeEach(async () => {
  requests = [];
  respondWithErrors({});
  const gateway = createServer(async (request, response) => {
    requests.push({ request, ...((await json(request)) as { notifications: unknown[] }) });
    respond(response);
  });
  server = await startListening(gateway, 0);
});

afterEach(() => server.close());

const buildMessage = (overrides: Partial<PushMessage> = {}): PushMessage => ({
  token: "token-1",
  platform: "ios",
  title: "Timesheet sent back",
  body: "Open it to see why.",
  timesheetId: "sheet-1",
  ...overrides,
});

const sendMessages = (messages: PushMessage[], settings: Partial<GorushSettings> = {}) =>
  createGorushPushSender({
    url: `${server.url}/`,
    iosBundleId: "com.example.putlog",
    ...settings,
  }).sendMessages(messages);

test("posts to /api/push with the configured Authorization header", async () => {
  expect(await sendMessages([buildMessage()], { authorization: "Bearer test" })).toEqual({ deadTokens: [] });
  expect(requests[0]?.request).toMatchObject({
    method: "POST",
    url: "/api/push",
    headers: { authorization: "Bearer test" },
  });
});

test("sends the timesheet id to iOS as a body object", async () => {
  await sendMessages([buildMessage()]);

  expect(requests[0]?.notifications).toEqual([
    {
      notif_id: "0",
      tokens: ["token-1"],
      platform: 1,
      title: "Timesheet sent back",
      message: "Open it to see why.",
      topic: "com.example.putlog",
      push_type: "alert",
      sound: "default",
      collapse_id: "sheet-1",
      data: { body: { timesheetId: "sheet-1" } },
    },
  ]);
});

test("sends the timesheet id to Android as a JSON string, with no topic", async () => {
  await sendMessages([buildMessage({ platform: "android" })]);

  expect(requests[0]?.notifications).toEqual([
    {
      notif_id: "0",
      tokens: ["token-1"],
      platform: 2,
      title: "Timesheet sent back",
      message: "Open it to see why.",
      android: { priority: "high", notification: { channel_id: "timesheets", tag: "sheet-1" } },
      data: { body: '{"timesheetId":"sheet-1"}' },
    },
  ]);
});

test.each([
  [0, []],
  [101, [100, 1]],
])("splits %i messages into requests of sizes %j", async (length, expectedSizes) => {
  await sendMessages(Array.from({ length }, () => buildMessage()));

  expect(requests.map(({ notifications }) => notifications.length)).toEqual(expectedSizes);
});

test.each(["Unregistered", "BadDeviceToken", "Requested entity was not found."])(
  "reports the token as dead for the error %j",
  async (error) => {
    respondWithErrors({ 1: error });

    expect(await sendMessages([buildMessage(), buildMessage({ token: "token-2" })])).toEqual({
      deadTokens: ["token-2"],
    });
  },
);

test("resolves when every token is dead", async () => {
  respondWithErrors({ 0: "Unregistered" });

  expect(await sendMessages([buildMessage()])).toEqual({ deadTokens: ["token-1"] });
});

test("rejects when a retryable error prevented every delivery", async () => {
  respondWithErrors({ 0: "ServiceUnavailable" });

  await expect(sendMessages([buildMessage()])).rejects.toThrow("0 of 1 messages: ServiceUnavailable");
});

test("resolves after a partial delivery and keeps the failed token", async () => {
  respondWithErrors({ 0: "ServiceUnavailable" });

  expect(await sendMessages([buildMessage(), buildMessage({ token: "token-2" })])).toEqual({
    deadTokens: [],
  });
});

test("rejects when the gateway refuses the request", async () => {
  respond = (response) =>
    response.writeHead(400).end('{"code":400,"message":"Missing notifications field."}');

  await expect(sendMessages([buildMessage()])).rejects.toThrow("HTTP status 400");
});

test("rejects a response that is not in gorush's format", async () => {
  respond = (response) => response.end("{}");

  await expect(sendMessages([buildMessage()])).rejects.toThrow("success");
});

test("rejects when the gateway does not respond before the timeout", async () => {
  respond = () => undefined;

  await expect(sendMessages([buildMessage()], { timeoutMs: 50 })).rejects.toMatchObject({
    name: "TimeoutError",
  });
});
