import { z } from "zod";

import { PUSH_CHANNEL_ID, type PushData } from "@/src/domain/push";

import type { PushMessage, PushSender } from "../types";

/** The default of gorush's `core.max_notification`. */
const MAX_BATCH_SIZE = 100;
const DEFAULT_TIMEOUT_MS = 15_000;
const PLATFORM_CODES = { ios: 1, android: 2 } as const;

/** gorush passes on the APNs reason or the FCM error message as text. */
const DEAD_TOKEN_PATTERN =
  /Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|entity was not found|not a valid FCM registration token/i;

const responseSchema = z.object({
  success: z.literal("ok"),
  logs: z.array(z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string() })).nullish(),
});

export interface GorushSettings {
  /** The gateway's base address. It must run with `core.sync: true`, or it reports no failure. */
  url: string;
  iosBundleId: string;
  /** An Authorization header for the reverse proxy in front of gorush, which has no authentication itself. */
  authorization?: string;
  timeoutMs?: number;
}

interface PushFailure {
  token: string;
  error: string;
}

// expo-notifications reads custom data from `body`: an object on iOS and a JSON string on Android.
// The collapse id and the tag make a repeated send replace the earlier notification.
const getPlatformFields = ({ platform, timesheetId }: PushMessage, iosBundleId: string): object => {
  const data: PushData = { timesheetId };
  return platform === "ios"
    ? {
        topic: iosBundleId,
        push_type: "alert",
        sound: "default",
        collapse_id: timesheetId,
        data: { body: data },
      }
    : {
        android: { priority: "high", notification: { channel_id: PUSH_CHANNEL_ID, tag: timesheetId } },
        data: { body: JSON.stringify(data) },
      };
};

const sendBatch = async (
  { url, iosBundleId, authorization, timeoutMs = DEFAULT_TIMEOUT_MS }: GorushSettings,
  messages: PushMessage[],
): Promise<PushFailure[]> => {
  const notifications = messages.map((message, index) => ({
    // gorush masks tokens in its response, so failures are matched by this id.
    notif_id: String(index),
    tokens: [message.token],
    platform: PLATFORM_CODES[message.platform],
    title: message.title,
    message: message.body,
    ...getPlatformFields(message, iosBundleId),
  }));
  const response = await fetch(`${url.replace(/\/+$/, "")}/api/push`, {
    method: "POST",
    headers: { "content-type": "application/json", ...(authorization ? { authorization } : {}) },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    throw new Error(
      `gorush returned HTTP status ${response.status}: ${(await response.text()).slice(0, 200)}`,
    );
  }

  const logs = responseSchema.parse(await response.json()).logs ?? [];
  return messages.flatMap(({ token }, index) => {
    const failure = logs.find((log) => log.type === "failed-push" && log.notif_id === String(index));
    return failure ? [{ token, error: failure.error }] : [];
  });
};

export const createGorushPushSender = (settings: GorushSettings): PushSender => ({
  sendMessages: async (messages) => {
    const failures: PushFailure[] = [];
    for (let start = 0; start < messages.length; start += MAX_BATCH_SIZE) {
      failures.push(...(await sendBatch(settings, messages.slice(start, start + MAX_BATCH_SIZE))));
    }

    // After a partial delivery, a retry would alert the other recipients again.
    const retryableFailure = failures.find(({ error }) => !DEAD_TOKEN_PATTERN.test(error));
    if (retryableFailure && failures.length === messages.length) {
      throw new Error(`gorush delivered 0 of ${messages.length} messages: ${retryableFailure.error}`);
    }
    const deadTokenFailures = failures.filter(({ error }) => DEAD_TOKEN_PATTERN.test(error));
    return { deadTokens: deadTokenFailures.map(({ token }) => token) };
  },
});
