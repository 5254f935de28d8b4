import { ServerError, type ServerGateway } from "@/src/types/server";

/**
 * - `dropRequest`: the server never sees the request.
 * - `dropReply`: the server commits it, and the device times out.
 * - `delayCommit`: the device times out, and the request lands at `commitDelayedRequests`.
 * - `deny`: the rules refuse it.
 * - `stall`: no answer ever comes.
 */
export type Fault = "dropRequest" | "dropReply" | "delayCommit" | "deny" | "stall";

export interface RecordedRequest {
  method: keyof ServerGateway;
  /** A document path, a collection path or a function name. */
  target: string;
  payload: unknown;
}

const READ_METHODS = ["getDocument", "queryDocuments"];

/** One device's connection faults, and a log of its requests. */
export const createFaults = (getIsOnline: () => boolean) => {
  const delayedRequests: (() => Promise<unknown>)[] = [];

  const faults = {
    /** Applied to the next writes and function calls, one each. */
    nextWrites: [] as Fault[],
    /** Applied to the next reads, one each. */
    nextReads: [] as Fault[],
    /** Applied to every request while set. */
    persistent: null as Fault | null,
    requests: [] as RecordedRequest[],

    commitDelayedRequests: async (): Promise<void> => {
      // The device has given up on these requests, so it never sees their refusals.
      for (const request of delayedRequests.splice(0)) await request().catch(() => undefined);
    },

    wrapGateway: (gateway: ServerGateway): ServerGateway => ({
      getDocument: (path) => sendRequest("getDocument", path, null, () => gateway.getDocument(path)),
      queryDocuments: (query) =>
        sendRequest("queryDocuments", query.collectionPath, query, () => gateway.queryDocuments(query)),
      setDocument: (path, data) =>
        sendRequest("setDocument", path, data, () => gateway.setDocument(path, data)),
      writeVersionedDocument: (path, data) =>
        sendRequest("writeVersionedDocument", path, data, () => gateway.writeVersionedDocument(path, data)),
      deleteDocument: (path) => sendRequest("deleteDocument", path, null, () => gateway.deleteDocument(path)),
      callFunction: (name, payload) =>
        sendRequest("callFunction", name, payload, () => gateway.callFunction(name, payload)),
    }),
  };

  const sendRequest = async <Result>(
    method: keyof ServerGateway,
    target: string,
    payload: unknown,
    request: () => Promise<Result>,
  ): Promise<Result> => {
    if (!getIsOnline()) throw new ServerError("unreachable", "The device is offline");
    faults.requests.push({ method, target, payload });
    const fault =
      faults.persistent ?? (READ_METHODS.includes(method) ? faults.nextReads : faults.nextWrites).shift();
    if (!fault) return request();
    if (fault === "stall") return new Promise(() => undefined);
    if (fault === "deny") throw new ServerError("denied", `Injected refusal of ${method} "${target}"`);
    if (fault === "dropRequest") throw new ServerError("unreachable", `Dropped ${method} "${target}"`);
    if (fault === "dropReply") await request().catch(() => undefined);
    else delayedRequests.push(request);
    throw new ServerError("timeout", `No reply to ${method} "${target}"`);
  };

  return faults;
};
