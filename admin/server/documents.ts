import type { DocumentReader, DocumentStore } from "@/functions/src/types";
import type { ServerDocument } from "@/src/domain/documents";

const PAGE_SIZE = 1000;

/** At 200, a batch of the largest documents that an import is likely to write stays under 10 MiB. */
export const WRITE_BATCH_SIZE = 200;

export interface DocumentWrite {
  path: string;
  data: Record<string, unknown>;
}

export const splitIntoBatches = <Item>(items: Item[], batchSize: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );

export const listDocuments = async (
  reader: DocumentReader,
  collectionPath: string,
): Promise<ServerDocument[]> => {
  const documents: ServerDocument[] = [];
  let page: ServerDocument[];
  do {
    page = await reader.queryDocuments({
      collectionPath,
      filters: [],
      startAfter: documents.at(-1),
      limit: PAGE_SIZE,
    });
    documents.push(...page);
  } while (page.length === PAGE_SIZE);
  return documents;
};

export const writeDocuments = async (
  store: DocumentStore,
  writes: DocumentWrite[],
  onProgress?: (completedCount: number) => void,
): Promise<void> => {
  let completedCount = 0;
  for (const batch of splitIntoBatches(writes, WRITE_BATCH_SIZE)) {
    await store.runTransaction(async (transaction) => {
      for (const { path, data } of batch) transaction.setDocument(path, data);
    });
    completedCount += batch.length;
    onProgress?.(completedCount);
  }
};
