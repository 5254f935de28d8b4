import type { DocumentReader, DocumentStore, DocumentTransaction } from "@/functions/src/types";
import type { DocumentCursor, DocumentQuery, QueryFilter, ServerDocument } from "@/src/domain/documents";
import type { Clock } from "@/src/types/common";

type Data = Record<string, unknown>;

/** An in-memory `DocumentStore`. Transactions run one at a time. */
export interface MemoryStore extends DocumentStore {
  /** Every document by its full path. */
  documents: Map<string, ServerDocument>;
  /** Writes at once. `updatedAt` defaults to the clock's time. */
  putDocument(path: string, data: Data, updatedAt?: number): void;
  /** Runs after each write of a document. */
  onWrite: (path: string, data: Data) => void;
  /** Runs before each query, and can throw to refuse it. */
  onQuery: (query: DocumentQuery) => void;
}

/** Copies `value`, and rejects what Firestore rejects. */
const copyValue = (value: unknown): unknown => {
  if (value === undefined) throw new Error("Firestore does not accept undefined");
  if (Array.isArray(value)) {
    if (value.some(Array.isArray)) throw new Error("Firestore does not accept nested arrays");
    return value.map(copyValue);
  }
  if (value === null || typeof value !== "object" || value instanceof Date) return value;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, copyValue(field)]));
};

const copyDocument = (document: ServerDocument): ServerDocument => copyValue(document) as ServerDocument;

const matchesFilter = (data: Data, filter: QueryFilter): boolean => {
  const value = data[filter.field];
  if (filter.operator === "in") return filter.value.some((candidate) => candidate === value);
  return filter.operator === "=="
    ? value === filter.value
    : Array.isArray(value) && value.includes(filter.value);
};

const compareCursors = (left: DocumentCursor, right: DocumentCursor): number =>
  left.updatedAtMicros - right.updatedAtMicros || Number(left.id > right.id) - Number(left.id < right.id);

const runQuery = (documents: Map<string, ServerDocument>, query: DocumentQuery): ServerDocument[] => {
  const sign = query.direction === "desc" ? -1 : 1;
  const { startAfter } = query;
  const isAfterStart = (document: ServerDocument): boolean => {
    if (!startAfter) return true;
    if (startAfter.id === "") return sign * (document.updatedAtMicros - startAfter.updatedAtMicros) >= 0;
    return sign * compareCursors(document, startAfter) > 0;
  };

  const matches: ServerDocument[] = [];
  for (const [path, document] of documents) {
    const isMatch =
      query.filters.every((filter) => matchesFilter(document.data, filter)) &&
      path === `${query.collectionPath}/${document.id}` &&
      isAfterStart(document);
    if (isMatch) matches.push(document);
  }
  return matches
    .sort((left, right) => sign * compareCursors(left, right))
    .slice(0, query.limit)
    .map(copyDocument);
};

export const createMemoryStore = (
  clock: Pick<Clock, "getTime"> = { getTime: () => Date.now() },
): MemoryStore => {
  const documents = new Map<string, ServerDocument>();
  let lastWriteMicros = 0;
  let queueTail: Promise<unknown> = Promise.resolve();

  const reader: DocumentReader = {
    getDocuments: async (paths) =>
      paths.map((path) => documents.get(path)).map((document) => (document ? copyDocument(document) : null)),
    queryDocuments: async (query) => {
      store.onQuery(query);
      return runQuery(documents, query);
    },
  };

  const createWriteTime = (): number => {
    lastWriteMicros = Math.max(lastWriteMicros + 1, clock.getTime() * 1000);
    return lastWriteMicros;
  };

  const writeDocument = (path: string, data: Data, updatedAtMicros: number): void => {
    const id = path.slice(path.lastIndexOf("/") + 1);
    documents.set(path, copyDocument({ id, updatedAtMicros, data }));
    store.onWrite(path, data);
  };

  const commitTransaction = async <Result>(
    work: (transaction: DocumentTransaction) => Promise<Result>,
  ): Promise<Result> => {
    const writes = new Map<string, Data | null>();
    const assertNoWrites = (): void => {
      if (writes.size > 0) throw new Error("A transaction must perform all reads before its first write");
    };
    const result = await work({
      getDocuments: async (paths) => {
        assertNoWrites();
        return reader.getDocuments(paths);
      },
      queryDocuments: async (query) => {
        assertNoWrites();
        return reader.queryDocuments(query);
      },
      setDocument: (path, data) => void writes.set(path, copyValue(data) as Data),
      updateDocument: (path, data) => {
        const current = writes.has(path) ? writes.get(path) : documents.get(path)?.data;
        if (!current) throw new Error(`Cannot update the missing document "${path}"`);
        writes.set(path, { ...current, ...(copyValue(data) as Data) });
      },
      deleteDocument: (path) => void writes.set(path, null),
    });
    const updatedAtMicros = createWriteTime();
    for (const [path, data] of writes) {
      if (data) writeDocument(path, data, updatedAtMicros);
      else documents.delete(path);
    }
    return result;
  };

  const store: MemoryStore = {
    ...reader,
    documents,
    putDocument: (path, data, updatedAt) =>
      writeDocument(path, data, updatedAt === undefined ? createWriteTime() : updatedAt * 1000),
    onWrite: () => undefined,
    onQuery: () => undefined,
    runTransaction: (work) => {
      const result = queueTail.then(() => commitTransaction(work));
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
  return store;
};
