import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { createFirestoreStore } from "@/functions/src/firestoreStore";

/** An emulator project in which no trigger runs, so a test decides when and how often a handler runs. */
export const createIsolatedProject = () => {
  const projectId = `demo-isolated-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  return {
    firestore,
    store: createFirestoreStore(firestore),
    auth: getAuth(app),
    close: () => deleteApp(app),
  };
};
