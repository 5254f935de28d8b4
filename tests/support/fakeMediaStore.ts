import { ServerError, type MediaStore } from "@/src/types/server";

import { createRequestGate } from "./requestGate";

export type FakeMediaStore = ReturnType<typeof createFakeMediaStore>;

/** An in-memory media server. Share one between the devices of a test. */
export const createFakeMediaStore = () => {
  const gate = createRequestGate();
  /** The local URI that was uploaded, by key. */
  const objects = new Map<string, string>();
  /** The key of every upload attempt, in order. */
  const uploadAttempts: string[] = [];

  const connect = (checkIsOnline: () => boolean | Promise<boolean>): MediaStore => {
    const sendRequest = async (key: string): Promise<void> => {
      if (!(await checkIsOnline())) throw new ServerError("unreachable", `Offline: key "${key}"`);
      if ((await gate.waitForMode()) === "refusing") throw new ServerError("denied", `Refused: key "${key}"`);
    };
    return {
      upload: async (localUri, key) => {
        uploadAttempts.push(key);
        await sendRequest(key);
        objects.set(key, localUri);
        return key;
      },
      url: async (remoteRef) => {
        await sendRequest(remoteRef);
        return `https://media.test/${remoteRef}`;
      },
    };
  };

  return {
    ...connect(() => true),
    /** Returns one device's client, which is unreachable while `checkIsOnline` returns false. */
    connect,
    objects,
    uploadAttempts,
    setMode: gate.setMode,
    getPendingCount: gate.getPendingCount,
  };
};
