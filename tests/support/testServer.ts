import { createMemoryStore } from "@/dev/fakes/memoryStore";
import { type Company, userSchema } from "@/src/domain/company";
import {
  type CollectionName,
  getCollectionPath,
  getCompanyPath,
  getDocumentPath,
} from "@/src/domain/documents";
import { type AuthIdentity, type AuthService, ServerError } from "@/src/types/server";
import type { KeyValueStore } from "@/src/types/storage";

import { buildCompany, COMPANY_ID, TEST_TIME } from "./builders";
import { createFakeLogger } from "./fakeDevice";
import { createFakeMediaStore } from "./fakeMediaStore";
import { REFERENCE_DOCUMENTS, TEST_PASSWORD } from "./fixtures";
import { createMemoryGateway } from "./memoryGateway";
import { createServerHandlers } from "./serverHandlers";
import { createTestClock } from "./testClock";

const AUTH_USER_KEY = "authUserId";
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
  store.onWrite = (path) => {
    pendingPaths.push(path);
    if (!hasManualTriggers) void runTriggers();
  };

  const expiredUserIds = new Set<string>();
  const passwordResetEmails: string[] = [];

  /** One device's Auth client and gateway. Like Firebase, it keeps its user in `secureStore`. */
  const connectClient = (secureStore: KeyValueStore, getIsOnline: () => boolean) => {
    let userId: string | null = null;
    const createIdentity = (id: string): AuthIdentity => ({
      userId: id,
      companyId: COMPANY_ID,
      issuedAt: clock.getTime(),
    });
    const assertIsOnline = (): void => {
      if (!getIsOnline()) throw new ServerError("unreachable", "The device is offline");
    };

    const auth: AuthService = {
      signIn: async (email, password) => {
        assertIsOnline();
        const user = userSchema.safeParse(
          listData("users").find((data) => data.email === email.toLowerCase()),
        ).data;
        if (!user || password !== TEST_PASSWORD)
          throw new ServerError("invalidCredentials", `Refused "${email}"`);
        if (!user.active) throw new ServerError("accountDisabled", `User "${user.id}" is disabled`);
        expiredUserIds.delete(user.id);
        userId = user.id;
        await secureStore.setItem(AUTH_USER_KEY, user.id);
        return createIdentity(user.id);
      },
      signOut: async () => {
        userId = null;
        await secureStore.removeItem(AUTH_USER_KEY);
      },
      sendPasswordReset: async (email) => {
        assertIsOnline();
        passwordResetEmails.push(email);
      },
      getIdentity: async () => {
        userId = await secureStore.getItem(AUTH_USER_KEY);
        assertIsOnline();
        if (userId === null || expiredUserIds.has(userId))
          throw new ServerError("sessionExpired", "No valid token");
        return createIdentity(userId);
      },
    };
    const getCaller = () => ({ userId: userId ?? "signed-out", companyId: COMPANY_ID });
    return { auth, server: createMemoryGateway(store, getCaller, handlers.handleCall) };
  };

  return {
    clock,
    store,
    logger,
    mediaStore: createFakeMediaStore(),
    pushMessages: handlers.pushMessages,
    passwordResetEmails,
    connectClient,
    runTriggers,
    putDocument,
    listData,
    getData: (collection: CollectionName, id: string) =>
      store.documents.get(getDocumentPath(COMPANY_ID, collection, id))?.data,
    /** Makes the user's token refreshes fail until they sign in again, as a changed password does. */
    expireSession: (userId: string): void => void expiredUserIds.add(userId),
  };
};
