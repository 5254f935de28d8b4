import {
  type DocumentSnapshot,
  FieldPath,
  FieldValue,
  type Firestore,
  type Query,
  Timestamp,
  type Transaction,
} from "firebase-admin/firestore";

import {
  convertFromMicros,
  convertToMicros,
  type DocumentQuery,
  type ServerDocument,
} from "@/src/domain/documents";

import type { DocumentReader, DocumentStore, DocumentTransaction } from "./types";

// The SDK's default of 5 is too low when many sheets that share a person arrive together.
const TRANSACTION_ATTEMPT_LIMIT = 15;

const convertSnapshot = (snapshot: DocumentSnapshot): ServerDocument => {
  const { updatedAt, ...data } = snapshot.data() ?? {};
  return {
    id: snapshot.id,
    updatedAtMicros: updatedAt instanceof Timestamp ? convertToMicros(updatedAt) : 0,
    data,
  };
};

const buildQuery = (firestore: Firestore, documentQuery: DocumentQuery): Query => {
  const { collectionPath, filters, direction = "asc", startAfter, limit } = documentQuery;
  const query = filters
    .reduce<Query>(
      (filteredQuery, { field, operator, value }) => filteredQuery.where(field, operator, value),
      firestore.collection(collectionPath),
    )
    .orderBy("updatedAt", direction)
    .orderBy(FieldPath.documentId(), direction)
    .limit(limit);
  if (!startAfter) return query;
  const { seconds, nanoseconds } = convertFromMicros(startAfter.updatedAtMicros);
  const timestamp = new Timestamp(seconds, nanoseconds);
  return startAfter.id === "" ? query.startAt(timestamp) : query.startAfter(timestamp, startAfter.id);
};

const createReader = (firestore: Firestore, transaction?: Transaction): DocumentReader => ({
  getDocuments: async (paths) => {
    // getAll rejects an empty argument list.
    if (paths.length === 0) return [];
    const snapshots = await (transaction ?? firestore).getAll(...paths.map((path) => firestore.doc(path)));
    return snapshots.map((snapshot) => (snapshot.exists ? convertSnapshot(snapshot) : null));
  },
  queryDocuments: async (documentQuery) => {
    const query = buildQuery(firestore, documentQuery);
    const snapshot = await (transaction ? transaction.get(query) : query.get());
    return snapshot.docs.map(convertSnapshot);
  },
});

const createTransaction = (firestore: Firestore, transaction: Transaction): DocumentTransaction => ({
  ...createReader(firestore, transaction),
  setDocument: (path, data) => {
    transaction.set(firestore.doc(path), { ...data, updatedAt: FieldValue.serverTimestamp() });
  },
  updateDocument: (path, data) => {
    transaction.update(firestore.doc(path), { ...data, updatedAt: FieldValue.serverTimestamp() });
  },
  deleteDocument: (path) => {
    transaction.delete(firestore.doc(path));
  },
});

export const createFirestoreStore = (firestore: Firestore): DocumentStore => ({
  ...createReader(firestore),
  runTransaction: (work) =>
    firestore.runTransaction((transaction) => work(createTransaction(firestore, transaction)), {
      maxAttempts: TRANSACTION_ATTEMPT_LIMIT,
    }),
});
