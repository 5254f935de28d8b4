import {
  collection,
  deleteDoc,
  doc,
  documentId,
  type DocumentSnapshot,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  runTransaction,
  serverTimestamp,
  setDoc,
  startAfter,
  startAt,
  Timestamp,
  type Transaction,
  where,
} from "firebase/firestore/lite";
import { type Functions, httpsCallable } from "firebase/functions";

import {
  convertFromMicros,
  convertToMicros,
  type DocumentCursor,
  type DocumentQuery,
  type ServerDocument,
} from "@/src/domain/documents";
import type { ServerGateway, VersionedData, VersionedWriteResult } from "@/src/types/server";

import { callFirebase } from "./errors";

const convertSnapshot = (snapshot: DocumentSnapshot): ServerDocument => {
  const { updatedAt, ...data } = snapshot.data() ?? {};
  return {
    id: snapshot.id,
    updatedAtMicros: updatedAt instanceof Timestamp ? convertToMicros(updatedAt) : 0,
    data,
  };
};

const createStartConstraint = ({ updatedAtMicros, id }: DocumentCursor): QueryConstraint => {
  const { seconds, nanoseconds } = convertFromMicros(updatedAtMicros);
  const timestamp = new Timestamp(seconds, nanoseconds);
  return id === "" ? startAt(timestamp) : startAfter(timestamp, id);
};

const createConstraints = (documentQuery: DocumentQuery): QueryConstraint[] => [
  ...documentQuery.filters.map(({ field, operator, value }) => where(field, operator, value)),
  orderBy("updatedAt", documentQuery.direction),
  orderBy(documentId(), documentQuery.direction),
  ...(documentQuery.startAfter ? [createStartConstraint(documentQuery.startAfter)] : []),
  limit(documentQuery.limit),
];

/** Carries the current document out of a transaction, which then needs no commit request. */
class StaleVersionError extends Error {
  readonly current: ServerDocument;

  constructor(current: ServerDocument) {
    super(`Document "${current.id}" has version ${String(current.data.version)}`);
    this.current = current;
  }
}

const writeVersionedDocument = async (
  firestore: Firestore,
  path: string,
  data: VersionedData,
): Promise<VersionedWriteResult> => {
  const reference = doc(firestore, path);
  const writeIfCurrent = async (transaction: Transaction): Promise<void> => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists() && snapshot.get("version") !== data.version - 1) {
      throw new StaleVersionError(convertSnapshot(snapshot));
    }
    transaction.set(reference, { ...data, updatedAt: serverTimestamp() }, { merge: true });
  };
  try {
    // The outbox owns retries.
    await runTransaction(firestore, writeIfCurrent, { maxAttempts: 1 });
    return { isWritten: true };
  } catch (error) {
    if (error instanceof StaleVersionError) return { isWritten: false, current: error.current };
    throw error;
  }
};

/** Firestore Lite rejects when the connection fails. The full client would wait, or answer from its cache. */
export const createServerGateway = (firestore: Firestore, functions: Functions): ServerGateway => ({
  getDocument: (path) =>
    callFirebase(async () => {
      const snapshot = await getDoc(doc(firestore, path));
      return snapshot.exists() ? convertSnapshot(snapshot) : null;
    }),
  queryDocuments: (documentQuery) =>
    callFirebase(async () => {
      const source = collection(firestore, documentQuery.collectionPath);
      return (await getDocs(query(source, ...createConstraints(documentQuery)))).docs.map(convertSnapshot);
    }),
  setDocument: (path, data) =>
    callFirebase(() => setDoc(doc(firestore, path), { ...data, updatedAt: serverTimestamp() })),
  writeVersionedDocument: (path, data) => callFirebase(() => writeVersionedDocument(firestore, path, data)),
  deleteDocument: (path) => callFirebase(() => deleteDoc(doc(firestore, path))),
  callFunction: (name, payload) =>
    callFirebase(async () => (await httpsCallable(functions, name)(payload)).data),
});
