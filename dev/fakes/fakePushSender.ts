import type { PushSender } from "@/functions/src/types";

/** Records messages on the fake services server, from which the fake push service fetches them. */
export const createFakePushSender = (serverUrl: string): PushSender => ({
  sendMessages: async (messages) => {
    const response = await fetch(`${serverUrl}/pushes`, { method: "POST", body: JSON.stringify(messages) });
    if (!response.ok) throw new Error(`POST ${serverUrl}/pushes returned HTTP status ${response.status}`);
    return { deadTokens: [] };
  },
});
