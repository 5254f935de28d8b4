import { createMemoryStore } from "@/dev/fakes/memoryStore";
import type { Company } from "@/src/domain/company";
import {
  type CollectionName,
  getCollectionPath,
  getCompanyPath,
  getDocumentPath,
} from "@/src/domain/documents";
import type { KeyValueStore } from "@/src/types/storage";

import { buildCompany, COMPANY_ID, TEST_TIME } from "./builders";
import { createFakeAuthServer } from "./fakeAuth";
import { createFakeLogger } from "./fakeDevice";
import { createFakeMediaStore } from "./fakeMediaStore";
import { REFERENCE_DOCUMENTS } from "./fixtures";
import { createMemoryGateway } from "./memoryGateway";
import { findQueryIndex } from "./queryIndexes";
import { createServerHandlers } from "./serverHandlers";
import { createTestClock } from "./testClock";

const REFERENCE_DATA_TIME = TEST_TIME - 3_600_000;

interface TestServerOptions {
  company?: Partial<Company>;
  /** By default triggers run by themselves after each write. With true, they wait for `runTriggers`. */
  hasManualTriggers?: boolean;
  startTime?: number;
}

export type TestServer = ReturnType<typeof createTestServer>;

/** An in-memory Firebase project that holds the company of fixtures.ts and runs the real handlers. */
export const createTestServer = ({ company, hasManualTriggers, startTime }: TestServerOptions = {}) => {
  const clock = createTestClock(startTime);
  const store = createMemoryStore(clock);
  const logger = createFakeLogger();
  const handlers = createServerHandlers({ store, clock, logger });
  const pendingPaths: string[] = [];
  let triggerRun = Promise.resolve();

  /** Resolves once every trigger has run, including those that the triggers themselves set off. */
  const runTriggers = (): Promise<void> => {
    triggerRun = triggerRun.then(async () => {
      for (let path = pendingPaths.shift(); path; path = pendingPaths.shift())
        await handlers.handleWrite(path);
    });
    return triggerRun;
  };

  const putDocument = (collection: CollectionName, data: { id: string }, updatedAt?: number): void =>
    store.putDocument(getDocumentPath(COMPANY_ID, collection, data.id), { ...data }, updatedAt);

  const listData = (collection: CollectionName) =>
    [...store.documents]
      .filter(([path, { id }]) => path === `${getCollectionPath(COMPANY_ID, collection)}/${id}`)
      .map(([, document]) => document.data);

  store.putDocument(getCompanyPath(COMPANY_ID), buildCompany(company), REFERENCE_DATA_TIME);
  for (const [collection, records] of REFERENCE_DOCUMENTS) {
    records.forEach((record) => putDocument(collection, record, REFERENCE_DATA_TIME));
  }
  store.onQuery = findQueryIndex;
  store.onWrite = (path) => {
    pendingPaths.push(path);
    if (!hasManualTriggers) void runTriggers();
  };

  const authServer = createFakeAuthServer(clock, async (email) =>
    listData("users").find((data) => data.email === email),
  );

  /** One device's Auth client and gateway. */
  const connectClient = (secureStore: KeyValueStore, getIsOnline: () => boolean) => {
    const { auth, getCaller } = authServer.connectClient(secureStore, getIsOnline);
    return { auth, server: createMemoryGateway(store, getCaller, handlers.handleCall) };
  };

  return {
    clock,
    store,
    logger,
    mediaStore: createFakeMediaStore(),
    pushMessages: handlers.pushMessages,
    passwordResetEmails: authServer.passwordResetEmails,
    connectClient,
    runTriggers,
    handleWrite: handlers.handleWrite,
    putDocument,
    listData,
    getData: (collection: CollectionName, id: string) =>
      store.documents.get(getDocumentPath(COMPANY_ID, collection, id))?.data,
    expireSession: authServer.expireSession,
  };
};
