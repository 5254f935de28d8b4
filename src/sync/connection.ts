import type { SyncStore } from "@/src/stores/syncStore";
import type { ServiceDependencies } from "@/src/types/dependencies";
import { type MediaStore, ServerError, type ServerGateway } from "@/src/types/server";
import { REQUEST_TIMEOUT_MS, withTimeout } from "@/src/utils/withTimeout";

import { CONNECTION_ERROR_KINDS, isServerError } from "./errors";
import { createServerClock, type ServerClock } from "./serverClock";

const QUERY_TIMEOUT_MS = 60_000;
const MEDIA_UPLOAD_TIMEOUT_MS = 120_000;

/** One account's access to the server. Every request has a timeout and updates the sync state. */
export interface Connection {
  server: ServerGateway;
  mediaStore: MediaStore;
  serverClock: ServerClock;
  /** Makes running and later requests reject, so that none can use the next account's token. */
  close(): void;
}

export const createConnection = (
  { auth, server, mediaStore, clock }: ServiceDependencies,
  userId: string,
  store: SyncStore,
): Connection => {
  const serverClock = createServerClock(clock);
  let isClosed = false;

  const assertIsOpen = (): void => {
    if (isClosed) throw new ServerError("sessionExpired", `The connection of user "${userId}" is closed`);
  };

  // A callable goes out with no token when its own refresh fails, so the token is awaited first.
  const verifyIdentity = async (): Promise<void> => {
    assertIsOpen();
    try {
      const identity = await withTimeout(auth.getIdentity());
      if (identity.userId !== userId) {
        throw new ServerError("sessionExpired", `The signed-in user is not user "${userId}"`);
      }
      serverClock.observeTime(identity.issuedAt);
    } catch (error) {
      if (isServerError(error, ["accountDisabled"])) store.setState({ authProblem: "accountDisabled" });
      // Firebase signs a disabled user out, so later refreshes report the less specific problem.
      else if (isServerError(error, ["sessionExpired"])) {
        store.setState(({ authProblem }) => ({ authProblem: authProblem ?? "sessionExpired" }));
      }
      throw error;
    }
    assertIsOpen();
  };

  const sendRequest = async <Result>(request: () => Promise<Result>, timeoutMs: number): Promise<Result> => {
    await verifyIdentity();
    const result = await withTimeout(request(), timeoutMs);
    assertIsOpen();
    return result;
  };

  const sendServerRequest = async <Result>(
    request: () => Promise<Result>,
    timeoutMs: number = REQUEST_TIMEOUT_MS,
  ): Promise<Result> => {
    try {
      const result = await sendRequest(request, timeoutMs);
      store.setState({ isServerReachable: true });
      return result;
    } catch (error) {
      store.setState({ isServerReachable: !isServerError(error, CONNECTION_ERROR_KINDS) });
      throw error;
    }
  };

  return {
    server: {
      getDocument: (path) => sendServerRequest(() => server.getDocument(path)),
      queryDocuments: (query) => sendServerRequest(() => server.queryDocuments(query), QUERY_TIMEOUT_MS),
      setDocument: (path, data) => sendServerRequest(() => server.setDocument(path, data)),
      writeVersionedDocument: (path, data) =>
        sendServerRequest(() => server.writeVersionedDocument(path, data)),
      deleteDocument: (path) => sendServerRequest(() => server.deleteDocument(path)),
      callFunction: (name, payload) => sendServerRequest(() => server.callFunction(name, payload)),
    },
    mediaStore: {
      upload: (localUri, key) => sendRequest(() => mediaStore.upload(localUri, key), MEDIA_UPLOAD_TIMEOUT_MS),
      url: (remoteRef) => sendRequest(() => mediaStore.url(remoteRef), REQUEST_TIMEOUT_MS),
    },
    serverClock,
    close: () => {
      isClosed = true;
    },
  };
};
