import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore, setLogLevel } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";
import { deleteApp, initializeApp as initializeAdminApp } from "firebase-admin/app";
import { getFirestore as getAdminFirestore } from "firebase-admin/firestore";

import { createFirestoreStore } from "@/functions/src/firestoreStore";
import { createServerGateway } from "@/src/adapters/firebase/serverGateway";
import { getCompanyPath, getDocumentPath } from "@/src/domain/documents";
import type { ServerGateway } from "@/src/types/server";
import type { KeyValueStore } from "@/src/types/storage";

import { buildCompany, COMPANY_ID } from "./builders";
import { SYSTEM_CLOCK } from "./emulatorBackend";
import { createFakeAuthServer } from "./fakeAuth";
import { createFakeLogger } from "./fakeDevice";
import { createFakeMediaStore } from "./fakeMediaStore";
import { REFERENCE_DOCUMENTS, TEST_USERS } from "./fixtures";
import { createServerHandlers } from "./serverHandlers";

/** The real gateway with an unsigned token, which only the emulator accepts. */
export const createUserGateway = (
  projectId: string,
  userId: string,
  companyId = COMPANY_ID,
): ServerGateway => {
  const app = initializeApp({ projectId }, randomUUID());
  const firestore = getFirestore(app);
  const [host = "", port] = (process.env.FIRESTORE_EMULATOR_HOST ?? "").split(":");
  connectFirestoreEmulator(firestore, host, Number(port), {
    mockUserToken: { sub: userId, companyId },
  });
  return createServerGateway(firestore, getFunctions(app));
};

/**
 * The company of fixtures.ts on the Firestore emulator, behind the real rules and the real gateway. It has
 * a project of its own, in which no trigger fires, so the test decides when each handler runs.
 */
export const createRulesBackend = async () => {
  setLogLevel("silent");
  const projectId = `demo-backend-${randomUUID().slice(0, 8)}`;
  const rules = readFileSync(path.join(__dirname, "../../firestore.rules"), "utf8");
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  const adminApp = initializeAdminApp({ projectId }, projectId);
  const store = createFirestoreStore(getAdminFirestore(adminApp));
  const logger = createFakeLogger();
  const handlers = createServerHandlers({ store, clock: SYSTEM_CLOCK, logger });
  const gatewaysByUserId = new Map(TEST_USERS.map(({ id }) => [id, createUserGateway(projectId, id)]));
  const authServer = createFakeAuthServer(SYSTEM_CLOCK, async (email) =>
    TEST_USERS.find((user) => user.email === email),
  );

  await store.runTransaction(async (transaction) => {
    transaction.setDocument(getCompanyPath(COMPANY_ID), buildCompany());
    for (const [collection, records] of REFERENCE_DOCUMENTS) {
      records.forEach((record) =>
        transaction.setDocument(getDocumentPath(COMPANY_ID, collection, record.id), record),
      );
    }
  });

  const connectClient = (secureStore: KeyValueStore, getIsOnline: () => boolean) => {
    const { auth, getCaller } = authServer.connectClient(secureStore, getIsOnline);
    const getGateway = () => gatewaysByUserId.get(getCaller().userId) as ServerGateway;
    const server: ServerGateway = {
      getDocument: (documentPath) => getGateway().getDocument(documentPath),
      queryDocuments: (query) => getGateway().queryDocuments(query),
      setDocument: (documentPath, data) => getGateway().setDocument(documentPath, data),
      writeVersionedDocument: (documentPath, data) => getGateway().writeVersionedDocument(documentPath, data),
      deleteDocument: (documentPath) => getGateway().deleteDocument(documentPath),
      callFunction: (name, payload) => handlers.handleCall(name, getCaller(), payload),
    };
    return { auth, server };
  };

  return {
    clock: SYSTEM_CLOCK,
    store,
    logger,
    mediaStore: createFakeMediaStore(),
    handleWrite: handlers.handleWrite,
    expireSession: authServer.expireSession,
    connectClient,
    close: async (): Promise<void> => {
      await environment.clearFirestore();
      await environment.cleanup();
      await deleteApp(adminApp);
    },
  };
};
